import { expect, test } from 'vitest';
import { createFamily } from './support';
import { addReward, childWith } from './support/shop';
import { serverForFile } from './support/vitest';

const server = await serverForFile();

test('a week of spending and saving is in the history, the activity list, the report and the export', async () => {
  const family = await createFamily(server);
  const { owner } = family;
  const mia = await childWith(family, 200);
  const { id } = mia;
  const idea = await mia.call('createProposal', { body: { text: 'Gelato' } });
  const { id: rewardId } = await addReward(family, { proposalId: idea.id });
  const redeem = async () => ({ id: (await mia.call('redeemReward', { body: { rewardId } })).id });
  await owner.call('handOverRedemption', await redeem());
  await owner.call('declineRedemption', await redeem());
  await owner.call('setGoal', { id, body: { goalName: 'Kite', target: 50 } });
  await mia.call('depositPoints', { id, body: { points: 50 } });
  await owner.call('buyGoal', { id, body: {} });
  await owner.call('setGoal', { id, body: { goalName: 'Bike', target: 500 } });
  await owner.call('depositPoints', { id, body: { points: 15 } });
  await owner.call('createLesson', {
    body: { childId: id, weekday: 1, subject: 'Maths', start: '08:00', end: '08:45' },
  });

  const history = (await owner.call('listPoints', { id })).items.reverse();
  expect(
    history.slice(1).map(({ reason, label, balance }) => `${reason} ${label}: ${balance}`),
  ).toEqual([
    'redeem Ice cream: 170',
    'redeem Ice cream: 140',
    'refund Ice cream: 170',
    'deposit Kite: 120',
    'withdraw Kite: 170',
    'redeem Kite: 120',
    'deposit Bike: 105',
  ]);
  const activity = (await owner.call('listActivity')).items.map(({ summary }) => summary);
  expect(activity.slice(0, 13).reverse()).toEqual([
    'proposed “Gelato”',
    'accepted the idea “Gelato”',
    'added the reward “Ice cream”',
    'redeemed “Ice cream” for 30 points',
    'handed over “Ice cream”',
    'redeemed “Ice cream” for 30 points',
    'declined “Ice cream” and refunded 30 points',
    'set the savings goal “Kite” at 50 points',
    'saved 50 points for “Kite”',
    'marked the savings goal “Kite” as bought',
    'set the savings goal “Bike” at 500 points',
    'saved 15 points for “Bike”',
    'added the lesson “Maths”',
  ]);
  expect(await owner.call('getReport', { id })).toMatchObject({
    points: { opening: 0, adjusted: 200, spent: 80, saved: 15, closing: 105 },
    newBadges: [{ type: 'first_goal' }],
  });
  expect((await owner.call('exportFamily')).tables).toMatchObject({
    rewards: [{ name: 'Ice cream' }],
    redemptions: expect.arrayContaining([expect.objectContaining({ name: 'Kite', cost: 50 })]),
    proposals: [{ text: 'Gelato', status: 'accepted' }],
    piggy_banks: [{ goalName: 'Bike', saved: 15 }],
    lessons: [{ subject: 'Maths' }],
  });
});
