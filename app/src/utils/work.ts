import {
  COUNTED_AS,
  emptyTally,
  memberName,
  type Snapshot,
  type TaskInstance,
  type WorkCounts,
} from '@chores/core';

const AFTER_ANY_TIME = '24:00';

const dueKey = ({ date, dueTime, title, id }: TaskInstance) =>
  `${date} ${dueTime ?? AFTER_ANY_TIME} ${title} ${id}`;

export const inDueOrder = (a: TaskInstance, b: TaskInstance): number =>
  dueKey(a).localeCompare(dueKey(b));

export const isSentBack = ({ status, rejectReason }: TaskInstance): boolean =>
  status === 'open' && rejectReason !== null;

/** A child's work on a day, in the order that it is due. Today also has what was sent back today. */
export const workOn = ({ instances, today }: Snapshot, childId: string, day: string) =>
  instances
    .filter((one) => one.childId === childId)
    .filter(({ date, openUntil }) =>
      day === today ? date <= today && today <= openUntil : date === day,
    )
    .sort(inDueOrder);

/** Excused work is not `due`: it counts neither for nor against a day. */
export type DayProgress = WorkCounts & { due: number };

export function progressOf(work: readonly TaskInstance[]): DayProgress {
  const counts = emptyTally();
  for (const { status } of work) counts[COUNTED_AS[status]] += 1;
  return { ...counts, due: work.length - counts.excused };
}

export const pointsIn = (work: readonly Pick<TaskInstance, 'points'>[]): number =>
  work.reduce((sum, { points }) => sum + points, 0);

/** The last thing that the child wrote on it. */
export const noteOn = ({ attempts }: TaskInstance): string | null =>
  attempts.flatMap(({ note }) => note ?? []).at(-1) ?? null;

/** "by you" or "by Alex". */
export const byWhom = (family: Snapshot, memberId: string | null): string =>
  `by ${memberId === family.me.id ? 'you' : memberName(family, memberId)}`;

const EXCUSES = {
  day_off: 'day off',
  expired: 'no subscription',
  zone_change: 'time zone changed',
  not_due: 'no longer due',
  planned_late: 'added while offline',
  outage: 'the server was off',
};

/** What follows an instance's status: who decided it, or why nobody had to. */
export function decidedHow(family: Snapshot, instance: TaskInstance): string | null {
  const { status, approvedBy, excusedFor, excusedBy, attempts } = instance;
  const latest = attempts.at(-1);
  if (status === 'approved') return approvedBy ? byWhom(family, approvedBy) : 'automatically';
  if (excusedFor === 'caregiver') return byWhom(family, excusedBy);
  if (excusedFor) return `(${EXCUSES[excusedFor]})`;
  return status === 'open' && latest?.outcome === 'rejected'
    ? byWhom(family, latest.decidedBy)
    : null;
}
