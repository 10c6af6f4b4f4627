import { type DayOff, planTask, type Task, type TaskInstance } from '@chores/core';
import { tasks } from '../../db/schema';
import type { Change } from '../../write/change';
import { saveInstances } from './instances';
import { daysOffFrom, instancesToPlan } from './queries';
import { type StoredTask, currentTasks, findTasks } from './taskQueries';

function plan(
  change: Change,
  task: StoredTask,
  instances: TaskInstance[],
  daysOff: DayOff[],
): Task {
  const own = instances.filter(({ taskId }) => taskId === task.id);
  const { nextChildId, changes } = planTask(task, own, daysOff, change);
  saveInstances(change, changes);
  const planned = { ...task, nextChildId };
  if (nextChildId !== task.nextChildId) change.batch.upsert(tasks, planned);
  return planned;
}

/** Brings the instances of some stored tasks in line with them. Returns them with their turns. */
export async function planTasks(change: Change, stored: StoredTask[]): Promise<Task[]> {
  if (stored.length === 0) return [];
  // Not settled yet: a day that is only half planned could pass for a full one and earn a badge.
  await change.batch.flush(change.db);
  const instances = await instancesToPlan(
    change,
    stored.map(({ id }) => id),
  );
  const daysOff = await daysOffFrom(change, change.today);
  return stored.map((task) => plan(change, task, instances, daysOff));
}

export async function replan(change: Change, taskIds: string[]): Promise<void> {
  if (taskIds.length > 0) await planTasks(change, await findTasks(change, taskIds));
}

/** Creates whatever today still lacks. */
export async function planToday(change: Change): Promise<void> {
  await planTasks(change, await currentTasks(change));
}
