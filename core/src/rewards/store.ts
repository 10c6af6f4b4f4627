import { LIMITS } from '../common/limits';
import type { Moment } from '../common/moment';
import { assertRoom } from '../common/refusal';
import type { Reward, RewardInput } from './schemas';

export function newReward(
  { id, name, cost, stock }: RewardInput,
  family: { id: string; rewardCount: number },
  moment: Moment,
): Reward {
  assertRoom(family.rewardCount, LIMITS.rewards, 'rewards');
  return { id: id ?? moment.id, familyId: family.id, name, cost, stock, active: true };
}

export const isSoldOut = ({ stock }: Pick<Reward, 'stock'>): boolean => stock === 0;

/** Unlimited stock stays unlimited. */
export const restocked = (reward: Reward, by: number): Reward =>
  reward.stock === null ? reward : { ...reward, stock: reward.stock + by };
