import { randomUUID } from 'node:crypto';
import { localReceipt, plusMs } from '@chores/core';
import { expect, test } from 'vitest';
import { createFamily, START } from './support';
import { serverForFile } from './support/vitest';

let failing = false;
const server = await serverForFile({
  env: { LOG_LEVEL: 'error' },
  pushGateway: (local) => ({
    reachesClosedApps: false,
    send: (...args) => (failing ? Promise.reject(new Error('Down')) : local.send(...args)),
  }),
});

const after = (seconds) => plusMs(START, seconds * 1000);
const pushes = (kind) => server.pushes.filter((push) => push.kind === kind);
const alarmSeconds = () =>
  pushes('sos').map(({ at }) => (Date.parse(at) - Date.parse(START)) / 1000);

async function sweepAt(...seconds) {
  for (const second of seconds) {
    server.clock.set(after(second));
    await server.sweep();
  }
}

async function household(options) {
  const family = await createFamily(server, options);
  const mia = await family.addChild();
  const press = async (body = {}) => {
    const sos = await mia.call('sendSos', { body });
    await server.sweep();
    return sos;
  };
  return { family, sam: family.owner, mia, press };
}

test('an SOS sounds for every caregiver, every 20 seconds for 2 minutes, and then stays unanswered', async () => {
  const { family, sam, mia, press } = await household();
  const alex = await family.addCaregiver();

  const sos = await press();
  await sweepAt(10, 20, 40, 60, 80, 100, 120, 140, 3600);

  expect(sos).toMatchObject({ childId: mia.id, at: START, lat: null, positionAt: null });
  expect(alarmSeconds()).toEqual([0, 20, 40, 60, 80, 100]);
  for (const push of pushes('sos')) {
    expect(push).toMatchObject({ alarm: true, refId: sos.id, title: 'SOS from Mia' });
    expect(push.recipientIds.toSorted()).toEqual([sam.id, alex.id].sort());
  }
  const { sosEvents, alerts } = await family.snapshot();
  expect(sosEvents).toEqual([sos]);
  expect(alerts[0]).toMatchObject({ type: 'sos', refId: sos.id, undecided: true, read: false });
});

test('the first acknowledgement stops the repeats, and tells the child and the others who responded', async () => {
  const { family, sam, mia, press } = await household();
  const alex = await family.addCaregiver();
  const { id } = await press();
  await sweepAt(20);

  const first = await alex.call('acknowledgeSos', { id });
  await sweepAt(25);
  const second = await sam.call('acknowledgeSos', { id });
  await sweepAt(40, 60);

  expect(first).toMatchObject({ ackBy: alex.id, ackAt: after(20) });
  expect(second).toEqual(first);
  expect(alarmSeconds()).toEqual([0, 20]);
  expect(pushes('sos_acknowledged')).toMatchObject([
    { title: 'Alex is responding', alarm: false, recipientIds: [mia.id] },
    { title: 'Alex is responding', alarm: false, recipientIds: [sam.id] },
  ]);
  expect((await mia.call('getSnapshot')).sosEvents).toEqual([first]);
  expect((await alex.call('getSnapshot')).alerts[0]).toMatchObject({
    undecided: false,
    read: true,
  });
});

test('the repeats carry on after a restart, without a burst of those that were missed', async () => {
  const { press } = await household();
  await press();

  await server.restart(() => server.clock.set(after(65)));
  await sweepAt(65, 80, 100, 120);

  expect(alarmSeconds()).toEqual([0, 65, 80, 100]);
});

test('an alarm that could not be delivered is tried again, even after its two minutes', async () => {
  const { family, press } = await household();
  failing = true;
  await press();
  await sweepAt(20, 60);
  failing = false;
  await sweepAt(600, 1200);

  expect(alarmSeconds()).toEqual([600]);
  expect((await family.snapshot()).alerts[0]).toMatchObject({ type: 'sos', undecided: true });
});

test('an SOS takes the last known position with its time, which no push or later read by the child carries', async () => {
  const { sam, mia, press } = await household();
  const { secret } = await sam.call('createCareLink', { id: mia.id });
  const taken = after(-1500);
  await fetch(`${server.url}/care/traccar?id=${secret}&lat=52.52&lon=13.405&timestamp=${taken}`);

  const sos = await press();
  expect(sos).toMatchObject({ lat: 52.52, lng: 13.405, positionAt: taken, at: START });
  expect((await sam.call('getSnapshot')).sosEvents).toEqual([sos]);
  expect(
    JSON.stringify([await press({ id: sos.id }), await mia.call('getSnapshot'), server.pushes]),
  ).not.toMatch(/52\.52|13\.405/);
});

test('one that waited offline keeps the time it was pressed, and still gets its whole alarm', async () => {
  const { press } = await household();

  expect(await press({ at: after(-1800) })).toMatchObject({ at: after(-1800) });
  await sweepAt(20);

  expect(alarmSeconds()).toEqual([0, 20]);
  expect(pushes('sos')[0].body).toBe('The SOS button was pressed at 09:30. It arrived late.');
});

test('a clock that runs ahead loses no SOS, and the same id raises only one', async () => {
  const { family, press } = await household();
  const body = { id: randomUUID(), at: after(7200) };

  expect(await press(body)).toMatchObject({ at: START });
  await press(body);

  expect((await family.snapshot()).sosEvents).toHaveLength(1);
  expect(alarmSeconds()).toEqual([0]);
});

test('only a child sends, only its own caregivers acknowledge, and a sibling sees nothing', async () => {
  const { family, sam, mia, press } = await household();
  const leo = await family.addChild('Leo');
  const strangers = await household();
  const { id } = await press();

  const answers = [
    await sam.send('sendSos', { body: {} }),
    await mia.send('acknowledgeSos', { id }),
    await strangers.sam.send('acknowledgeSos', { id }),
    await strangers.mia.send('sendSos', { body: { id } }),
    await leo.send('sendSos', { body: { id } }),
  ];

  expect(answers.map(({ status }) => status)).toEqual([403, 403, 404, 409, 409]);
  expect((await leo.call('getSnapshot')).sosEvents).toEqual([]);
});

test('while locked, a new SOS is refused and an earlier one can be acknowledged', async () => {
  const { sam, mia, press } = await household();
  server.clock.set(after(8 * 86_400));
  const { id } = await press();
  await sam.call('verifySubscription', { body: { receipt: localReceipt('expired') } });

  expect((await mia.send('sendSos', { body: {} })).status).toBe(402);
  expect(await sam.call('acknowledgeSos', { id })).toMatchObject({ ackBy: sam.id });
});

test('deleting the child ends its alarm', async () => {
  const { sam, mia, press } = await household();
  await press();
  await sam.call('deleteChild', { id: mia.id });
  await sweepAt(20, 40);

  expect(alarmSeconds()).toEqual([0]);
});
