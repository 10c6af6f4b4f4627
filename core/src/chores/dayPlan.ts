import type { Moment } from '../change/moment';
import type { Snapshot } from '../sync/snapshot';
import { earliestChangeableDay, plusDays } from '../time/dates';
import type { DayOff, Task, TaskFields, TaskInstance } from './schemas';
import {
  excused,
  fallsOn,
  instanceId,
  isClaimed,
  isDayOff,
  wasOpenAt,
  wasTickedByChild,
} from './work';

export type Turn = Pick<Task, 'nextChildId' | 'passedOver'>;

type Plannable = TaskFields & Pick<Task, 'id' | 'doneBy'> & Turn;

/** The children in the order of their coming turns. */
function turnOrder({ childIds, nextChildId }: Pick<Task, 'childIds' | 'nextChildId'>): string[] {
  const start = Math.max(0, childIds.indexOf(nextChildId ?? ''));
  return [...childIds.slice(start), ...childIds.slice(0, start)];
}

const following = ({ childIds }: TaskFields, childId: string) =>
  childIds[(childIds.indexOf(childId) + 1) % childIds.length] ?? null;

/** The turn survives an edit. If that child was taken off the task, it passes to the next. */
export function keptTurn(
  before: Task | null,
  { takeTurns, childIds }: Pick<TaskFields, 'takeTurns' | 'childIds'>,
): string | null {
  if (!takeTurns) return null;
  const waiting = before?.takeTurns ? turnOrder(before) : [];
  return waiting.find((id) => childIds.includes(id)) ?? childIds[0] ?? null;
}

export const pricing = ({ title, category, points }: TaskFields) => ({ title, category, points });

const terms = ({ dueTime, reminderTime, needsApproval, type }: TaskFields) => ({
  dueTime,
  reminderTime,
  needsApproval,
  oneTime: type === 'once',
});

export const newInstance = (task: Plannable, childId: string, date: string): TaskInstance => ({
  id: instanceId(task.id, childId, date),
  taskId: task.id,
  childId,
  date,
  status: 'open',
  ...pricing(task),
  ...terms(task),
  openUntil: date,
  doneAt: null,
  approvedBy: null,
  rejectReason: null,
  excusedFor: null,
  excusedBy: null,
  excusedAt: null,
  decisionId: null,
  attempts: [],
});

interface Planning {
  day: string;
  moment: Moment;
  daysOff: readonly DayOff[];
  /** Gives the day's turn out anew, even where somebody holds it. */
  retake?: boolean;
}

/**
 * A task's work as it should be on one day, given its work from that day on. Creating, editing,
 * pausing and deleting a task and opening a day all come down to this, and running it twice changes
 * nothing.
 */
