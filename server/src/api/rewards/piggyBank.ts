import {
  deposit,
  type DepositInput,
  type GoalPatch,
  isGoalReached,
  plural,
  purchase,
  type PurchaseInput,
  quoted,
  type Saving,
  withGoal,
  withoutGoal,
} from '@chores/core';
import { piggyBanks, redemptions } from '../../db/schema';
import type { Write } from '../../write/change';
import { recordActivity } from '../family/activity';
import { awardBadge } from '../points/days';
import { movePoints } from '../points/ledger';
import { loadPiggyBank } from './queries';

/** `summary` is given the goal's name in quotes. */
function save(write: Write, { bank, goal, moves }: Saving, summary: (name: string) => string) {
  for (const move of moves) movePoints(write, move);
  write.batch.upsert(piggyBanks, bank);
  if (isGoalReached(bank)) awardBadge(write, bank.childId, 'first_goal');
  recordActivity(write, 'piggy_bank', summary(quoted(goal.goalName)), [bank.childId]);
  return bank;
}

export async function setGoal(write: Write, childId: string, patch: GoalPatch) {
  const saving = withGoal(await loadPiggyBank(write, childId), patch);
  const target = plural(saving.goal.target, 'point');
  return save(write, saving, (name) => `set the savings goal ${name} at ${target}`);
}

export async function clearGoal(write: Write, childId: string) {
  const saving = withoutGoal(await loadPiggyBank(write, childId), write);
  return save(write, saving, (name) => `cleared the savings goal ${name}`);
}

export async function depositPoints(write: Write, childId: string, input: DepositInput) {
  const before = await loadPiggyBank(write, childId);
  const saving = deposit(before, input, write);
  const points = plural(saving.bank.saved - before.saved, 'point');
  return save(write, saving, (name) => `saved ${points} for ${name}`);
}

export async function buyGoal(write: Write, childId: string, input: PurchaseInput) {
  const { redemption, ...saving } = purchase(await loadPiggyBank(write, childId), input, write);
  save(write, saving, (name) => `marked the savings goal ${name} as bought`);
  write.batch.insert(redemptions, { ...redemption, familyId: write.family.id });
  return redemption;
}
