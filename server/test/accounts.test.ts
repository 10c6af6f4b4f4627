import { LIVE_NOT_A_MEMBER, localReceipt } from '@chores/core';
import { expect, test } from 'vitest';
import { connectLive, createAccount, createFamily, PASSWORD, signInAgain } from './support';
import { serverForFile } from './support/vitest';

const server = await serverForFile();
const signIn = (email: string, password: string) =>
  server.nobody.send('signIn', { body: { email, password } });
const redeem = (code: string) => server.nobody.send('redeemPairingCode', { body: { code } });

test('an address signs in however it is typed, and a token ends with signing out', async () => {
  const { owner } = await createFamily(server);
  expect((await signIn(` ${owner.email.toUpperCase()} `, PASSWORD)).status).toBe(200);
  await owner.call('signOut');
  expect((await owner.send('getSnapshot')).status).toBe(401);
});

test('passwords are stored as Argon2id and tokens as hashes', async () => {
  const { token, accountId } = await createAccount(server);
  const rows = await server.sql(
    'select * from accounts a join sessions s on s."accountId" = a.id where a.id = $1',
    [accountId],
  );
  expect(rows[0].passwordHash).toMatch(/^\$argon2id\$/);
  expect(JSON.stringify(rows)).not.toContain(token);
});

test('a code works once, for 15 minutes, and pairing again signs the old device out', async () => {
  const family = await createFamily(server);
  const mia = await family.addChild();
  const live = await connectLive(mia);
  const newCode = async () =>
    (await family.owner.call('createPairingCode', { body: { kind: 'child', childId: mia.id } }))
      .code;

  const stale = await newCode();
  server.clock.set('2027-01-04T09:15:00Z');
  expect((await redeem(stale)).error?.message).toBe('Code expired');

  const typed = (await newCode()).replace(/^.../, ' $& - ');
  const race = await Promise.all([redeem(typed), redeem(typed)]);
  expect(race.map(({ status }) => status).sort()).toEqual([200, 410]);
  expect((await mia.send('getSnapshot')).status).toBe(401);
  expect(await live.closed).toBe(LIVE_NOT_A_MEMBER);
});

const statusOn = async (device) => (await device.send('listDevices')).status;
const deletion = (person, body = {}) =>
  person.send('deleteAccount', { body: { password: PASSWORD, ...body } });

test('changing the password needs the old one, and signs out the other devices', async () => {
  const { owner } = await createFamily(server);
  const tablet = await signInAgain(owner);
  const live = await connectLive(tablet);
  const newPassword = 'Grüße aus Köln 🌧';

  const wrong = await owner.send('changePassword', { body: { password: 'a guess', newPassword } });
  expect(wrong.error?.fields).toEqual({ password: 'That password is wrong.' });
  expect(await statusOn(tablet)).toBe(200);

  await owner.call('changePassword', { body: { password: PASSWORD, newPassword } });
  expect([await statusOn(owner), await statusOn(tablet)]).toEqual([200, 401]);
  expect(await live.closed).toBe(LIVE_NOT_A_MEMBER);
  expect((await signIn(owner.email, PASSWORD)).status).toBe(401);
  expect((await signIn(owner.email, newPassword.normalize('NFD'))).status).toBe(200);
});

test('a device that is signed out loses its requests, its live connection and its pushes', async () => {
  const family = await createFamily(server);
  const { owner } = family;
  const tablet = await signInAgain(owner, 'Tablet');
  await tablet.call('registerPushToken', { body: { pushToken: 'of-the-tablet' } });
  const [here, there] = [await connectLive(owner), await connectLive(tablet)];

  const { items } = await owner.call('listDevices');
  expect(items).toMatchObject([{ current: true }, { current: false, deviceName: 'Tablet' }]);
  const { id } = items[1];
  expect((await (await createAccount(server)).send('signOutDevice', { id })).status).toBe(404);
  await owner.call('signOutDevice', { id });
  await family.addCaregiver();

  await expect.poll(() => here.messages.some(({ type }) => type === 'push')).toBe(true);
  expect(await there.closed).toBe(LIVE_NOT_A_MEMBER);
  expect(there.messages.filter(({ type }) => type === 'push')).toEqual([]);
  expect(await statusOn(tablet)).toBe(401);
  expect(await server.sql(`select from sessions where "pushToken" = 'of-the-tablet'`)).toEqual([]);
  here.close();
});

test('an account without a family is deleted with its password, and its address is free again', async () => {
  const account = await createAccount(server);
  expect((await deletion(account, { password: 'a guess' })).status).toBe(422);
  expect((await deletion(account)).status).toBe(200);
  expect(await statusOn(account)).toBe(401);
  await server.nobody.call('register', { body: { email: account.email, password: PASSWORD } });
});

test('an owner hands over before deleting their account, and their name stays in history', async () => {
  const family = await createFamily(server, { trial: true });
  const alex = await family.addCaregiver();
  const live = await connectLive(family.owner);
  expect((await deletion(family.owner, { withFamily: true })).error?.code).toBe(
    'owner_cannot_leave',
  );

  await family.owner.call('handOverOwnership', { id: alex.id });
  expect((await deletion(family.owner)).status).toBe(200);
  expect(await live.closed).toBe(LIVE_NOT_A_MEMBER);
  expect(await alex.call('getSnapshot')).toMatchObject({
    caregivers: [{ displayName: 'Alex' }],
    formerCaregivers: [{ displayName: 'Sam' }],
  });
  expect((await signIn(family.owner.email, PASSWORD)).status).toBe(401);
});

test('a sole owner deletes the family with the account, knowingly, even once it has expired', async () => {
  const family = await createFamily(server);
  const mia = await family.addChild();
  await family.addTask(mia);
  server.clock.set('2027-01-12T09:00:00Z');
  await family.owner.call('verifySubscription', { body: { receipt: localReceipt('expired') } });

  expect((await deletion(family.owner)).error?.code).toBe('last_caregiver');
  expect((await deletion(family.owner, { withFamily: true })).status).toBe(200);
  expect((await mia.send('getSnapshot')).status).toBe(401);
  const left = await server.sql(
    'select id from families where id = $1 union select id from accounts where id = $2',
    [family.id, family.owner.accountId],
  );
  expect(left).toEqual([]);
});
