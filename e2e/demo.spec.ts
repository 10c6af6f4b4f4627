import type { Page } from '@playwright/test';
import { ApiClient } from '../server/src/client/apiClient';
import { DEMO_OWNER, DEMO_PASSWORD, seedDemo } from '../server/src/demo/seedDemo';
import { expect, test } from './support';

const LOADING_MS = 3000;

/** `npm run screenshots` keeps these for the README. */
async function picture(page: Page, name: string) {
  if (!process.env.README_PICTURES) return;
  // Headless Chromium refuses notifications, which the app would warn of.
  await page.addInitScript(() =>
    Object.defineProperty(Notification, 'permission', { value: 'granted' }),
  );
  await page.reload();
  await page.waitForTimeout(LOADING_MS);
  await page.screenshot({ path: `docs/screenshots/${name}.png` });
}

test('the demo family fills both apps', async ({ server, openParent, openChild }) => {
  test.slow();
  server.clock.set('2027-01-04T16:00:00Z');
  await seedDemo(server.url, server.clock);
  const account = await server.nobody.call('signIn', {
    body: { email: DEMO_OWNER, password: DEMO_PASSWORD },
  });
  const sam = new ApiClient(server.url, account.token);
  const { family, caregivers, children, instances } = await sam.call('getSnapshot');
  expect(caregivers).toHaveLength(2);
  expect(children.map(({ points }) => points > 0)).toEqual([true, true, true]);

  const device = { timezoneId: family.timeZone, deviceScaleFactor: 2 };
  const person = { ...account, email: DEMO_OWNER };
  const waiting = instances.find(
    ({ status, attempts }) => status === 'done_pending' && attempts[0]?.note,
  )!;
  const parent = await openParent(person, device);
  await expect(parent.getByText(waiting.title).first()).toBeVisible();
  await picture(parent, 'home');
  await parent.getByText(waiting.title).first().click();
  await expect(parent.getByText('All done!').last()).toBeVisible();
  await picture(parent, 'approve');

  await parent.goto('/app/report?week=2026-12-28');
  await expect(parent.getByTestId('report-done')).toHaveText(/^\d+ of 26$/);
  await picture(parent, 'report');

  const rewards = await openParent(person, { ...device, path: '/rewards', colorScheme: 'dark' });
  await expect(rewards.getByText('Camping in the garden').last()).toBeVisible();
  await picture(rewards, 'rewards');
  await rewards.getByRole('tab', { name: 'Map' }).click();
  await expect(rewards.getByText('School').last()).toBeVisible();
  await picture(rewards, 'map');

  const id = children[0]!.id;
  const { code } = await sam.call('createPairingCode', { body: { kind: 'child', childId: id } });
  const paired = await server.nobody.call('redeemPairingCode', { body: { code } });
  const child = await openChild({ ...paired, id }, device);
  await expect(child.getByText('Feed the cat').first()).toBeVisible();
  await picture(child, 'child');
});
