import { DAY_MS, endpoints, localReceipt, plusMs, worksWhenExpired } from '@chores/core';
import { expect, onTestFinished, test } from 'vitest';
import { ApiClient } from '../src/client/apiClient';
import { createFamily, PASSWORD, START, startTestServer } from './support';
import { serverForFile } from './support/vitest';

const server = await serverForFile();
const inDays = (days) => plusMs(START, days * DAY_MS);
const verify = async (caregiver, status) =>
  (await caregiver.call('verifySubscription', { body: { receipt: localReceipt(status) } }))
    .subStatus;

async function trialFamily() {
  const family = await createFamily(server, { trial: true });
  const status = async () => (await family.snapshot()).family.subStatus;
  return { family, sam: family.owner, mia: await family.addChild(), status };
}

test('the trial lasts seven days, with one warning two days before that location and SOS will stop', async () => {
  const { family, status } = await trialFamily();
  const warnings = async () =>
    (await family.snapshot()).alerts.filter(({ type }) => type === 'trial_ending');

  server.clock.set(plusMs(inDays(5), -1));
  expect(await warnings()).toEqual([]);
  server.clock.set(plusMs(inDays(7), -1));
  expect(await status()).toBe('trial');
  server.clock.set(inDays(7));
  expect(await status()).toBe('expired');
  expect(await warnings()).toMatchObject([
    { at: inDays(7), title: 'The free trial has ended' },
    { at: inDays(5), body: expect.stringContaining('location and SOS will stop') },
  ]);
});

test('paying takes back the warning, and the news of a lapse', async () => {
  const { family, sam } = await trialFamily();
  const titles = async () => (await family.snapshot()).alerts.map(({ title }) => title);
  server.clock.set(inDays(8));

  await verify(sam, 'active');
  expect(await titles()).toEqual([]);
  await verify(sam, 'expired');
  expect(await titles()).toEqual(['The subscription has ended']);
  await verify(sam, 'grace');
  expect(await titles()).toEqual([]);
});

test("the status is the best of the trial and each caregiver's latest receipt, and grace is full access", async () => {
  const { family, sam, mia } = await trialFamily();
  const alex = await family.addCaregiver();
  expect(await verify(sam, 'expired')).toBe('trial');
  server.clock.set(inDays(8));

  expect(await verify(alex, 'active')).toBe('active');
  expect(await verify(sam, 'grace')).toBe('active');
  expect(await verify(alex, 'expired')).toBe('grace');
  await family.addTask(mia);
  await mia.call('sendSos', { body: {} });
  expect(await verify(sam, 'expired')).toBe('expired');
});

test('a caregiver who never paid ends nothing, and Activity does not say that they did', async () => {
  const alex = await (await createFamily(server)).addCaregiver();
  const before = await alex.call('listActivity', {});
  expect(await verify(alex, 'expired')).toBe('active');
  expect(await alex.call('listActivity', {})).toEqual(before);
});

test('while locked, writes and location reads answer 402, and other reads and signing in work', async () => {
  const { family, sam, mia } = await trialFamily();
  const task = await family.addTask(mia);
  server.clock.set(inDays(8));

  const answers = [
    await sam.send('updateTask', { id: task.id, body: { title: 'Tidy up' } }),
    await sam.send('adjustPoints', { id: mia.id, body: { delta: 1, note: 'Helped' } }),
    await mia.send('tickInstance', { id: task.on('2027-01-11'), body: {} }),
    await sam.send('getPosition', { id: mia.id }),
  ];

  expect(answers.map(({ error }) => error?.code)).toEqual(Array(4).fill('subscription_expired'));
  expect(answers.map(({ status }) => status)).toEqual(Array(4).fill(402));
  const { token } = await server.nobody.call('signIn', {
    body: { email: sam.email, password: PASSWORD },
  });
  const again = new ApiClient(server.url, token);
  expect((await again.call('getSnapshot')).tasks).toMatchObject([{ title: 'Make bed' }]);
  await again.call('signOut');
});

