import { randomUUID } from 'node:crypto';
import { addReward } from '../shop';
import type { Samples, Scene } from './scene';

const PRICE = 30;
const GOAL = { goalName: 'A kite', target: PRICE };

const givePoints = ({ owner, child }: Scene) =>
  owner.call('adjustPoints', { id: child.id, body: { delta: PRICE, note: 'Gift' } });

async function affordable(scene: Scene) {
  await givePoints(scene);
  const { id: rewardId } = await addReward(scene.family, { cost: PRICE });
  return { body: { id: randomUUID(), rewardId, childId: scene.child.id } };
}

const requested = async (scene: Scene) => ({
  id: (await scene.child.call('redeemReward', await affordable(scene))).id,
});

/** The earlier ideas are declined, which keeps the child under the limit of open ones. */
async function idea({ family, owner }: Scene) {
  for (const { id, status } of (await family.snapshot()).proposals) {
    if (status === 'new') await owner.call('declineProposal', { id });
  }
  return { body: { id: randomUUID(), text: 'A trip to the zoo' } };
}

const proposed = async (scene: Scene) =>
  (await scene.child.call('createProposal', await idea(scene))).id;

async function emptyGoal(scene: Scene) {
  const { id } = scene.child;
  await scene.owner.send('clearGoal', { id });
  await scene.owner.call('setGoal', { id, body: GOAL });
  await givePoints(scene);
  return { id, body: { points: PRICE } };
}

async function freeSlot({ family, owner, child }: Scene) {
  for (const { id } of (await family.snapshot()).lessons) await owner.call('deleteLesson', { id });
  const lesson = { weekday: 1, subject: 'Maths', start: '08:00', end: '08:45' };
  return { body: { id: randomUUID(), childId: child.id, ...lesson } };
}

const lesson = async (scene: Scene) =>
  (await scene.owner.call('createLesson', await freeSlot(scene))).id;

export const rewardSamples = {
  createReward: {
    prepare: async (scene) => ({
      body: { id: randomUUID(), name: 'Zoo', cost: PRICE, proposalId: await proposed(scene) },
    }),
  },
  updateReward: {
    prepare: async ({ family }) => ({ id: (await addReward(family)).id, body: { stock: 3 } }),
  },
  deleteReward: { prepare: async ({ family }) => ({ id: (await addReward(family)).id }) },
  redeemReward: { by: 'child', prepare: affordable },
  handOverRedemption: { prepare: requested },
  declineRedemption: { prepare: requested },
  listRedemptions: {},
  createProposal: { by: 'child', prepare: idea },
  declineProposal: { prepare: async (scene) => ({ id: await proposed(scene) }) },
  listProposals: {},
  setGoal: { prepare: ({ child }) => ({ id: child.id, body: GOAL }) },
  clearGoal: { prepare: async (scene) => ({ id: (await emptyGoal(scene)).id }) },
  depositPoints: { by: 'child', prepare: emptyGoal },
  buyGoal: {
    async prepare(scene) {
      await scene.child.call('depositPoints', await emptyGoal(scene));
      return { id: scene.child.id, body: { id: randomUUID() } };
    },
  },
  createLesson: { prepare: freeSlot },
  updateLesson: { prepare: async (scene) => ({ id: await lesson(scene), body: { end: '09:00' } }) },
  deleteLesson: { prepare: async (scene) => ({ id: await lesson(scene) }) },
} satisfies Samples;
