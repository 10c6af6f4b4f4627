import type { ActorMoment, Moment } from '../common/moment';
import { applyPatch } from '../common/patch';
import { conflict, refused } from '../common/refusal';
import { plural, quoted } from '../common/text';
import type { PointMove } from '../points/schemas';
import { decided, newRedemption, paymentFor } from './requests';
import {
  type DepositInput,
  type Goal,
  type GoalPatch,
  type PiggyBank,
  type PurchaseInput,
  type Redemption,
} from './schemas';

/** A piggy bank after a change, with the ledger's moves in their order. */
export interface Saving {
  bank: PiggyBank;
  /** The goal that the change was about, which the bank may no longer have. */
  goal: Goal;
  moves: PointMove[];
}

/** A child has an empty piggy bank until a goal is first set. */
export const piggyBankOf = (banks: readonly PiggyBank[], childId: string): PiggyBank =>
  banks.find((bank) => bank.childId === childId) ?? {
    childId,
    goalName: null,
    target: null,
    saved: 0,
  };

export const goalOf = ({ goalName, target }: PiggyBank): Goal | null =>
  goalName === null || target === null ? null : { goalName, target };

export const stillToSave = ({ target, saved }: PiggyBank): number => (target ?? 0) - saved;

export const isGoalReached = ({ target, saved }: PiggyBank): boolean => saved === target;

function currentGoal(bank: PiggyBank, moment: Moment): Goal {
  const goal = goalOf(bank);
  if (goal) return goal;
  throw refused('no_goal', `${moment.nameOf(bank.childId)} has no savings goal at the moment.`);
}

/** Points only ever pass between the balance and the bank, so the move follows from `saved`. */
function saving(before: PiggyBank, bank: PiggyBank, goal: Goal): Saving {
  const { childId } = bank;
  const delta = before.saved - bank.saved;
  const reason = delta < 0 ? 'deposit' : 'withdraw';
  const move = { childId, delta, reason, refId: childId, label: goal.goalName } as const;
  return { bank, goal, moves: delta === 0 ? [] : [move] };
}

/** A target below what is saved counts as reached, and the rest goes back to the balance. */
export function withGoal(bank: PiggyBank, patch: GoalPatch): Saving {
  const goal = goalOf(applyPatch(bank, patch));
  if (!goal)
    throw refused('no_goal', 'There is no goal to change. A new one needs a name and a target.');
  return saving(bank, { ...bank, ...goal, saved: Math.min(bank.saved, goal.target) }, goal);
}

export const withoutGoal = (bank: PiggyBank, moment: Moment): Saving =>
  saving(bank, piggyBankOf([], bank.childId), currentGoal(bank, moment));

/** Takes no more than the goal still lacks. */
export function deposit(bank: PiggyBank, { points }: DepositInput, moment: Moment): Saving {
  const goal = currentGoal(bank, moment);
  if (isGoalReached(bank)) {
    throw refused('goal_reached', `${quoted(goal.goalName)} is saved up already.`);
  }
  return saving(bank, { ...bank, saved: bank.saved + Math.min(points, stillToSave(bank)) }, goal);
}

/** The savings are withdrawn and spent at once, so the balance ends where it began. */
export function purchase(
  bank: PiggyBank,
  { id, was }: PurchaseInput,
  moment: ActorMoment,
): Saving & { redemption: Redemption } {
  const emptied = withoutGoal(bank, moment);
  const { goalName: name, target: cost } = emptied.goal;
  if (was && (was.goalName !== name || was.target !== cost)) {
    throw conflict(
      'goal_changed',
      `The goal has changed. It is now ${quoted(name)}, for ${plural(cost, 'point')}.`,
    );
  }
  if (!isGoalReached(bank)) {
    throw refused(
      'goal_not_reached',
      `${quoted(name)} still needs ${plural(stillToSave(bank), 'point')}.`,
    );
  }
  const bought = { id, childId: bank.childId, rewardId: null, name, cost, tookStock: false };
  const redemption = decided(newRedemption(bought, moment), 'handed_over', moment);
  return { ...emptied, redemption, moves: [...emptied.moves, paymentFor(redemption)] };
}
