import { LIMITS } from '@chores/core';
import { expect, test } from 'vitest';
import { createFamily } from './support';
import { addReward, childWith } from './support/shop';
import { serverForFile } from './support/vitest';

const server = await serverForFile();
const statuses = (answers) => answers.map(({ status }) => status).sort();

async function shop(points = 50, fields = {}) {
  const family = await createFamily(server);
  const mia = await childWith(family, points);
  const { id: rewardId } = await addReward(family, { stock: 2, ...fields });
  const state = async () => {
    const { children, rewards } = await family.snapshot();
    return { points: children[0].points, stock: rewards[0]?.stock };
  };
  const redeem = (more = {}) => mia.call('redeemReward', { body: { rewardId, ...more } });
  const change = (body) => family.owner.call('updateReward', { id: rewardId, body });
  return { family, owner: family.owner, mia, rewardId, state, redeem, change };
}

test('a redemption takes points and stock together, and alerts until it is handed over', async () => {
  const { family, owner, mia, state, redeem } = await shop();
  const { id } = await redeem();
  expect(await state()).toEqual({ points: 20, stock: 1 });
  expect((await family.snapshot()).alerts).toMatchObject([
    { type: 'redemption', refId: id, title: 'Mia chose “Ice cream”', undecided: true },
  ]);
  expect((await mia.call('listPoints', { id: mia.id })).items[0]).toMatchObject({
    delta: -30,
    reason: 'redeem',
    label: 'Ice cream',
    refId: id,
  });

  await owner.call('handOverRedemption', { id });
  expect(await family.snapshot()).toMatchObject({
    alerts: [],
    redemptions: [{ id, status: 'handed_over', decidedBy: owner.id }],
  });
  expect(await state()).toEqual({ points: 20, stock: 1 });
});

test('with 20 points a reward of 30 is refused, and nothing changes', async () => {
  const { family, state, redeem } = await shop(20);
  await expect(redeem()).rejects.toMatchObject({
    status: 422,
    message: 'Mia has 20 points, which is 10 too few for this.',
  });
  expect(await state()).toEqual({ points: 20, stock: 2 });
  expect(await family.snapshot()).toMatchObject({ redemptions: [], alerts: [] });
});

test('two children racing for the last item get one 200 and one 422', async () => {
  const { family, mia, rewardId } = await shop(50, { stock: 1 });
  const leo = await childWith(family, 50, 'Leo');
  const answers = await Promise.all(
    [mia, leo].map((child) => child.send('redeemReward', { body: { rewardId } })),
  );

  expect(statuses(answers)).toEqual([200, 422]);
  expect(answers.find(({ error }) => error).error.code).toBe('out_of_stock');
  const { children, rewards } = await family.snapshot();
  expect(children.map(({ points }) => points).sort()).toEqual([20, 50]);
  expect(rewards).toMatchObject([{ stock: 0 }]);
});

test('simultaneous redemptions and deposits never overdraw', async () => {
  const { family, owner, mia, rewardId } = await shop(100, { stock: null });
  await owner.call('setGoal', { id: mia.id, body: { goalName: 'Bike', target: 1000 } });
  const answers = await Promise.all(
    Array.from({ length: 12 }, (_, n) =>
      n % 2
        ? mia.send('redeemReward', { body: { rewardId } })
        : mia.send('depositPoints', { id: mia.id, body: { points: 30 } }),
    ),
  );

  expect(statuses(answers)).toEqual([...Array(3).fill(200), ...Array(9).fill(422)]);
  const { children, piggyBanks, redemptions } = await family.snapshot();
  expect(children).toMatchObject([{ points: 10 }]);
  expect(piggyBanks[0].saved + redemptions.length * 30).toBe(90);
});

test('a child never pays more than was shown, but does pay less', async () => {
  const { state, redeem, change } = await shop();
  await change({ cost: 40 });
  await expect(redeem({ maxCost: 30 })).rejects.toMatchObject({
    status: 422,
    message: '“Ice cream” now costs 40 points, not 30. No points were taken.',
  });
  await change({ cost: 25 });
  expect(await redeem({ maxCost: 30 })).toMatchObject({ cost: 25 });
  expect(await state()).toEqual({ points: 25, stock: 1 });
});

test('a stock edit that missed a redemption clashes, and another edit keeps the new stock', async () => {
  const { redeem, change } = await shop();
  await redeem();
  await expect(change({ stock: 5, was: { stock: 2 } })).rejects.toMatchObject({
    status: 409,
    details: { current: { stock: 1 } },
  });
  expect(await change({ name: 'Sorbet', was: { name: 'Ice cream' } })).toMatchObject({ stock: 1 });
});

test('declining refunds what was paid and puts the item back', async () => {
  const { owner, mia, state, redeem, change } = await shop();
  const { id } = await redeem();
  await change({ cost: 45 });
  await owner.call('declineRedemption', { id });

  expect(await state()).toEqual({ points: 50, stock: 2 });
  expect((await mia.call('listPoints', { id: mia.id })).items[0]).toMatchObject({
    delta: 30,
    reason: 'refund',
    label: 'Ice cream',
  });
  await server.sweep();
  expect(server.pushes.at(-1)).toMatchObject({
    body: 'You have your 30 points back.',
    recipientIds: [mia.id],
  });
});

test('declining adds no stock that the request never took', async () => {
  const { owner, state, redeem, change } = await shop(50, { stock: null });
  const { id } = await redeem();
  await change({ stock: 3 });
  await owner.call('declineRedemption', { id });
  expect(await state()).toEqual({ points: 50, stock: 3 });
});