test('the lock spares only the ways to subscribe, to get out and to answer, and of reads closes only location', () => {
  const inFamily = Object.entries(endpoints).filter(
    ([, { access }]) => !['public', 'account'].includes(access),
  );
  const namesOf = (applies) =>
    inFamily
      .filter(([, endpoint]) => applies(endpoint))
      .map(([name]) => name)
      .sort();
  expect(namesOf((one) => one.method !== 'GET' && worksWhenExpired(one))).toEqual([
    'acknowledgeSos',
    'cancelInvitation',
    'clearLocationHistory',
    'deleteChild',
    'deleteFamily',
    'handOverOwnership',
    'markAlertsRead',
    'registerPushToken',
    'removeCaregiver',
    'revokeCareLink',
    'sendEdits',
    'unpairChild',
    'verifySubscription',
  ]);
  expect(namesOf((one) => one.method === 'GET' && !worksWhenExpired(one))).toEqual([
    'getPosition',
    'getRoute',
  ]);
});

test('a streak survives the locked days, and unlocking creates only today’s work', async () => {
  const { family, sam, mia } = await trialFamily();
  server.clock.set(inDays(6));
  const task = await family.addTask(mia);
  await mia.call('tickInstance', { id: task.on('2027-01-10'), body: {} });
  await sam.call('approveInstance', { id: task.on('2027-01-10'), body: {} });

  server.clock.set(inDays(10));
  await verify(sam, 'active');

  const { instances } = await family.snapshot();
  expect(instances.map(({ date, status }) => `${date} ${status}`)).toEqual([
    '2027-01-10 approved',
    '2027-01-11 excused',
    '2027-01-14 open',
  ]);
  expect(await family.child(mia)).toMatchObject({ streakDays: 1, points: 10 });
});

test('unlocking on the day of the lock reopens that day’s work', async () => {
  const { family, sam, mia } = await trialFamily();
  const today = (await family.addTask(mia)).on('2027-01-11');
  server.clock.set(inDays(7));
  expect(await family.instance(today)).toMatchObject({ status: 'excused' });

  await verify(sam, 'active');

  expect(await family.instance(today)).toMatchObject({ status: 'open' });
});

test('ticks that were queued at the lock count once it is lifted, days later', async () => {
  const { family, sam, mia } = await trialFamily();
  const ticked = (await family.addTask(mia)).on('2027-01-11');
  const marked = (await family.addTask(mia)).on('2027-01-11');
  const doneAt = plusMs(inDays(7), -1000);
  server.clock.set(inDays(9));
  await verify(sam, 'active');

  const afterItsDay = await mia.send('tickInstance', { id: ticked, body: {} });
  expect(afterItsDay.error?.code).toBe('day_ended');
  expect(await family.instance(ticked)).toMatchObject({ status: 'excused' });

  expect(await mia.call('tickInstance', { id: ticked, body: { doneAt } })).toMatchObject({
    status: 'done_pending',
    excusedFor: null,
    attempts: [{ sentLate: true }],
  });
  await sam.call('approveInstance', { id: ticked, body: {} });
  await sam.call('tickInstance', { id: marked, body: {} });
  expect(await family.child(mia)).toMatchObject({ points: 20 });
  expect(await sam.call('getReport', { id: mia.id, query: { week: '2027-01-11' } })).toMatchObject({
    done: 2,
    excused: 0,
  });
});

test('a receipt that cannot be verified, or comes from a child, changes nothing', async () => {
  const { sam, mia, status } = await trialFamily();
  const send = (from, receipt) => from.send('verifySubscription', { body: { receipt } });

  expect((await send(sam, 'local:forever')).error?.code).toBe('invalid_receipt');
  expect((await send(mia, localReceipt('active'))).status).toBe(403);
  expect(await status()).toBe('trial');
});

test('a server with no store says so, and honours no test purchase', async () => {
  const storeless = await startTestServer({ env: { BILLING: 'none' } });
  onTestFinished(() => storeless.close());
  const family = await createFamily(storeless, { trial: true });

  const { error } = await family.owner.send('verifySubscription', {
    body: { receipt: localReceipt('active') },
  });

  expect(error?.code).toBe('billing_unavailable');
  expect((await family.snapshot()).capabilities.billing).toBe('none');
});
