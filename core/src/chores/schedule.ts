import { dequal } from 'dequal/lite';
import { derivedId } from '../common/ids';
import type { Moment } from '../common/moment';
import { weekdayOf } from '../time/dates';
import type { DayOff, Task, TaskFields, TaskInstance } from './schemas';
import { turnOrder } from './tasks';

export const instanceId = (taskId: string, childId: string, date: string): string =>
  derivedId(taskId, childId, date);

/** Ticked and not sent back: waiting or approved. */
export const isClaimed = ({ status }: Pick<TaskInstance, 'status'>): boolean =>
  status === 'done_pending' || status === 'approved';

export const isDayOff = (daysOff: readonly DayOff[], childId: string, date: string): boolean =>
  daysOff.some((off) => off.childId === childId && off.date === date);

/** A task, or the editor's draft of one. */
export type Plannable = TaskFields & Pick<Task, 'id' | 'nextChildId'>;

const fallsOn = (task: Plannable, date: string): boolean =>
  task.type === 'once' ? task.dueDate === date : task.weekdays.includes(weekdayOf(date));

/** Who does the task on a date. When everybody is off, nobody uses up their turn. */
function takeTurn(task: Plannable, date: string, daysOff: readonly DayOff[]) {
  const order = turnOrder(task);
  const free = order.findIndex((childId) => !isDayOff(daysOff, childId, date));
  if (free < 0) return { childIds: order.slice(0, 1), nextChildId: task.nextChildId };
  return {
    childIds: order.slice(free, free + 1),
    nextChildId: order[(free + 1) % order.length] ?? null,
  };
}

const pricing = ({ title, category, points }: TaskFields) => ({ title, category, points });

const terms = ({ dueTime, reminderTime, needsApproval, type }: TaskFields) => ({
  dueTime,
  reminderTime,
  needsApproval,
  oneTime: type === 'once',
});

function newInstance(task: Plannable, childId: string, date: string, off: boolean): TaskInstance {
  const id = instanceId(task.id, childId, date);
  return {
    id,
    taskId: task.id,
    childId,
    date,
    status: off ? 'excused' : 'open',
    ...pricing(task),
    ...terms(task),
    openUntil: date,
    doneAt: null,
    approvedBy: null,
    rejectReason: null,
    excusedFor: off ? 'day_off' : null,
    excusedBy: null,
    decisionId: off ? id : null,
    attempts: [],
  };
}

/** An instance before and after a change. One side is null when it is created or removed. */
export interface InstanceChange {
  before: TaskInstance | null;
  after: TaskInstance | null;
}

export interface TaskPlan {
  nextChildId: string | null;
  changes: InstanceChange[];
}

/**
 * Brings a task's instances from today on in line with the task. Creating, editing, pausing and
 * deleting a task and opening a day all come down to this, and running it twice changes nothing.
 *
 * It must be given the instances of the task from today on and, for a one-time task, all of them.
 */
export function planTask(
  task: Plannable,
  unordered: readonly TaskInstance[],
  daysOff: readonly DayOff[],
  { today }: Pick<Moment, 'today'>,
): TaskPlan {
  // The server and the apps hold instances in different orders, and must pick the same turn.
  const order = turnOrder(task);
  const instances = [...unordered].sort(
    (a, b) => order.indexOf(a.childId) - order.indexOf(b.childId) || a.date.localeCompare(b.date),
  );
  const date = task.dueDate ?? today;
  const due = task.active && date >= today && fallsOn(task, date);
  const paidFor = (childId: string) =>
    task.type === 'once' &&
    instances.some(
      (one) => one.oneTime && isClaimed(one) && (task.takeTurns || one.childId === childId),
    );
  const owing = due ? task.childIds.filter((childId) => !paidFor(childId)) : [];

  const changeable = (one: TaskInstance) =>
    one.status === 'open' ? one.date >= today : one.status === 'excused' && one.date > today;
  const onDate = instances.filter((one) => one.date === date);
  let wanted = owing;
  let { nextChildId } = task;

  if (task.takeTurns) {
    const holder =
      onDate.find((one) => !changeable(one)) ?? onDate.find((one) => owing.includes(one.childId));
    if (holder) {
      wanted = owing.filter((childId) => childId === holder.childId);
    } else {
      // A turn that an edit takes away unused goes back to the child who had it.
      const unused = instances.find(
        (one) => changeable(one) && task.childIds.includes(one.childId),
      );
      nextChildId = unused?.childId ?? nextChildId;
      if (owing.length > 0) {
        ({ childIds: wanted, nextChildId } = takeTurn({ ...task, nextChildId }, date, daysOff));
      }
    }
  }

  const changes: InstanceChange[] = [];
  for (const before of instances.filter(changeable)) {
    const stays = before.date === date && wanted.includes(before.childId);
    const frozen = before.attempts.length > 0;
    const after = stays ? { ...before, ...terms(task), ...(!frozen && pricing(task)) } : null;
    if (!dequal(before, after)) changes.push({ before, after });
  }
  for (const childId of wanted) {
    if (onDate.some((one) => one.childId === childId)) continue;
    const after = newInstance(task, childId, date, isDayOff(daysOff, childId, date));
    changes.push({ before: null, after });
  }
  return { nextChildId, changes };
}

/** Whether a change of status can leave the instances of its task out of line with the task. */
export const needsReplanning = (changed: TaskInstance): boolean =>
  changed.oneTime || changed.status === 'open';
