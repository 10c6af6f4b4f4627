import {
  alphabetically,
  isClaimed,
  isPast,
  mayBeOutOfView,
  type PastTask,
  plusDays,
  quoted,
  type Snapshot,
  type Task,
  type TaskInstance,
  type TaskPatch,
} from '@chores/core';
import { amend, edit } from '@/stores/family';
import { choose, confirmed } from '@/stores/sheetStore';
import { announced } from '@/stores/toastStore';
import { formatDate, formatDay } from '@/utils/dates';
import { usePagedQuery } from './useApi';
import { useFamily } from './useFamily';
import { useQueuedEdits } from './useSync';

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

/** A child's one-time tasks whose date has passed. Without `enabled`, those already fetched. */
export function usePastTasks(childId: string, enabled = true) {
  const query = usePagedQuery('listPastTasks', { query: { childId } }, { enabled });
  const deleted = useQueuedEdits().flatMap((one) =>
    one.name === 'deleteTask' ? one.subjects : [],
  );
  return { ...query, items: query.items?.filter(({ id }) => !deleted.includes(id)) ?? [] };
}

/** A task from the view or, if it is too old for that, from the pages that the child's list loaded. */
export function useStoredTask(taskId: string | undefined, childId: string): Task | undefined {
  const { items } = usePastTasks(childId, false);
  const matches = ({ id }: Task) => id === taskId;
  return useFamily(
    (family) =>
      family.tasks.find(matches) ?? (mayBeOutOfView(family) ? items.find(matches) : undefined),
  );
}

const change = ({ id, title }: Task, body: TaskPatch, what: string) =>
  announced(() => amend('updateTask', { id, body }), `${quoted(title)} ${what}`);

export const pauseOrResume = (task: Task) =>
  change(task, { active: !task.active }, task.active ? 'paused' : 'resumed');

export const askToDelete = ({ id, title }: Task) =>
  confirmed(
    {
      title: `Delete ${quoted(title)}?`,
      message: 'Points already earned and work waiting for approval are kept.',
      confirmLabel: 'Delete',
      danger: true,
    },
    () => edit('deleteTask', { id }),
    `${quoted(title)} deleted`,
  );

export async function askToReschedule(task: Task, today: string, openEditor: () => void) {
  const soon = [today, plusDays(today, 1)].map((date) => ({
    value: date,
    label: formatDay(date, today),
    hint: formatDate(date),
    icon: 'today' as const,
  }));
  const dueDate = await choose({
    title: `Reschedule ${quoted(task.title)}`,
    options: [...soon, { value: 'other', label: 'Another day', icon: 'calendar' }],
  });
  if (dueDate === 'other') return openEditor();
  if (dueDate === null) return;
  const body = { dueDate, was: { dueDate: task.dueDate } };
  await change(task, body, `moved to ${dueDate === today ? 'today' : 'tomorrow'}`);
}
