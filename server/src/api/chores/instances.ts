import {
  COUNTED_AS,
  type InstanceChange,
  laterOf,
  pointsMovedBy,
  quoted,
  reminderAt,
  reminderFor,
  type TaskInstance,
} from '@chores/core';
import { FOR_EVER, instances, pushes } from '../../db/schema';
import type { Change } from '../../write/change';
import { raiseAlert, withdrawAlert } from '../alerts/raise';
import { tallyOf } from '../points/days';
import { movePoints } from '../points/ledger';
import { currentInstances } from './queries';

function store(change: Change, instance: TaskInstance, decided: boolean): void {
  const remindAt = reminderAt(instance, change.offsets);
  const lastDay = decided ? laterOf(instance.openUntil, change.today) : instance.openUntil;
  change.batch.upsert(instances, {
    ...instance,
    familyId: change.family.id,
    currentUntil: instance.status === 'done_pending' ? FOR_EVER : lastDay,
    remindAt: remindAt !== null && remindAt >= change.now ? remindAt : null,
  });
}

/** A reminder whose send failed is still stored, and must not be retried once it is out of date. */
function withdrawReminder(change: Change, { before, after }: InstanceChange): void {
  const due = before && reminderAt(before, change.offsets);
  if (!due || (after && reminderAt(after, change.offsets) === due)) return;
  change.batch.delete(pushes, reminderFor(before).id);
}

function askForApproval(change: Change, { id, childId, title, attempts }: TaskInstance): void {
  const alert = {
    type: 'approval',
    refId: id,
    childId,
    undecided: true,
    title: `${change.nameOf(childId)} finished ${quoted(title)}`,
    body: attempts.at(-1)?.note ?? 'Waiting for your approval.',
  } as const;
  // Work that an undo puts back in the queue is no news.
  raiseAlert(change, alert, change.actor?.role === 'child' ? [{}] : []);
}

/**
 * The only way an instance changes. Its points, its day's counts, its reminder and its approval
 * alert all follow from the change, so no service can forget one.
 */
export function saveInstances(change: Change, changes: readonly InstanceChange[]): void {
  for (const { before, after } of changes) {
    if (before) tallyOf(change, before.childId, before.date)[COUNTED_AS[before.status]] -= 1;
    if (after) tallyOf(change, after.childId, after.date)[COUNTED_AS[after.status]] += 1;

    const move = pointsMovedBy({ before, after });
    if (move) movePoints(change, move);
    if (before?.status === 'done_pending') withdrawAlert(change, 'approval', before.id);
    if (after?.status === 'done_pending') askForApproval(change, after);
    withdrawReminder(change, { before, after });

    if (after) store(change, after, move !== null);
    else if (before) change.batch.delete(instances, before.id);
  }
}

/** Reminders keep their wall-clock time when the family's zone changes. */
export async function moveReminders(change: Change): Promise<void> {
  for (const instance of await currentInstances(change, change.today)) {
    if (instance.status === 'open') store(change, instance, false);
  }
}
