import { alertId, conflict, NEWS, newsInWords, passTime } from '@chores/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderScreen } from '@test/renderScreen';
import {
  after,
  IDS,
  instanceOf,
  NOW,
  renderWithData,
  sampleFamily,
  seenBy,
} from '@test/renderWithData';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { PushListener } from '@/components/alerts/PushListener';
import { CaregiversSection } from '@/components/caregivers/CaregiversSection';
import { MembershipCard } from '@/components/family/MembershipCard';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { pushGateway, startPushes } from '@/gateways/push';
import { excuseWork } from '@/hooks/useDecisions';
import { UnlockProvider } from '@/providers/UnlockProvider';
import { navigationRef } from '@/stores/navigation';
import { DeleteAccountScreen } from './account/DeleteAccountScreen';
import { AlertsScreen } from './alerts/AlertsScreen';
import { NotificationSettingsScreen } from './alerts/NotificationSettingsScreen';
import { ApproveScreen } from './parent/ApproveScreen';
import { ChildsDayScreen } from './parent/ChildsDayScreen';
import { LessonPlanScreen } from './parent/LessonPlanScreen';
import { PiggyBankScreen } from './parent/PiggyBankScreen';
import { SubscriptionScreen } from './settings/SubscriptionScreen';
import { HomeScreen } from './tabs/HomeScreen';

jest.mock('expo-localization', () => ({
  getCalendars: () => [{ uses24hourClock: false, timeZone: 'Europe/Berlin' }],
}));

const press = (name, role = 'button') =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));

const route = (name, component = () => null) => ({ name, path: name, title: name, component });
const routes = [route('Approve', ApproveScreen), route('PiggyBank')];
const unlock = jest.fn();

async function open(component, snapshot, setup = {}) {
  const data = await renderWithData(<></>, { snapshot, offline: true, ...setup });
  const wrapper = ({ children }) => (
    <QueryClientProvider client={data.client.queries}>
      <UnlockProvider unlock={unlock}>{children}</UnlockProvider>
    </QueryClientProvider>
  );
  await renderScreen(component, { params: { childId: IDS.mia }, wrapper, routes });
  return data;
}

const miasBed = instanceOf(sampleFamily(), IDS.makeBed, IDS.mia);
const leosBed = instanceOf(sampleFamily(), IDS.makeBed, IDS.leo);

/** The family with an unread alert about Mia, as the server words it. */
const withAlert = (view, what, refId = IDS.mia, words = newsInWords(what)) => ({
  ...view,
  alerts: [
    ...view.alerts,
    {
      ...{ id: alertId('sos', what.kind), seq: 1, familyId: IDS.family, childId: IDS.mia },
      ...{ type: NEWS[what.kind]?.type ?? 'approval', refId, what, ...words },
      ...{ at: NOW, undecided: false, read: false },
    },
  ],
});

function withGoal() {
  const view = after(sampleFamily(), 'adjustPoints', {
    id: IDS.mia,
    body: { delta: 30, note: 'Gift' },
  });
  return after(view, 'setGoal', { id: IDS.mia, body: { goalName: 'Kite', target: 30 } });
}

