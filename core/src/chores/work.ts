import { type Draft, dayKey } from '../change/draft';
import { cameAfter, type Moment } from '../change/moment';
import { derivedId } from '../common/ids';
import { LIMITS } from '../common/limits';
import { DAY_MS, earliestChangeableDay, laterOf, plusDays, plusMs, weekdayOf } from '../time/dates';
import { instantAt, type Offset, wallClock } from '../time/wallClock';
import type { DayOff, ExcuseCause, Task, TaskFields, TaskInstance } from './schemas';

// The states of one piece of work, and the changes between them that need no decision.

export const instanceId = (taskId: string, childId: string, date: string): string =>
  derivedId(taskId, childId, date);

type Status = Pick<TaskInstance, 'status'>;

export const isApproved = ({ status }: Status): boolean => status === 'approved';

/** Ticked and not sent back: waiting or approved. */
export const isClaimed = (one: Status): boolean => one.status === 'done_pending' || isApproved(one);

export const isNotDone = ({ status }: Status): boolean => status === 'open' || status === 'missed';

/** Such work keeps its title and price, and is never deleted. */
export const wasTickedByChild = ({ attempts }: TaskInstance): boolean =>
  attempts.some(({ by }) => by === 'child');

export const isDayOff = (daysOff: readonly DayOff[], childId: string, date: string): boolean =>
  daysOff.some((off) => off.childId === childId && off.date === date);

export const fallsOn = (task: TaskFields, date: string): boolean =>
  task.active && (task.dueDate ? task.dueDate === date : task.weekdays.includes(weekdayOf(date)));

export const isPast = ({ dueDate }: Pick<Task, 'dueDate'>, today: string): boolean =>
  dueDate !== null && dueDate < today;

export function canUndo(instance: TaskInstance, now: string): boolean {
  if (!isApproved(instance)) return instance.status === 'excused';
  const approvedAt = instance.attempts.at(-1)?.decidedAt ?? now;
  return now <= plusMs(approvedAt, LIMITS.daysBack * DAY_MS);
}

export const FOR_EVER = '9999-12-31';

/** The last day on which work was due or decided. A snapshot holds it for 7 days more. */
export function currentUntil(one: TaskInstance, offsets: readonly Offset[]): string {
  if (one.status === 'done_pending') return FOR_EVER;
  const decidedAt = one.attempts.at(-1)?.decidedAt;
  return decidedAt ? laterOf(one.openUntil, wallClock(offsets, decidedAt).day) : one.openUntil;
}

export const excused = (
  one: TaskInstance,
  cause: ExcuseCause,
  { id, now, actor }: Pick<Moment, 'id' | 'now' | 'actor'>,
): TaskInstance => ({
  ...one,
  status: 'excused',
  excusedFor: cause,
  excusedBy: actor?.id ?? null,
  excusedAt: now,
  decisionId: id,
});

/** Excused by nobody, as its last day ended. */
export const excusedAtItsEnd = (
  one: TaskInstance,
  cause: ExcuseCause,
  offsets: readonly Offset[],
) =>
  excused(one, cause, {
    id: one.id,
    now: instantAt(offsets, plusDays(one.openUntil, 1)),
    actor: null,
  });

/** Still to do. If its day has ended, settling the change closes it again. */
export const reopened = (one: TaskInstance): TaskInstance => ({
  ...one,
  status: 'open',
  doneAt: null,
  approvedBy: null,
  excusedFor: null,
  excusedBy: null,
  excusedAt: null,
  decisionId: null,
});

/** Whether work was still open when a change was made, whatever has become of it since. */
export const wasOpenAt = (one: TaskInstance, moment: Moment): boolean =>
  one.status === 'open' ||
  (one.openUntil >= moment.day && (one.status === 'missed' || cameAfter(one.excusedAt, moment)));

/** The days on which a day off excuses work: its own, and the one to which it was sent back. */
export const hasDayOff = (family: Draft, { childId, date, openUntil }: TaskInstance): boolean =>
  [date, openUntil].some((day) => family.daysOff.get(dayKey({ childId, date: day })));

function isStillDue(family: Draft, one: TaskInstance): boolean {
  const task = family.tasks.get(one.taskId);
  if (!task?.active || !task.childIds.includes(one.childId)) return false;
  return task.dueDate ? task.dueDate <= one.openUntil : fallsOn(task, one.date);
}

/** Why open work whose day has ended is nobody's fault, if it is not. */
function causeToExcuse(family: Draft, one: TaskInstance): ExcuseCause | null {
  const { cutShortUntil } = family.details;
  if (family.moment.actor === null && cutShortUntil && one.openUntil <= cutShortUntil) {
    return 'zone_change';
  }
  if (!wasTickedByChild(one)) return null;
  const recent = one.date < earliestChangeableDay(family.today) ? one.openUntil : one.date;
  if (hasDayOff(family, { ...one, date: recent })) return 'day_off';
  return isStillDue(family, one) ? null : 'not_due';
}

/** What open work has become by the family's today. Nothing can be ticked while it is locked. */
export function afterItsTime(family: Draft, one: TaskInstance): TaskInstance {
  if (one.openUntil >= family.today) {
    return family.details.subStatus === 'expired' ? excused(one, 'expired', family.moment) : one;
  }
  const cause = causeToExcuse(family, one);
  return cause ? excusedAtItsEnd(one, cause, family.offsets) : { ...one, status: 'missed' };
}
