import { LIMITS } from '../common/limits';
import type { ActorMoment } from '../common/moment';
import { applyPatch } from '../common/patch';
import { assertRoom, notFound, parseInput, refused } from '../common/refusal';
import { type Task, type TaskFields, type TaskInput, taskInput, type TaskPatch } from './schemas';

export interface TaskSetting {
  familyId: string;
  childIds: readonly string[];
}

/** A new schedule makes a finished task active again, so it needs room as a new task does. */
export const isRescheduled = (before: Task | null, task: Task): boolean =>
  task.type !== before?.type || (task.type === 'once' && task.dueDate !== before.dueDate);

/** `others` counts the tasks that are recurring or not yet finished. */
export const assertRoomForTask = (others: number): void =>
  assertRoom(others, LIMITS.activeTasks, 'active tasks');

export const isPast = ({ dueDate }: Pick<Task, 'dueDate'>, today: string): boolean =>
  dueDate !== null && dueDate < today;

function checked(task: Task, before: Task | null, family: TaskSetting, today: string): Task {
  if (!task.childIds.every((id) => family.childIds.includes(id))) throw notFound('child');
  const once = task.type === 'once';
  if (once && isRescheduled(before, task) && isPast(task, today)) {
    throw refused('past_due_date', 'That date has passed. Choose today or later.', 'dueDate');
  }
  return {
    ...task,
    dueDate: once ? task.dueDate : null,
    weekdays: once ? [] : task.weekdays,
    nextChildId: keptTurn(before, task),
  };
}

/** The children in the order of their coming turns. */
export function turnOrder({
  childIds,
  nextChildId,
}: Pick<Task, 'childIds' | 'nextChildId'>): string[] {
  const start = Math.max(0, childIds.indexOf(nextChildId ?? ''));
  return [...childIds.slice(start), ...childIds.slice(0, start)];
}

/** The turn survives an edit. If that child was taken off the task, it passes to the next. */
export function keptTurn(
  before: Task | null,
  { takeTurns, childIds }: Pick<TaskFields, 'takeTurns' | 'childIds'>,
): string | null {
  if (!takeTurns) return null;
  const waiting = before?.takeTurns ? turnOrder(before) : [];
  return waiting.find((id) => childIds.includes(id)) ?? childIds[0] ?? null;
}

export function newTask(input: TaskInput, family: TaskSetting, moment: ActorMoment): Task {
  const task = {
    ...input,
    id: input.id ?? moment.id,
    familyId: family.familyId,
    nextChildId: null,
    createdBy: moment.actor.id,
    createdAt: moment.now,
    editedBy: null,
    editedAt: null,
  };
  return checked(task, null, family, moment.today);
}

export function editedTask(
  task: Task,
  patch: TaskPatch,
  family: TaskSetting,
  moment: ActorMoment,
): Task {
  const edited = { ...applyPatch(task, patch), editedBy: moment.actor.id, editedAt: moment.now };
  parseInput(taskInput, edited);
  return checked(edited, task, family, moment.today);
}
