import {
  decided,
  payerOf,
  plural,
  quoted,
  redeem,
  type Redemption,
  type RedemptionInput,
  refund,
  type Trade,
} from '@chores/core';
import { redemptions, rewards } from '../../db/schema';
import type { Write } from '../../write/change';
import { pushToChild, raiseAlert, withdrawAlert } from '../alerts/raise';
import { recordActivity } from '../family/activity';
import { movePoints } from '../points/ledger';
import { countWaiting, findReward, loadRedemption, loadReward } from './queries';

function exchange(write: Write, { redemption, move, reward }: Trade): Redemption {
  movePoints(write, move);
  if (reward) write.batch.upsert(rewards, reward);
  return redemption;
}

function saveDecision(write: Write, redemption: Redemption, summary: string): Redemption {
  write.batch.upsert(redemptions, { ...redemption, familyId: write.family.id });
  withdrawAlert(write, 'redemption', redemption.id);
  recordActivity(write, 'reward', summary, [redemption.childId]);
  return redemption;
}

export async function redeemReward(write: Write, input: RedemptionInput): Promise<Redemption> {
  const child = write.child(payerOf(input, write));
  const reward = await loadReward(write, input.rewardId);
  const waiting = await countWaiting(write, redemptions, child.id);
  const redemption = exchange(write, redeem(reward, input, waiting, write));
  const [name, price] = [quoted(reward.name), plural(reward.cost, 'point')];
  write.batch.insert(redemptions, { ...redemption, familyId: write.family.id });
  raiseAlert(write, {
    type: 'redemption',
    refId: redemption.id,
    childId: child.id,
    undecided: true,
    title:
      write.actor.id === child.id
        ? `${child.name} chose ${name}`
        : `${write.nameOf(write.actor.id)} redeemed ${name} for ${child.name}`,
    body: `Paid ${price}. Waiting to be handed over.`,
  });
  recordActivity(write, 'reward', `redeemed ${name} for ${price}`, [child.id]);
  return redemption;
}

export async function handOverRedemption(write: Write, id: string): Promise<Redemption> {
  const redemption = decided(await loadRedemption(write, id), 'handed_over', write);
  return saveDecision(write, redemption, `handed over ${quoted(redemption.name)}`);
}

export async function declineRedemption(write: Write, id: string): Promise<Redemption> {
  const request = await loadRedemption(write, id);
  const reward = request.rewardId ? await findReward(write, request.rewardId) : undefined;
  const redemption = exchange(write, refund(request, reward, write));
  const [name, price] = [quoted(request.name), plural(request.cost, 'point')];
  pushToChild(write, {
    kind: 'decision',
    childId: request.childId,
    refId: id,
    title: `${write.nameOf(write.actor.id)} declined ${name}`,
    body: `You have your ${price} back.`,
  });
  return saveDecision(write, redemption, `declined ${name} and refunded ${price}`);
}
