import { commandNamed } from '@chores/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createFamily } from '../../server/test/support';
import { serverForFile } from '../../server/test/support/vitest';
import { caregiverDevice, down, eventually, openDevice, working } from './devices';

const server = await serverForFile();

/** Mia has ticked a 10-point task, and Sam's device shows it. */
async function waitingWork(options?) {
  const family = await createFamily(server);
  const mia = await family.addChild();
  const id = (await family.addTask(mia)).on('2027-01-04');
  await mia.call('tickInstance', { id, body: {} });
  const sam = await caregiverDevice(server, family.owner, options);
  const bonus = (note = 'Kind') =>
    sam.edit('adjustPoints', { id: mia.id, body: { delta: 1, note } });
  return { family, mia, id, sam, bonus };
}

/** Keeps the size of each answer to a request for the snapshot. */
function snapshotSizes(device) {
  const sizes = [];
  device.network = async (request, send) => {
    const response = await send();
    if (request.url === '/snapshot') sizes.push(response.data.length);
    return response;
  };
  return sizes;
}

test('an approval takes one request, and reaches another device in one small message', async () => {
  const { family, id, sam } = await waitingWork();
  const alex = await caregiverDevice(server, await family.addCaregiver());
  await Promise.all([sam.listen(), alex.listen()]);
  let bytes = 0;
  alex.sockets = (text) => ((bytes += Buffer.byteLength(text)), text);
  const { tasks } = alex.view();

  await sam.edit('approveInstance', { id });
  await eventually(() => expect([alex.points(), sam.outboxKeys()]).toEqual([10, []]));
  expect([sam.requests, alex.requests]).toEqual([['POST /edits'], []]);
  expect(bytes).toBeLessThan(4096);
  expect(alex.view().tasks).toBe(tasks);

  alex.network = down;
  await alex.restart();
  expect(alex.points()).toBe(10);
});

test('a device that was away fetches only what changed', async () => {
  const { family, id, sam } = await waitingWork({ sockets: 'refused' });
  await family.owner.call('approveInstance', { id, body: {} });
  await family.owner.call('updateFamily', { body: { name: 'The Lees' } });
  const sizes = snapshotSizes(sam);
  await sam.client.refresh();
  const whole = await family.snapshot();
  expect(sam.view()).toEqual(whole);
  expect(Math.max(...sizes)).toBeLessThan(JSON.stringify(whole).length);
});

test('a lost live message is made up for, and its edit counts once', async () => {
  const { sam, bonus } = await waitingWork();
  await sam.listen();
  const shown = sam.watchPoints();
  const lost = [null];
  sam.sockets = (text) => (lost.length > 0 ? lost.pop() : text);
  for (const note of ['Lost', 'Heard']) {
    await bonus(note);
    await eventually(() => expect(sam.outboxKeys()).toEqual([]));
  }
  expect(shown).toEqual([0, 1, 2]);
});

test('a record that changes to something unknown is left out, not kept as it was', async () => {
  const { family, id, sam } = await waitingWork();
  await sam.listen();
  const later = (text) => text.replaceAll('"status":"approved"', '"status":"given"');
  sam.sockets = later;
  sam.network = async (_request, send) => {
    const response = await send();
    return { ...response, data: later(response.data) };
  };
  await family.owner.call('approveInstance', { id, body: {} });
  await eventually(() => expect(sam.points()).toBe(10));
  expect(sam.view().instances).toEqual([]);
});

test('another family’s changes are never laid over the cached one', async () => {
  const { family } = await waitingWork();
  const alex = await family.addCaregiver();
  const away = await caregiverDevice(server, alex, { sockets: 'refused' });
  away.network = down;
  await server.sql('update caregivers set "accountId" = null where id = $1', [alex.id]);
  await alex.call('createFamily', { body: { name: 'Next', displayName: 'Alex', timeZone: 'UTC' } });
  await away.sync();
  expect(away.view()).toEqual(await alex.call('getSnapshot'));
});

test.each([
  ['with a socket', undefined],
  ['without one', { sockets: 'refused' }],
])('500 queued edits go in few requests %s, and each counts once', async (_how, options) => {
  const { family, mia, sam, bonus } = await waitingWork(options);
  sam.network = down;
  for (let count = 0; count < 500; count++) await bonus();
  const shown = sam.watchPoints();
  const runs = vi.spyOn(commandNamed('adjustPoints'), 'apply');
  onTestFinished(() => runs.mockRestore());
  sam.requests.length = 0;

  await sam.sync();
  expect([shown, (await family.child(mia)).points]).toEqual([[500], 500]);
  expect(sam.requests.length).toBeLessThanOrEqual(20);
  // The server runs each once. The rest are the device's replays.
  expect(runs.mock.calls.length - 500).toBeLessThan(500);
});

test('a backlog of long edits is cut to what a request can hold', async () => {
  const { sam, bonus } = await waitingWork();
  sam.network = down;
  for (let count = 0; count < 80; count++) await bonus('🧹'.repeat(200));
  await sam.sync();
  expect([sam.points(), sam.state().refused]).toEqual([80, []]);
});

test('others’ changes show while two tabs send a backlog', async () => {
  const { family, id, sam, bonus } = await waitingWork();
  sam.network = down;
  for (let count = 0; count < 90; count++) await bonus();
  const tab = await openDevice(server, { disk: sam.disk, network: down });
  const shown = [sam.watchPoints(), tab.watchPoints()];
  sam.network = tab.network = working;
  await Promise.all([
    sam.sync(),
    tab.sync(),
    family.owner.call('approveInstance', { id, body: {} }),
  ]);
  await eventually(() =>
    expect(shown).toEqual([
      [90, 100],
      [90, 100],
    ]),
  );
});
