import { DAY_MS, plusMs } from '@chores/core';
import { expect, test } from 'vitest';
import { createAccount, createFamily, PASSWORD, START } from '../../server/test/support';
import { serverForFile } from '../../server/test/support/vitest';
import { caregiverDevice, childDevice, down, eventually, openDevice, working } from './devices';

const server = await serverForFile();
const newChild = { body: { name: 'Leo', birthYear: 2020, color: '#112233' } };
const childNames = async (family) => (await family.snapshot()).children.map(({ name }) => name);

test('a new person registers, creates a family and reopens the app offline', async () => {
  const device = await openDevice(server);
  expect(device.session().stage).toBe('signedOut');
  await device.client.register({ email: 'new@example.com', password: PASSWORD });
  expect(device.session()).toMatchObject({ stage: 'noFamily', notice: null });
  await device.client.createFamily({ name: 'Ours', displayName: 'Jo', timeZone: 'Asia/Kolkata' });
  device.network = () => new Promise(() => {});
  await device.restart();
  expect([device.session().stage, device.view().family.name]).toEqual(['family', 'Ours']);
});

test("someone who joins sees the others' changes without asking", async () => {
  const family = await createFamily(server);
  const { code } = await family.owner.call('createPairingCode', { body: { kind: 'caregiver' } });
  const device = await caregiverDevice(server, await createAccount(server));
  await device.client.joinFamily({ code, displayName: 'Alex' });
  await family.addChild('Mia');
  await eventually(() => expect(device.view().children).toMatchObject([{ name: 'Mia' }]));
});

test("unsent edits wait for their own account, and never go out as another's", async () => {
  const [ours, theirs] = [await createFamily(server), await createFamily(server)];
  const device = await caregiverDevice(server, ours.owner);
  device.network = down;
  await device.edit('createChild', newChild);
  await device.client.signOut();
  const kept = [...device.disk.rows.keys()].filter((key) => !key.startsWith('device/signOut/'));
  expect(kept).toEqual(device.outboxKeys());

  device.network = working;
  await device.client.signIn({ email: theirs.owner.email, password: PASSWORD });
  expect(device.state()).toMatchObject({ queued: [], view: { children: [] } });
  await device.client.signOut();
  await device.client.signIn({ email: ours.owner.email, password: PASSWORD });
  await device.sync();
  expect([await childNames(ours), await childNames(theirs)]).toEqual([['Leo'], []]);
});

test('signing out offline signs the other tabs out too', async () => {
  const device = await caregiverDevice(server, (await createFamily(server)).owner);
  const tab = await openDevice(server, { disk: device.disk });
  await tab.sync();
  device.network = tab.network = down;
  await device.client.signOut();
  await eventually(() => expect(tab.session().stage).toBe('signedOut'));
});

test('a removed caregiver is told, and their edits never reach their next family', async () => {
  const family = await createFamily(server);
  const alex = await family.addCaregiver();
  const [watching, away] = [
    await caregiverDevice(server, alex),
    await caregiverDevice(server, alex),
  ];
  away.network = down;
  await away.edit('createChild', newChild);
  await server.sql('update caregivers set "accountId" = null where id = $1', [alex.id]);
  watching.client.wake();
  await eventually(() => expect(watching.view()).toBeNull());
  expect(watching.session()).toMatchObject({
    stage: 'noFamily',
    notice: expect.stringMatching('removed'),
  });

  await watching.client.createFamily({ name: 'Next', displayName: 'Alex', timeZone: 'UTC' });
  await away.sync();
  expect(away.state().refused).toEqual([]);
  expect(away.view()).toMatchObject({ family: { name: 'Next' }, children: [] });
});

test("a child's tick outlives a night offline and a new pairing", async () => {
  const family = await createFamily(server);
  const mia = await family.addChild();
  const id = (await family.addTask(mia)).on('2027-01-04');
  const device = await childDevice(server, family, mia.id);
  device.network = down;
  await device.edit('tickInstance', { id });
  server.clock.set('2027-01-05T07:00:00Z');
  await eventually(() => expect(device.view().today).toBe('2027-01-05'));

  await family.pair(mia.id);
  device.network = working;
  await eventually(() => expect(device.session().stage).toBe('signedOut'));
  expect(device.session().notice).toMatch('no longer paired');
  const { code } = await family.owner.call('createPairingCode', {
    body: { kind: 'child', childId: mia.id },
  });
  await device.client.pair(code);
  await device.sync();
  expect((await family.instance(id)).attempts).toMatchObject([{ doneAt: START, sentLate: true }]);
});

test('an SOS that meets a 401 says so, and does not ring after a new pairing', async () => {
  const family = await createFamily(server);
  const mia = await family.addChild();
  const device = await childDevice(server, family, mia.id);
  device.network = down;
  await device.edit('sendSos', {});
  await family.pair(mia.id);
  device.network = working;
  await eventually(() => expect(device.session().notice).toMatch(/SOS may not have arrived/));

  await device.restart();
  const { code } = await family.owner.call('createPairingCode', {
    body: { kind: 'child', childId: mia.id },
  });
  await device.client.pair(code);
  await device.sync();
  expect(device.state().refused).toMatchObject([{ name: 'sendSos', error: { code: 'unpaired' } }]);
  expect((await family.snapshot()).sosEvents).toEqual([]);
});

test('an SOS that meets a 402 is shown as refused, and does not ring on renewal', async () => {
  const family = await createFamily(server, { trial: true });
  const device = await childDevice(server, family, (await family.addChild()).id);
  device.network = down;
  await device.edit('sendSos', {});
  server.clock.set('2027-01-12T09:00:00Z');
  await device.sync();
  expect(device.state().refused).toMatchObject([{ name: 'sendSos' }]);
  await family.owner.call('verifySubscription', { body: { receipt: 'local:active' } });
  await device.sync();
  expect((await family.snapshot()).sosEvents).toEqual([]);
});

test.each([3 * DAY_MS, -3 * DAY_MS, 3000, -3000])(
  "a clock that is %i ms off follows the server's",
  async (error) => {
    const device = await caregiverDevice(server, (await createFamily(server)).owner);
    device.clockErrorMs = error;
    await device.sync();
    device.network = down;
    await device.restart();
    expect([device.client.now(), device.view().today]).toEqual([START, '2027-01-04']);
  },
);

test('a clock that is within the precision of the Date header is left alone', async () => {
  const device = await caregiverDevice(server, (await createFamily(server)).owner);
  device.clockErrorMs = 700;
  await device.sync();
  expect(device.client.now()).toBe(plusMs(START, 700));
});

test("a proxy's wrong Date header does not turn the day over", async () => {
  const device = await caregiverDevice(server, (await createFamily(server)).owner);
  device.network = async (_request, send) => ({
    ...(await send()),
    headers: { date: 'Fri, 08 Jan 2027 09:00:00 GMT' },
  });
  await device.client.refresh();
  expect(device.client.now()).toBe(START);
});
