import { button, cutApi, expect, expectAccessible, goOnline, reopen, shot, test } from './support';

const day = (page, name) => page.getByRole('radio', { name });
const row = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) });
const option = (page, name) => page.getByRole('dialog').getByRole('button', { name });

test('Acceptance check 9: three days all approved make a streak of 3 and its badge', async ({
  family,
  openParent,
  moveClock,
}) => {
  const mia = await family.addChild('Mia');
  const task = await family.addTask(mia);
  for (const [date, next] of [
    ['2027-01-04', '2027-01-05'],
    ['2027-01-05', '2027-01-06'],
  ]) {
    await mia.call('tickInstance', { id: task.on(date), body: {} });
    await family.owner.call('approveInstance', { id: task.on(date), body: {} });
    await moveClock(`${next}T09:00:00Z`);
  }
  await mia.call('tickInstance', { id: task.on('2027-01-06'), body: {} });
  const page = await openParent(family.owner);
  await expect(page.getByTestId('streak')).toHaveText('2');

  await button(page, 'Approve Make bed for Mia').click();
  await expect(page.getByTestId('streak')).toHaveText('3');
  await expect(page.getByTestId('new-badge')).toContainText('3-day streak');
  await shot(page, 'badge-celebration');
  await expect.poll(async () => (await family.child(mia)).streakDays).toBe(3);

  await button(page, 'Badges').click();
  await expect(page.getByTestId('badge-streak_3')).toContainText('Earned 6 Jan 2027');
  await expect(page.getByTestId('badge-streak_7')).toContainText('Locked · 3 of 7');
  await expect(page.getByTestId(/^badge-/)).toHaveCount(6);
  await expectAccessible(page);
  await shot(page, 'badges');
});

test('past days are repaired by marking done and excusing, and days off come and go', async ({
  family,
  openParent,
  moveClock,
}) => {
  const mia = await family.addChild('Mia');
  const leo = await family.addChild('Leo', { color: '#FF9600' });
  await family.addTask([mia, leo]);
  await family.addTask(mia, { title: 'Walk the dog', dueTime: '08:00' });
  await moveClock('2027-01-06T09:00:00Z');
  const streak = async () => (await family.child(mia)).streakDays;
  const daysOff = async () => (await family.snapshot()).daysOff.length;
  const page = await openParent(family.owner);
  await expect(page.getByTestId('instance-row')).toContainText(['Walk the dog', 'Make bed']);

  await button(page, 'Take a look').click();
  await expect(day(page, 'Yesterday, something missed')).toBeChecked();
  await button(page, 'Mark Make bed done').click();
  await row(page, 'Walk the dog').click();
  await option(page, 'Excuse').click();
  await expect(row(page, 'Walk the dog')).toContainText(/Excused.*by you/);
  await expect(day(page, 'Yesterday, all approved')).toBeVisible();
  await expect.poll(streak).toBe(1);
  await expectAccessible(page);
  await shot(page, 'childs-day');

  await row(page, 'Make bed').click();
  await button(page, 'Undo approval').click();
  await expect(row(page, 'Make bed')).toContainText('Missed');
  await expect.poll(streak).toBe(0);

  await day(page, 'Mon 4 Jan').click();
  await button(page, 'Give days off').click();
  await page.getByRole('checkbox', { name: 'Everyone' }).click();
  await page.getByLabel('First day', { exact: true }).fill('2027-01-08');
  await expect(page.getByLabel('Last day', { exact: true })).toHaveValue('2027-01-08');
  await page.getByLabel('First day', { exact: true }).fill('2027-01-04');
  await page.getByRole('radio', { name: '1 week' }).click();
  await expectAccessible(page);
  await shot(page, 'days-off-editor');
  await button(page, 'Save days off').click();
  await expect(page.getByTestId('days-off')).toContainText('4 – 10 Jan7 days · Mia, Leo');
  await expect(row(page, 'Make bed')).toContainText(/Excused.*day off/);
  await expect.poll(daysOff).toBe(14);
  await shot(page, 'days-off');

  await button(page, 'Cancel 4 – 10 Jan').click();
  await option(page, 'Only Mia').click();
  await option(page, 'From today on').click();
  await expect(page.getByTestId('days-off')).toContainText('4 – 5 Jan2 days · Mia');
  await expect(day(page, 'Today, still to do')).toBeVisible();
  await expect.poll(daysOff).toBe(9);
});

