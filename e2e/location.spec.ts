import { MINUTE_MS, metresBetween, plusMs } from '@chores/core';
import type { Page } from '@playwright/test';
import { careApp, fromHome, HOME, homeZone, linkCareApp } from '../server/test/support/careApp';
import { button, cutApi, expect, goOnline, shot, START, test } from './support';
import { check } from './support/screens';

const ago = (minutes: number) => plusMs(START, -minutes * MINUTE_MS);
const map = (page: Page) => page.getByRole('application');

test.use({ hasTouch: true });

test('Acceptance check 7: leaving the zone Home gives an exit notification and an alert', async ({
  family,
  server,
  openParent,
  moveClock,
}) => {
  await family.addChild('Mia');
  const page = await openParent(family.owner, { path: '/map' });
  await expect(page.getByText('A phone cannot reach this server')).toBeVisible();
  await check(page, 'map-empty');
  await button(page, 'Make set-up code').click();
  await page.getByRole('img', { name: 'Set-up code for Traccar Client' }).scrollIntoViewIfNeeded();
  await check(page, 'map-setup');
  const phone = careApp(server.url, await page.getByTestId('Device identifier').innerText());
  await phone.report(HOME, ago(5));
  await expect(page.getByTestId('position')).toContainText('Mia · 5 min ago');

  await button(page, 'Zones').click();
  await check(page, 'zones-empty');
  await button(page, 'Add zone').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Home');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Tap the map');
  await map(page).tap();
  await page.getByRole('switch', { name: 'Notify on entry' }).click();
  await check(page, 'zone-editor');
  await button(page, 'Save').click();
  await expect(button(page, /^Home/)).toContainText('100 m · Notifies on exit');
  await expect.poll(async () => (await family.snapshot()).zones).toMatchObject([{ inside: true }]);
  expect(metresBetween((await family.snapshot()).zones[0], HOME)).toBeLessThan(5);
  await button(page, 'Back').click();

  await phone.report(fromHome(400), START);
  await expect(page.getByTestId('toast')).toContainText('Mia left Home');
  expect(server.pushes).toMatchObject([{ kind: 'zone_exit', title: 'Mia left Home' }]);
  await expect(page.getByTestId('position')).toContainText('just now');
  await page.getByRole('tab', { name: /^Home/ }).click();
  await expect(button(page, /Mia left Home/)).toBeVisible();

  const polls: string[] = [];
  page.on(
    'request',
    (request) => /position|route/.test(request.url()) && polls.push(request.url()),
  );
  await moveClock('2027-01-05T08:00:00Z');
  await expect(button(page, /Mia left Home/)).toContainText('Yesterday');
  expect(polls).toEqual([]);
});

