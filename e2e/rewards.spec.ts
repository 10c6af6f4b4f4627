import { addReward, childWith } from '../server/test/support/shop';
import { button, cutApi, expect, expectAccessible, goOnline, reopen, shot, test } from './support';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const row = (page, kind, text) => page.getByTestId(kind).filter({ hasText: text, visible: true });
const balance = (page) => page.getByTestId('to-spend').filter({ visible: true });
const answer = (page, name) => button(page.getByRole('dialog'), name).click();

async function check(page, name) {
  await expectAccessible(page);
  await shot(page, name);
}

test('with 20 points a reward of 30 is refused, and a queued request never pays a raised price', async ({
  family,
  openChild,
}) => {
  const mia = await childWith(family, 20);
  await addReward(family, { name: 'Cinema', cost: 30, stock: 2 });
  await addReward(family, { name: 'Comic', cost: 25, stock: 0 });
  const sticker = await addReward(family, { name: 'Sticker', cost: 5 });
  const page = await openChild(mia, { path: '/store' });
  await expect(row(page, 'reward', 'Cinema')).toContainText('10 more to go');
  await check(page, 'child-store');

  await button(page, 'Get Cinema').click();
  await expect(page.getByTestId('toast')).toContainText('You need 10 more points for “Cinema”.');
  await expect(row(page, 'reward', 'Cinema')).toContainText('2 left');
  await expect(row(page, 'reward', 'Comic')).toContainText('Sold out');

  cutApi(page);
  await button(page, 'Get Sticker').click();
  await answer(page, 'Spend 5 points');
  await expect(balance(page)).toHaveText('15');
  await family.owner.call('updateReward', { id: sticker.id, body: { cost: 15 } });
  await goOnline(page);
  await expect(page.getByText('“Sticker” now costs 15 points, not 5.').last()).toBeVisible();
  await expect(balance(page)).toHaveText('20');
  expect(await family.snapshot()).toMatchObject({
    children: [{ points: 20 }],
    rewards: [{ stock: 2 }, { stock: 0 }, { stock: null }],
    redemptions: [],
  });
});

test('an idea becomes a reward, which is redeemed, refunded and handed over offline', async ({
  family,
  openParent,
  openChild,
}) => {
  const mia = await childWith(family, 100);
  await childWith(family, 35, 'Leo');
  let parent = await openParent(family.owner, { path: '/rewards' });
  await expect(parent.getByText('The store is empty')).toBeVisible();
  await check(parent, 'rewards-empty');

  const child = await openChild(mia, { path: '/store' });
  await button(child, 'Suggest a reward').click();
  await field(child, 'Your idea').fill('Zoo trip 🦒');
  await check(child, 'child-suggest');
  await answer(child, 'Send idea');
  await expect(row(child, 'request', 'Zoo trip')).toContainText('Waiting');

  await button(parent, 'Accept: Zoo trip 🦒 for Mia').click();
  await expect(field(parent, 'Name')).toHaveValue('Zoo trip 🦒');
  await field(parent, 'Name').fill('Zoo trip');
  await field(parent, 'Cost in points').fill('40');
  await field(parent, 'Stock').fill('3');
  await check(parent, 'reward-editor');
  await button(parent, 'Save').click();
  await expect(row(child, 'request', 'Zoo trip')).toContainText('Accepted by Sam');

  await child.getByRole('radio', { name: 'Rewards' }).click();
  await button(child, 'Get Zoo trip').click();
  await answer(child, 'Spend 40 points');
  await mia.call('createProposal', {
    body: { text: 'A sleepover with Emma and pancakes for breakfast' },
  });
  await expect(parent.getByRole('tab', { name: 'Rewards, 2 waiting' })).toBeVisible();
  await expect(row(parent, 'reward', 'Zoo trip')).toContainText('2 left');
  await check(parent, 'rewards');

  cutApi(parent);
  await button(parent, /^Decline: A sleepover/).click();
  await answer(parent, 'Decline');
  await button(parent, 'Decline: Zoo trip for Mia').click();
  await answer(parent, 'Decline and refund');
  await expect(balance(parent)).toHaveText('100');
  await button(parent, 'Redeem Zoo trip for Mia').click();
  await answer(parent, 'Spend 40 points');
  await button(parent, 'Mark handed over: Zoo trip for Mia').click();
  await button(parent, 'Reward history').click();
  await expect(row(parent, 'request', 'Handed over by Sam')).toContainText('Pending');
  await check(parent, 'reward-history');

  parent = await reopen(parent);
  await goOnline(parent);
  await child.getByRole('radio', { name: 'My requests' }).click();
  await expect(row(child, 'request', 'Handed over by Sam')).toBeVisible();
  await expect(row(child, 'request', 'Declined by Sam')).toHaveCount(2);
  await expect(balance(child)).toHaveText('60');
  await check(child, 'child-requests');
  expect((await family.snapshot()).rewards).toMatchObject([{ cost: 40, stock: 2 }]);
});

