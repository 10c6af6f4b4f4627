import {
  alphabetically,
  isClaimed,
  isPast,
  type PastTask,
  type Snapshot,
  type Task,
  type TaskInstance,
} from '@chores/core';
import { mayBeOutOfView } from '@/api/modules/tasks';

export interface TaskEntry {
  task: Task;
  /** The work that decides how a one-time task stands for the child in view. */
  outcome?: TaskInstance;
  /** On the first task of a group. */
  heading?: string;
}

const byDateAndTime = (a: Task, b: Task) =>
  (a.dueDate ?? '').localeCompare(b.dueDate ?? '') ||
  (a.dueTime ?? '24:00').localeCompare(b.dueTime ?? '24:00') ||
  alphabetically(a.title, b.title);

const group = (heading: string, entries: TaskEntry[]) =>
  entries.map((entry, index) => (index === 0 ? { ...entry, heading } : entry));

const tasksOf = (tasks: readonly Task[], childId: string, type: Task['type']) =>
  tasks.filter((task) => task.type === type && task.childIds.includes(childId)).sort(byDateAndTime);

function currentGroups(heading: string, entries: TaskEntry[]): TaskEntry[] {
  const active = entries.filter(({ task }) => task.active);
  const paused = entries.filter(({ task }) => !task.active);
  return [...group(heading, active), ...group('Paused', paused)];
}

export const recurringEntries = ({ tasks }: Snapshot, childId: string) =>
  currentGroups(
    'Active',
    tasksOf(tasks, childId, 'recurring').map((task) => ({ task })),
  );

/** A one-time task is done if it was done on any of its dates. */
const outcomeOf = ({ dueDate }: Task, work: TaskInstance[]) =>
  work.find(isClaimed) ?? work.find(({ date }) => date === dueDate);

/** The view knows best, as it includes unsent edits. The server's pages add what is too old for it. */
export function oneTimeEntries(family: Snapshot, childId: string, pages: PastTask[]): TaskEntry[] {
  const work = new Map<string, TaskInstance[]>();
  for (const one of [...pages.flatMap((task) => task.instances), ...family.instances]) {
    if (one.childId !== childId) continue;
    const others = work.get(one.taskId)?.filter(({ date }) => date !== one.date) ?? [];
    work.set(one.taskId, [...others, one]);
  }
  const older = mayBeOutOfView(family) ? pages : [];
  const tasks = new Map([...older, ...family.tasks].map((task) => [task.id, task]));
  const entries = tasksOf([...tasks.values()], childId, 'once').map((task) => ({
    task,
    outcome: outcomeOf(task, work.get(task.id) ?? []),
  }));
  const past = entries.filter(({ task }) => isPast(task, family.today));
  const coming = entries.filter(({ task }) => !isPast(task, family.today));
  return [...currentGroups('Coming up', coming), ...group('Earlier', past.reverse())];
}
