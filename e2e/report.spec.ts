import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { button, cutApi, expect, expectAccessible, goOnline, reopen, shot, test } from './support';
import { day, liveTwoWeeks } from './support/reportFamily';

const done = (page: Page) => page.getByTestId('report-done');
const closing = (page: Page) => page.getByTestId('report-closing');
const sheet = (page: Page) => page.getByRole('dialog');
const reportFetched = (page: Page, childId: string, week: string) =>
  page.waitForResponse((response) => response.url().endsWith(`${childId}/report?week=${week}`));

test('a parent reads the weeks, sees what each figure is made of, and follows an insight', async ({
  server,
  family,
  openParent,
}) => {
  await liveTwoWeeks(server, family);
  const page = await openParent(family.owner);
  await button(page, 'Weekly report').click();
  await expect(done(page)).toHaveText('4 of 6');
  await expect(page.getByText('Compared with Mon–Wed last week')).toBeVisible();
  await expect(page.getByText('Can still match 83% (5 of 6)')).toBeVisible();
  await expect(button(page, 'Next week')).toBeDisabled();
  await expectAccessible(page);
  await shot(page, 'report');

  await button(page, 'Previous week').click();
  await expect(done(page)).toHaveText('8 of 14');
  await expect(page.getByText('Not final')).toBeVisible();
  await page.getByTestId('report-spent').click();
  await expect(sheet(page)).toContainText('Crème brûlée');
  await button(page, 'Close').click();
  await page.getByRole('radio', { name: 'Points' }).click();
  await expect(button(page, 'Monday: 15 points')).toBeVisible();
  await page.getByRole('radio', { name: 'Tasks' }).click();

  await button(page, 'Sunday: 1 waiting, 1 missed').click();
  await expectAccessible(page);
  await shot(page, 'report-day');
  await button(sheet(page), 'Approve Make bed').click();
  await expect(sheet(page)).toContainText('1 approved, 1 missed. 5 points earned.');
  await button(page, 'Close').click();
  await expect(page.getByText('Not final')).toBeHidden();
  await expect(closing(page)).toContainText('80');

  await button(page, 'The whole family').click();
  await expect(button(page, /^Sam 7 approvals/)).toBeVisible();
  await expect(button(page, /^Alex 2 approvals/)).toBeVisible();
  await expectAccessible(page);
  await shot(page, 'report-family');
  await button(page, /^All together/).click();
  await expect(sheet(page)).toContainText('Make bed');
  await button(page, 'Close').click();
  await button(page, /^Leo Nothing due/).click();
  await expect(page.getByText('Leo had no tasks that week.')).toBeVisible();
  await shot(page, 'report-empty');

  await page.getByRole('radio', { name: 'Mia' }).click();
  await button(page, /Choose a week/).click();
  await shot(page, 'report-weeks');
  await page.getByRole('radio', { name: '4 – 10 Jan' }).click();
  await expect(page.getByText('The first week, from Monday')).toBeVisible();
  await expect(button(page, 'Previous week')).toBeDisabled();
  await button(page, /“Read a chapter” was missed on 5 of 7 days/).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Read a chapter');
});

