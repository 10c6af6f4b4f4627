import { PASSWORD } from '../server/test/support';
import { button, cutApi, expect, expectAccessible, goOnline, shot, test } from './support';
import { check, field } from './support/screens';

const status = (page, name) => page.getByText(name, { exact: true });

async function addMia(page) {
  await button(page, 'Add child').click();
  await field(page, 'Name').fill('Mia');
  await field(page, 'Birth year').fill('2018');
  await check(page, 'add-child');
  await button(page, 'Save').click();
}

test('Acceptance check 1: a new family is asked for its first child and has 7 days left', async ({
  openParent,
}) => {
  const page = await openParent();
  await button(page, 'Create account').click();
  await expect(page.getByRole('heading', { name: 'Let’s get started' })).toBeVisible();
  await field(page, 'E-mail').fill(' Robin@Example.com');
  await field(page, 'Password').fill(PASSWORD);
  await check(page, 'create-account');
  await button(page, 'Create account').click();

  await field(page, 'Family name').fill('The Parkers');
  await field(page, 'Your name').fill('Robin');
  await expect(button(page, 'Time zone: Berlin')).toBeVisible();
  await check(page, 'create-family');
  await button(page, 'Create family').click();

  await expect(page.getByText('Add your first child').first()).toBeVisible();
  await expect(page.getByText('7 days left')).toBeVisible();
  await expectAccessible(page);
});

test('Acceptance check 2: a 6-digit pairing code expires after 15 minutes', async ({
  family,
  server,
  openParent,
  moveClock,
}) => {
  const page = await openParent(family.owner, { path: '/settings' });
  await addMia(page);
  const code = page.getByTestId('code');
  await expect(code).toHaveText(/^\d{6}$/);
  await expect(status(page, 'Waiting')).toBeVisible();
  await check(page, 'pair-waiting');

  await moveClock('2027-01-04T09:15:02Z');
  await expect(status(page, 'Expired')).toBeVisible();
  await check(page, 'pair-expired');

  await button(page, 'New code').click();
  await expect(status(page, 'Waiting')).toBeVisible();
  await server.nobody.call('redeemPairingCode', { body: { code: await code.textContent() } });
  await expect(status(page, 'Paired')).toBeVisible();
  await shot(page, 'pair-paired');
  await button(page, 'Done').click();
  await expect(page.getByText('Device paired')).toBeVisible();
  await check(page, 'settings');
});

test('wrong credentials and no connection each get a message', async ({ family, openParent }) => {
  const page = await openParent();
  await field(page, 'E-mail').fill(family.owner.email);
  await field(page, 'Password').fill('not the password');
  await button(page, 'Sign in').click();
  await expect(page.getByText('That e-mail address or password is wrong.')).toBeVisible();
  await check(page, 'welcome');

  cutApi(page);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(page.getByText('No connection to the server')).toBeVisible();

  await goOnline(page);
  await button(page, 'Sign in').click();
  await expect(button(page, 'Settings')).toBeVisible();
});

test('a child added offline gets a code on reconnecting, and can be renamed', async ({
  family,
  openParent,
}) => {
  const page = await openParent(family.owner, { path: '/settings' });
  await expect(button(page, 'Add child')).toBeVisible();
  cutApi(page);
  await addMia(page);
  await expect(page.getByText('Pairing needs a connection')).toBeVisible();
  await goOnline(page);
  await expect(page.getByTestId('code')).toHaveText(/^\d{6}$/);

  await button(page, 'Skip').click();
  await button(page, 'Edit Mia').click();
  await field(page, 'Name').fill('Mila');
  await button(page, 'Save').click();
  await expect.poll(async () => (await family.snapshot()).children[0].name).toBe('Mila');
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});
