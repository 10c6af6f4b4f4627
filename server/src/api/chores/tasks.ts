import {
  assertRoomForTask,
  editedTask,
  found,
  isRescheduled,
  newTask,
  quoted,
  type Task,
  task as taskRecord,
  type TaskInput,
  type TaskPatch,
  type TaskSetting,
} from '@chores/core';
import { tasks } from '../../db/schema';
import type { Change, Write } from '../../write/change';
import { recordActivity } from '../family/activity';
import { planTasks } from './planning';
import { countActiveTasks, findTasks, type StoredTask } from './taskQueries';

const setting = ({ family, children }: Write): TaskSetting => ({
  familyId: family.id,
  childIds: children.map(({ id }) => id),
});

async function loadTask(write: Write, id: string): Promise<Task> {
  const [task] = await findTasks(write, [id]);
  return taskRecord.parse(found(task?.archived ? null : task, 'task'));
}

/** Stores a task and brings its instances in line. Only `insert` refuses an id that is taken. */
async function saveTask(
  change: Change,
  task: StoredTask,
  store: 'insert' | 'upsert' = 'upsert',
): Promise<Task> {
  change.batch[store](tasks, task);
  const [planned = task] = await planTasks(change, [task]);
  return planned;
}

export async function createTask(write: Write, input: TaskInput): Promise<Task> {
  const task = newTask(input, setting(write), write);
  assertRoomForTask(await countActiveTasks(write, task.id));
  recordActivity(write, 'task', `added the task ${quoted(task.title)}`, task.childIds);
  return saveTask(write, { ...task, archived: false }, 'insert');
}

export async function updateTask(write: Write, id: string, patch: TaskPatch): Promise<Task> {
  const before = await loadTask(write, id);
  const task = editedTask(before, patch, setting(write), write);
  if (isRescheduled(before, task)) assertRoomForTask(await countActiveTasks(write, id));
  const verb = task.active === before.active ? 'edited' : task.active ? 'resumed' : 'paused';
  recordActivity(write, 'task', `${verb} the task ${quoted(task.title)}`, task.childIds);
  return saveTask(write, { ...task, archived: false });
}

export async function deleteTask(write: Write, id: string): Promise<void> {
  const task = await loadTask(write, id);
  recordActivity(write, 'task', `deleted the task ${quoted(task.title)}`, task.childIds);
  await saveTask(write, { ...task, active: false, archived: true });
}
