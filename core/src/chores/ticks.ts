import { command } from '../change/command';
import type { Draft } from '../change/draft';
import { type ActorMoment, cameAfter } from '../change/moment';
import { LIMITS } from '../common/limits';
import { conflict, found, refused } from '../common/refusal';
import { earlierOf, earliestChangeableDay, laterOf } from '../time/dates';
import { instantAt, wallClock } from '../time/wallClock';
import {
  assertUnclaimed,
  labelled,
  saveWork,
  tellOfApproval,
  withApproval,
  withItsTask,
} from './decisions';
import { newInstance, pricing } from './dayPlan';
import { taskAsOf } from './planning';
import { type Attempt, type TaskInstance, taskInstance, tickInput } from './schemas';
import { fallsOn, instanceId, isClaimed, reopened, wasTickedByChild } from './work';

/** The work that a tick is for. It is `contested` if the family no longer has it as it was ticked. */
interface Ticked {
  work: TaskInstance;
  contested: boolean;
}

/**
 * Work that the sender had and the family has not: an edit has removed it since, or the sender's
 * clock had run ahead into a day that has not come, and then the tick counts for today.
 */
function unknownWork(family: Draft, id: string, moment: ActorMoment): TaskInstance | undefined {
  const claimedDay = wallClock(family.offsets, moment.claimedAt).day;
  for (const stored of family.tasks.where()) {
    const task = taskAsOf(stored, moment);
    const date = task.dueDate ?? claimedDay;
    const ahead = task.type === 'recurring' && date > family.today;
    if ((task === stored && !ahead) || !fallsOn(task, date)) continue;
    const childId = task.childIds.find((one) => instanceId(task.id, one, date) === id);
    if (!childId || date < moment.day || cameAfter(stored.createdAt, moment)) continue;
    const isSiblingsTurn = (one: TaskInstance) => one.taskId === task.id && one.date === date;
    const stillShared = task.takeTurns && stored.childIds.includes(childId);
    if (stillShared && family.instances.where(isSiblingsTurn).length > 0) continue;
    const work = newInstance(task, childId, ahead ? family.today : date);
    return family.instances.get(work.id) ?? work;
  }
  return undefined;
}

/** Recurring work cannot have been ticked before its day began, whatever the sender's clock said. */
const earliestTick = ({ offsets }: Draft, work: TaskInstance, { now, arrivedAt }: ActorMoment) =>
  work.oneTime ? now : laterOf(now, earlierOf(instantAt(offsets, work.date), arrivedAt));

/** A tick stands against whatever was done to its task afterwards, at the price of its time. */
function workAsTicked(family: Draft, id: string, sent: ActorMoment): Ticked {
  const known = family.instances.get(id);
  const candidate = known ?? unknownWork(family, id, sent);
  const sibling = sent.actor.role === 'child' && candidate?.childId !== sent.actor.id;
  let work = found(sibling ? null : candidate, 'task');
  assertUnclaimed(family, work);
  const moment = { ...sent, now: earliestTick(family, work, sent) };

  const excusedSince = cameAfter(work.excusedAt, moment);
  if (work.status === 'excused') {
    // Nobody could tick these at the time, so nobody chose to excuse them.
    const unchosen = work.excusedFor === 'expired' || work.excusedFor === 'planned_late';
    if (!excusedSince && !unchosen) {
      const by = work.excusedBy ? ` by ${family.nameOf(work.excusedBy)}` : '';
      throw refused('excused', `This task was excused${by}, so it does not need doing.`);
    }
    work = reopened(work);
  }

  const stored = family.tasks.get(work.taskId);
  const task = stored && taskAsOf(stored, moment);
  if (task && task !== stored && work.date >= moment.day && !wasTickedByChild(work)) {
    work = { ...work, ...pricing(task), dueTime: task.dueTime, oneTime: task.type === 'once' };
  }
  return { work, contested: !known || excusedSince || task !== stored };
}

