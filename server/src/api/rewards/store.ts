import {
  applyPatch,
  newReward,
  quoted,
  restocked,
  type Reward,
  type RewardInput,
  type RewardPatch,
} from '@chores/core';
import { rewards } from '../../db/schema';
import type { Write } from '../../write/change';
import { recordActivity } from '../family/activity';
import { acceptProposal } from './proposals';
import { countRewards, loadReward, stockHeldFor } from './queries';

const record = (write: Write, verb: string, { name }: Reward) =>
  recordActivity(write, 'reward', `${verb} the reward ${quoted(name)}`);

export async function createReward(write: Write, input: RewardInput): Promise<Reward> {
  const family = { id: write.family.id, rewardCount: await countRewards(write) };
  const reward = newReward(input, family, write);
  if (input.proposalId) await acceptProposal(write, input.proposalId, reward);
  write.batch.insert(rewards, reward);
  record(write, 'added', reward);
  return reward;
}

export async function updateReward(write: Write, id: string, patch: RewardPatch): Promise<Reward> {
  const reward = applyPatch(await loadReward(write, id), patch);
  write.batch.upsert(rewards, reward);
  record(write, 'edited', reward);
  return reward;
}

export async function deleteReward(write: Write, id: string): Promise<void> {
  const reward = await loadReward(write, id);
  write.batch.upsert(rewards, { ...reward, active: false });
  record(write, 'deleted', reward);
}

/** What a deleted child asked for and never got is still in the cupboard. */
export async function returnStockHeldFor(write: Write, childId: string): Promise<void> {
  for (const { reward, held } of await stockHeldFor(write, childId)) {
    write.batch.upsert(rewards, restocked(reward, held));
  }
}