describe('a child’s work', () => {
  test('a note on work that needs no approval shows on Home, and opens its task', async () => {
    let view = after(sampleFamily(), 'updateTask', {
      id: IDS.read,
      body: { needsApproval: false },
    });
    const tick = {
      id: instanceOf(view, IDS.read, IDS.mia).id,
      body: { note: 'I need a new book' },
    };
    view = after(view, 'tickInstance', tick, { by: IDS.mia });
    const what = { kind: 'noted', child: 'Mia', title: 'Read for 20 minutes', ...tick.body };
    await open(HomeScreen, withAlert(view, what, tick.id));

    await press(/^Unread, Mia left a note on “Read for 20 minutes”, I need a new book/);
    expect(screen.getByText('Mia’s note')).toBeTruthy();
    expect(screen.getByText('Approved automatically')).toBeTruthy();
  });

  test('after approval its note is on the row, and every attempt is a tap away', async () => {
    const { id } = miasBed;
    let view = after(sampleFamily(), 'rejectInstance', { id, body: { reason: 'The pillow' } });
    view = after(view, 'tickInstance', { id, body: { note: 'Pillow too' } }, { by: IDS.mia });
    const data = await open(ChildsDayScreen, after(view, 'approveInstance', { id, body: {} }));

    await press(/Note: “Pillow too”/);
    expect(screen.getByText(/Mia: “All done!”\sReply: “The pillow”/)).toBeTruthy();
    await press('Undo approval');
    expect(screen.getByText(/^Mia · Today\sUndoing the approval takes 10 points/)).toBeTruthy();
    await act(async () => fireEvent.press(screen.getAllByText('Undo approval').at(-1)));
    expect(data.view().children[0].points).toBe(0);
  });

  test.each([
    ['Home', HomeScreen],
    ['Days', ChildsDayScreen],
  ])('work that was approved early can be undone from %s', async (_, component) => {
    const [id, dueDate] = [IDS.family, '2026-03-20'];
    const task = { id, title: 'Pack', category: 'chore', points: 7, type: 'once', dueDate };
    let view = after(sampleFamily(), 'createTask', { body: { ...task, childIds: [IDS.mia] } });
    view = after(view, 'tickInstance', { id: instanceOf(view, id, IDS.mia, dueDate).id, body: {} });
    const data = await open(component, view);

    expect(screen.getByText('Approved early')).toBeTruthy();
    await press(/Fri 20 Mar/);
    await press('Undo approval');
    expect(data.view().children[0].points).toBe(0);
    expect(screen.queryByText('Approved early')).toBeNull();
  });
});

test('the news of a reached goal opens that child’s piggy bank', async () => {
  const what = { kind: 'goal_reached', child: 'Mia', title: 'Kite', points: 30 };
  await open(AlertsScreen, withAlert(withGoal(), what));
  await press(/Mia has saved up for “Kite”/);
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'PiggyBank',
    params: { childId: IDS.mia },
  });
});

describe('messages are worded for their reader', () => {
  const seen = { time: '15:40', day: null };
  const what = { kind: 'zone_exit', child: 'Mia', zone: 'School', seen };
  const words = { title: 'Mia left School', body: 'Seen by the care app at 15:40.' };

  test('an alert, and one of a kind that this release does not know', async () => {
    const unknown = { title: 'Mia found a cat', body: '' };
    await open(
      AlertsScreen,
      withAlert(withAlert(sampleFamily(), what), { kind: 'cat' }, '', unknown),
    );
    expect(screen.getByText('Seen by the care app at 3:40 PM.')).toBeTruthy();
    expect(screen.getByText('Mia found a cat')).toBeTruthy();
  });

  test('a push', async () => {
    const { client, sendLive } = await open(PushListener, sampleFamily(), { offline: false });
    const received = jest.fn();
    const stops = [startPushes(client), pushGateway.onReceive(received)];
    const push = { type: 'push', childId: null, refId: '', alarm: false, ...words };
    const handedOver = { kind: 'made_owner', ownerId: IDS.sam, name: 'Sam', by: 'Alex' };
    await act(async () => {
      sendLive({ ...push, id: IDS.mia, kind: 'zone_exit', what });
      sendLive({ ...push, id: IDS.leo, kind: 'caregiver_joined', what: handedOver });
    });
    stops.forEach((stop) => stop());

    expect(received.mock.calls[0][0].body).toBe('Seen by the care app at 3:40 PM.');
    expect(screen.getByText('You are now the owner of the family')).toBeTruthy();
  });

  test('losing to an excuse on this device', async () => {
    const view = after(sampleFamily(), 'excuseInstance', { id: leosBed.id }, { by: IDS.alex });
    await open(SyncBanner, view);
    await act(() => excuseWork(leosBed));
    expect(screen.getByText('Already excused by Alex today at 4:00 PM.')).toBeTruthy();
  });

  test('losing to an excuse on the server, also when read the next day', async () => {
    const first = { decidedBy: IDS.alex, decidedAt: NOW };
    const lost = conflict('already_decided', 'Already excused by Alex today at 16:00.', first);
    const answers = { excuseInstance: () => Promise.reject(lost) };
    const { server, serverHas } = await open(SyncBanner, sampleFamily(), {
      answers,
      offline: false,
    });
    await act(() => excuseWork(leosBed));
    expect(await screen.findByText(/^Already excused by Alex today at 4:00 PM/)).toBeTruthy();

    server.now = '2026-03-03T08:00:00.000Z';
    await serverHas({ ...passTime(sampleFamily(), server.now), version: 99 });
    expect(screen.getByText(/^Already excused by Alex yesterday at 4:00 PM/)).toBeTruthy();
  });
});

