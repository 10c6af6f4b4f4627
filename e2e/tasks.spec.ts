import type { Page } from '@playwright/test';
import { cutApi, expect, expectAccessible, goOnline, reopen, shot, test } from './support';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const title = (page: Page) => page.getByRole('textbox', { name: 'Title' });
const row = (page: Page, name: string) => page.getByRole('button', { name: new RegExp(name) });

test('Acceptance check 3: a Mon/Wed task worth 10 points is open in Today on Monday', async ({
  family,
  openParent,
  moveClock,
}) => {
  await family.addChild('Mia');
  await moveClock('2027-01-10T09:00:00Z');
  const page = await openParent(family.owner, { path: '/tasks' });
  await button(page, 'Add task').click();
  await title(page).fill('Feed the cat');
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await page.getByRole('checkbox', { name: 'Wednesday' }).click();
  await expect(page.getByTestId('next-dates')).toContainText(/Tomorrow.*Wed 13 Jan.*Mon 18 Jan/);
  await expectAccessible(page);
  await shot(page, 'task-editor');
  await button(page, 'Save').click();
  await expect(page.getByText('Nothing due today')).toBeVisible();
  await shot(page, 'tasks-empty');
  await expect
    .poll(async () => (await family.snapshot()).tasks)
    .toMatchObject([{ weekdays: [1, 3], points: 10 }]);

  await moveClock('2027-01-11T09:00:00Z');
  await expect(row(page, 'Feed the cat')).toContainText('Open');
  await expect(row(page, 'Feed the cat')).toContainText('10');
  await expectAccessible(page);
  await shot(page, 'tasks-today');
});

test('Acceptance check 12: a task made offline is pending, outlives a restart and syncs', async ({
  family,
  openParent,
}) => {
  await family.addChild('Mia');
  let page = await openParent(family.owner, { path: '/tasks' });
  await button(page, 'Add task').click();
  cutApi(page);
  await title(page).fill('Pack for the trip');
  await page.getByRole('radio', { name: 'One-time' }).click();
  await button(page, 'Save').click();
  await expect(row(page, 'Pack for the trip')).toContainText('Pending');

  page = await reopen(page);
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await expect(row(page, 'Pack for the trip')).toContainText('Pending');
  expect((await family.snapshot()).tasks).toEqual([]);

  await goOnline(page);
  await expect(row(page, 'Pack for the trip')).not.toContainText('Pending');
  expect((await family.snapshot()).tasks).toMatchObject([{ title: 'Pack for the trip' }]);
});

test('mistakes are named under their fields, and leaving asks first', async ({
  family,
  openParent,
}) => {
  await family.addChild('Mia');
  const page = await openParent(family.owner, { path: '/tasks' });
  await button(page, 'Add task').click();
  await page.getByRole('textbox', { name: 'Points' }).fill('501');
  await page.getByRole('checkbox', { name: 'Mia' }).click();
  await button(page, 'Save').click();
  for (const message of [/^The title/, /^Points .*500/, /at least one child/, /one weekday/]) {
    await expect(page.getByText(message)).toBeVisible();
  }
  await expectAccessible(page);
  await shot(page, 'task-errors');

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(page.getByRole('textbox', { name: 'Points' })).toHaveValue('501');
});

test('a shared task previews its turns, and can be paused and deleted', async ({
  family,
  openParent,
}) => {
  const children = [await family.addChild('Mia'), await family.addChild('Leo')];
  await family.addTask(children, { title: 'Set the table', takeTurns: true, dueTime: '18:00' });
  const page = await openParent(family.owner, { path: '/tasks' });
  await page.getByRole('radio', { name: 'Recurring' }).click();
  await row(page, 'Set the table').click();
  await expect(page.getByTestId('next-dates')).toContainText('TodayMiaTomorrowLeo');
  await button(page, 'Delete task').scrollIntoViewIfNeeded();
  await shot(page, 'task-rules');
  await page.getByRole('switch', { name: 'Active' }).click();
  await button(page, 'Save').click();
  await expect(row(page, 'Set the table')).toContainText('Paused');
  await shot(page, 'tasks-recurring');

  await row(page, 'Set the table').click();
  await button(page, 'Delete task').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No recurring tasks')).toBeVisible();
  await expect.poll(async () => (await family.snapshot()).tasks).toEqual([]);
});
