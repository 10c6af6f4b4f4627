import { reminderFor } from '@chores/core';
import { beforeEach, expect, test, vi } from 'vitest';
import { connectLive } from './support';
import { choresOn, MON, TUE } from './support/chores';
import { serverForFile } from './support/vitest';

let failing = false;
const server = await serverForFile({
  pushGateway: (local) => ({
    ...local,
    send: (...push) => (failing ? Promise.reject(new Error('Unreachable')) : local.send(...push)),
  }),
});
const { setUp } = choresOn(server);
const AT_FIVE = { reminderTime: '17:00' };
const FIVE = `${MON}T16:00:00Z`;

beforeEach(async () => {
  failing = false;
  await server.sql('delete from families');
});

/** Moves the clock, and gives every reminder that has gone out. */
async function sentBy(at: string) {
  server.clock.set(at);
  await server.sweep();
  return server.pushes.filter(({ kind }) => kind === 'reminder');
}

test('a reminder reaches its child’s running app once, under the id of the phone’s own', async () => {
  const { family, owner, mia, id } = await setUp(AT_FIVE);
  const [child, parent] = [await connectLive(mia), await connectLive(owner)];
  const pushesTo = ({ messages }) => messages.filter(({ type }) => type === 'push');

  expect(await sentBy(`${MON}T15:59:59Z`)).toEqual([]);
  await sentBy(FIVE);
  expect(await sentBy(`${MON}T16:10:00Z`)).toMatchObject([
    { recipientIds: [mia.id], alarm: false },
  ]);
  const own = reminderFor(await family.instance(id));
  await vi.waitFor(() => expect(pushesTo(child)).toMatchObject([own]));
  expect(pushesTo(parent)).toEqual([]);
  child.close();
  parent.close();
});

const ENDINGS = Object.entries({
  'a tick': ({ tick }) => tick(MON),
  'an excuse': ({ owner, id }) => owner.call('excuseInstance', { id }),
  'a pause': ({ edit }) => edit({ active: false }),
  'switching it off': ({ edit }) => edit({ reminderTime: null }),
});

test.each(ENDINGS)('%s cancels a reminder', async (_, end) => {
  await end(await setUp(AT_FIVE));
  expect(await sentBy(FIVE)).toEqual([]);
});

test.each(ENDINGS)('%s also cancels one that is waiting for another try', async (_, end) => {
  const chores = await setUp(AT_FIVE);
  failing = true;
  await sentBy(FIVE);
  await end(chores);
  failing = false;
  expect(await sentBy(`${MON}T16:10:00Z`)).toEqual([]);
});

test('failed sends outlive a restart, and each goes out once the gateway is back', async () => {
  const { family, mia } = await setUp(AT_FIVE);
  const other = await family.addTask(mia);
  failing = true;
  await mia.call('tickInstance', { id: other.on(MON), body: {} });
  await sentBy(FIVE);
  await server.restart();
  expect(await sentBy(`${MON}T16:01:00Z`)).toEqual([]);
  expect((await family.snapshot()).alerts).toMatchObject([{ type: 'approval' }]);

  failing = false;
  await sentBy(`${MON}T16:10:00Z`);
  await sentBy(`${MON}T16:50:00Z`);
  expect(server.pushes.map(({ kind }) => kind)).toEqual(['approval', 'reminder']);
});

test('work that is sent back before its reminder time is reminded of after all', async () => {
  const { owner, id, tick } = await setUp(AT_FIVE);
  await tick(MON);
  await owner.call('rejectInstance', { id, body: { reason: 'Pillow' } });
  expect(await sentBy(FIVE)).toMatchObject([{ refId: id }]);
});

test('a server that slept through reminders sends none that is stale', async () => {
  const { task } = await setUp(AT_FIVE);
  expect(await sentBy(`${MON}T18:00:00Z`)).toEqual([]);
  expect(await sentBy(`${TUE}T16:30:00Z`)).toMatchObject([{ refId: task.on(TUE) }]);
});

test('a reminder keeps its time on the clock when the family moves', async () => {
  const { owner } = await setUp(AT_FIVE);
  await owner.call('updateFamily', { body: { timeZone: 'Asia/Kolkata' } });
  expect(await sentBy(`${MON}T11:29:00Z`)).toEqual([]);
  expect(await sentBy(`${MON}T11:30:00Z`)).toHaveLength(1);
});

test.each([
  ['skips', '2027-03-28', '00:59', '01:00'],
  ['repeats', '2027-10-31', '00:29', '00:30'],
])('a reminder at a time that a clock change %s fires once', async (_, day, before, at) => {
  server.clock.set(`${day}T00:00:00Z`);
  await setUp({ reminderTime: '02:30' });
  expect(await sentBy(`${day}T${before}:00Z`)).toEqual([]);
  expect(await sentBy(`${day}T${at}:00Z`)).toHaveLength(1);
  expect(await sentBy(`${day}T01:30:00Z`)).toHaveLength(1);
});