test('offline, recent and opened weeks are readable, and an approval counts at once and once', async ({
  server,
  family,
  openParent,
  moveClock,
}) => {
  const { mia } = await liveTwoWeeks(server, family);
  let page = await openParent(family.owner, { path: `/report?week=${day(3)}` });
  await expect(done(page)).toHaveText('9 of 14');
  await moveClock(`${day(16)}T15:01:00Z`);
  await family.owner.call('adjustPoints', { id: mia.id, body: { delta: 7, note: 'Kind' } });
  await page.goto('/app/home');
  await expect(page.getByTestId('balance')).toHaveText('112');

  cutApi(page);
  page = await reopen(page);
  await button(page, 'Weekly report').click();
  await expect(closing(page)).toContainText('112');
  await button(page, 'Wednesday: 1 waiting, 1 open').click();
  await button(sheet(page), 'Approve Make bed').click();
  await button(page, 'Close').click();
  await expect(done(page)).toHaveText('5 of 6');
  await expect(closing(page)).toContainText('117');
  await button(page, 'Previous week').click();
  await expect(done(page)).toHaveText('8 of 14');
  await button(page, 'Previous week').click();
  await expect(done(page)).toHaveText('9 of 14');

  // A week that begins offline goes on from the last one.
  await moveClock(`${day(21)}T09:00:00Z`);
  await button(page, 'Back to this week').click();
  await expect(done(page)).toHaveText('0 of 2');
  await expect(closing(page)).toContainText('117');
  const confirmed = reportFetched(page, mia.id, day(21));
  await goOnline(page);
  await confirmed;
  await expect.poll(async () => (await family.child(mia)).points).toBe(117);
  await expect(closing(page)).toContainText('117');
});

const NAME = 'Александра 美咲 <b>ليلى</b>';
const TITLES = [
  '=HYPERLINK("x"), then <img src=x> & tidy',
  'Öffne die Spülmaschine, räume sie aus und wische die Flächen',
  '部屋を片付けて洗濯物をたたんでから明日の学校の準備をする'.repeat(3).slice(0, 60),
  'رتّب غرفتك وضع الملابس في الخزانة قبل النوم',
  'W'.repeat(60),
];

test('a crowded week prints on one page, and exports as a spreadsheet of plain text', async ({
  server,
  family,
  openParent,
}) => {
  const child = await family.addChild(NAME);
  const note = '+1 for kindness\nand “patience”';
  await family.owner.call('adjustPoints', { id: child.id, body: { delta: 50, note } });
  await family.owner.call('adjustPoints', { id: child.id, body: { delta: -3, note: 'Late' } });
  const tasks = [];
  for (let index = 0; index < 25; index++) {
    const title =
      TITLES[index] ?? `Walk the dog round the park and wipe his muddy paws, part ${index}`;
    tasks.push(await family.addTask(child, { title }));
  }
  server.clock.set(`${day(6)}T15:00:00Z`);
  for (const [index, task] of tasks.entries()) {
    for (const date of index === 1 ? [0, 1, 2, 3, 4, 5, 6] : [index % 7]) {
      await family.owner.call('tickInstance', { id: task.on(day(date)), body: {} });
    }
  }
  const page = await openParent(family.owner, { path: '/report' });
  await expect(done(page)).toHaveText('31 of 175');
  await button(page, 'Show all 25 tasks').click();
  await shot(page, 'report-crowded');

  await button(page, 'Share').click();
  const download = page.waitForEvent('download');
  await page.getByText('Spreadsheet (CSV)').click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(/^\uFEFFDate,Child,Type,Name,/);
  expect(csv).toContain(`${day(0)},${NAME},Task,"'=HYPERLINK(""x""), then`);
  expect(csv).toContain(`"'${note}",,,Sam,,50,`);
  expect(csv).toMatch(/Late,,,Sam,,-3,/);
  expect(csv).toMatch(/Closing balance,+357$/);

  await button(page, 'Share').click();
  await page.getByText('Print or save as PDF').click();
  const paper = page.locator('#printed-page');
  await expect(paper).toBeAttached();
  await expect(paper).toBeHidden();
  await page.emulateMedia({ media: 'print' });
  await expect(page.locator('#root')).toBeHidden();
  await expect(paper.getByRole('heading', { level: 1 })).toHaveText(`${NAME}’s week`);
  await expect(paper.getByRole('cell', { name: TITLES[0] })).toBeVisible();
  await expect(paper.getByRole('row')).toHaveCount(26);
  for (const format of ['A4', 'Letter']) {
    const path = process.env.SHOTS === '1' ? `shots/report-${format}.pdf` : undefined;
    const pdf = await page.pdf({ format, path });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g), format).toHaveLength(1);
  }
  await page.keyboard.press('Shift');
  await expect(paper).toHaveCount(0);
});
