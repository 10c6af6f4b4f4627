import { setTimeout as sleep } from 'node:timers/promises';
import { plusMs } from '@chores/core';
import { QueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test } from 'vitest';
import { queryKeyOf } from '../../app/src/offline/queries';
import { createFamily, START } from '../../server/test/support';
import { serverForFile } from '../../server/test/support/vitest';
import {
  answering,
  caregiverDevice,
  childDevice,
  down,
  eventually,
  isWrite,
  rewriting,
  working,
} from './devices';

const server = await serverForFile();
const passSeconds = (seconds) => server.clock.set(plusMs(server.clock.now(), seconds * 1000));

/** Mia has ticked a 10-point task, and Sam's device shows it. */
async function waitingWork(options?) {
  const family = await createFamily(server);
  const mia = await family.addChild();
  const id = (await family.addTask(mia)).on('2027-01-04');
  await mia.call('tickInstance', { id, body: {} });
  const sam = await caregiverDevice(server, family.owner, options);
  return {
    family,
    mia,
    sam,
    approve: () => family.owner.call('approveInstance', { id, body: {} }),
    bonus: () => sam.edit('adjustPoints', { id: mia.id, body: { delta: 1, note: 'Kind' } }),
  };
}

/** Keeps a read on screen. */
function watch({ client }, name, input) {
  const observer = new QueryObserver(client.queries, {
    queryKey: queryKeyOf(name, input, false),
    queryFn: () => client.call(name, input),
    retryDelay: 0,
  });
  onTestFinished(observer.subscribe(() => {}));
  return () => observer.getCurrentResult();
}

const laterRelease = (text) =>
  text
    .replaceAll('"type":"approval"', '"type":"cheer"')
    .replaceAll('"category":"chore"', '"category":"pets","steps":["Feed"]')
    .replaceAll('"excusedFor":null', '"excusedFor":"away"')
    .replaceAll('"reason":"adjust"', '"reason":"interest"')
    .replace(/"billing":"\w+"/, '"billing":"store"');

test('what a later server has added is ignored, and edits still go', async () => {
  const { family, mia, sam, bonus } = await waitingWork({
    network: rewriting(laterRelease),
    sockets: laterRelease,
  });
  expect(sam.view()).toMatchObject({
    alerts: [],
    tasks: [{ category: 'chore' }],
    instances: [{ status: 'done_pending', excusedFor: null }],
  });
  await bonus();
  await eventually(() => expect(sam.outboxKeys()).toEqual([]));
  expect(sam.state()).toMatchObject({ connection: 'online', refused: [] });
  expect((await family.child(mia)).points).toBe(1);
  expect(await sam.client.call('listPoints', { id: mia.id })).toMatchObject({ items: [] });
});

test('what was left out is fetched once the app can read it', async () => {
  const { sam } = await waitingWork({ network: rewriting(laterRelease) });
  await sam.listen();
  sam.network = working;
  await sam.restart();
  await eventually(() => expect(sam.view().alerts).toMatchObject([{ type: 'approval' }]));
});

test('live messages that cannot be read are passed over', async () => {
  const { sam, approve } = await waitingWork();
  await sam.listen();
  const unreadable = ['{"type":"typing"}', 'Hello'];
  sam.sockets = (text) => unreadable.pop() ?? text;
  await approve();
  for (const name of ['Ours', 'The Lees'])
    await sam.client.call('updateFamily', { body: { name } });
  await eventually(() => expect(sam.points()).toBe(10));
  expect([unreadable, sam.socketsOpened]).toEqual([[], 1]);
});

test('an app that cannot go on says that it needs updating, and keeps its edits', async () => {
  const { family, mia, sam, bonus, approve } = await waitingWork({ sockets: 'refused' });
  sam.network = down;
  await bonus();
  await approve();
  await server.sql('delete from differences');
  sam.network = rewriting((text) => text.replaceAll('"role":"owner"', '"role":"steward"'));
  await sam.restart();
  await sam.client.refresh();
  await eventually(() => expect(sam.state().connection).toBe('outdated'));
  expect([sam.state().queued.length, sam.points()]).toEqual([1, 1]);
  await sam.sync();
  expect([sam.state().connection, (await family.child(mia)).points]).toEqual(['online', 11]);
});