export function planDay(task: Plannable, unordered: readonly TaskInstance[], planning: Planning) {
  const { day, moment, daysOff, retake } = planning;
  // The server and the apps hold work in different orders, and must pick the same turn.
  const order = turnOrder(task);
  const work = [...unordered].sort(
    (a, b) => order.indexOf(a.childId) - order.indexOf(b.childId) || a.date.localeCompare(b.date),
  );
  const date = task.dueDate ?? day;
  const once = task.type === 'once';
  const assigned = ({ childId }: TaskInstance) => task.childIds.includes(childId);
  const editable = (one: TaskInstance) =>
    one.date >= day &&
    (wasOpenAt(one, moment) || (one.status === 'excused' && one.date > moment.day));
  const loose = (one: TaskInstance) => editable(one) && !wasTickedByChild(one);

  // A one-time task pays a child once, and is open to them on one date at a time.
  const sentBack = work.filter((one) => once && wasTickedByChild(one) && assigned(one));
  const elsewhere = sentBack.filter(
    (one) => one.date !== date && one.openUntil >= day && wasOpenAt(one, moment),
  );
  const busy = once ? [...task.doneBy, ...elsewhere.map(({ childId }) => childId)] : [];
  const due = date >= day && fallsOn(task, date) && !(task.takeTurns && busy.length > 0);
  let wanted = due ? task.childIds.filter((childId) => !busy.includes(childId)) : [];

  const onDate = work.filter((one) => one.date === date);
  let { nextChildId, passedOver } = task;
  if (task.takeTurns) {
    const fixed = onDate.find((one) => !loose(one));
    const held = onDate.filter((one) => (once ? one.oneTime || one.date <= day : !retake));
    const kept = held.find((one) => wanted.includes(one.childId));
    const holder = fixed ?? kept ?? sentBack.find((one) => !isClaimed(one) && one.openUntil < day);
    if (holder) {
      wanted = wanted.filter((childId) => childId === holder.childId);
      if (retake && !once && !holder.oneTime && assigned(holder))
        nextChildId = following(task, holder.childId);
    } else {
      // A turn that an edit takes away unused goes back to the child who had it.
      const unused = retake && !once ? undefined : work.find((one) => loose(one) && assigned(one));
      nextChildId = unused?.childId ?? nextChildId;
      const queue = wanted.length > 0 ? turnOrder({ ...task, nextChildId }) : [];
      const free = queue.find((childId) => !isDayOff(daysOff, childId, date));
      // When everybody is off, nobody uses up their turn.
      wanted = free ? [free] : queue.slice(0, 1);
      if (free && !once) {
        const [childId = free] = queue;
        passedOver = passedOver.filter(
          (one) => one.date >= earliestChangeableDay(day) && one.date < day,
        );
        if (childId !== free) passedOver = [...passedOver, { childId, date }];
      }
      if (free) nextChildId = following(task, free);
    }
  }

  const stays = (one: TaskInstance) => one.date === date && wanted.includes(one.childId);
  const updated = work
    .filter((one) => editable(one) && stays(one))
    .map((one) => ({ ...one, ...terms(task), ...(loose(one) && pricing(task)) }));
  const created = wanted
    .filter((childId) => !onDate.some((one) => one.childId === childId))
    .map((childId) => newInstance(task, childId, date))
    .map((one) =>
      isDayOff(daysOff, one.childId, date)
        ? excused(one, 'day_off', { id: one.id, now: moment.now, actor: null })
        : one,
    );
  const removed = work.filter((one) => loose(one) && !stays(one));
  return { turn: { nextChildId, passedOver }, updated, created, removed };
}

export type Plan = ReturnType<typeof planDay>;

export const withPlan = (work: readonly TaskInstance[], { updated, created, removed }: Plan) => [
  ...work.filter(({ id }) => ![...updated, ...removed].some((one) => one.id === id)),
  ...updated,
  ...created,
];

export interface PlannedDate {
  date: string;
  /** Empty when everybody that it falls to is excused. */
  childIds: string[];
}

/**
 * The next dates of a task and whose they are. It plans the coming days as the server will, so
 * the two cannot disagree. `saved` is the task before these `fields`.
 */
export function upcomingDates(
  fields: TaskFields,
  saved: Task | null,
  { today, daysOff, instances: all }: Pick<Snapshot, 'today' | 'daysOff' | 'instances'>,
  count: number,
): PlannedDate[] {
  const turn = { nextChildId: keptTurn(saved, fields), passedOver: [] };
  const task: Plannable = { ...fields, id: saved?.id ?? '', doneBy: saved?.doneBy ?? [], ...turn };
  const instances = all.filter((one) => one.taskId === task.id && one.openUntil >= today);
  const dates: PlannedDate[] = [];
  const days = task.type === 'once' ? 1 : count * 7;
  let [work, planned] = [instances, task];
  for (let ahead = 0; ahead < days && dates.length < count; ahead++) {
    const day = plusDays(today, ahead);
    const moment = { id: '', actor: null, day, now: '', arrivedAt: '', claimedAt: '' };
    const plan = planDay(planned, work, { day, moment, daysOff });
    [work, planned] = [withPlan(work, plan), { ...planned, ...plan.turn }];
    const date = task.dueDate ?? day;
    const due = work.filter((one) => one.date === date && date >= today);
    const childIds = due.filter(({ status }) => status !== 'excused').map((one) => one.childId);
    if (due.length > 0) dates.push({ date, childIds });
  }
  return dates;
}
