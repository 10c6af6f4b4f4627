import {
  type ChildDay,
  COUNTED_AS,
  dayKey,
  earliestChangeableDay,
  emptyTally,
  isApproved,
  isClaimed,
  snapshot,
  weekStartOf,
} from '@chores/core';
import { readLeniently } from '../api/lenient';

const needed = snapshot.pick({ today: true, tasks: true, instances: true });

/**
 * Completes a snapshot that 0.1.0 stored, from the work that it holds. What was spent on each day
 * is not in it, and comes with the next one from the server.
 */
export function fromFirstRelease(stored: object): object {
  const { today, tasks, instances } = readLeniently(needed, stored)?.value ?? {};
  if (!today || !tasks || !instances) return stored;
  const workFrom = earliestChangeableDay(today);

  const days = new Map<string, ChildDay>();
  for (const one of instances) {
    const { childId, date } = one;
    const day = days.get(dayKey(one)) ?? { childId, date, removed: 0, ...emptyTally() };
    day[COUNTED_AS[one.status]] += 1;
    if (isApproved(one) && date <= today) day.earned += one.points;
    if (date >= workFrom) days.set(dayKey(one), day);
  }
  const doneBy = (taskId: string) =>
    instances.filter((one) => one.taskId === taskId && one.oneTime && isClaimed(one));

  return {
    ...stored,
    workFrom,
    calendar: {
      cutShortUntil: null,
      zoneChangedOn: null,
      reportAnnouncedOn: weekStartOf(today),
      trialWarned: true,
    },
    tasks: tasks.map((task) => ({
      ...task,
      doneBy: doneBy(task.id).map(({ childId }) => childId),
    })),
    days: [...days.values()],
    entries: [],
    turnSkips: [],
  };
}
