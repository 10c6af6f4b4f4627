import { button, expect, expectAccessible, goOffline, goOnline, shot, test } from './support';

const MONDAY = '2027-01-04';

test('a failing server is named, and a report that fails is not asked for without end', async ({
  family,
  openParent,
}) => {
  const mia = await family.addChild();
  await mia.call('tickInstance', { id: (await family.addTask(mia)).on(MONDAY), body: {} });
  const page = await openParent(family.owner);
  const approve = button(page, 'Approve Make bed for Mia');
  await expect(approve).toBeVisible();

  const badGateway = (route) => route.fulfill({ status: 502, body: 'Bad Gateway' });
  const isApi = ({ pathname }) => !pathname.startsWith('/app');
  await page.route(isApi, badGateway);
  await approve.click();
  const banner = page.getByText('The server is not working – will send when it is back');
  await expect(banner).toBeVisible();
  await shot(page, 'server-failing');
  await page.unroute(isApi);
  await expect(banner).toBeHidden({ timeout: 20_000 });
  await expect.poll(async () => (await family.child(mia)).points).toBe(10);

  let asked = 0;
  await page.route(/\/report/, (route) => (asked++, badGateway(route)));
  await button(page, 'Weekly report').click();
  await page.waitForTimeout(4000);
  expect(asked).toBeGreaterThan(0);
  expect(asked).toBeLessThan(10);
  await expect(page.getByText(/The server is not working|Offline/)).toHaveCount(0);
});

test('without WebSockets an SOS still rings, and the map says how', async ({
  family,
  openParent,
}) => {
  const mia = await family.addChild();
  const page = await openParent(family.owner);
  await page.routeWebSocket(/\/live$/, (socket) => socket.close());
  await page.reload();
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByText(/No live connection/)).toBeVisible();
  await shot(page, 'no-socket');
  await mia.call('sendSos', { body: {} });
  await expect(page.getByRole('dialog')).toContainText('Mia');
});

test('a refused edit is corrected and sent again', async ({ family, openParent }) => {
  const mia = await family.addChild();
  const adjust = (delta) =>
    family.owner.call('adjustPoints', { id: mia.id, body: { delta, note: 'Gift' } });
  await adjust(20);
  const page = await openParent(family.owner);
  await button(page, '20 points').click();
  await goOffline(page);
  await button(page, /Take/).click();
  await page.getByRole('textbox', { name: 'Points' }).fill('10');
  await page.getByRole('textbox', { name: /Note|Why|Reason/ }).fill('Window');
  await button(page.getByRole('dialog'), /Take/).click();
  await adjust(-17);
  await goOnline(page);

  await button(page, 'Correct').click();
  await expect(button(page, 'Try again')).toHaveCount(0);
  await page.getByRole('textbox', { name: 'Points' }).fill('-3');
  await shot(page, 'correct');
  await expectAccessible(page);
  await button(page, 'Send again').click();
  await expect.poll(async () => (await family.child(mia)).points).toBe(0);
  await expect(page.getByText(/Not saved/)).toHaveCount(0);
});

test('long days draw only the rows near the screen', async ({ family, openParent, openChild }) => {
  const mia = await family.addChild();
  for (let count = 10; count < 90; count++) {
    const task = await family.addTask(mia, { title: `Task ${count}` });
    await mia.call('tickInstance', { id: task.on(MONDAY), body: {} });
  }
  async function expectWindow(page, testId, name) {
    const rows = page.getByTestId(testId).filter({ visible: true });
    await expect(rows.first()).toContainText('Task 10');
    await shot(page, name);
    expect(await rows.count()).toBeLessThan(40);
    await expect(async () => {
      await rows.last().scrollIntoViewIfNeeded({ timeout: 1000 });
      await expect(rows.last()).toContainText('Task 89', { timeout: 300 });
    }).toPass({ intervals: [0] });
  }
  await expectWindow(await openChild(mia), 'task', 'long-today');
  const page = await openParent(family.owner);
  await expectWindow(page, 'instance-row', 'long-home');
  await button(page, 'See all 80').click();
  await expectWindow(page, 'waiting-row', 'long-queue');
});
