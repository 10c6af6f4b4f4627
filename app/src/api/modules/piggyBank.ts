import {
  deposit,
  goalOf,
  isGoalReached,
  memberName,
  type Moment,
  piggyBankOf,
  plural,
  purchase,
  quoted,
  type Saving,
  type Snapshot,
  withGoal,
  withoutGoal,
} from '@chores/core';
import { awardBadge, draftChild, movePoints } from '../../offline/view/points';
import { plain, put, removeWhere } from '../../offline/view/records';
import { defineEdits } from '../edits';

const bankIn = (view: Snapshot, childId: string) =>
  piggyBankOf(plain(view.piggyBanks), draftChild(view, childId).id);

function save(draft: Snapshot, { bank, moves }: Saving, moment: Moment): void {
  for (const move of moves) movePoints(draft, move, moment);
  removeWhere(draft.piggyBanks, ({ childId }) => childId === bank.childId);
  draft.piggyBanks.push(bank);
  if (isGoalReached(bank)) awardBadge(draft, bank.childId, 'first_goal', moment);
}

const goalIn = (view: Snapshot, childId: string) => quoted(bankIn(view, childId).goalName ?? '');

/** A piggy bank has no id of its own, and its child's also marks changes to points. */
export const piggyBankKey = (childId: string) => `piggy bank ${childId}`;

const subjects = ({ id }: { id: string }) => [piggyBankKey(id), id];

export const piggyBankEdits = defineEdits({
  setGoal: {
    replay: (draft, { id, body }, moment) => save(draft, withGoal(bankIn(draft, id), body), moment),
    describe: ({ id }, view) => `Set a savings goal for ${memberName(view, id)}`,
    subjects,
  },
  clearGoal: {
    replay: (draft, { id }, moment) => save(draft, withoutGoal(bankIn(draft, id), moment), moment),
    describe: ({ id }, view) => `Clear the savings goal ${goalIn(view, id)}`,
    subjects,
  },
  depositPoints: {
    replay(draft, { id, body }, moment) {
      save(draft, deposit(bankIn(draft, id), body, moment), moment);
    },
    // A goal that is raised before this arrives must not take more than the screen showed.
    pin({ id, body }, view, moment) {
      const before = bankIn(view, id);
      return { id, body: { points: deposit(before, body, moment).bank.saved - before.saved } };
    },
    describe: ({ id, body }, view) =>
      `Save ${plural(body.points, 'point')} for ${goalIn(view, id)}`,
    subjects,
  },
  buyGoal: {
    replay(draft, { id, body }, moment) {
      const bought = purchase(bankIn(draft, id), body, moment);
      save(draft, bought, moment);
      put(draft.redemptions, bought.redemption);
    },
    pin: ({ id, body }, view) => ({
      id,
      body: { ...body, was: body.was ?? goalOf(bankIn(view, id)) ?? undefined },
    }),
    describe: ({ id }, view) => `Mark ${goalIn(view, id)} as bought`,
    subjects,
  },
});
