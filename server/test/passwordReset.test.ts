import { readdirSync } from 'node:fs';
import { LIVE_NOT_A_MEMBER } from '@chores/core';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { resetCode } from '../src/cli/resetCode';
import { readConfig } from '../src/config';
import { connectLive, createAccount, createFamily, PASSWORD, START } from './support';
import { startMailServer } from './support/mail';
import { serverForFile } from './support/vitest';

const smtp = await startMailServer();
afterAll(smtp.close);
const server = await serverForFile({ env: { ...smtp.env, LOG_LEVEL: 'silent' } });

const NEW_PASSWORD = 'a whole new password';
const ask = (email) => server.nobody.send('requestResetCode', { body: { email } });
const reset = (email, code) =>
  server.nobody.send('resetPassword', { body: { email, code, password: NEW_PASSWORD } });
const signIn = (email, password) => server.nobody.send('signIn', { body: { email, password } });
const eventually = (read) => expect.poll(read, { timeout: 20_000 });

async function mailedCode(email) {
  const before = smtp.mailsTo(email).length;
  await ask(email.toUpperCase());
  await eventually(() => smtp.mailsTo(email).length).toBe(before + 1);
  return smtp.mailsTo(email).at(-1).code;
}

async function operatorsCode(email, env = server.databaseEnv) {
  const printed = vi.spyOn(console, 'log').mockImplementation(() => {});
  vi.setSystemTime(START);
  try {
    await resetCode.run(readConfig(env), email);
    return printed.mock.calls[0][0].split('\n')[0];
  } finally {
    vi.useRealTimers();
    printed.mockRestore();
  }
}

test('a mailed code sets a new password once, and signs out every device', async () => {
  const { owner } = await createFamily(server);
  const live = await connectLive(owner);
  expect(await server.nobody.call('getResetMethod')).toEqual({ byMail: true });
  const [spare, code] = [await mailedCode(owner.email), await mailedCode(owner.email)];
  expect(smtp.mailsTo(owner.email)[0].source).toContain('From: Chores <chores@example.com>');
  expect(JSON.stringify(await server.sql('table reset_codes'))).not.toContain(
    code.replaceAll('-', ''),
  );

  const typed = ` ${code.toLowerCase().replaceAll('-', ' ')} `;
  const race = await Promise.all([reset(owner.email, typed), reset(owner.email, typed)]);
  expect(race.map(({ status }) => status).sort()).toEqual([200, 410]);
  expect((await owner.send('getSnapshot')).status).toBe(401);
  expect(await live.closed).toBe(LIVE_NOT_A_MEMBER);
  expect((await reset(owner.email, spare)).status).toBe(410);
  expect((await signIn(owner.email, PASSWORD)).status).toBe(401);
  expect((await signIn(owner.email, NEW_PASSWORD)).status).toBe(200);
});

test('no answer tells whether an address has an account, and a code fits only its own', async () => {
  const [sam, alex] = [await createAccount(server), await createAccount(server)];
  const code = await mailedCode(sam.email);
  const answersFor = async (email) =>
    [await ask(email), await reset(email, code)].map(({ status, body }) => [status, body]);

  const expected = [
    [200, {}],
    [410, { error: { code: 'code_expired', message: 'Code expired' } }],
  ];
  expect(await answersFor('nobody@example.com')).toEqual(expected);
  expect(await answersFor(alex.email)).toEqual(expected);
  await eventually(() => smtp.mailsTo(alex.email)).toHaveLength(1);
  expect(smtp.mailsTo('nobody@example.com')).toEqual([]);
});

test('a code ends after 30 minutes, or with a change of password', async () => {
  const account = await createAccount(server);
  const stale = await mailedCode(account.email);
  server.clock.set('2027-01-04T09:30:00Z');
  expect((await reset(account.email, stale)).status).toBe(410);

  const fresh = await mailedCode(account.email);
  await account.call('changePassword', { body: { password: PASSWORD, newPassword: PASSWORD } });
  expect((await reset(account.email, fresh)).status).toBe(410);
});

test('asking again and again neither floods an inbox nor spoils the first code', async () => {
  const [{ email }, other] = [await createAccount(server), await createAccount(server)];
  const first = await mailedCode(email);
  const answers = await Promise.all(Array.from({ length: 5 }, () => ask(email)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 429, 429, 429]);

  await mailedCode(other.email);
  await eventually(() => smtp.mailsTo(email)).toHaveLength(3);
  expect((await reset(email, first)).status).toBe(200);
});

test('a fourth code is refused in so many words, whether or not there is an account', async () => {
  const known = (await createAccount(server)).email;
  for (const email of [known, 'unknown@example.com']) {
    for (let asked = 0; asked < 3; asked++) await ask(email);
    expect((await ask(email)).body.error.message).toBe(
      'No new code was sent: 3 have been asked for already. Use one of those, or wait 30 min.',
    );
  }
  await eventually(() => smtp.mailsTo(known)).toHaveLength(3);
});

test('a mail that the SMTP server refuses leaves no code behind', async () => {
  const { email, accountId } = await createAccount(server);
  smtp.refusing = true;
  onTestFinished(() => void (smtp.refusing = false));
  expect((await ask(email)).status).toBe(200);
  await eventually(() => smtp.refused).toBe(1);
  await eventually(() =>
    server.sql('select from reset_codes where "accountId" = $1', [accountId]),
  ).toEqual([]);
});

test('the operator’s command issues a code while the server runs', async () => {
  const { email } = await createAccount(server);
  const code = await operatorsCode(` ${email.toUpperCase()}`);
  expect((await reset(email, code)).status).toBe(200);
  expect((await reset(email, code)).status).toBe(410);

  const { DATA_DIR } = server.databaseEnv;
  if (DATA_DIR)
    expect(readdirSync(DATA_DIR).filter((name) => !name.endsWith('lock'))).toEqual(['database']);
  else await expect(operatorsCode('nobody@example.com')).rejects.toThrow('no account');
});

test('the command and the mail settings say what is wrong with them', async () => {
  await expect(operatorsCode('Sam')).rejects.toThrow('"Sam" is not an e-mail address.');
  await expect(operatorsCode('sam@example.com', { DATA_DIR: 'nowhere' })).rejects.toThrow(
    'There is no database in',
  );
  expect(() => readConfig({ SMTP_URL: smtp.env.SMTP_URL })).toThrow('MAIL_FROM must be set');
  expect(() => readConfig({ SMTP_URL: 'mail.example.com' })).toThrow('must start with smtp://');
  expect(() => readConfig({ PUBLIC_URL: 'https://example.com/chores' })).toThrow('no path');
  expect(readConfig({ PUBLIC_URL: 'https://Example.com/' }).publicUrl).toBe('https://example.com');
});
