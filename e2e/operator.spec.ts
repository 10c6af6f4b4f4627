import { PASSWORD } from '../server/test/support';
import { button, expect, test } from './support';
import { check, field } from './support/screens';

test.describe('a server that takes accounts by invitation', () => {
  test.beforeEach(({ server, family: _ }) => void (server.services.config.registration = 'invite'));
  test.afterEach(({ server }) => void (server.services.config.registration = 'open'));

  async function register(page) {
    await button(page, 'Create account').click();
    await expect(page.getByRole('heading', { name: 'Let’s get started' })).toBeVisible();
    await field(page, 'E-mail').fill('alex@example.com');
    await field(page, 'Password').fill(PASSWORD);
    await button(page, 'Create account').click();
  }

  const invite = async ({ owner }) =>
    (await owner.call('createPairingCode', { body: { kind: 'caregiver' } })).code;

  test('says so, and takes the code once for registering and joining', async ({
    family,
    openParent,
  }) => {
    const page = await openParent();
    await register(page);
    await expect(page.getByText('only by invitation')).toBeVisible();
    await check(page, 'invitation-needed');

    await field(page, 'Invitation code').fill('AAAAAA');
    await button(page, 'Create account').click();
    await expect(page.getByText('wrong, used or expired')).toBeVisible();

    const code = await invite(family);
    await field(page, 'Invitation code').fill(code);
    await button(page, 'Create account').click();
    await expect(page.getByText('Your code is filled in')).toBeVisible();
    await field(page, 'Your name').fill('Alex');
    await button(page, 'Join family').click();
    await expect(page.getByText('You joined The Parkers')).toBeVisible();
  });

  test('asks nothing of somebody who came by an invitation’s link', async ({
    family,
    openParent,
  }) => {
    const page = await openParent(null, { path: `/join?code=${await invite(family)}` });
    await register(page);
    await expect(page.getByText('Your code is filled in')).toBeVisible();
  });
});
