import { commandNamed } from '@chores/core';
import { expect, onTestFinished, test } from 'vitest';
import { createFamily } from '../../server/test/support';
import { serverForFile } from '../../server/test/support/vitest';
import { caregiverDevice, down, eventually, isWrite, openDevice, working } from './devices';

const server = await serverForFile();
const MONDAY = '2027-01-04';

/** Mia has ticked a 10-point task, and Sam's device shows it. */
async function waitingWork(options?) {
  const family = await createFamily(server, options);
  const mia = await family.addChild();
  const task = await family.addTask(mia);
  const id = task.on(MONDAY);
  await mia.call('tickInstance', { id, body: {} });
  const sam = await caregiverDevice(server, family.owner);
  const bonus = (delta = 1, device = sam) =>
    device.edit('adjustPoints', { id: mia.id, body: { delta, note: 'Kind' } });
  return {
    family,
    mia,
    task,
    id,
    sam,
    bonus,
    balance: async () => (await family.child(mia)).points,
  };
}

test('edits made offline outlive a restart, and arrive in order', async () => {
  const { sam, id, bonus, balance } = await waitingWork();
  sam.network = down;
  await sam.edit('approveInstance', { id });
  await bonus(-10);
  await sam.restart();
  expect(sam.state().queued.map(({ label }) => label)).toEqual([
    'Approve “Make bed” for Mia',
    'Take 10 points from Mia',
  ]);
  await eventually(() => expect(sam.state().connection).toBe('offline'));
  await sam.sync();
  expect(sam.state()).toMatchObject({ connection: 'online', queued: [], refused: [] });
  expect(await balance()).toBe(0);
  expect(sam.view().children[0].approvedCount).toBe(1);
});

test('a double tap queues one approval', async () => {
  const { sam, id } = await waitingWork();
  sam.network = down;
  const taps = await Promise.allSettled([1, 2].map(() => sam.edit('approveInstance', { id })));
  expect(taps[1].reason.details.code).toBe('already_approved');
  expect(sam.state().queued).toHaveLength(1);
});

test('points count once when every reply to a write is lost', async () => {
  const { sam, bonus, balance } = await waitingWork();
  const shown = sam.watchPoints();
  sam.network = (request, send) => (isWrite(request) ? send().then(down) : send());
  await bonus(5);
  await eventually(() => expect(sam.outboxKeys()).toEqual([]));
  expect(shown).toEqual([0, 5]);
  expect(await balance()).toBe(5);
});

test('a snapshot that includes an edit made after it was asked for does not count it twice', async () => {
  const { sam, bonus } = await waitingWork();
  const shown = sam.watchPoints();
  let overtaken = false;
  sam.network = async (request, send) => {
    if (!isWrite(request) && !overtaken) {
      overtaken = true;
      await bonus(5);
      await eventually(() => expect(sam.state().queued).toEqual([]));
    }
    return send();
  };
  await sam.client.refresh();
  await sam.sync();
  expect(shown).toEqual([0, 5]);
});

test('the second approver is told who was first, and the points never blink', async () => {
  const { family, sam, id } = await waitingWork();
  const alex = await family.addCaregiver();
  const shown = sam.watchPoints();
  let raced = false;
  sam.network = async (request, send) => {
    if (isWrite(request) && !raced)
      raced = !!(await alex.call('approveInstance', { id, body: {} }));
    return send();
  };
  await sam.edit('approveInstance', { id });
  await eventually(() => expect(sam.state().refused).toHaveLength(1));
  expect(sam.state().refused[0].error.message).toBe('Already approved by Alex today at 10:00.');
  expect(shown).toEqual([0, 10]);
  await sam.client.dismiss(sam.state().refused[0].key);
  expect(sam.outboxKeys()).toEqual([]);
});