test('a stock edit notices a redemption made meanwhile, and deleting keeps the request', async ({
  family,
  openParent,
}) => {
  const mia = await childWith(family, 50);
  const { id: rewardId } = await addReward(family, { stock: 2 });
  const page = await openParent(family.owner, { path: '/rewards' });
  await button(page, /^Edit Ice cream/).click();
  await field(page, 'Stock').fill('5');
  await mia.call('redeemReward', { body: { rewardId } });
  // The tab under the editor shows when the redemption has reached this device.
  await expect(page.getByTestId('request')).toBeAttached();

  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Stock: which one stays?');
  await answer(page, /Your version/);
  await button(page, 'Edit Ice cream, 30 points, 5 left').click();
  await button(page, 'Delete reward').click();
  await answer(page, 'Delete');
  await expect(page.getByText('The store is empty')).toBeVisible();
  await expect(button(page, 'Mark handed over: Ice cream for Mia')).toBeVisible();
});

test('a goal is set, saved for in both apps, lowered, bought, and the next one cleared', async ({
  family,
  openParent,
  openChild,
}) => {
  const mia = await childWith(family, 120);
  const parent = await openParent(family.owner, { path: '/rewards' });
  const child = await openChild(mia, { path: '/store' });
  const deposit = async (page, points) => {
    await button(page, 'Save points').click();
    await field(page, 'Points').fill(points);
    if (page === child) await check(page, 'deposit');
    await answer(page, 'Put in piggy bank');
  };

  await button(parent, /Piggy bank/).click();
  await button(parent, 'Set a goal').waitFor();
  await check(parent, 'piggy-bank-empty');
  await button(parent, 'Set a goal').click();
  await field(parent, 'Saving for').fill('Skateboard');
  await field(parent, 'Target in points').fill('100');
  await button(parent, 'Save').click();
  await deposit(child, '50');
  await expect(balance(parent)).toHaveText('70');
  await deposit(parent, '20');
  await expect(child.getByText('70 of 100 saved')).toBeVisible();
  await check(parent, 'piggy-bank');
  await shot(child, 'child-saving');

  await button(parent, 'Change goal').click();
  await field(parent, 'Target in points').fill('60');
  await expect(parent.getByText('gets 10 points back')).toBeVisible();
  await check(parent, 'goal-editor');
  await button(parent, 'Save').click();
  await expect(parent.getByText('Earned', { exact: true })).toBeVisible();
  await button(parent, 'Mark as bought').click();
  await answer(parent, 'Mark as bought');
  await expect(child.getByText('No savings goal yet')).toBeVisible();
  await expect(balance(child)).toHaveText('60');

  await family.owner.call('setGoal', { id: mia.id, body: { goalName: 'Kite', target: 80 } });
  await mia.call('depositPoints', { id: mia.id, body: { points: 15 } });
  await expect(balance(parent)).toHaveText('45');
  await button(parent, /^Clear goal/).click();
  await answer(parent, 'Clear goal');
  await expect.poll(async () => (await family.child(mia)).points).toBe(60);
});
