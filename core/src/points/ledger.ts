import type { InstanceChange } from '../chores/schedule';
import type { TaskInstance } from '../chores/schemas';
import { derivedId } from '../common/ids';
import type { Moment } from '../common/moment';
import { refused } from '../common/refusal';
import { grouped, plural } from '../common/text';
import type { Child } from '../family/schemas';
import type { AdjustmentInput, PointEntry, PointMove } from './schemas';

const paid = (instance: TaskInstance | null) =>
  instance?.status === 'approved' ? instance.points : 0;

/** Points follow from status alone, so an instance can only ever net nothing or its price. */
export function pointsMovedBy({ before, after }: InstanceChange): PointMove | null {
  const delta = paid(after) - paid(before);
  if (delta === 0 || !after) return null;
  return {
    childId: after.childId,
    delta,
    reason: delta > 0 ? 'task' : 'undo',
    refId: after.id,
    label: after.title,
    note: delta > 0 ? after.attempts.at(-1)?.comment : null,
    date: after.date,
  };
}

export function adjustment(childId: string, input: AdjustmentInput, moment: Moment): PointMove {
  const id = input.id ?? moment.id;
  return { id, childId, delta: input.delta, reason: 'adjust', refId: id, note: input.note };
}

/** The ledger entry for a move, unless it would take the balance below zero. */
export function entryFor(child: Child, move: PointMove, moment: Moment): PointEntry {
  const balance = child.points + move.delta;
  if (balance < 0) {
    throw refused(
      'not_enough_points',
      `${child.name} has ${plural(child.points, 'point')}, which is ${grouped(-balance)} too few for this.`,
    );
  }
  return {
    ...move,
    id: move.id ?? derivedId(moment.id, move.reason, move.refId),
    balance,
    label: move.label ?? null,
    note: move.note ?? null,
    authorId: moment.actor?.id ?? null,
    date: move.date ?? moment.today,
    at: moment.now,
  };
}