test('a deleted reward cannot be redeemed, and its request can still be declined', async () => {
  const { family, owner, rewardId, redeem } = await shop(60);
  const { id } = await redeem();
  await owner.call('deleteReward', { id: rewardId });
  await expect(redeem()).rejects.toMatchObject({ status: 404 });
  await owner.call('declineRedemption', { id });
  expect(await family.snapshot()).toMatchObject({
    rewards: [],
    children: [{ points: 60 }],
    redemptions: [{ name: 'Ice cream', status: 'declined' }],
  });
});

test('of two caregivers deciding at once, one wins and the other is told who', async () => {
  const { family, owner, state, redeem } = await shop();
  const alex = await family.addCaregiver();
  const { id } = await redeem();
  const answers = await Promise.all(
    [owner, alex].map((one) => one.send('declineRedemption', { id })),
  );

  expect(statuses(answers)).toEqual([200, 409]);
  const [winner, name] = answers[0].error ? [alex, 'Alex'] : [owner, 'Sam'];
  const lost = { decidedBy: winner.id, message: `Already declined by ${name} today at 10:00.` };
  expect(answers.find(({ error }) => error).error).toMatchObject(lost);
  expect((await owner.send('handOverRedemption', { id })).error).toMatchObject(lost);
  expect(await state()).toEqual({ points: 50, stock: 2 });
});

test('a proposal becomes a reward in one write, and only once', async () => {
  const { family, owner, mia } = await shop();
  const { id } = await mia.call('createProposal', { body: { text: ' Zoo trip 🦒 ' } });
  expect((await family.snapshot()).alerts).toMatchObject([
    { type: 'proposal', body: 'Zoo trip 🦒' },
  ]);

  await addReward(family, { name: 'Zoo', proposalId: id });
  await expect(addReward(family, { proposalId: id })).rejects.toMatchObject({
    status: 409,
    message: 'Already accepted by Sam today at 10:00.',
  });
  expect((await owner.send('declineProposal', { id })).status).toBe(409);
  expect(await family.snapshot()).toMatchObject({
    alerts: [],
    proposals: [{ status: 'accepted' }],
    rewards: [{ name: 'Ice cream' }, { name: 'Zoo', stock: null }],
  });
});

test('waiting ideas and requests are limited, and the decided ones are paged', async () => {
  const { owner, mia, redeem } = await shop(100, { cost: 1, stock: null });
  const propose = () => mia.call('createProposal', { body: { text: 'Pony' } });
  const fill = (count, add) => Promise.all(Array.from({ length: count }, () => add()));
  const [idea] = await fill(LIMITS.openProposalsPerChild, propose);
  const [request] = await fill(LIMITS.openRedemptionsPerChild, redeem);
  for (const add of [propose, redeem]) {
    await expect(add()).rejects.toMatchObject({ status: 422, details: { code: 'limit_reached' } });
  }

  await owner.call('declineProposal', { id: idea.id });
  await owner.call('handOverRedemption', { id: request.id });
  await propose();
  const { id } = await redeem();
  const first = await owner.call('listRedemptions');
  const second = await owner.call('listRedemptions', { query: { cursor: first.next } });
  expect(first.items[0].id).toBe(id);
  expect([first.items.length, second.items.length, second.next]).toEqual([50, 1, null]);
  expect((await mia.call('listProposals')).items).toHaveLength(LIMITS.openProposalsPerChild + 1);
});

test('a child reaches the store and their own things, and another family nothing', async () => {
  const { family, owner, mia, rewardId, redeem } = await shop();
  const leo = await childWith(family, 50, 'Leo');
  const stranger = (await createFamily(server)).owner;
  const { id } = await redeem();
  const idea = await mia.call('createProposal', { body: { text: 'Pony' } });
  await owner.call('setGoal', { id: mia.id, body: { goalName: 'Bike', target: 100 } });

  for (const outsider of [leo, stranger]) {
    const forMia = { body: { rewardId, childId: mia.id } };
    expect((await outsider.send('redeemReward', forMia)).status).toBe(404);
    expect((await outsider.send('depositPoints', { id: mia.id, body: { points: 1 } })).status).toBe(
      404,
    );
    for (const name of ['getSnapshot', 'listRedemptions', 'listProposals']) {
      expect(JSON.stringify(await outsider.call(name))).not.toContain(mia.id);
    }
  }
  expect((await leo.call('getSnapshot')).rewards).toMatchObject([{ id: rewardId }]);
  const caregiversOnly = {
    updateReward: rewardId,
    deleteReward: rewardId,
    handOverRedemption: id,
    declineRedemption: id,
    declineProposal: idea.id,
    setGoal: mia.id,
    clearGoal: mia.id,
    buyGoal: mia.id,
  };
  for (const [name, target] of Object.entries(caregiversOnly)) {
    expect((await mia.send(name, { id: target })).status, name).toBe(403);
    expect((await stranger.send(name, { id: target })).status, name).toBe(404);
  }
});

test('bad input is named by its field', async () => {
  const { owner, rewardId } = await shop();
  const fieldsOf = async (name, body) =>
    Object.keys((await owner.send(name, { body })).error.fields);
  expect(await fieldsOf('createReward', { name: ' ', cost: 10_001, stock: -1 })).toEqual([
    'name',
    'cost',
    'stock',
  ]);
  expect(await fieldsOf('redeemReward', { rewardId })).toEqual(['childId']);
});
