import { DAY_MS, plusMs } from '@chores/core';
import {
  button,
  createFamily,
  cutApi,
  expect,
  expectAccessible,
  goOnline,
  shot,
  START,
  test,
} from './support';

const inDays = (days: number) => plusMs(START, days * DAY_MS + 60_000);

test('10: after the trial the Map is the Subscription screen and tasks are read-only, until a purchase', async ({
  server,
  openParent,
  openChild,
  moveClock,
}) => {
  const family = await createFamily(server, { trial: true });
  const mia = await family.addChild();
  const task = await family.addTask(mia, { title: 'Feed the cat' });
  await mia.call('tickInstance', { id: task.on('2027-01-04'), body: {} });
  const page = await openParent(family.owner);
  const heading = (name: string) => page.getByRole('heading', { name, exact: true });
  const tab = (name: string) => page.getByRole('tab', { name }).click();

  await button(page, 'Free trial: 7 days left').click();
  await expect(page.getByText('This is a test purchase. It charges nothing.')).toBeVisible();
  await button(page, 'Restore').click();
  await expect(page.getByText('There is no purchase to restore')).toBeVisible();
  await shot(page, 'subscription-trial');
  await button(page, 'Back').click();
  await moveClock(inDays(5));
  await expect(page.getByText('Free trial: 2 days left')).toBeVisible();
  await expect(page.getByText('location and SOS will stop').first()).toBeVisible();
  await shot(page, 'subscription-warning');

  await moveClock(inDays(7));
  await expect(page.getByText('Read-only, and SOS is off')).toBeVisible();
  await shot(page, 'subscription-home');
  await button(page, 'Approve Feed the cat for Mia, needs a subscription').click();
  await expect(heading('Subscription needed')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  await button(page, 'Invite caregiver, needs a subscription').click();
  await expect(heading('Subscription needed')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await tab('Map');
  await expect(heading('Subscription needed')).toBeVisible();
  await expectAccessible(page);
  await shot(page, 'subscription-locked');

  await tab('Tasks');
  await page.getByRole('radio', { name: 'Recurring' }).click();
  await page.getByRole('button', { name: 'Feed the cat' }).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Feed the cat');
  await page.getByRole('textbox', { name: 'Title' }).fill('Feed the dog');
  await shot(page, 'subscription-task');
  await button(page, 'Save, needs a subscription').click();
  await expect(heading('Subscription needed')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Feed the dog');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await button(page, 'Add task, needs a subscription').click();
  await expect(heading('Subscription needed')).toBeVisible();
  await button(page, 'Back').click();

  const child = await openChild(mia, { path: '/sos' });
  await expect(button(child, 'SOS is off')).toBeDisabled();
  await expectAccessible(child);
  await shot(child, 'child-sos-off');
  await child.getByRole('tab', { name: 'Store' }).click();
  await button(child, 'Suggest a reward, needs a subscription').click();
  await expect(child.getByTestId('toast')).toContainText('Ask a parent to subscribe');
  await shot(child, 'child-store-locked');
  await child.getByRole('tab', { name: 'SOS' }).click();

  await tab('Map');
  cutApi(page);
  await button(page, 'Subscribe').click();
  await expect(page.getByText('No connection to the server')).toBeVisible();
  await expect(heading('Subscription needed')).toBeVisible();
  await goOnline(page);
  await button(page, 'Restore').click();
  await expect(heading('Map')).toBeVisible();
  await expect(button(child, 'Send SOS')).toBeEnabled();

  await tab('Home');
  await button(page, 'Settings').click();
  await page.getByRole('button', { name: 'Subscription Subscribed' }).click();
  await shot(page, 'subscription-active');
  await button(page, 'Manage in store').click();
  await button(page, 'End my test subscription').click();
  await expect(heading('Subscription needed')).toBeVisible();
  await button(page, 'Subscribe').click();
  await expect(heading('Subscribed')).toBeVisible();
  expect((await family.snapshot()).tasks).toMatchObject([{ title: 'Feed the cat' }]);
});
