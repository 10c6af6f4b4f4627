import { localReceipt } from '@chores/core';
import { addAlerts, button, cutApi, expect, goOnline, test } from './support';
import { check } from './support/screens';

const MONDAY = '2027-01-04';
const toggle = (page, name) => page.getByRole('switch', { name, exact: true });
const rows = (page) => page.getByTestId('alert').getByRole('button');
const unreadOf = async (person) =>
  (await person.call('getSnapshot')).alerts.filter(({ read }) => !read).length;

/** Headless Chromium has no prompt and shows no notifications, so the page gets a stand-in. */
async function withNotifications(page, answer) {
  await page.addInitScript((given) => {
    window.shown = [];
    window.Notification = class {
      static get permission() {
        return localStorage.permission ?? 'default';
      }
      static requestPermission = async () => (localStorage.permission = given);
      constructor(title) {
        this.title = title;
        window.shown.push(this);
      }
      close() {
        window.shown = window.shown.filter((one) => one !== this);
      }
    };
  }, answer);
  await page.reload();
}

test('each alert opens its subject, and is then read for that caregiver only', async ({
  family,
  openParent,
  moveClock,
}) => {
  const [alex, mia] = [await family.addCaregiver(), await family.addChild()];
  const task = await family.addTask(mia);
  await mia.call('tickInstance', { id: task.on(MONDAY), body: { note: 'With the new sheets' } });
  await mia.call('createProposal', { body: { text: 'A trip to the zoo' } });
  const sos = await mia.call('sendSos', { body: {} });
  await alex.call('acknowledgeSos', { id: sos.id });
  await moveClock('2027-01-11T11:00:00Z');

  const page = await openParent(family.owner, { timezoneId: 'America/New_York' });
  await button(page, 'Alerts, 5 new').click();
  await expect(rows(page)).toHaveText([
    /report/,
    /SOS from Mia.*Alex answered/,
    /zoo/,
    /Make bed/,
    /Alex joined/,
  ]);
  await expect(rows(page).last()).toContainText('Berlin time');
  await check(page, 'alerts');

  for (const [title, subject] of [
    ['finished', `/approvals/${task.on(MONDAY)}`],
    ['Alex joined', '/settings'],
    ['report', `week=${MONDAY}`],
    ['zoo', '/rewards'],
    ['SOS from Mia', `sosId=${sos.id}`],
  ]) {
    await button(page, new RegExp(`^Unread.*${title}`)).click();
    await expect(page).toHaveURL(new RegExp(subject));
    const home = page.getByRole('tab', { name: /^Home/ });
    if (await home.isVisible()) {
      await home.click();
      await button(page, /^Alerts/).click();
    } else await button(page, 'Back').click();
  }
  await expect(page.getByText('You are up to date')).toBeVisible();
  await expect.poll(() => unreadOf(family.owner)).toBe(0);
  expect(await unreadOf(alex)).toBe(3);
});

test('old alerts page in, and all are marked read offline with the subscription expired', async ({
  family,
  server,
  openParent,
  moveClock,
}) => {
  await addAlerts(server, family.id, 110);
  await moveClock('2027-01-12T09:00:00Z');
  await family.owner.call('verifySubscription', { body: { receipt: localReceipt('expired') } });
  const page = await openParent(family.owner, { path: '/alerts' });
  await expect(async () => {
    await page.mouse.move(195, 600);
    await page.mouse.wheel(0, 20_000);
    await expect(button(page, /^Unread, Alert 1,/)).toBeVisible({ timeout: 300 });
  }).toPass();

  cutApi(page);
  await button(page, 'Mark all read').click();
  await expect(button(page, /^Alert 1,/)).toBeVisible();
  await page.reload();
  await expect(page.getByText('You are up to date')).toBeVisible();

  await addAlerts(server, family.id, 1);
  await goOnline(page);
  await expect.poll(() => unreadOf(family.owner)).toBe(1);
  await expect(page.getByText('1 unread')).toBeVisible();
});

