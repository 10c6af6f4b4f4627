import { dequal } from 'dequal/lite';
import type { Draft } from '../change/draft';
import { cameAfter, type Moment } from '../change/moment';
import { daysFrom, laterOf, plusDays } from '../time/dates';
import { instantAt, wallClock } from '../time/wallClock';
import { keptTurn, type Plan, planDay, type Turn, withPlan } from './dayPlan';
import type { StoredTask, Task, TaskInstance } from './schemas';
import { excusedAtItsEnd, fallsOn, reopened, wasTickedByChild } from './work';

/** A task as it stood when a change was made, or at a later instant `now`. */
export function taskAsOf(task: StoredTask, moment: Moment, now = moment.now): StoredTask {
  const version = task.earlier?.find(({ until }) => cameAfter(until, { ...moment, now }));
  return version ? { ...task, ...version } : task;
}

const taskAtEndOf = ({ moment, offsets }: Draft, task: StoredTask, day: string) =>
  taskAsOf(task, moment, instantAt(offsets, plusDays(day, 1)));

/** Work on a day that ended before its task arrived is nobody's miss. */
function carryOut(family: Draft, plan: Plan): Plan {
  const { instances, today, offsets } = family;
  const created = plan.created.map((one) =>
    one.status === 'open' && one.date < today ? excusedAtItsEnd(one, 'planned_late', offsets) : one,
  );
  for (const one of plan.removed) instances.delete(one.id);
  for (const one of [...plan.updated, ...created]) {
    if (!dequal(one, instances.get(one.id))) instances.put(one);
  }
  return { ...plan, created };
}

function saveTurn(family: Draft, task: StoredTask, turn: Turn): void {
  const turned = { ...task, ...turn };
  if (!dequal(turned, task)) family.tasks.put(turned);
}

/** Whose turn it was when a piece of work was given out. */
export const turnBefore = ({ passedOver }: Task, work: TaskInstance): string =>
  (passedOver.find(({ date }) => date === work.date) ?? work).childId;

const workOf = (family: Draft, taskId: string) =>
  family.instances.where((one) => one.taskId === taskId && one.openUntil >= family.moment.day);

/** Creates whatever these tasks lack on the family's today. */
export function planToday(family: Draft, tasks: readonly StoredTask[]): void {
  const { today: day } = family;
  const moment = { ...family.moment, day, arrivedAt: family.moment.now };
  const daysOff = family.daysOff.where(({ date }) => date >= day);
  const byTask = new Map(tasks.map(({ id }): [string, TaskInstance[]] => [id, []]));
  const bearsOnPlan = (one: TaskInstance) =>
    (one.oneTime || one.date <= day) &&
    (one.openUntil >= day || family.instances.changes.has(one.id));
  for (const one of family.instances.where(bearsOnPlan)) byTask.get(one.taskId)?.push(one);
  for (const task of tasks) {
    const plan = planDay(task, byTask.get(task.id) ?? [], { day, moment, daysOff });
    saveTurn(family, task, carryOut(family, plan).turn);
  }
}

/**
 * Saves a task, and brings its work in line from the day on which the edit was made. For a late
 * edit that means living through each day since, with the task as it stood on that day.
 */
export function planTask(family: Draft, before: StoredTask | null, task: StoredTask): StoredTask {
  const { moment, today, offsets } = family;
  const daysOff = family.daysOff.where();
  const first = laterOf(moment.day, wallClock(offsets, task.createdAt).day);
  const days = first < today ? daysFrom(first, today) : [today];
  let work = workOf(family, task.id);

  const [takenSince] = work
    .filter((one) => !one.oneTime && one.date > (days[0] ?? today) && one.date <= today)
    .sort((a, b) => a.date.localeCompare(b.date));
  const rewound =
    before && takenSince ? { ...before, nextChildId: turnBefore(before, takenSince) } : before;
  let turn: Turn = {
    nextChildId: keptTurn(rewound, task),
    passedOver: task.passedOver.filter(({ date }) => !takenSince || date < takenSince.date),
  };

  for (const day of days) {
    // A day that was locked, or lost to an outage, stays without work.
    const neverOpened = before && fallsOn(before, day) && !work.some((one) => one.date === day);
    if (day < today && neverOpened) continue;
    const then = day < today ? taskAtEndOf(family, task, day) : task;
    const known = work.filter((one) => one.oneTime || one.date <= day || one.date === then.dueDate);
    const planning = { day, moment, daysOff, retake: day !== days[0] };
    const plan = carryOut(family, planDay({ ...then, ...turn }, known, planning));
    work = withPlan(work, plan);
    if (task.takeTurns) turn = plan.turn;
  }

  // Whether work that was sent back counts as missed depends on the task.
  for (const one of work.filter(wasTickedByChild)) {
    const closedByTime = one.status === 'missed' || one.excusedFor === 'not_due';
    if (closedByTime && one.openUntil < today) family.instances.put(reopened(one));
  }
  return family.tasks.put({ ...task, ...turn });
}

/** Brings a task's work in line after a decision about one piece of it. */
export function planAround(family: Draft, decided: TaskInstance): void {
  const { moment } = family;
  const task = family.tasks.get(decided.taskId);
  const { day } = moment;
  if (!task || task.archived) {
    const unwanted = decided.status === 'open' && decided.date >= day && !wasTickedByChild(decided);
    if (unwanted) family.instances.delete(decided.id);
    return;
  }
  const daysOff = family.daysOff.where();
  if (task.type === 'once') {
    // Work that was in the way when this was decided may have ended since.
    for (const on of new Set([day, family.today])) {
      const current = family.tasks.get(task.id) ?? task;
      const plan = planDay(current, workOf(family, task.id), { day: on, moment, daysOff });
      saveTurn(family, current, carryOut(family, plan).turn);
    }
  } else if (decided.status === 'open' && decided.date >= day) {
    const then = taskAtEndOf(family, task, day);
    const known = workOf(family, task.id).filter((one) => one.oneTime || one.date <= day);
    const { turn } = carryOut(family, planDay(then, known, { day, moment, daysOff }));
    if (day === family.today) saveTurn(family, task, turn);
  }
}
