import { readFile } from 'node:fs/promises';
import { newResetCode } from '../server/src/api/accounts/reset';
import { leaveResetNote } from '../server/src/api/accounts/resetNotes';
import { readConfig } from '../server/src/config';
import { startMailServer } from '../server/test/support/mail';
import {
  addAlerts,
  button,
  createAccount,
  expect,
  PASSWORD,
  shot,
  signInAgain,
  test,
} from './support';
import { check, field } from './support/screens';

const NEW_PASSWORD = 'a whole new password';

async function deleteAccount(page, password = PASSWORD) {
  await field(page, 'Your password').fill(password);
  await button(page, 'Delete my account').click();
  await button(page, 'Delete for good').click();
}

test('a caregiver signs out a device, changes their password and exports the family', async ({
  family,
  server,
  openParent,
}) => {
  await family.addChild('Zoë');
  await addAlerts(server, family.id, 2100);
  const tablet = await openParent(await signInAgain(family.owner, 'Kitchen tablet'));
  const phone = await signInAgain(family.owner, 'Old phone');
  const page = await openParent(await signInAgain(family.owner, 'Web browser'), {
    path: '/settings',
  });
  await button(page, /^Account/).click();
  await expect(page.getByTestId('device')).toHaveCount(4);
  await check(page, 'account');

  await button(page, 'Sign out Kitchen tablet').click();
  await button(page, 'Sign it out').click();
  await expect(tablet.getByText('You were signed out')).toBeVisible();
  await expect(page.getByTestId('device')).toHaveCount(3);

  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('a guess');
  await field(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Save password').click();
  await expect(page.getByText('That password is wrong.')).toBeVisible();
  await check(page, 'change-password');
  await field(page, 'Current password').fill(PASSWORD);
  await button(page, 'Save password').click();
  await expect(page.getByTestId('device')).toHaveCount(1);
  expect((await phone.send('getSnapshot')).status).toBe(401);

  const downloading = page.waitForEvent('download');
  await button(page, /^Export family data/).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('The-Parkers-2027-01-04.json');
  const { tables } = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(tables.alerts).toHaveLength(2100);
  expect(tables).toMatchObject({ children: [{ name: 'Zoë' }], zones: [] });
});

test('an owner hands over, or takes the family along, to delete their account', async ({
  family,
  server,
  openParent,
}) => {
  const alex = await family.addCaregiver();
  const page = await openParent(family.owner, { path: '/account/delete' });
  await expect(page.getByText('Hand the family over first')).toBeVisible();
  await check(page, 'delete-account-owner');

  await family.owner.call('removeCaregiver', { id: alex.id });
  await expect(page.getByText('The Parkers is deleted too')).toBeVisible();
  await deleteAccount(page, 'a guess');
  await expect(page.getByText('That password is wrong.')).toBeVisible();
  await check(page, 'delete-account');
  await deleteAccount(page);
  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  await expect(field(page, 'E-mail')).toHaveValue('');

  await field(page, 'E-mail').fill(alex.email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(button(page, 'Your account')).toBeVisible();
  await shot(page, 'no-family');
  await button(page, 'Your account').click();
  await button(page, 'Delete my account').click();
  await deleteAccount(page);
  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  expect(await server.sql('select id from accounts union select id from families')).toEqual([]);
});

test('a forgotten password is reset with a mailed code', async ({ family, server, openParent }) => {
  const smtp = await startMailServer();
  const { config } = server.services;
  const { email } = family.owner;
  config.mail = readConfig(smtp.env).mail;
  try {
    const page = await openParent();
    await field(page, 'E-mail').fill(email);
    await shot(page, 'welcome-forgot');
    await button(page, 'Forgot password?').click();
    await expect(button(page, 'Send code')).toBeVisible();
    await check(page, 'forgot-password');
    await button(page, 'Send code').click();
    await field(page, 'Code').fill('AAAA AAAA AAAA');
    await field(page, 'New password').fill(NEW_PASSWORD);
    await button(page, 'Set password').click();
    await expect(page.getByText('Code expired')).toBeVisible();
    await check(page, 'forgot-password-code');

    await expect.poll(() => smtp.mailsTo(email)).toHaveLength(1);
    await field(page, 'Code').fill(smtp.mailsTo(email)[0].code.toLowerCase());
    await button(page, 'Set password').click();
    await expect(button(page, 'Settings')).toBeVisible();
    expect((await family.owner.send('getSnapshot')).status).toBe(401);
  } finally {
    config.mail = undefined;
    await smtp.close();
  }
});

test('somebody who has used up their tries gets in with the operator’s code', async ({
  server,
  openParent,
}) => {
  const { email } = await createAccount(server);
  const guess = () => server.nobody.send('signIn', { body: { email, password: 'a guess' } });
  await Promise.all(Array.from({ length: 10 }, guess));
  const page = await openParent();
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill('one more guess');
  await button(page, 'Sign in').click();
  await expect(page.getByText('Too many tries. Please wait 15 min')).toBeVisible();

  await button(page, 'Forgot password?').click();
  await expect(page.getByText('This server sends no e-mail')).toBeVisible();
  await check(page, 'forgot-password-operator');
  const { code, issued } = newResetCode(email, server.clock.now());
  leaveResetNote(server.services.config.dataDir, issued);
  await field(page, 'Code').fill(code);
  await field(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Set password').click();
  await expect(button(page, 'Create family')).toBeVisible();
});