test('a push is a toast that spares Undo, and a notification that goes once somebody decides', async ({
  family,
  openParent,
}) => {
  const [alex, mia] = [await family.addCaregiver(), await family.addChild()];
  const [bed, cat] = [await family.addTask(mia), await family.addTask(mia, { title: 'Feed cat' })];
  const tick = (task) => mia.call('tickInstance', { id: task.on(MONDAY), body: {} });
  const page = await openParent(family.owner);
  await withNotifications(page, 'granted');
  await expect(page.getByText('Get notifications?')).toBeVisible();
  await check(page, 'notifications-offer');
  await button(page, 'Turn on').click();
  await expect(page.getByText(/Get notifications|Notifications are off/)).toBeHidden();

  const toast = page.getByTestId('toast');
  const shown = () => page.evaluate(() => window.shown.map(({ title }) => title));
  await page.evaluate(() => Object.defineProperty(document, 'hidden', { value: true }));
  await tick(bed);
  await expect(toast).toContainText('Mia finished “Make bed”');
  await expect.poll(shown).toEqual(['Mia finished “Make bed”']);
  await expect(button(page, 'Alerts, 2 new')).toBeVisible();
  await alex.call('rejectInstance', { id: bed.on(MONDAY), body: { reason: 'Not yet' } });
  await expect.poll(shown).toEqual([]);
  await expect(toast).not.toContainText('Make bed');

  await tick(bed);
  await expect.poll(shown).toHaveLength(1);
  await page.evaluate(() => window.shown[0].onclick());
  await expect(page).toHaveURL(new RegExp(`/approvals/${bed.on(MONDAY)}`));
  await button(page, 'Approve').click();
  await expect(button(toast, 'Undo')).toBeVisible();
  await tick(cat);
  await expect.poll(shown).toEqual(['Mia finished “Feed cat”']);
  await expect(toast).not.toContainText('Feed cat');
});

test('notifications are offered once, warned about when denied, and chosen offline', async ({
  family,
  server,
  openParent,
}) => {
  const [mia, leo] = [await family.addChild(), await family.addChild('Leo', { color: '#FF9600' })];
  const page = await openParent(family.owner, { timezoneId: 'America/New_York' });
  await withNotifications(page, 'denied');
  await button(page, 'Not now').click();
  await button(page, 'Alerts').click();
  await expect(page.getByText('No alerts')).toBeVisible();
  await check(page, 'alerts-empty');

  cutApi(page);
  await button(page, 'Notification settings').click();
  await toggle(page, 'Leo').click();
  await toggle(page, 'Reward ideas').click();
  await toggle(page, 'Quiet hours').click();
  await button(page, /New York time/).click();
  await page.getByLabel('Until', { exact: true }).fill('22:00');
  await button(page, 'Save').click();
  await expect(page.getByText('Choose an end that differs from the start.')).toBeVisible();
  await check(page, 'quiet-hours');
  await page.getByLabel('Until', { exact: true }).fill('03:30');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();
  await expect(toggle(page, 'Leo')).not.toBeChecked();
  await goOnline(page);
  await expect
    .poll(async () => (await family.snapshot()).me.notifications)
    .toEqual({
      mutedTypes: ['proposal'],
      mutedChildIds: [leo.id],
      quietHours: { from: '22:00', to: '03:30', timeZone: 'America/New_York' },
    });
  await check(page, 'notification-settings');

  const task = await family.addTask([leo, mia]);
  for (const child of [leo, mia]) {
    await child.call('tickInstance', { id: task.on(MONDAY, child), body: {} });
  }
  await expect(page.getByTestId('toast')).toContainText('Mia finished');
  expect(server.pushes.map(({ childId }) => childId)).toEqual([mia.id]);

  await button(page, 'Back').click();
  await expect(button(page, 'Alerts, 1 new')).toBeVisible();
  await expect(page.getByText('Get notifications?')).toBeHidden();
  await button(page, 'Settings').click();
  await button(page, /^Notifications/).click();
  await button(page, 'Turn on').click();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(
    page.getByRole('status').filter({ hasText: 'SOS alarms will not sound' }),
  ).toBeVisible();
  await check(page, 'notifications-denied');
});
