import type { Page } from '@playwright/test';
import { copyTask } from '../server/test/support/chores';
import { button, cutApi, expect, expectAccessible, goOnline, reopen, shot, test } from './support';

const title = (page: Page) => page.getByRole('textbox', { name: 'Title' });
const row = (page: Page, name: string) => button(page, new RegExp(`^${name}`));
const show = (page: Page, name: string) => page.getByRole('radio', { name }).click();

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
  await expect(page.getByTestId('toast')).toContainText('First due: Tomorrow');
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

test('a shared task previews its turns, and is paused, resumed, duplicated and deleted', async ({
  family,
  openParent,
}) => {
  const children = [await family.addChild('Mia'), await family.addChild('Leo')];
  await family.addTask(children, { title: 'Set the table', takeTurns: true, dueTime: '18:00' });
  await family.addTask(children, { title: 'Walk the dog', dueTime: '07:30' });
  const page = await openParent(await family.addCaregiver(), { path: '/tasks' });
  await expect(page.getByRole('button', { name: /Open/ })).toHaveText([/Walk the/, /Set the/]);
  await show(page, 'Recurring');
  await expect(row(page, 'Set the table')).toContainText('Added by Sam');
  await row(page, 'Set the table').click();
  await expect(page.getByTestId('next-dates')).toContainText('TodayMiaTomorrowLeo');
  await page.getByText('Added by Sam · Today').scrollIntoViewIfNeeded();
  await expectAccessible(page);
  await shot(page, 'task-rules');
  await button(page, 'Pause task').click();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Paused' })).toBeVisible();
  await expectAccessible(page);
  await shot(page, 'tasks-recurring');
  await button(page, 'Resume Set the table').click();

  await row(page, 'Set the table').click();
  await button(page, 'Duplicate').click();
  await expect(page.getByRole('heading', { name: 'New task' })).toBeVisible();
  await title(page).fill('Clear the table');
  await button(page, 'Weekends').click();
  await page.getByRole('switch', { name: 'Needs approval' }).click();
  await page.getByRole('switch', { name: 'Reminder' }).click();
  await button(page, 'Save').click();

  await row(page, 'Walk the dog').click();
  await button(page, 'Delete task').click();
  await button(page, 'Delete').click();
  await expect(page.getByTestId('task-row')).toHaveCount(2);
  const shared = { takeTurns: true, dueTime: '18:00', active: true };
  await expect
    .poll(async () => (await family.snapshot()).tasks)
    .toMatchObject([
      { ...shared, title: 'Set the table', nextChildId: children[1].id },
      { ...shared, weekdays: [6, 7], needsApproval: false, reminderTime: '17:30' },
    ]);
});

async function scrollTo(page: Page, name: string) {
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    await expect(row(page, name)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
}

test('among 500 tasks only those in sight are drawn, and an old missed one is rescheduled', async ({
  family,
  server,
  openParent,
  moveClock,
}) => {
  const mia = await family.addChild('Mia');
  await family.addTask(mia, { title: 'Return the library book', dueDate: '2027-01-04' });
  const errand = await family.addTask(mia, { title: 'Errand', dueDate: '2027-01-05' });
  await family.addTask(mia, { title: 'Tidy the shed', dueDate: '2027-01-19' });
  await family.addTask(mia, { title: 'Pack for camp', dueDate: '2027-01-29' });
  await copyTask(server, errand.id, 60);
  await moveClock('2027-01-20T09:00:00Z');
  await copyTask(server, (await family.addTask(mia, { title: 'Job' })).id, 496);
  await family.addTask(mia, { title: 'Zip up your bag' });

  const page = await openParent(family.owner, { path: '/tasks' });
  await show(page, 'Recurring');
  await scrollTo(page, 'Zip up your bag');
  expect(await page.getByTestId('task-row').count()).toBeLessThan(60);

  await show(page, 'One-time');
  await expect(row(page, 'Pack for camp')).toContainText('Fri 29 Jan');
  await expect(row(page, 'Tidy the shed')).toContainText('Missed');
  await expectAccessible(page);
  await shot(page, 'tasks-once');
  await scrollTo(page, 'Return the library book');
  await button(page, 'Reschedule Return the library book').click();
  await shot(page, 'task-reschedule');
  await button(page, /^Another day/).click();
  await page.getByLabel('Due date', { exact: true }).fill('2027-01-20');
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await family.snapshot()).instances.filter(({ oneTime }) => oneTime))
    .toMatchObject([{}, { title: 'Return the library book', status: 'open' }, {}]);
});
