import { LIMITS } from '../common/limits';
import type { ActorMoment, Moment } from '../common/moment';
import { conflict, invalid, refused } from '../common/refusal';
import { grouped, plural, quoted } from '../common/text';
import type { PointMove } from '../points/schemas';
import { whenInWords } from '../time/wallClock';
import type { Proposal, ProposalInput, Redemption, RedemptionInput, Reward } from './schemas';
import { isSoldOut, restocked } from './store';

export type ChildRequest = Redemption | Proposal;

/** A redemption with the points and the stock that go with it. They change together or not at all. */
export interface Trade {
  redemption: Redemption;
  move: PointMove;
  /** The reward, if its stock has changed. */
  reward: Reward | null;
}

export const isUndecided = ({ status }: ChildRequest): boolean =>
  status === 'requested' || status === 'new';

const undecided = (id: string | undefined, childId: string, moment: Moment) => ({
  id: id ?? moment.id,
  childId,
  at: moment.now,
  decidedBy: null,
  decidedAt: null,
});

function assertRoomToWait(waiting: number, limit: number, what: string): void {
  if (waiting >= limit) {
    throw refused(
      'limit_reached',
      `${limit} ${what} are waiting already. They need an answer first.`,
    );
  }
}

/** The first decision wins. Any other is told who made it. */
export function decided<Request extends ChildRequest>(
  request: Request,
  status: Exclude<Request['status'], 'requested' | 'new'>,
  moment: ActorMoment,
): Request {
  if (isUndecided(request)) {
    return { ...request, status, decidedBy: moment.actor.id, decidedAt: moment.now };
  }
  const { decidedBy, decidedAt } = request;
  const when = whenInWords(moment.offsets, decidedAt ?? request.at, moment.today);
  throw conflict(
    'already_decided',
    `Already ${request.status.replace('_', ' ')} by ${moment.nameOf(decidedBy)} ${when}.`,
    { decidedBy, decidedAt },
  );
}

export function newProposal(input: ProposalInput, waiting: number, moment: ActorMoment): Proposal {
  assertRoomToWait(waiting, LIMITS.openProposalsPerChild, 'ideas');
  return { ...undecided(input.id, moment.actor.id, moment), text: input.text, status: 'new' };
}

/** The child who pays: the one named or, from the child app, the sender. */
export function payerOf({ childId }: RedemptionInput, { actor }: ActorMoment): string {
  if (childId) return childId;
  if (actor.role === 'child') return actor.id;
  throw invalid({ childId: 'Choose the child who gets this.' });
}

export const paymentFor = ({ id, childId, cost, name }: Redemption): PointMove => ({
  childId,
  delta: -cost,
  reason: 'redeem',
  refId: id,
  label: name,
});

export const newRedemption = (
  {
    id,
    childId,
    ...bought
  }: Pick<Redemption, 'childId' | 'rewardId' | 'name' | 'cost' | 'tookStock'> & { id?: string },
  moment: Moment,
): Redemption => ({ ...undecided(id, childId, moment), ...bought, status: 'requested' });

/** `waiting` counts the payer's other requests. The ledger refuses the move if points are short. */
export function redeem(
  reward: Reward,
  input: RedemptionInput,
  waiting: number,
  moment: ActorMoment,
): Trade {
  const { name, cost } = reward;
  if (isSoldOut(reward)) throw refused('out_of_stock', `${quoted(name)} is sold out.`);
  if (input.maxCost !== undefined && cost > input.maxCost) {
    throw refused(
      'price_raised',
      `${quoted(name)} now costs ${plural(cost, 'point')}, not ${grouped(input.maxCost)}. No points were taken.`,
    );
  }
  assertRoomToWait(waiting, LIMITS.openRedemptionsPerChild, 'rewards');
  const tookStock = reward.stock !== null;
  const redemption = newRedemption(
    { id: input.id, childId: payerOf(input, moment), rewardId: reward.id, name, cost, tookStock },
    moment,
  );
  return {
    redemption,
    move: paymentFor(redemption),
    reward: tookStock ? restocked(reward, -1) : null,
  };
}

/** Gives back what was paid, whatever the reward costs now. `reward` is absent once deleted. */
export function refund(
  request: Redemption,
  reward: Reward | undefined,
  moment: ActorMoment,
): Trade {
  return {
    redemption: decided(request, 'declined', moment),
    move: { ...paymentFor(request), delta: request.cost, reason: 'refund' },
    reward: reward && request.tookStock ? restocked(reward, 1) : null,
  };
}