function assertUnpaid(family: Draft, { taskId, childId, oneTime }: TaskInstance): void {
  if (!oneTime) return;
  const theirs = (one: TaskInstance) => one.taskId === taskId && one.childId === childId;
  const paid =
    family.tasks.get(taskId)?.doneBy.includes(childId) ??
    family.instances.where(theirs).some((one) => one.oneTime && isClaimed(one));
  if (paid) throw conflict('already_done', 'This one-time task was already done on another day.');
}

function attemptAt(family: Draft, work: TaskInstance, moment: ActorMoment): Attempt {
  const byChild = moment.actor.role === 'child';
  const { date, dueTime, openUntil } = work;
  const ended = openUntil < family.today;
  const claimedAt = earlierOf(moment.claimedAt, moment.arrivedAt);
  const doneAt = byChild && ended ? claimedAt : earliestTick(family, work, moment);
  const done = wallClock(family.offsets, doneAt);
  const early = work.oneTime && done.day < date;

  if (ended && byChild && !(done.day <= openUntil && (early || done.day >= date))) {
    throw refused('day_ended', 'That day has ended. A caregiver can still mark this done.');
  }
  const tooOld = byChild
    ? done.day < earliestChangeableDay(family.today)
    : openUntil < moment.day && date < earliestChangeableDay(moment.day);
  if (ended && tooOld) throw refused('too_old', `This is more than ${LIMITS.daysBack} days ago.`);

  return {
    number: work.attempts.length + 1,
    by: byChild ? 'child' : 'caregiver',
    doneAt,
    note: null,
    late: byChild && dueTime !== null && `${done.day} ${done.time}` > `${date} ${dueTime}`,
    sentLate: byChild && ended,
    early,
    outcome: 'waiting',
    decidedBy: null,
    decidedAt: null,
    comment: null,
  };
}

export const tickCommands = {
  tickInstance: command(
    {
      method: 'POST',
      path: '/instances/:id/done',
      summary: 'Tick work off as the child, or mark it done and approved as a caregiver',
      needs: 'tick',
      body: tickInput,
      response: taskInstance,
    },
    {
      reads: withItsTask,
      madeAt: ({ body }, { role }) => (role === 'child' ? body.doneAt : undefined),

      /** A child's tick waits, unless the task needs no approval and nothing about it is unusual. */
      apply(family, { id, body: { note } }, moment) {
        const { work, contested } = workAsTicked(family, id, moment);
        assertUnpaid(family, work);
        const attempt = attemptAt(family, work, moment);
        const byChild = attempt.by === 'child';
        const waiting: TaskInstance = {
          ...work,
          status: 'done_pending',
          doneAt: attempt.doneAt,
          rejectReason: null,
          attempts: [...work.attempts, { ...attempt, note: (byChild && note) || null }],
        };
        const { title } = work;
        if (!byChild) {
          const approved = withApproval(family, waiting, moment.actor.id, note);
          tellOfApproval(family, [approved]);
          return saveWork(family, approved, { kind: 'marked_done', title });
        }
        const unusual = contested || attempt.sentLate || attempt.early || attempt.number > 1;
        const ticked =
          work.needsApproval || unusual ? waiting : withApproval(family, waiting, null);
        return saveWork(family, ticked, { kind: 'ticked', title });
      },

      label: labelled('Tick off'),
      pin({ id, body }, view, { actor, now }) {
        if (actor.role !== 'child') return { id, body };
        // A clock that is a little slow must not date the tick before an edit that is on screen.
        const taskId = view.instances.find((one) => one.id === id)?.taskId;
        const editedAt = view.tasks.find((one) => one.id === taskId)?.editedAt ?? now;
        const sameDay = wallClock(view.offsets, editedAt).day === view.today;
        return {
          id,
          body: { ...body, doneAt: body.doneAt ?? (sameDay ? laterOf(now, editedAt) : now) },
        };
      },
    },
  ),
};