test('the map is to scale, goes grey, shows an SOS and past days, and can be cleared', async ({
  family,
  openParent,
  moveClock,
}) => {
  await family.addChild('Leo', { color: '#FF9600' });
  const mia = await family.addChild('Mia', { color: '#CE82FF' });
  const phone = await linkCareApp(family.owner, mia);
  await phone.report(HOME, '2027-01-02T10:00:00Z');
  await phone.report(fromHome(0, 1000), '2027-01-02T11:00:00Z');
  const walk = [
    [0, 0],
    [40, 160],
    [260, 190],
    [300, 420],
    [520, 470],
    [600, 600],
  ];
  for (const [step, [north, east]] of walk.entries()) {
    await phone.report(fromHome(north, east), ago(30 - 5 * step));
  }
  for (const zone of [{}, { name: 'School', ...fromHome(620, 620), radiusM: 150 }]) {
    await family.owner.call('createZone', { body: { ...homeZone(mia), ...zone } });
  }
  const page = await openParent(family.owner, { path: `/map?childId=${mia.id}` });
  await expect(page.getByTestId('position')).toContainText('At School');
  await check(page, 'map');

  await button(page, /^Route: Today/).click();
  await expect(button(page, 'Tuesday 5 January')).toBeDisabled();
  await check(page, 'map-calendar');
  await button(page, 'Saturday 2 January').click();
  await expect(button(page, /^Route: Sat 2 Jan/)).toContainText(/11:00.*12:00/);
  const line = () =>
    page.getByTestId('route').evaluate((path: SVGPathElement) => {
      const { x, width } = path.getBBox();
      return { x, width };
    });
  const bar = page.getByTestId('scale-bar');
  const fitted = await line();
  const metresPerPixel = parseInt(await bar.innerText()) / (await bar.boundingBox())!.width;
  expect(fitted.width * metresPerPixel).toBeCloseTo(1000, -1);

  await map(page).press('ArrowLeft');
  expect((await line()).x).toBeCloseTo(fitted.x + 40, 0);
  await map(page).dragTo(map(page), {
    sourcePosition: { x: 100, y: 100 },
    targetPosition: { x: 160, y: 100 },
  });
  await expect.poll(async () => (await line()).x).toBeCloseTo(fitted.x + 100, 0);
  await page.mouse.wheel(0, -250);
  await expect.poll(async () => (await line()).width).toBeCloseTo(2 * fitted.width, 0);
  // A turn of the wheel ends once it has rested, which would also end a pinch begun meanwhile.
  await page.clock.runFor(1000);
  const { x: left, y: top } = (await map(page).boundingBox())!;
  const touchScreen = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...xs: number[]) =>
    touchScreen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: xs.map((x, id) => ({ id, x: left + x, y: top + 100 })),
    });
  await touch('touchStart', 50, 250);
  await touch('touchMove', 100, 200);
  await touch('touchEnd');
  await expect.poll(async () => (await line()).width).toBeCloseTo(fitted.width, 0);
  await button(page, 'Recentre the map').click();
  expect(await line()).toEqual(fitted);

  await moveClock(ago(-25));
  await expect(page.getByTestId('position')).toContainText('Last seen 30 min ago');
  await shot(page, 'map-past');

  await phone.report(fromHome(700, 300), ago(-24), { alarm: 'sos' });
  const [sos] = (await family.snapshot()).sosEvents;
  await family.owner.call('acknowledgeSos', { id: sos.id });
  await phone.report(HOME, ago(-25));
  await page.goto(page.url().replace(/\?.*/, `?sosId=${sos.id}`));
  await expect(page.getByTestId('sos-position')).toContainText('Position from 1 min ago');
  const [marker, frame] = [
    await page.getByTestId('sos-marker').boundingBox(),
    await map(page).boundingBox(),
  ];
  expect(marker!.x + marker!.width / 2).toBeCloseTo(frame!.x + frame!.width / 2, -0.5);
  await check(page, 'map-sos');

  await button(page, /^Care app/).click();
  await expect(page.getByText('Care app connected')).toBeVisible();
  await check(page, 'care-app');
  await button(page, 'Back').click();
  await button(page, 'Clear location history').click();
  await button(page, 'Clear history').click();
  await expect(page.getByText('No position from Mia yet')).toBeVisible();
});

test('zones are edited offline, and Pair child confirms a care app’s first point', async ({
  family,
  server,
  openParent,
}) => {
  const mia = await family.addChild('Mia');
  await family.owner.call('createZone', { body: homeZone(mia) });
  const page = await openParent(family.owner, { path: `/children/${mia.id}/zones` });
  await button(page, /^Home/).click();
  await expect(map(page)).toBeVisible();
  cutApi(page);
  await button(page, 'Delete zone').click();
  await button(page, 'Delete').click();
  await button(page, 'Add zone').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Grandma’s');
  await shot(page, 'zone-editor-blank');
  await page.getByRole('textbox', { name: 'Coordinates' }).fill('33.92° S, 18.42° E');
  await button(page, 'Save').click();
  await expect(button(page, /^Grandma’s/)).toContainText('Pending');
  await check(page, 'zones');
  await goOnline(page);
  await expect
    .poll(async () => (await family.snapshot()).zones)
    .toMatchObject([{ name: 'Grandma’s', lat: -33.92, lng: 18.42 }]);

  await page.goto(page.url().replace('/zones', '/pair'));
  await page.getByRole('radio', { name: 'OwnTracks' }).click();
  await button(page, 'Make set-up code').click();
  const secret = page.getByTestId('Password');
  await secret.scrollIntoViewIfNeeded();
  await check(page, 'pair-care-app');
  await careApp(server.url, await secret.innerText()).report(HOME, START);
  await expect(page.getByText('Care app connected')).toBeVisible();
  await button(page, 'Disconnect care app').click();
  await button(page, 'Disconnect').click();
  await expect(button(page, 'Make set-up code')).toBeVisible();
});
