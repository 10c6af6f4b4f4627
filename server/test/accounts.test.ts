import { LIVE_NOT_A_MEMBER } from '@chores/core';
import { expect, test } from 'vitest';
import { connectLive, createAccount, createFamily, PASSWORD } from './support';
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

test('password guesses sent at once get ten tries, and the block lifts', async () => {
  const { email } = await createAccount(server);
  const answers = await Promise.all(Array.from({ length: 14 }, () => signIn(email, 'wrong')));
  expect(answers.filter(({ status }) => status === 401)).toHaveLength(10);
  expect((await signIn(email, PASSWORD)).status).toBe(429);
  server.clock.set('2027-01-04T09:15:00Z');
  expect((await signIn(email, PASSWORD)).status).toBe(200);
});

test('code guesses are throttled', async () => {
  for (let guess = 0; guess < 20; guess++) expect((await redeem('AAAAA1')).status).toBe(410);
  expect((await redeem('AAAAA1')).status).toBe(429);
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