test('what a batch lost is told even when the snapshot arrives before its answer', async () => {
  const { family, mia, sam, id, balance } = await waitingWork();
  const other = (await family.addTask(mia, { title: 'Read', points: 5 })).on(MONDAY);
  await mia.call('tickInstance', { id: other, body: {} });
  await sam.client.refresh();
  sam.network = down;
  await sam.edit('approveInstances', { body: { items: [{ id }, { id: other }] } });
  await family.owner.call('rejectInstance', { id, body: { reason: 'Pillow' } });
  sam.network = (request, send) => (isWrite(request) ? send().then(down) : send());
  await eventually(() => expect(sam.state().queued).toEqual([]));
  await sam.sync();
  expect(sam.state().refused).toMatchObject([
    { label: 'Approve “Make bed” for Mia', error: { code: 'already_decided' } },
  ]);
  expect([sam.points(), await balance()]).toEqual([5, 5]);
});

test('a clashing edit keeps what was typed, and can be sent again', async () => {
  const { family, task, sam } = await waitingWork();
  sam.network = down;
  await sam.edit('updateTask', {
    id: task.id,
    body: { title: 'Mine', was: { title: task.title } },
  });
  await family.owner.call('updateTask', { id: task.id, body: { title: 'Theirs' } });
  await sam.sync();
  const [{ key, input, error }] = sam.state().refused;
  expect([input.body.title, error.current.title]).toEqual(['Mine', 'Theirs']);
  await sam.client.edit(
    'updateTask',
    { id: task.id, body: { title: 'Mine', was: { title: 'Theirs' } } },
    key,
  );
  await sam.sync();
  expect(sam.state().refused).toEqual([]);
  expect((await family.snapshot()).tasks[0].title).toBe('Mine');
});

test('only a field that the other changed is asked about, once, and the rest is saved', async () => {
  const { family, task, sam } = await waitingWork();
  const change = (body, was) => sam.edit('updateTask', { id: task.id, body: { ...body, was } });
  sam.network = down;
  await change({ title: 'Mine', points: 6 }, { title: task.title, points: 10 });
  await change({ points: 7 }, { points: 6 });
  await change({ title: 'Mine again', dueTime: '18:00' }, { title: 'Mine', dueTime: null });
  await family.owner.call('updateTask', { id: task.id, body: { title: 'Theirs' } });
  await sam.sync();
  expect(sam.state().refused.map(({ input }) => input.body)).toEqual([
    { title: 'Mine again', was: { title: task.title } },
  ]);
  expect((await family.snapshot()).tasks).toMatchObject([
    { title: 'Theirs', points: 7, dueTime: '18:00' },
  ]);
});

test('an edit does not clash with an earlier one of its own that was refused', async () => {
  const { family, mia, task, sam } = await waitingWork();
  const leo = await family.addChild('Leo');
  await sam.client.refresh();
  sam.network = down;
  await sam.edit('updateTask', {
    id: task.id,
    body: { points: 6, childIds: [mia.id, leo.id], was: { points: 10, childIds: [mia.id] } },
  });
  await sam.edit('updateTask', { id: task.id, body: { points: 7, was: { points: 6 } } });
  await family.owner.call('deleteChild', { id: leo.id });
  await sam.sync();
  expect(sam.state().refused).toMatchObject([{ error: { code: 'not_found' } }]);
  expect((await family.snapshot()).tasks).toMatchObject([{ points: 7 }]);
});

test('a tap reads no earlier edit, and a change rewrites only the records near it', async () => {
  const { family, mia, sam, id, bonus } = await waitingWork();
  for (let count = 0; count < 70; count++) await family.addTask(mia, { title: `Task ${count}` });
  await sam.sync();
  await sam.restart();
  await sam.sync();
  const stored = [...sam.disk.rows.values()].join().length;
  sam.disk.charactersWritten = 0;
  await family.owner.call('approveInstance', { id, body: {} });
  await eventually(() => expect(sam.points()).toBe(10));
  expect(sam.disk.charactersWritten).toBeLessThan(stored / 3);

  sam.network = down;
  sam.disk.rowsRead = 0;
  for (let count = 0; count < 50; count++) await bonus();
  expect(sam.disk.rowsRead).toBeLessThan(60);
  await sam.restart();
  expect([sam.points(), sam.view().tasks.length]).toEqual([60, 71]);
});

