import { expect, onTestFinished, test } from 'vitest';
import { newResetCode } from '../src/api/accounts/reset';
import { storeResetCode } from '../src/api/accounts/resetQueries';
import { ApiClient } from '../src/client/apiClient';
import { readConfig } from '../src/config';
import { UNDER_PRESSURE } from '../src/middleware/throttle';
import { startServer } from '../src/server';
import { createAccount, createFamily, PASSWORD, START, startTestServer } from './support';
import { serverForFile } from './support/vitest';

// The test plays the trusted proxy. The addresses are only ever text in a header.
const server = await serverForFile({ env: { TRUST_PROXY: '127.0.0.1' } });
const [HOME, STRANGER] = ['192.0.2.1', '198.51.100.1'];

const from = (address) => ({ 'x-forwarded-for': address });
const signIn = (address, email, password = 'a guess', via = server.nobody) =>
  via.send('signIn', { body: { email, password } }, from(address));
const redeem = (address, code = 'AAAAA1', via = server.nobody) =>
  via.send('redeemPairingCode', { body: { code } }, from(address));

/** Sends guesses all at once, and counts those that were checked. */
async function checked(count, guess) {
  const answers = await Promise.all(Array.from({ length: count }, (_, index) => guess(index)));
  expect(answers.every(({ status }) => [401, 410, 422, 429].includes(status))).toBe(true);
  return answers.filter(({ status }) => status !== 429).length;
}

test('an address gets ten tries at an account, which its holder never notices', async () => {
  const { email } = await createAccount(server);
  expect(await checked(14, () => signIn(STRANGER, email))).toBe(10);
  expect((await signIn(HOME, email, PASSWORD)).status).toBe(200);

  server.clock.set('2027-01-04T09:05:00Z');
  const blocked = await signIn(STRANGER, email, PASSWORD);
  expect(blocked.error?.message).toBe('Too many tries. Please wait 10 min and try again.');
  expect(blocked.headers.get('retry-after')).toBe('600');
  server.clock.set('2027-01-04T09:15:00Z');
  expect((await signIn(STRANGER, email, PASSWORD)).status).toBe(200);
});

test('a password reset lifts that account’s lockouts at every address, and no other’s', async () => {
  const [{ email }, other] = [await createAccount(server), await createAccount(server)];
  for (const address of [HOME, STRANGER]) await checked(10, () => signIn(address, email));
  await checked(10, () => signIn(HOME, other.email));
  const { code, issued } = newResetCode(email, START);
  await storeResetCode(server.services.database.db, issued);

  const password = 'a brand new password';
  await server.nobody.call('resetPassword', { body: { email, code, password } }, from(HOME));
  expect((await signIn(HOME, email, password)).status).toBe(200);
  expect((await signIn(STRANGER, email, password)).status).toBe(200);
  expect((await signIn(HOME, other.email, PASSWORD)).status).toBe(429);
});

test.each(['2028-01-04T09:00:00Z', '1970-01-01T00:00:00Z'])(
  'a lockout from a clock that stood at %s ends when the clock is put right',
  async (wrong) => {
    const { email } = await createAccount(server);
    server.clock.set(wrong);
    expect(await checked(11, () => signIn(HOME, email))).toBe(10);
    server.clock.set(START);
    expect((await signIn(HOME, email, PASSWORD)).status).toBe(200);
  },
);

test('an address gets fifty tries across all accounts', async () => {
  expect(await checked(53, (index) => signIn(STRANGER, `${index}@example.com`))).toBe(50);
});

test('one IPv6 network is one address, and so is an IPv4 address in either form', async () => {
  expect(await checked(22, (index) => redeem(`2001:db8::${index}`))).toBe(20);
  expect((await redeem('2001:db8:0:1::1')).status).toBe(410);
  expect(await checked(22, (index) => redeem(index % 2 ? HOME : `::ffff:${HOME}`))).toBe(20);
});

test('guessing from many addresses tightens every allowance, and right answers still work', async () => {
  const family = await createFamily(server);
  const { id: childId } = await family.addChild();
  const { code } = await family.owner.call('createPairingCode', {
    body: { kind: 'child', childId },
  });
  expect(await checked(UNDER_PRESSURE, (index) => redeem(`203.0.113.${index % 15}`))).toBe(
    UNDER_PRESSURE,
  );
  expect(await checked(6, () => redeem(STRANGER))).toBe(4);
  expect((await redeem(HOME)).status).toBe(410);
  expect((await redeem(HOME, code)).status).toBe(200);

  server.clock.set('2027-01-04T09:15:00Z');
  expect(await checked(6, () => redeem(STRANGER))).toBe(6);
});

test('every check of a password shares one allowance, and reset codes have theirs', async () => {
  const account = await createAccount(server);
  const { email } = account;
  const more = {
    signIn: { email },
    changePassword: { newPassword: PASSWORD },
    resetPassword: { email, code: 'A'.repeat(12) },
  };
  const guess = (name) =>
    account.send(name, { body: { password: 'a wrong guess', ...more[name] } }, from(STRANGER));
  const names = ['signIn', 'changePassword', 'deleteAccount'];
  expect(await checked(12, (index) => guess(names[index % 3]))).toBe(10);
  expect(await checked(7, () => guess('resetPassword'))).toBe(5);
});

test('behind a trusted proxy, only the address that the proxy added counts', async () => {
  expect(await checked(22, (index) => redeem(`203.0.113.${index}, ${STRANGER}`))).toBe(20);
});

test('without TRUST_PROXY, a forwarded-for header buys no tries', async () => {
  const direct = await startTestServer();
  onTestFinished(direct.close);
  expect(await checked(22, (n) => redeem(`203.0.113.${n}`, undefined, direct.nobody))).toBe(20);
});

test.runIf(server.databaseEnv.DATABASE_URL)('two servers share one allowance', async () => {
  const config = readConfig({ ...server.databaseEnv, PORT: '0', TRUST_PROXY: '127.0.0.1' });
  const second = await startServer(config, { clock: server.clock, timers: false });
  onTestFinished(second.close);
  const either = (index) => (index % 2 ? server.nobody : new ApiClient(second.url));
  const { email } = await createAccount(server);

  expect(await checked(16, (n) => signIn(STRANGER, email, undefined, either(n)))).toBe(10);
  expect(await checked(30, (n) => redeem(STRANGER, undefined, either(n)))).toBe(20);
  expect((await signIn(HOME, email, PASSWORD, either(0))).status).toBe(200);
});