describe('when Alex pays and Sam owns', () => {
  function paidFor({ trialEndsAt = NOW, sam = null } = {}) {
    const view = sampleFamily();
    const receipts = { [IDS.sam]: sam, [IDS.alex]: 'active' };
    return {
      ...view,
      family: { ...view.family, subStatus: 'active', trialEndsAt },
      caregivers: view.caregivers.map((one) => ({ ...one, receiptStatus: receipts[one.id] })),
    };
  }

  test.each([
    [{}, /^You pay .* locks at once: .* Sam can subscribe first/],
    [{ trialEndsAt: '2026-03-09T15:00:00.000Z' }, /^You pay .* locks when the free trial ends/],
    [{ sam: 'grace' }, /^You lose access at once/],
  ])('Alex is told what leaving does, with %j', async (terms, warning) => {
    await open(MembershipCard, seenBy(paidFor(terms), IDS.alex));
    await press('Leave family');
    expect(screen.getByText(warning)).toBeTruthy();
  });

  test('Alex is warned before deleting the account', async () => {
    await open(DeleteAccountScreen, seenBy(paidFor(), IDS.alex));
    expect(screen.getByText(/^You pay .* locks at once/)).toBeTruthy();
  });

  test('Sam is warned before removing Alex', async () => {
    await open(CaregiversSection, paidFor());
    await press(/Caregiver · subscriber/);
    await press('Remove from family');
    expect(screen.getByText(/^Alex pays .* You can subscribe first/)).toBeTruthy();
  });

  test('Sam sees who pays, and can subscribe first', async () => {
    const answers = { verifySubscription: () => paidFor().family };
    const { server } = await open(SubscriptionScreen, paidFor(), { answers, offline: false });
    expect(screen.getByText(/Alex pays for it\./)).toBeTruthy();
    await press('Subscribe yourself');
    expect(server.requests).toContainEqual(
      expect.objectContaining({ body: { receipt: 'local:active' } }),
    );
  });
});

test.each(
  [
    ['Change goal', PiggyBankScreen],
    ['Clear goal', PiggyBankScreen],
    ['Add a lesson on Monday', LessonPlanScreen],
    ['Give days off', ChildsDayScreen],
    ['Mark Read for 20 minutes done', ChildsDayScreen],
    ['Invite caregiver', CaregiversSection],
    ['Weekly report', NotificationSettingsScreen, 'switch'],
  ].map(([name, component, role = 'button']) => [name, component, role]),
)('while locked, %s leads to the subscription', async (name, component, role) => {
  const view = withGoal();
  const { queued } = await open(component, {
    ...view,
    family: { ...view.family, subStatus: 'expired' },
  });
  unlock.mockClear();
  await press(new RegExp(`^${name}`), role);
  expect([unlock.mock.calls.length, queued()]).toEqual([1, []]);
});
