import { plusDays, quoted, type Task, type TaskPatch } from '@chores/core';
import { edit, messageOf } from '@/api';
import { choose, confirm, toast } from '@/components/common';
import { formatDate, formatDay } from '@/utils/dates';

/** Says how an edit went, and resolves to whether it was taken. */
async function announce(queued: Promise<unknown>, message: string): Promise<boolean> {
  try {
    await queued;
    toast({ message });
    return true;
  } catch (error) {
    toast({ message: messageOf(error), tone: 'danger' });
    return false;
  }
}

const change = ({ id, title }: Task, body: TaskPatch, what: string) =>
  announce(edit('updateTask', { id, body }), `${quoted(title)} ${what}`);

export const pauseOrResume = (task: Task) =>
  change(task, { active: !task.active }, task.active ? 'paused' : 'resumed');

export async function askToDelete({ id, title }: Task): Promise<boolean> {
  const sure = await confirm({
    title: `Delete ${quoted(title)}?`,
    message: 'Points already earned and work waiting for approval are kept.',
    confirmLabel: 'Delete',
    danger: true,
  });
  return sure && announce(edit('deleteTask', { id }), `${quoted(title)} deleted`);
}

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
