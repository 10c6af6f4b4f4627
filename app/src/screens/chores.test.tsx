import { StackActions } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderScreen } from '@test/renderScreen';
import { after, IDS, instanceOf, renderWithData, sampleFamily, seenBy } from '@test/renderWithData';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BadgeCelebration } from '@/components/badges/BadgeCelebration';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { TodayScreen } from '@/screens/child/TodayScreen';
import { ApprovalsScreen } from '@/screens/parent/ApprovalsScreen';
import { ApproveScreen } from '@/screens/parent/ApproveScreen';
import { ChildsDayScreen } from '@/screens/parent/ChildsDayScreen';
import { PointsScreen } from '@/screens/parent/PointsScreen';
import { HomeScreen } from '@/screens/tabs/HomeScreen';
import { navigationRef } from '@/stores/navigation';

const mockDrawn = [];
jest.mock('@/components/common/ListRow', () => {
  const { ListRow } = jest.requireActual('@/components/common/ListRow');
  return {
    ListRow(props) {
      mockDrawn.push(`${props.testID}: ${props.title}`);
      return <ListRow {...props} />;
    },
  };
});

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

async function open(component, { params, ...setup } = {}) {
  const data = await renderWithData(<></>, setup);
  const wrapper = (props) => <QueryClientProvider client={data.client.queries} {...props} />;
  await renderScreen(component, { params, wrapper });
  return data;
}

const miasBed = instanceOf(sampleFamily(), IDS.makeBed, IDS.mia);
const leosBed = instanceOf(sampleFamily(), IDS.makeBed, IDS.leo);

/** The sample family, with more of Mia's work waiting beside her bed. */
function withWaiting(count) {
  const view = sampleFamily();
  const more = Array.from({ length: count }, (_, index) => ({
    ...miasBed,
    id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
    title: `Task ${index}`,
    date: `2026-02-${10 + (index % 15)}`,
    openUntil: `2026-02-${10 + (index % 15)}`,
  }));
  return { ...view, instances: [...view.instances, ...more] };
}

test('one approval on Home draws only the row of the approved task', async () => {
  await open(HomeScreen, { snapshot: withWaiting(2) });
  expect(screen.getAllByTestId(/^(waiting|instance)-row$/)).toHaveLength(5);
  mockDrawn.length = 0;
  await press('Approve Make bed for Mia');

  expect(screen.getAllByTestId('waiting-row')).toHaveLength(2);
  expect(screen.getByText('by you')).toBeTruthy();
  expect(new Set(mockDrawn)).toEqual(new Set(['instance-row: Make bed']));
});

test('one approval in the queue draws none of the other rows', async () => {
  await open(ApprovalsScreen, { snapshot: withWaiting(2) });
  mockDrawn.length = 0;
  await press('Approve Make bed for Mia');

  expect(screen.getAllByTestId('waiting-row')).toHaveLength(2);
  expect(mockDrawn).toEqual([]);
});

test('on a full device an approval is refused in sight, and its praise stays', async () => {
  const { disk, queued } = await open(ApproveScreen, { params: { instanceId: miasBed.id } });
  disk.full = true;
  fireEvent.changeText(screen.getByLabelText('Praise (optional)'), 'So neat');
  await press('Approve');

  expect(await screen.findByText(/could not be saved on this device/)).toBeTruthy();
  expect(screen.getByDisplayValue('So neat')).toBeTruthy();
  expect(queued()).toEqual([]);
});

test('a covered screen costs a tap nothing, and is up to date when it comes back', async () => {
  const { client } = await open(HomeScreen);
  await act(async () => navigationRef.dispatch(StackActions.push('Start')));
  mockDrawn.length = 0;
  jest.useFakeTimers();
  await act(() => client.edit('approveInstance', { id: miasBed.id, body: {} }));
  const drawnWhileCovered = [...mockDrawn];
  await act(async () => navigationRef.goBack());
  jest.useRealTimers();

  expect(drawnWhileCovered).toEqual([]);
  expect(screen.getByText('by you')).toBeTruthy();
});

test('approving more than a batch holds sends two batches', async () => {
  const { queued, view } = await open(ApprovalsScreen, { snapshot: withWaiting(104) });
  await press('Approve all 105');

  expect(await screen.findByText('Approved 105 tasks: 1,050 points')).toBeTruthy();
  expect(queued().map(({ input }) => input.body.items.length)).toEqual([100, 5]);
  expect(view().children[0].points).toBe(1050);
});

