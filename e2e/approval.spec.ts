import { cutApi, expect, expectAccessible, goOnline, reopen, shot, test } from './support';

const MONDAY = '2027-01-04';
const button = (page, name) => page.getByRole('button', { name, exact: true });
const homeTab = (page, name) => page.getByRole('tab', { name, exact: true });

async function handIn(family, child, fields = {}) {
  const id = (await family.addTask(child, fields)).on(MONDAY);
  await child.call('tickInstance', { id, body: { note: 'I did the pillows too!' } });
  return id;
}

test('Acceptance check 4: approving adds 10 points and the approvals count drops by 1', async ({
  family,
  openParent,
}) => {
  const mia = await family.addChild('Mia');
  const leo = await family.addChild('Leo', { color: '#FF9600' });
  await handIn(family, mia, { dueTime: '08:00' });
  await handIn(family, leo, { title: 'Feed the cat' });
  await family.addTask(mia, { title: 'Read for 20 minutes', category: 'learning', points: 5 });
  const page = await openParent(family.owner);
  await page.getByRole('radio', { name: 'Mia' }).click();
  await expect(homeTab(page, 'Home, 2 waiting')).toBeVisible();
  await expect(page.getByTestId('balance')).toHaveText('0');
  await expectAccessible(page);
  await shot(page, 'home');

  await button(page, 'Review Make bed for Mia').click();
  await expect(page.getByText('I did the pillows too!')).toBeVisible();
  await expect(page.getByText('Late', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await shot(page, 'approve');
  await button(page, 'Approve').click();

  await expect(page.getByTestId('balance')).toHaveText('10');
  await expect(homeTab(page, 'Home, 1 waiting')).toBeVisible();
  await expect.poll(async () => (await family.child(mia)).points).toBe(10);
});

test('Acceptance check 5: two caregivers approve, points are added once, the second is told', async ({
  family,
  openParent,
}) => {
  const mia = await family.addChild('Mia');
  await handIn(family, mia);
  const sam = await openParent(family.owner);
  const alex = await openParent(await family.addCaregiver('Alex'));
  for (const page of [sam, alex]) await button(page, 'Review Make bed for Mia').click();

  // Cut off, Alex still has the button after Sam's approval has landed.
  cutApi(alex);
  await button(sam, 'Approve').click();
  await expect.poll(async () => (await family.child(mia)).points).toBe(10);
  await button(alex, 'Approve').click();
  await goOnline(alex);

  await expect(alex.getByText(/Already approved by Sam/).last()).toBeVisible();
  for (const page of [sam, alex]) await expect(page.getByTestId('balance')).toHaveText('10');
  expect((await family.child(mia)).points).toBe(10);
});

test('rejecting needs a reason, and reopens the task with it', async ({ family, openParent }) => {
  const id = await handIn(family, await family.addChild('Mia'));
  const page = await openParent(family.owner);
  await button(page, 'Review Make bed for Mia').click();
  await button(page, 'Reject').click();
  await button(page, 'Send back').click();
  const reason = page.getByRole('textbox', { name: 'Reason' });
  await expect(reason).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);
  await shot(page, 'reject');

  await reason.fill('The duvet is on the floor');
  await button(page, 'Send back').click();
  await expect(page.getByTestId('instance-row')).toContainText('Sent back');
  await expect
    .poll(() => family.instance(id))
    .toMatchObject({ status: 'open', rejectReason: 'The duvet is on the floor' });
});

test('an approval made offline survives closing the app', async ({ family, openParent }) => {
  const mia = await family.addChild('Mia');
  await handIn(family, mia);
  let page = await openParent(family.owner);
  await expect(page.getByTestId('balance')).toHaveText('0');

  cutApi(page);
  await button(page, 'Approve Make bed for Mia').click();
  await expect(page.getByText('Offline – will send when connected')).toBeVisible();
  page = await reopen(page);
  await expect(page.getByTestId('balance')).toHaveText('10');
  expect((await family.child(mia)).points).toBe(0);

  await goOnline(page);
  await expect.poll(async () => (await family.child(mia)).points).toBe(10);
});

test('a caregiver marks work done, undoes it, and excuses it', async ({ family, openParent }) => {
  const id = (await family.addTask(await family.addChild('Mia'))).on(MONDAY);
  const page = await openParent(family.owner);
  const row = page.getByTestId('instance-row');
  await row.click();
  await page.getByRole('dialog').getByText('Mark done').click();
  await expect(page.getByTestId('balance')).toHaveText('10');
  await button(page, 'Undo').click();
  await expect(page.getByTestId('balance')).toHaveText('0');

  await row.click();
  await page.getByRole('dialog').getByText('Excuse').click();
  await expect.poll(async () => (await family.instance(id)).status).toBe('excused');
  await row.click();
  await button(page, 'Undo excuse').click();
  await expect.poll(async () => (await family.instance(id)).status).toBe('open');
});
