import { plusDays } from '../time/dates';
import { type Plannable, planTask } from './schedule';
import type { DayOff, TaskInstance } from './schemas';

export interface PlannedDate {
  date: string;
  /** Empty when everybody that it falls to is excused. */
  childIds: string[];
}

/** The instances that a task has once `today` is planned, and the task with its next turn. */
function planned(
  task: Plannable,
  before: readonly TaskInstance[],
  off: readonly DayOff[],
  today: string,
) {
  const { nextChildId, changes } = planTask(task, before, off, { today });
  const kept = before.filter((one) => !changes.some((change) => change.before === one));
  return {
    task: { ...task, nextChildId },
    instances: [...kept, ...changes.flatMap(({ after }) => after ?? [])],
  };
}

/**
 * The next dates of a task and whose they are. It plans the coming days as the server will, so
 * the two cannot disagree. `instances` are the task's own.
 */
export function upcomingDates(
  task: Plannable,
  instances: readonly TaskInstance[],
  { today, daysOff }: { today: string; daysOff: readonly DayOff[] },
  count: number,
): PlannedDate[] {
  const dates: PlannedDate[] = [];
  const days = task.type === 'once' ? 1 : count * 7;
  let state = { task, instances };
  for (let ahead = 0; ahead < days && dates.length < count; ahead++) {
    const day = plusDays(today, ahead);
    state = planned(state.task, state.instances, daysOff, day);
    const date = task.dueDate ?? day;
    const work = state.instances.filter((one) => one.date === date && date >= today);
    const childIds = work.filter(({ status }) => status !== 'excused').map((one) => one.childId);
    if (work.length > 0) dates.push({ date, childIds });
  }
  return dates;
}
