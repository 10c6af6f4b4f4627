import type { Locator, Page } from '@playwright/test';
import { addReward, childWith } from '../server/test/support/shop';
import { button, cutApi, expect, shot, test } from './support';
import { day } from './support/reportFamily';
import { field } from './support/screens';

const PHONE = { hasTouch: true };
const GAP_MS = 250;

async function centreOf(control: Locator): Promise<[number, number]> {
  await control.tap({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** The app's clock moves only between the taps, so a busy machine cannot stretch the gaps. */
async function tapInTurn(page: Page, spots: [number, number][], drawn = async () => {}) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 3000);
  for (const [index, spot] of spots.entries()) {
    await page.touchscreen.tap(...spot);
    if (index === 0) await drawn();
    if (index < spots.length - 1) await page.clock.runFor(GAP_MS);
  }
  await page.clock.resume();
}

/** The second tap comes when `result` of the first is on screen. */
async function doubleTap(control: Locator, result: Locator): Promise<void> {
  const [x, y] = await centreOf(control);
  const wobbly: [number, number] = [x + 5, y - 4];
  await tapInTurn(control.page(), [[x, y], wobbly], () => result.waitFor());
}

/** Makes the screen so short that a sheet's first button opens just where the control is. */
async function putLow(control: Locator): Promise<void> {
  const [, y] = await centreOf(control);
  await control.page().setViewportSize({ width: 390, height: Math.round(y) + 102 });
}

const toastSaying = (page: Page, text: string) => page.getByTestId('toast').getByText(text);

async function handIn(family, child, titles: string[]) {
  for (const title of titles) {
    const id = (await family.addTask(child, { title })).on(day(0));
    await child.call('tickInstance', { id, body: {} });
  }
}

const expectPoints = (family, child, points: number) =>
  expect.poll(async () => (await family.child(child)).points).toBe(points);

test('a double tap on Get, Decline or Save presses nothing that opens under it', async ({
  family,
  openParent,
  openChild,
}) => {
  const mia = await childWith(family, 100);
  await addReward(family, { name: 'Comic', cost: 30 });
  const child = await openChild(mia, { ...PHONE, path: '/store' });
  await putLow(button(child, 'Get Comic'));
  await doubleTap(button(child, 'Get Comic'), child.getByRole('heading', { name: 'Get “Comic”?' }));
  await button(child, 'Spend 30 points').tap();
  await expectPoints(family, mia, 70);

  const page = await openParent(family.owner, { ...PHONE, path: '/rewards' });
  const decline = button(page, 'Decline: Comic for Mia');
  await putLow(decline);
  await doubleTap(decline, page.getByRole('heading', { name: 'Decline “Comic”?' }));
  await button(page, 'Cancel').tap();
  await expect(decline).toBeVisible();

  await page.setViewportSize({ width: 320, height: 640 });
  const plus = button(page, 'Add reward');
  expect((await centreOf(plus))[1], 'the plus button, in the header').toBeLessThan(64);
  await shot(page, 'rewards-narrow');
  await plus.tap();
  await field(page, 'Name').fill('Zoo');
  await field(page, 'Cost in points').fill('40');
  const [, y] = await centreOf(button(page, 'Save'));
  const overMapTab: [number, number] = [270, y];
  await tapInTurn(page, [overMapTab, overMapTab], () => plus.waitFor());
  await button(page, 'Reward history').tap();
  await expectPoints(family, mia, 70);
});

test('a double tap decides once and keeps its Undo, and quick taps on other rows all count', async ({
  family,
  openParent,
}) => {
  const mia = await family.addChild();
  await handIn(family, mia, ['A', 'B', 'C', 'D', 'E', 'F']);
  const page = await openParent(family.owner, { ...PHONE, path: '/approvals' });
  const approves = page.getByRole('button', { name: /^Approve . for Mia/ });
  await doubleTap(approves.first(), toastSaying(page, 'Approved: 10 points'));
  await expect(approves).toHaveCount(5);

  const spots = [];
  for (const row of [4, 3, 2]) spots.push(await centreOf(approves.nth(row)));
  await tapInTurn(page, spots);
  await expectPoints(family, mia, 40);

  await doubleTap(button(page, 'Approve all 2'), toastSaying(page, 'Approved 2 tasks'));
  await button(page, 'Undo').tap();
  await expect(toastSaying(page, 'Undone: 2 approvals')).toBeVisible();
  await expectPoints(family, mia, 40);
});

test('a double tap on Mark done opens nothing, and an edit after Undo shows', async ({
  family,
  openParent,
}) => {
  const mia = await family.addChild();
  for (const title of ['Make bed', 'Read', 'Sweep']) await family.addTask(mia, { title });
  const page = await openParent(family.owner, { ...PHONE, viewport: { width: 390, height: 1200 } });
  await doubleTap(button(page, 'Mark Make bed done'), toastSaying(page, 'Marked done'));
  await button(page, 'Undo').tap();
  await expect(toastSaying(page, 'Undone')).toBeVisible();

  await page.getByRole('tab', { name: 'Tasks' }).tap();
  await page.getByRole('radio', { name: 'Recurring' }).tap();
  await page.getByRole('button', { name: 'Make bed' }).first().tap();
  await field(page, 'Title').fill('Air the bed');
  await field(page, 'Points').fill('25');
  await button(page, 'Save').tap();
  await page.getByRole('tab', { name: 'Home' }).tap();

  const spots = [];
  for (const title of ['Air the bed', 'Read', 'Sweep']) {
    spots.push(await centreOf(button(page, `Mark ${title} done`)));
  }
  await tapInTurn(page, spots);
  await expectPoints(family, mia, 45);
});

test('a double tap goes two weeks back, but pays one task of the report’s list and answers one SOS', async ({
  server,
  family,
  openParent,
}) => {
  const [mia, leo] = [await family.addChild('Mia'), await family.addChild('Leo')];
  await handIn(family, mia, ['A', 'B', 'C']);
  server.clock.set(`${day(14)}T15:00:00Z`);
  const page = await openParent(family.owner, { ...PHONE, path: '/report' });
  await page.getByRole('radio', { name: 'Mia' }).tap();
  const back = await centreOf(button(page, 'Previous week'));
  await tapInTurn(page, [back, back]);
  await expect(page.getByText('2 weeks ago')).toBeVisible();
  await button(page, 'Review').tap();
  const approves = page.getByRole('dialog').getByRole('button', { name: /^Approve / });
  await doubleTap(approves.last(), toastSaying(page, 'Approved: 10 points'));
  await button(page, 'Undo').tap();
  await expect(toastSaying(page, 'Undone')).toBeVisible();
  await expectPoints(family, mia, 0);

  for (const child of [mia, leo]) await child.call('sendSos', { body: {} });
  await page.reload();
  const second = page.getByRole('heading', { name: 'SOS from Leo' });
  await doubleTap(
    button(page.getByRole('dialog', { name: 'SOS from Mia' }), 'Acknowledge'),
    second,
  );
  await button(page.getByRole('dialog', { name: 'SOS from Leo' }), 'Acknowledge').tap({
    trial: true,
  });
  await expect
    .poll(async () => (await family.snapshot()).sosEvents.filter(({ ackBy }) => ackBy))
    .toMatchObject([{ childId: mia.id }]);
});

test('a pending mark moves no row from under the next tap', async ({ family, openParent }) => {
  const mia = await family.addChild();
  for (const title of ['Read', 'Sweep']) await family.addTask(mia, { title });
  const page = await openParent(family.owner, { ...PHONE, path: `/children/${mia.id}/days` });
  const row = page.getByTestId('instance-row').filter({ hasText: 'Read', visible: true });
  const { height } = await row.boundingBox();
  cutApi(page);
  await button(page, 'Mark Read done').tap();
  await expect(row).toContainText('Pending');
  await shot(page, 'pending-row');
  expect((await row.boundingBox()).height).toBe(height);
});

test('a row that somebody else’s decision has just moved takes no tap, while the rest do', async ({
  family,
  openParent,
}) => {
  const mia = await family.addChild();
  await handIn(family, mia, ['A', 'B', 'C']);
  const alex = await family.addCaregiver();
  const page = await openParent(family.owner, { ...PHONE, path: '/approvals' });
  const approves = page.getByRole('button', { name: /^Approve . for Mia/ });
  const aimedAt = await centreOf(approves.nth(1));
  const title = (await approves.nth(1).getAttribute('aria-label')).split(' ')[1];
  const { id } = (await family.snapshot()).instances.find((one) => one.title === title);

  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 3000);
  await alex.call('approveInstance', { id, body: {} });
  await expect(approves).toHaveCount(2);
  await page.clock.runFor(100);
  await expect(approves.nth(1)).toHaveCSS('pointer-events', 'none');
  await page.touchscreen.tap(...aimedAt);
  await page.touchscreen.tap(...(await centreOf(approves.first())));
  await page.clock.resume();
  await expect(approves).toHaveCount(1);
  await expectPoints(family, mia, 20);
});