test('without a socket, an SOS arrives within five seconds', async () => {
  const { family, mia, sam } = await waitingWork({ sockets: 'refused' });
  await eventually(() =>
    expect(sam.state()).toMatchObject({ polling: true, connection: 'online' }),
  );
  const child = await childDevice(server, family, mia.id);
  await child.edit('sendSos', {});
  await child.sync();
  passSeconds(3);
  await eventually(() => expect(sam.view().sosEvents).toHaveLength(1));

  sam.sockets = (text) => text;
  await eventually(() => expect(sam.state().polling).toBe(false));
});

test('a socket that has gone silent is replaced, and what it missed is fetched', async () => {
  const { sam, approve } = await waitingWork();
  await sam.listen();
  sam.sockets = () => null;
  await approve();
  passSeconds(10);
  await eventually(() => expect([sam.points(), sam.socketsOpened]).toEqual([10, 2]));
});

test.each([
  ['its own 500', answering(500, { error: { code: 'internal', message: 'Something broke.' } })],
  ['a proxy’s 502', answering(502)],
])('a server is shown as failing while it gives %s', async (_what, failing) => {
  const { sam, bonus } = await waitingWork();
  sam.network = failing;
  await sam.client.refresh();
  expect(sam.state().connection).toBe('failing');
  await sam.sync();
  expect(sam.state().connection).toBe('online');

  sam.network = (request, send) => (isWrite(request) ? failing(request, send) : send());
  await bonus();
  await eventually(() => expect(sam.state().connection).toBe('failing'));
  await sam.sync();
  await eventually(() => expect(sam.state()).toMatchObject({ connection: 'online', refused: [] }));
});

test.each([
  ['a 502', answering(502), 3],
  ['a timeout', down, 1],
])('a read that meets %s ends in an error, and stays there', async (_what, failing, tries) => {
  const { mia, sam, approve } = await waitingWork();
  await sam.listen();
  const isReport = (request) => request.endsWith('/report');
  sam.network = (request, send) => (isReport(request.url) ? failing(request, send) : send());
  const report = watch(sam, 'getReport', { id: mia.id });
  await eventually(() => expect(report().status).toBe('error'));
  await approve();
  await eventually(() => expect(sam.points()).toBe(10));
  await sleep(100);
  expect([report().status, sam.state().connection]).toEqual(['error', 'online']);
  expect(sam.requests.filter(isReport)).toHaveLength(tries);
});

test('a change fetches again only the reads that it can have outdated', async () => {
  const { family, mia, sam, approve } = await waitingWork();
  const leo = await family.addChild('Leo');
  await sam.listen();
  const reads = [
    watch(sam, 'listPoints', { id: mia.id }),
    watch(sam, 'listPoints', { id: leo.id }),
    watch(sam, 'getReport', { id: leo.id }),
    watch(sam, 'listProposals', {}),
  ];
  await eventually(() => expect(reads.every((read) => read().isSuccess)).toBe(true));
  sam.requests.length = 0;
  await approve();
  await eventually(() => expect(reads[0]().data.items).toHaveLength(1));
  expect(sam.requests.filter((request) => request !== 'GET /snapshot')).toEqual([
    `GET /children/${mia.id}/points`,
  ]);
});

test.each([-2, 1000])('a device follows a restore that moves the version by %i', async (step) => {
  const { sam } = await waitingWork();
  await sam.listen();
  const version = sam.view().version + step;
  await server.sql('delete from differences');
  await server.sql(`update families set version = $1, name = 'Restored' where id = $2`, [
    version,
    sam.view().family.id,
  ]);
  sam.client.wake();
  await eventually(() =>
    expect(sam.view()).toMatchObject({ version, family: { name: 'Restored' } }),
  );
});

test('a device follows a server whose day goes back', async () => {
  const { family, sam } = await waitingWork();
  const monday = await family.snapshot();
  server.clock.set('2027-01-07T09:00:00Z');
  sam.clockErrorMs = Date.parse(START) - Date.parse(server.clock.now());
  await sam.sync();
  expect(sam.view().today).toBe('2027-01-07');

  const corrected = { ...monday, version: sam.view().version + 1 };
  sam.network = async (request, send) => ({
    ...(await answering(200, corrected)(request, send)),
    headers: { date: new Date(START).toUTCString() },
  });
  await sam.client.refresh();
  expect([sam.view().today, sam.client.now()]).toEqual(['2027-01-04', START]);
  expect(sam.view().instances).toEqual(monday.instances);
});
