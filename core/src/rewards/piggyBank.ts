import { pushToChild, raiseOwnAlert } from '../alerts/raise';
import { command, type Reads } from '../change/command';
import type { Draft } from '../change/draft';
import { applyPatch } from '../common/patch';
import { conflict, refused } from '../common/refusal';
import { plural, quoted } from '../common/text';
import { record } from '../family/activity';
import { awardBadge, movePoints } from '../points/ledger';
import { memberName, type Snapshot } from '../sync/snapshot';
import { decided, newRequest, payFor } from './requests';
import {
  depositInput,
  type Goal,
  goalPatch,
  type PiggyBank,
  piggyBank,
  purchaseInput,
  type Redemption,
  redemption,
  shownGoal,
} from './schemas';

/** A child has an empty piggy bank until a goal is first set. */
export const piggyBankOf = (banks: readonly PiggyBank[], childId: string): PiggyBank =>
  banks.find((bank) => bank.childId === childId) ?? {
    childId,
    goalName: null,
    target: null,
    saved: 0,
  };

/** A piggy bank has no id of its own, so this marks it as pending. */
export const piggyBankKey = (childId: string): string => `piggy bank ${childId}`;

export const goalOf = ({ goalName, target }: PiggyBank): Goal | null =>
  goalName === null || target === null ? null : { goalName, target };

export const stillToSave = ({ target, saved }: PiggyBank): number => (target ?? 0) - saved;

export const isGoalReached = ({ target, saved }: PiggyBank): boolean => saved === target;

const bankIn = (family: Draft, id: string) =>
  piggyBankOf(family.piggyBanks.where(), family.child(id).id);

const goalChanged = ({ goalName, target }: Goal) =>
  conflict(
    'goal_changed',
    `The goal has changed. It is now ${quoted(goalName)}, for ${plural(target, 'point')}.`,
  );

/** The child's goal, if it is still the one that was on screen. */
function goalIn(family: Draft, bank: PiggyBank, shownAs: unknown): Goal {
  const goal = goalOf(bank);
  if (!goal) {
    throw refused('no_goal', `${family.nameOf(bank.childId)} has no savings goal at the moment.`);
  }
  if (typeof shownAs === 'string' && shownAs !== goal.goalName) throw goalChanged(goal);
  return goal;
}

const FOR_THE_CHILD = {
  goal_reached: (title: string) => `You have saved up for ${title}!`,
  goal_bought: (title: string, by: string) => `${by} bought ${title} for you`,
  goal_cleared: (title: string, by: string) => `${by} cleared your savings goal ${title}`,
};

/** Tells the caregivers and the child what became of a goal, unless they did it themselves. */
function tell(family: Draft, kind: keyof typeof FOR_THE_CHILD, bank: PiggyBank, title: string) {
  const { childId, saved: points } = bank;
  const actorId = family.moment.actor?.id ?? null;
  const [child, by] = [family.nameOf(childId), family.nameOf(actorId)];
  raiseOwnAlert(family, { kind, child, by, title, points }, { refId: childId, childId });
  if (actorId === childId) return;
  pushToChild(family, {
    kind: 'decision',
    childId,
    refId: childId,
    title: FOR_THE_CHILD[kind](quoted(title), by),
    body:
      kind === 'goal_cleared' && points > 0 ? `You have your ${plural(points, 'point')} back.` : '',
  });
}

/** Points only ever pass between the balance and the bank, so the move follows from `saved`. */
function save(family: Draft, bank: PiggyBank, { goalName: label }: Goal): PiggyBank {
  const { childId } = bank;
  const before = bankIn(family, childId);
  const delta = before.saved - bank.saved;
  const reason = delta < 0 ? 'deposit' : 'withdraw';
  if (delta !== 0) movePoints(family, { childId, delta, reason, refId: childId, label });
  if (isGoalReached(bank)) awardBadge(family, childId, 'first_goal');
  if (isGoalReached(bank) && !isGoalReached(before)) tell(family, 'goal_reached', bank, label);
  return family.piggyBanks.put(bank);
}

const shown = (view: Snapshot, childId: string) => piggyBankOf(view.piggyBanks, childId);
const nameShown = (view: Snapshot, childId: string) => shown(view, childId).goalName ?? undefined;
const titleIn = (view: Snapshot, childId: string) => quoted(nameShown(view, childId) ?? '');

const saving = {
  reads: (): Reads => ({ lists: ['piggyBanks'], points: true }),
  subjects: ({ id }: { id: string }) => [piggyBankKey(id), id],
};

