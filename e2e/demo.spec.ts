import type { Page } from '@playwright/test';
import { ApiClient } from '../server/src/client/apiClient';
import { DEMO_OWNER, DEMO_PASSWORD, seedDemo } from '../server/src/demo/seedDemo';
import { expect, test } from './support';

const TRANSITION_MS = 800;

/** `npm run screenshots` keeps these for the README. */
async function picture(page: Page, name: string) {
  if (!process.env.README_PICTURES) return;
  await page.waitForTimeout(TRANSITION_MS);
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

  const tasks = await openParent(person, { ...device, path: '/tasks', colorScheme: 'dark' });
  await expect(tasks.getByText('Feed the cat').last()).toBeVisible();
  await picture(tasks, 'tasks');

  const id = children[0]!.id;
  const { code } = await sam.call('createPairingCode', { body: { kind: 'child', childId: id } });
  const paired = await server.nobody.call('redeemPairingCode', { body: { code } });
  const child = await openChild({ ...paired, id }, device);
  await expect(child.getByText('Feed the cat').first()).toBeVisible();
  await picture(child, 'child');
});
