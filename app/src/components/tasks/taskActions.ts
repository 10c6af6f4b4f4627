import { plusDays, quoted, type Task, type TaskPatch } from '@chores/core';
import { edit } from '@/api';
import { choose } from '@/components/common';
import { announced, confirmed } from '@/components/editor/confirmed';
import { formatDate, formatDay } from '@/utils/dates';

const change = ({ id, title }: Task, body: TaskPatch, what: string) =>
  announced(() => edit('updateTask', { id, body }), `${quoted(title)} ${what}`);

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
