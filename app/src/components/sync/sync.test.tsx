import { conflict, endpoints, Refusal, refused } from '@chores/core';
import { Text } from 'react-native';
import { renderScreen } from '@test/renderScreen';
import { after, IDS, sampleFamily, seenBy } from '@test/sampleFamily';
import { testClient } from '@test/testClient';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setActiveClient } from '@/offline/activeClient';
import { edit } from '@/stores/family';
import { detailsOf } from '@/utils/editDetails';
import { SyncBanner } from './SyncBanner';

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

async function open(setup, routes = []) {
  const device = await testClient(setup);
  setActiveClient(device.client);
  await renderScreen(SyncBanner, { routes });
  return device;
}

const alexEdited = (body) =>
  after(sampleFamily(), 'updateTask', { id: IDS.read, body }, { by: IDS.alex });

/** Starts a save that will stop to ask. */
async function save(body) {
  const saving = edit('updateTask', { id: IDS.read, body }).catch((error) => error);
  await screen.findByText(/which one stays/);
  return { saving };
}

test('every field that can clash has a label', () => {
  const fields = Object.values(endpoints)
    .flatMap(({ body }) => (body?.shape?.was?.unwrap().keyType ? Object.keys(body.shape) : []))
    .filter((field) => field !== 'was');
  expect(fields).toEqual(expect.arrayContaining(['title', 'cost', 'subject', 'radiusM']));
  expect(fields.filter((field) => detailsOf([field]).length === 0)).toEqual([]);
});

test('each clash is asked about in turn, and a schedule is kept whole', async () => {
  const snapshot = alexEdited({ points: 8, type: 'once', dueDate: '2026-03-03' });
  const { view } = await open({ snapshot, offline: true });
  const was = { title: 'Read for 20 minutes', points: 5, weekdays: [1, 2, 3, 4, 5, 6, 7] };
  const { saving } = await save({ title: 'Read', points: 9, weekdays: [1, 3], was });

  expect(screen.getByText('Points: which one stays? (1 of 2)')).toBeTruthy();
  await press('Alex’s version');
  expect(screen.getByText('Once: Tomorrow')).toBeTruthy();
  await press(/Mon, Wed/);
  await act(() => saving);
  expect(view().tasks.find(({ id }) => id === IDS.read)).toMatchObject({
    title: 'Read',
    points: 8,
    type: 'recurring',
    weekdays: [1, 3],
  });
});

test('closing the question saves nothing, and nor does keeping their only change', async () => {
  const { queued } = await open({ snapshot: alexEdited({ points: 8 }), offline: true });
  const body = { points: 9, was: { points: 5 } };
  const closed = await save(body);
  await press('Close');
  expect(await closed.saving).toMatchObject({ details: { code: 'edit_conflict' } });

  const yielded = await save(body);
  await press(/8 points/);
  expect(await yielded.saving).toEqual(expect.any(String));
  expect(queued()).toEqual([]);
});

test('what does not clash is saved before the question is answered', async () => {
  const { queued } = await open({ snapshot: alexEdited({ points: 8 }), offline: true });
  const was = { title: 'Read for 20 minutes', points: 5 };
  const { saving } = await save({ title: 'Read', points: 9, was });
  expect(queued().map(({ input }) => input.body)).toEqual([
    { title: 'Read', was: { title: was.title } },
  ]);
  await press('Close');
  await saving;
});

test('one’s own queued edit is no clash', async () => {
  const { view } = await open({ offline: true });
  for (const points of [6, 7]) {
    await act(() => edit('updateTask', { id: IDS.read, body: { points, was: { points: 5 } } }));
  }
  expect(view().tasks.find(({ id }) => id === IDS.read).points).toBe(7);
});

test('a refused edit that cannot work as it is can be corrected', async () => {
  const tooFew = () => Promise.reject(refused('not_enough_points', 'Mia has only 3 points.'));
  const withPoints = (delta) =>
    after(sampleFamily(), 'adjustPoints', { id: IDS.mia, body: { delta, note: 'Kind' } });
  const { server, client, queued } = await open({
    snapshot: withPoints(20),
    answers: { adjustPoints: tooFew },
  });
  await act(() => edit('adjustPoints', { id: IDS.mia, body: { delta: -10, note: 'Window' } }));
  await screen.findByText('Try again');
  server.snapshot = withPoints(3);
  server.answers = {};
  await act(client.refresh);
  expect(screen.queryByText('Try again')).toBeNull();

  await press('Correct');
  fireEvent.changeText(screen.getByDisplayValue('-10'), '-3');
  await press('Send again');
  expect(queued()).toMatchObject([{ input: { body: { delta: -3, note: 'Window' } } }]);
  expect(screen.queryByText(/Not saved/)).toBeNull();
});

test('a server that fails, and one that this app cannot read, are each named', async () => {
  const { server, client } = await open();
  server.answers.getSnapshot = () => Promise.reject(new Refusal(503, { code: 'x', message: 'x' }));
  await act(client.refresh);
  expect(screen.getByText(/The server is not working/)).toBeTruthy();
  server.answers.getSnapshot = () => ({ format: 2 });
  await act(client.refresh);
  expect(screen.getByText(/This app needs updating/)).toBeTruthy();
});

test('a refused edit shows what was typed, and can be sent again', async () => {
  const refuse = () => Promise.reject(refused('limit_reached', 'The limit is 20 children.'));
  const { server, queued } = await open({ answers: { createChild: refuse } });
  const body = { name: 'Noor', birthYear: 2020, color: '#58CC02' };
  await act(() => edit('createChild', { body }));
  expect(await screen.findByText(/Name: Noor · Birth year: 2020 · Colour: \w+/)).toBeTruthy();

  server.answers = {};
  await press('Try again');
  expect(queued()).toMatchObject([{ name: 'createChild', input: { body } }]);
  expect(screen.queryByText(/Not saved/)).toBeNull();
});

test('a decision that lost cannot be sent again', async () => {
  const lose = () => Promise.reject(conflict('already_decided', 'Already sent back by Alex.'));
  const { view } = await open({ answers: { approveInstance: lose } });
  const { id } = view().instances.find(({ status }) => status === 'done_pending');
  await act(() => edit('approveInstance', { id, body: { note: 'Lovely' } }));
  expect(await screen.findByText(/Already sent back by Alex.\sNote: Lovely/)).toBeTruthy();
  expect(screen.queryByText('Try again')).toBeNull();
});

test('the read-only banner leads a caregiver to Subscription, and a child nowhere', async () => {
  const family = sampleFamily();
  const snapshot = { ...family, family: { ...family.family, subStatus: 'expired' } };
  const Plan = () => <Text>The plan</Text>;
  await open({ snapshot }, [
    { name: 'Subscription', path: 'plan', title: 'Plan', component: Plan },
  ]);
  await press('Subscribe');
  expect(screen.getByText('The plan')).toBeTruthy();

  screen.unmount();
  await open({ snapshot: seenBy(snapshot, IDS.mia) });
  expect(screen.getByText(/until a parent subscribes/)).toBeTruthy();
  expect(screen.queryByRole('button')).toBeNull();
});
