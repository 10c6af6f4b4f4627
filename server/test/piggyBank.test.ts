import { expect, test } from 'vitest';
import { createFamily } from './support';
import { childWith } from './support/shop';
import { serverForFile } from './support/vitest';

const server = await serverForFile();

/** Mia has 100 points, of which she has put 40 towards a bike for 60. */
async function saving() {
  const family = await createFamily(server);
  const { owner } = family;
  const mia = await childWith(family, 100);
  const { id } = mia;
  const deposit = (points) => mia.call('depositPoints', { id, body: { points } });
  await owner.call('setGoal', { id, body: { goalName: 'Bike', target: 60 } });
  await deposit(40);
  const state = async () => {
    const { children, piggyBanks, badges } = await mia.call('getSnapshot');
    return {
      points: children[0].points,
      saved: piggyBanks[0].saved,
      badges: badges.map(({ type }) => type),
    };
  };
  const ledger = async () =>
    (await owner.call('listPoints', { id })).items.map(({ reason, delta, label }) => [
      reason,
      delta,
      label,
    ]);
  return { family, owner, id, deposit, state, ledger };
}

test('a deposit is capped at what the goal lacks, and reaching it earns the badge', async () => {
  const { deposit, state } = await saving();
  expect(await state()).toEqual({ points: 60, saved: 40, badges: [] });
  await deposit(500);
  expect(await state()).toEqual({ points: 40, saved: 60, badges: ['first_goal'] });
  await expect(deposit(1)).rejects.toMatchObject({
    status: 422,
    details: { code: 'goal_reached' },
  });
});

test('clearing the goal returns the savings, and a deposit then needs a new one', async () => {
  const { owner, id, deposit, state, ledger } = await saving();
  await owner.call('clearGoal', { id });
  expect(await state()).toEqual({ points: 100, saved: 0, badges: [] });
  expect((await ledger()).slice(0, 2)).toEqual([
    ['withdraw', 40, 'Bike'],
    ['deposit', -40, 'Bike'],
  ]);
  await expect(deposit(1)).rejects.toMatchObject({ status: 422, details: { code: 'no_goal' } });
  expect((await owner.send('setGoal', { id, body: { target: 5 } })).error.code).toBe('no_goal');
});

test('a target lowered below the savings is reached, and the rest comes back', async () => {
  const { owner, id, state } = await saving();
  await owner.call('setGoal', { id, body: { target: 25 } });
  expect(await state()).toEqual({ points: 75, saved: 25, badges: ['first_goal'] });
});

test('two caregivers’ changes to a goal both survive, unless they clash', async () => {
  const { owner, id } = await saving();
  await owner.call('setGoal', { id, body: { target: 80, was: { target: 60 } } });
  expect(
    await owner.call('setGoal', { id, body: { goalName: 'BMX', was: { goalName: 'Bike' } } }),
  ).toMatchObject({ goalName: 'BMX', target: 80, saved: 40 });
  expect(
    (await owner.send('setGoal', { id, body: { target: 70, was: { target: 60 } } })).status,
  ).toBe(409);
});

test('only the reached goal that was shown is bought, once, and the balance stays', async () => {
  const { family, owner, id, deposit, state, ledger } = await saving();
  const buy = (body = {}) => owner.send('buyGoal', { id, body });
  expect((await buy()).error.message).toBe('“Bike” still needs 20 points.');
  await deposit(20);
  expect((await buy({ was: { goalName: 'Kite', target: 60 } })).status).toBe(409);

  const answers = await Promise.all([buy(), buy()]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);
  expect(await state()).toEqual({ points: 40, saved: 0, badges: ['first_goal'] });
  expect((await ledger()).slice(0, 2)).toEqual([
    ['redeem', -60, 'Bike'],
    ['withdraw', 60, 'Bike'],
  ]);
  expect((await family.snapshot()).redemptions).toMatchObject([
    { rewardId: null, name: 'Bike', cost: 60, status: 'handed_over' },
  ]);
});