export const piggyBankCommands = {
  setGoal: command(
    {
      method: 'PATCH',
      path: '/children/:id/goal',
      summary: 'Set or change a savings goal. Savings above its target return to the balance',
      needs: 'movePoints',
      body: goalPatch,
      response: piggyBank,
    },
    {
      ...saving,
      apply(family, { id, body }) {
        const bank = bankIn(family, id);
        // A target belongs to the goal that was on screen. Only a new name alone can be a clash.
        const mustBeShown = body.goalName === undefined || (body.target && goalOf(bank));
        if (mustBeShown && body.was?.goalName) goalIn(family, bank, body.was.goalName);
        const goal = goalOf(applyPatch(bank, body));
        if (!goal) {
          throw refused(
            'no_goal',
            'There is no goal to change. A new one needs a name and a target.',
          );
        }
        record(family, { kind: 'goal_set', title: goal.goalName, points: goal.target }, [id]);
        return save(family, { ...bank, ...goal, saved: Math.min(bank.saved, goal.target) }, goal);
      },
      label: ({ id }, view) => `Set a savings goal for ${memberName(view, id)}`,
      pin: ({ id, body }, view) => ({
        id,
        body: { ...body, was: { goalName: shown(view, id).goalName, ...body.was } },
      }),
    },
  ),

  clearGoal: command(
    {
      method: 'DELETE',
      path: '/children/:id/goal',
      summary: 'Clear a savings goal, which returns the savings to the balance',
      needs: 'movePoints',
      query: shownGoal,
      response: piggyBank,
    },
    {
      ...saving,
      apply(family, { id, query }) {
        const bank = bankIn(family, id);
        const goal = goalIn(family, bank, query.shownAs);
        tell(family, 'goal_cleared', bank, goal.goalName);
        record(family, { kind: 'goal_cleared', title: goal.goalName }, [id]);
        return save(family, piggyBankOf([], id), goal);
      },
      label: ({ id }, view) => `Clear the savings goal ${titleIn(view, id)}`,
      pin: ({ id, query }, view) => ({
        id,
        query: { shownAs: query.shownAs ?? nameShown(view, id) },
      }),
    },
  ),

  depositPoints: command(
    {
      method: 'POST',
      path: '/children/:id/deposits',
      summary: 'Move points into the piggy bank, up to what the goal still lacks',
      needs: 'spend',
      body: depositInput,
      response: piggyBank,
    },
    {
      ...saving,
      apply(family, { id, body }) {
        const bank = bankIn(family, id);
        const goal = goalIn(family, bank, body.shownAs);
        const title = goal.goalName;
        if (isGoalReached(bank))
          throw refused('goal_reached', `${quoted(title)} is saved up already.`);
        const points = Math.min(body.points, stillToSave(bank));
        record(family, { kind: 'saved', title, points }, [id]);
        return save(family, { ...bank, saved: bank.saved + points }, goal);
      },
      label: ({ id, body }, view) =>
        `Save ${plural(body.points, 'point')} for ${titleIn(view, id)}`,
      // A goal that is raised before this arrives must not take more than the screen showed.
      pin: ({ id, body }, view) => ({
        id,
        body: {
          points: Math.min(body.points, stillToSave(shown(view, id)) || body.points),
          shownAs: body.shownAs ?? nameShown(view, id),
        },
      }),
    },
  ),

  buyGoal: command(
    {
      method: 'POST',
      path: '/children/:id/goal/buy',
      summary: 'Mark a reached goal as bought, which spends the savings',
      needs: 'movePoints',
      body: purchaseInput,
      response: redemption,
    },
    {
      ...saving,
      /** The savings are withdrawn and spent at once, so the balance ends where it began. */
      apply(family, { id, body }) {
        const bank = bankIn(family, id);
        const goal = goalIn(family, bank, body.was?.goalName);
        const { goalName: name, target: cost } = goal;
        if (body.was && body.was.target !== cost) throw goalChanged(goal);
        if (!isGoalReached(bank)) {
          const lacking = plural(stillToSave(bank), 'point');
          throw refused('goal_not_reached', `${quoted(name)} still needs ${lacking}.`);
        }
        const bought = {
          rewardId: null,
          name,
          cost,
          tookStock: false,
          status: 'requested',
        } as const;
        const request: Redemption = { ...newRequest(family, id, body.id), ...bought };
        save(family, piggyBankOf([], id), goal);
        payFor(family, request);
        tell(family, 'goal_bought', bank, name);
        record(family, { kind: 'goal_bought', title: name }, [id]);
        return family.redemptions.add(decided(family, request, 'handed_over'));
      },
      label: ({ id }, view) => `Mark ${titleIn(view, id)} as bought`,
      pin: ({ id, body }, view) => ({
        id,
        body: { ...body, was: body.was ?? goalOf(shown(view, id)) ?? undefined },
      }),
    },
  ),
};
