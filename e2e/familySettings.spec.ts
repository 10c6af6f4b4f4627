import { createFamily, PASSWORD } from '../server/test/support';
import { button, cutApi, expect, goOnline, test } from './support';
import { check, field } from './support/screens';

test('an owner renames and moves the family, unpairs and deletes a child, then deletes it all', async ({
  family,
  server,
  openParent,
}) => {
  const [zoe, leo] = [await family.addChild('Zoë'), await family.addChild('Leo')];
  const task = await family.addTask([zoe, leo]);
  const page = await openParent(family.owner, { path: '/settings' });

  await button(page, /The Parkers/).click();
  await field(page, 'Family name').fill('Les Müller 🏡');
  await button(page, 'Time zone: Berlin').click();
  await expect(button(page, /^Amsterdam/)).toBeVisible();
  await check(page, 'time-zones');
  await field(page, 'Search for a city or country').fill(' MUMBAI');
  await button(page, /^Kolkata/).click();
  await check(page, 'family-editor');
  await button(page, 'Save').click();
  await expect.poll(async () => (await family.snapshot()).family.timeZone).toBe('Asia/Kolkata');

  await button(page, /Sam Owner/).click();
  await button(page, 'Change your name').click();
  await field(page, 'Your name').fill('Mum');
  await check(page, 'your-name');
  await button(page, 'Save').click();
  await expect(button(page, /Mum Owner/)).toBeVisible();

  await button(page, 'Invite caregiver').click();
  const code = await page.getByTestId('code').textContent();
  await button(page, 'Back').click();
  await button(page, `Cancel invitation ${code}`).click();
  await expect(page.getByText('Open invitations')).toBeHidden();

  await button(page, 'Unpair Leo').click();
  await button(page, 'Unpair').click();
  await expect(button(page, 'Pair Leo')).toBeVisible();

  await button(page, 'Edit Zoë').click();
  await check(page, 'edit-child');
  await button(page, 'Delete child').click();
  await field(page, 'Type “Zoë” to confirm').fill('Leo');
  await button(page, 'Delete for good').click();
  await expect(page.getByText('That is not the same name.')).toBeVisible();
  await check(page, 'delete-child');
  await field(page, 'Type “Zoë” to confirm').fill(' zoe ');
  await button(page, 'Delete for good').click();
  await expect(button(page, 'Edit Leo')).toBeVisible();
  expect((await family.snapshot()).tasks).toMatchObject([{ id: task.id, childIds: [leo.id] }]);

  await button(page, 'Join family with code').click();
  await expect(page.getByText('You’re already in Les Müller')).toBeVisible();
  await check(page, 'join-leave-first');
  await button(page, 'Go to Settings').click();

  await button(page, 'Delete family').click();
  await field(page, 'Type “Les Müller 🏡” to confirm').fill('les muller');
  cutApi(page);
  await button(page, 'Delete for good').click();
  await expect(page.getByText('No connection to the server')).toBeVisible();
  await goOnline(page);
  await button(page, 'Delete for good').click();
  await expect(page.getByText('Les Müller 🏡 was deleted.')).toBeVisible();
  expect(await server.sql('select from families')).toEqual([]);
});

test('a link survives signing in, replaces an empty family, and the newcomer can leave', async ({
  family,
  server,
  openParent,
}) => {
  const mia = await family.addChild('Mia');
  const { owner: robin } = await createFamily(server, { name: 'Oops', displayName: 'Robin' });
  const { code } = await family.owner.call('createPairingCode', { body: { kind: 'caregiver' } });
  for (let delta = 1; delta <= 55; delta++) {
    await family.owner.call('adjustPoints', { id: mia.id, body: { delta, note: 'Kind' } });
  }

  const page = await openParent(null, { path: `/join?code=${code}` });
  await button(page, 'Sign in').click();
  await page.reload();
  await field(page, 'E-mail').fill(robin.email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(page.getByText('Joining deletes “Oops”')).toBeVisible();
  await expect(field(page, 'Code')).toHaveValue(code);
  await field(page, 'Code').fill('ZZZ ZZZ');
  await button(page, 'Join family').click();
  await expect(page.getByText('Code expired')).toBeVisible();
  await field(page, 'Code').fill(code.toLowerCase());
  await button(page, 'Join family').click();

  await button(page, 'Settings').click();
  await button(page, /^Activity/).click();
  await expect(page.getByRole('main').getByText('Robin joined the family')).toBeVisible();
  await expect(page.getByText('Sam added a child')).toBeHidden();
  await page.getByText('Sam added 7 points').scrollIntoViewIfNeeded();
  await expect(page.getByText('Sam added a child')).toBeAttached();
  await button(page, 'Back').click();

  await button(page, 'Leave family').click();
  await button(page, 'Leave').click();
  await expect(page.getByText('You left The Parkers.')).toBeVisible();
  await button(page, /Join with a code/).click();
  await expect(field(page, 'Code')).toHaveValue('');
});