test('an offline device abroad turns the day over at the family’s midnight', async ({
  family,
  openParent,
  moveClock,
}) => {
  const mia = await family.addChild('Mia');
  await family.addTask(mia, { title: 'Monday bins', weekdays: [1] });
  const piano = await family.addTask(mia, { title: 'Tuesday piano', weekdays: [2] });
  const page = await openParent(family.owner, { timezoneId: 'Asia/Tokyo' });
  const rows = page.getByTestId('instance-row');
  await expect(rows).toContainText(['Monday bins']);

  cutApi(page);
  await moveClock('2027-01-04T22:50:00Z');
  await expect(page.getByText(/Berlin time · Today, 11:5\d PM/)).toBeVisible();
  await expect(rows).toContainText(['Monday bins']);
  await moveClock('2027-01-04T23:00:05Z');
  await expect(rows).toHaveText([/Tuesday piano/]);
  await expect(page.getByText('1 task missed yesterday')).toBeVisible();

  await button(page, 'Mark Tuesday piano done').click();
  await shot(page, 'home-offline');
  await goOnline(page);
  await expect
    .poll(async () => (await family.instance(piano.on('2027-01-05'))).status)
    .toBe('approved');
});

test('the point history pages back, and shows an adjustment made offline once', async ({
  family,
  openParent,
}) => {
  const mia = await family.addChild('Mia');
  const alex = await family.addCaregiver('Alex');
  for (let count = 1; count <= 52; count++) {
    await alex.call('adjustPoints', { id: mia.id, body: { delta: 1, note: `Bonus ${count}` } });
  }
  const id = (await family.addTask(mia)).on('2027-01-04');
  await alex.call('tickInstance', { id, body: { note: 'Very neat' } });
  let page = await openParent(family.owner);
  const entry = (text) => page.getByTestId('point-entry').filter({ hasText: text });
  await button(page, '62 points').click();
  await expect(entry('Make bed')).toContainText(/\+10.Very neat.*Approved by Alex.*Balance 62/);
  await expectAccessible(page);
  await shot(page, 'points');
  await entry('Make bed').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(entry('“Bonus 1”')).toContainText('Balance 1', { timeout: 300 });
  }).toPass();

  cutApi(page);
  await button(page, 'Take away').click();
  await page.getByRole('textbox', { name: 'Points' }).fill('70');
  await button(page, 'Broke a rule').click();
  await button(page, 'Take these points').click();
  await expect(page.getByText('Mia has 62 points, which is 8 too few for this.')).toBeVisible();
  await expectAccessible(page);
  await shot(page, 'adjust');
  await page.getByRole('radio', { name: '20' }).click();
  await button(page, 'Take these points').click();
  await expect(entry('Broke a rule')).toBeInViewport();

  page = await reopen(page);
  await button(page, '42 points').click();
  await expect(entry('Broke a rule')).toContainText(/−20.*Taken by you.*Pending/);
  await expect(entry('Make bed')).toBeVisible();
  await shot(page, 'points-offline');
  await goOnline(page);
  await expect(entry('Broke a rule')).toHaveText([/−20.*Balance 42/]);
});

test('Home fits a small phone, and leads on from an empty day', async ({ family, openParent }) => {
  await family.addChild('Maximiliana-Josephine Augusta');
  for (const name of ['Konstantin', 'Wilhelmina', 'Noor']) await family.addChild(name);
  const page = await openParent(family.owner, { viewport: { width: 320, height: 640 } });
  for (const name of ['Alerts', 'Weekly report', 'Settings']) {
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  }
  await shot(page, 'home-empty');

  for (const [name, path] of [
    ['Days', /\/days$/],
    ['Piggy bank', /\/piggy-bank\//],
    ['Lessons', /\/lessons\//],
    ['Get task ideas', /\/ideas\?childId=/],
  ]) {
    await button(page, name).click();
    await expect(page).toHaveURL(path);
    await button(page, 'Back').click();
  }

  const noor = page.getByRole('radio', { name: 'Noor' });
  await noor.click();
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await expect(page.getByText('Noor has no tasks yet')).toBeVisible();
  await expect(noor).toBeInViewport({ ratio: 1 });
});
