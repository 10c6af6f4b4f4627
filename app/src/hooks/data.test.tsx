import { conflict } from '@chores/core';
import { Pressable, Text } from 'react-native';
import { after, IDS, instanceOf, renderWithData, sampleFamily } from '@test/renderWithData';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { edit, refresh } from '@/stores/family';
import { session } from '@/stores/session';
import { useApiCall, usePagedQuery } from './useApi';
import { selectChild, useFamily, useSelectedChild } from './useFamily';
import { usePending } from './useSync';

const bed = instanceOf(sampleFamily(), IDS.makeBed, IDS.mia);

function Balance() {
  const child = useSelectedChild();
  const pending = usePending(bed.id);
  return <Text>{`${child?.name}: ${child?.points}${pending ? ', pending' : ''}`}</Text>;
}

test('an approval made offline shows at once, as pending', async () => {
  await renderWithData(<Balance />, { offline: true });
  await act(() => edit('approveInstance', { id: bed.id, body: {} }));
  expect(screen.getByText('Mia: 10, pending')).toBeTruthy();
  await act(async () => selectChild(IDS.leo));
  expect(screen.getByText('Leo: 0, pending')).toBeTruthy();
});

test('a derived list renders again only when it changes, and survives signing out', async () => {
  const rendered = jest.fn();
  function LeosTasks() {
    const mine = useFamily(({ instances }) => instances.filter((one) => one.childId === IDS.leo));
    rendered();
    return <Text>{mine.map(({ status }) => status).join()}</Text>;
  }
  const { view, serverHas } = await renderWithData(<LeosTasks />);
  await serverHas(after(view(), 'approveInstance', { id: bed.id, body: {} }));
  expect(rendered).toHaveBeenCalledTimes(1);

  await act(() => edit('excuseInstance', { id: instanceOf(view(), IDS.makeBed, IDS.leo).id }));
  await act(() => session.signOut());
  expect(screen.getByText('excused')).toBeTruthy();
});

test('a paged list follows the family, and stays readable offline after a restart', async () => {
  function History() {
    const { items } = usePagedQuery('listPoints', { id: IDS.mia });
    return <Text>{items?.map(({ note }) => note).join() ?? 'Loading'}</Text>;
  }
  const entry = {
    id: IDS.read,
    childId: IDS.mia,
    delta: 1,
    balance: 1,
    reason: 'adjust',
    refId: IDS.read,
    label: null,
    authorId: null,
    date: bed.date,
    at: bed.doneAt,
  };
  let note = 'first';
  const answers = { listPoints: () => ({ items: [{ ...entry, note }], next: null }) };
  const { view, serverHas, disk } = await renderWithData(<History />, { answers });
  await screen.findByText('first');
  note = 'second';
  await serverHas({ ...view(), version: 99 });
  await screen.findByText('second');
  screen.unmount();

  await renderWithData(<History />, { disk, offline: true });
  await act(refresh);
  expect(screen.getByText('second')).toBeTruthy();
});

test('an online-only call says why it failed, and a double tap sends it once', async () => {
  function Invite() {
    const { attempt, error } = useApiCall('createPairingCode');
    const invite = () => attempt({ body: { kind: 'caregiver' } });
    return (
      <Pressable onPress={() => [invite(), invite()]}>
        <Text>{error ?? 'Invite'}</Text>
      </Pressable>
    );
  }
  const createPairingCode = jest.fn(() => Promise.reject(conflict('full', 'The family is full.')));
  const { server } = await renderWithData(<Invite />, {
    offline: true,
    answers: { createPairingCode },
  });
  fireEvent.press(screen.getByText('Invite'));
  const failed = await screen.findByText(/No connection/);
  server.offline = false;
  fireEvent.press(failed);
  await screen.findByText('The family is full.');
  expect(createPairingCode).toHaveBeenCalledTimes(1);
});
