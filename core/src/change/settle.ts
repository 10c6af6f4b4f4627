import { raiseAlert, tellOfNote, withdrawAlert } from '../alerts/raise';
import type { TaskInstance } from '../chores/schemas';
import { afterItsTime, isApproved } from '../chores/work';
import { addToDay, countRemoval, movePoints, settleStreaks } from '../points/ledger';
import { COUNTED_AS } from '../points/tally';
import { earlierOf } from '../time/dates';
import { wallClock } from '../time/wallClock';
import type { Draft } from './draft';
import type { RowChange } from './table';

/** Points follow from status alone, so an instance can only ever net nothing or its price. */
function pay(family: Draft, { before, after }: RowChange<TaskInstance>): void {
  const paid = (one?: TaskInstance) => (one && isApproved(one) ? one.points : 0);
  const delta = paid(after) - paid(before);
  const approved = delta > 0 ? after : before;
  if (delta === 0 || !approved) return;
  const approval = approved.attempts.at(-1);
  const approvedOn =
    delta < 0 && approval?.decidedAt
      ? wallClock(family.offsets, approval.decidedAt).day
      : family.moment.day;
  movePoints(family, {
    childId: approved.childId,
    delta,
    reason: delta > 0 ? 'task' : 'undo',
    refId: approved.id,
    label: approved.title,
    note: delta > 0 ? approval?.comment : null,
    date: earlierOf(approved.date, approvedOn),
  });
}

function askForApproval(family: Draft, { id, childId, title, attempts }: TaskInstance): void {
  const note = attempts.at(-1)?.note ?? null;
  raiseAlert(
    family,
    { kind: 'finished', child: family.nameOf(childId), title, note },
    // Work that an undo puts back in the queue is no news.
    { refId: id, childId, undecided: true, silent: family.moment.actor?.role !== 'child' },
  );
}

/** Adds all that follows from a change to work or points, so that no command can forget any. */
export function settle(family: Draft): void {
  const { instances } = family;
  for (const { after } of instances.changes.values()) {
    if (after?.status === 'open') instances.put(afterItsTime(family, after));
  }

  for (const change of instances.changes.values()) {
    const { before, after } = change;
    const one = after ?? before;
    if (!one || before?.status === after?.status || !family.children.get(one.childId)) continue;
    if (before) addToDay(family, before, { [COUNTED_AS[before.status]]: -1 });
    if (after) addToDay(family, after, { [COUNTED_AS[after.status]]: 1 });
    if (one.date === family.today && !(before && after)) countRemoval(family, one, after ? -1 : 1);
    pay(family, change);
    if (before?.status === 'done_pending') withdrawAlert(family, 'approval', before.id);
    if (after?.status === 'done_pending') askForApproval(family, after);
    if (after && isApproved(after) && after.approvedBy === null) tellOfNote(family, after);
  }
  settleStreaks(family);
}