test.each([200, 401, 403, 404, 502])(
  "a portal's page with status %i drops no edit",
  async (status) => {
    const { sam, bonus, balance } = await waitingWork();
    let tries = 0;
    sam.network = async (request, send) =>
      isWrite(request)
        ? (tries++, { status, headers: {}, config: request, data: '<h1>Wi-Fi</h1>' })
        : send();
    await bonus();
    await eventually(() => expect(tries).toBeGreaterThan(1));
    await sam.sync();
    expect(await balance()).toBe(1);
  },
);

test('two tabs share one outbox, and lose and double nothing', async () => {
  const { sam, bonus, balance } = await waitingWork();
  const tab = await openDevice(server, { disk: sam.disk });
  const shown = [sam.watchPoints(), tab.watchPoints()];
  for (let round = 0; round < 10; round++) {
    await Promise.all([bonus(1), bonus(1, tab), round % 2 && tab.client.refresh()]);
  }
  await Promise.all([sam.sync(), tab.sync()]);
  expect([sam.points(), tab.points(), await balance()]).toEqual([20, 20, 20]);
  for (const points of shown) expect(points).toEqual(points.toSorted((a, b) => a - b));
});

test('edits wait while the subscription has expired, and go on renewal', async () => {
  const { family, sam, bonus, balance } = await waitingWork({ trial: true });
  sam.network = down;
  await bonus();
  server.clock.set('2027-01-12T09:00:00Z');
  await expect(bonus()).rejects.toMatchObject({ status: 402 });
  sam.network = (_request, send) => send();
  await eventually(() => expect(sam.state().connection).toBe('paused'));
  await family.owner.call('verifySubscription', { body: { receipt: 'local:active' } });
  await eventually(async () => expect(await balance()).toBe(1));
});

test('an urgent edit goes past one that is stuck', async () => {
  commandNamed('adjustPoints').urgent = true;
  onTestFinished(() => void delete commandNamed('adjustPoints').urgent);
  const { sam, id, bonus, balance } = await waitingWork();
  sam.network = (request, send) =>
    request.data?.includes('approveInstance') ? new Promise(() => {}) : send();
  await sam.edit('approveInstance', { id });
  await bonus();
  await eventually(() => expect(sam.state().queued).toMatchObject([{ name: 'approveInstance' }]));
  expect([sam.points(), await balance()]).toEqual([11, 1]);
});

test('a full disk is reported, and the edit is not shown', async () => {
  const { sam, bonus } = await waitingWork();
  sam.disk.full = true;
  await expect(bonus()).rejects.toThrow('could not be saved on this device');
  expect([sam.points(), sam.state().queued]).toEqual([0, []]);
});

test('a disk that fills up says so, and what was queued goes once there is room', async () => {
  const { sam, bonus, balance } = await waitingWork();
  sam.network = down;
  await bonus(1);
  await bonus(2);
  sam.disk.full = true;
  sam.network = working;
  await sam.restart();
  await eventually(() => expect(sam.state().storageFull).toBe(true));
  expect([sam.points(), sam.state().queued.length]).toEqual([3, 2]);
  sam.disk.full = false;
  await sam.sync();
  expect([await balance(), sam.state().storageFull]).toEqual([3, false]);
});

test('a damaged cache is fetched again, a damaged edit is shown, and the rest are sent', async () => {
  const { sam, bonus, balance } = await waitingWork();
  sam.network = down;
  await bonus(1);
  await bonus(2);
  const cacheKey = [...sam.disk.rows.keys()].find((key) => key.endsWith('/snapshot'));
  for (const key of [cacheKey, sam.outboxKeys()[0]]) sam.disk.rows.set(key, '{"format":1,"val');
  await sam.restart();
  await eventually(() => expect(sam.state().loadError).toMatch('No connection'));
  expect(sam.session().stage).toBe('loading');
  await sam.sync();
  expect(sam.state().refused).toMatchObject([{ name: null, error: { code: 'unreadable' } }]);
  expect([sam.points(), await balance()]).toEqual([2, 2]);
});