test('undoing a batch takes back what the balance allows, and says what is left', async () => {
  const { client, view } = await open(ApprovalsScreen, { snapshot: withWaiting(2) });
  await press('Approve all 3');
  const body = { delta: -15, note: 'Spent' };
  await act(() => client.edit('adjustPoints', { id: IDS.mia, body }));
  await press('Undo');

  const told = 'Undone: 1 approval, but not 2. Mia has 5 points, which is 5 too few for this.';
  expect(await screen.findByText(told)).toBeTruthy();
  expect(view().children[0].points).toBe(5);
});

test('skipping decides nothing, and work that was sent late says so', async () => {
  const snapshot = withWaiting(1);
  const older = snapshot.instances.at(-1);
  older.attempts = [{ ...older.attempts[0], sentLate: true }];
  const { queued } = await open(ApproveScreen, { snapshot, params: { instanceId: miasBed.id } });
  await press('Skip');

  expect(screen.getByText('Task 0')).toBeTruthy();
  expect(screen.getByText('Sent late')).toBeTruthy();
  expect(queued()).toEqual([]);
});

test('an approval carries its praise and the attempt on screen, then shows the next', async () => {
  const snapshot = after(
    sampleFamily(),
    'tickInstance',
    { id: leosBed.id, body: {} },
    { by: IDS.leo },
  );
  const { queued } = await open(ApproveScreen, { snapshot, params: { instanceId: miasBed.id } });
  fireEvent.changeText(screen.getByLabelText('Praise (optional)'), 'So neat');
  await press('Approve');

  expect(await screen.findByText('Marked done by Leo')).toBeTruthy();
  expect(screen.getByLabelText('Praise (optional)').props.value).toBe('');
  expect(queued()).toMatchObject([
    { name: 'approveInstance', input: { id: miasBed.id, body: { attempt: 1, note: 'So neat' } } },
  ]);
});

test('a badge is celebrated once on a device, and not again after a restart', async () => {
  const { view, serverHas } = await renderWithData(<></>);
  await renderScreen(BadgeCelebration);
  await serverHas(after(view(), 'approveInstance', { id: miasBed.id, body: {} }));
  expect(await screen.findByText('Mia earned a badge!')).toBeTruthy();

  screen.unmount();
  await renderScreen(BadgeCelebration);
  expect(screen.queryByTestId('new-badge')).toBeNull();

  await serverHas(after(view(), 'tickInstance', { id: leosBed.id, body: {} }));
  expect(await screen.findByText('Leo earned a badge!')).toBeTruthy();
});

test('a link to a day that can no longer be changed opens today', async () => {
  await open(ChildsDayScreen, { params: { childId: IDS.mia, date: '2020-01-01' } });
  expect(screen.getByRole('radio', { name: 'Today, waiting for approval' })).toBeChecked();
  expect(screen.getAllByRole('radio')).toHaveLength(8);
});

test('the history says what each kind of entry was, and who made it', async () => {
  const kinds = [
    ['withdraw', 20, IDS.sam, 'Taken from the piggy bank by you'],
    ['deposit', -20, IDS.mia, 'Put in the piggy bank by Mia'],
    ['refund', 30, IDS.alex, 'Refunded by Alex'],
    ['redeem', -30, IDS.mia, 'Redeemed by Mia'],
    ['undo', -10, IDS.alex, 'Approval undone by Alex'],
    ['task', 10, IDS.mia, 'Approved automatically'],
  ];
  const { today: date, family } = sampleFamily();
  const items = kinds.map(([reason, delta, authorId], index) => ({
    ...{ id: Object.values(IDS)[index], refId: IDS.read, childId: IDS.mia, date },
    ...{ reason, delta, authorId, balance: 40, label: null, note: null, at: family.createdAt },
  }));
  const answers = { listPoints: () => ({ items, next: null }) };
  await open(PointsScreen, { params: { childId: IDS.mia }, answers });

  for (const [, , , words] of kinds) expect(await screen.findByText(words)).toBeTruthy();
});

test('a child’s tick made offline keeps its note, and shows as pending', async () => {
  const Today = () => (
    <>
      <SyncBanner />
      <TodayScreen />
    </>
  );
  const snapshot = seenBy(sampleFamily(), IDS.mia);
  const { queued } = await open(Today, { snapshot, offline: true });
  await screen.findByText('1 task to go.');

  await press('Tick off Read for 20 minutes');
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Two chapters');
  await press('I did it');

  expect(await screen.findByText('All done for today!')).toBeTruthy();
  expect(screen.getByText('Pending')).toBeTruthy();
  expect(screen.getByText('Offline – will send when connected')).toBeTruthy();
  expect(queued()).toMatchObject([
    { name: 'tickInstance', input: { body: { note: 'Two chapters' } } },
  ]);
});
