import { LIMITS } from '../common/limits';
import type { ActorMoment } from '../common/moment';
import { conflict, refused } from '../common/refusal';
import { earlierOf, plusDays } from '../time/dates';
import { wallClock } from '../time/wallClock';
import { assertUnclaimed, reopened, withApproval } from './decisions';
import { isClaimed } from './schedule';
import type { Attempt, TaskInstance, TickInput } from './schemas';

export const earliestChangeableDay = (today: string): string => plusDays(today, -LIMITS.daysBack);

function assertTickable(
  instance: TaskInstance,
  siblings: readonly TaskInstance[],
  moment: ActorMoment,
): void {
  assertUnclaimed(instance, moment);
  if (instance.status === 'excused') {
    throw refused('excused', 'This task was excused, so it does not need doing.');
  }
  const doneOnAnotherDate = siblings.some(
    (other) =>
      other.taskId === instance.taskId &&
      other.childId === instance.childId &&
      other.oneTime &&
      isClaimed(other),
  );
  if (instance.oneTime && doneOnAnotherDate) {
    throw conflict('already_done', 'This one-time task was already done on another day.');
  }
}

/**
 * A child's tick waits for approval, unless the task needs none and nothing about the tick is
 * unusual. A caregiver's tick is approved in the same step.
 *
 * `siblings` must hold the other instances of a one-time task, which pays each child only once.
 */
export function tick(
  stored: TaskInstance,
  input: TickInput,
  siblings: readonly TaskInstance[],
  moment: ActorMoment,
): TaskInstance {
  // A tick that waited out an expired subscription must not lose to the excuse that the lock gave.
  const instance = stored.excusedFor === 'expired' ? reopened(stored, moment) : stored;
  assertTickable(instance, siblings, moment);
  const byChild = moment.actor.role === 'child';
  const doneAt = earlierOf((byChild && input.doneAt) || moment.now, moment.now);
  const done = wallClock(moment.offsets, doneAt);
  const early = instance.oneTime && done.day < instance.date;
  const missed = instance.status === 'missed';

  const inTime = done.day <= instance.openUntil && (early || done.day >= instance.date);
  if (missed && byChild && !inTime) {
    throw refused('day_ended', 'That day has ended. A caregiver can still mark this done.');
  }
  if (missed && (byChild ? done.day : instance.date) < earliestChangeableDay(moment.today)) {
    throw refused('too_old', `This is more than ${LIMITS.daysBack} days ago.`);
  }

  const { date, dueTime } = instance;
  const attempt: Attempt = {
    number: instance.attempts.length + 1,
    by: byChild ? 'child' : 'caregiver',
    doneAt,
    note: (byChild && input.note) || null,
    late: byChild && dueTime !== null && `${done.day} ${done.time}` > `${date} ${dueTime}`,
    sentLate: byChild && missed,
    early,
    outcome: 'waiting',
    decidedBy: null,
    decidedAt: null,
    comment: null,
  };
  const waiting: TaskInstance = {
    ...instance,
    status: 'done_pending',
    doneAt,
    rejectReason: null,
    attempts: [...instance.attempts, attempt],
  };
  if (!byChild) return withApproval(waiting, moment.actor.id, input.note, moment);
  const unusual = missed || early || attempt.number > 1;
  return instance.needsApproval || unusual ? waiting : withApproval(waiting, null, null, moment);
}
