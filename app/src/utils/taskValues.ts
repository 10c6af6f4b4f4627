import { isPast, laterOf, type Task, type TaskFields } from '@chores/core';
import { plusMinutes } from './dates';

/** A task as the editor holds it. A switched-off reminder keeps its time until the task is saved. */
export type TaskValues = Omit<TaskFields, 'points'> & { points: number | null; remind: boolean };

const USUAL_REMINDER = '17:00';
const WARNING_MINUTES = 30;

/** Half an hour before the due time, unless a time was chosen already. */
export function suggestedReminder({ dueTime, reminderTime }: TaskValues): string | null {
  if (dueTime === null || reminderTime !== USUAL_REMINDER) return reminderTime;
  return plusMinutes(laterOf(dueTime, '00:30'), -WARNING_MINUTES);
}

export const blankValues = (childId: string, today: string): TaskValues => ({
  title: '',
  category: 'chore',
  points: 10,
  type: 'recurring',
  childIds: [childId],
  dueDate: today,
  weekdays: [],
  dueTime: null,
  remind: false,
  reminderTime: USUAL_REMINDER,
  needsApproval: true,
  takeTurns: false,
  active: true,
});

export const valuesOf = (task: Task, today: string): TaskValues => ({
  ...task,
  dueDate: task.dueDate ?? today,
  remind: task.reminderTime !== null,
  reminderTime: task.reminderTime ?? USUAL_REMINDER,
});

/** A copy is due again, and is not paused. */
export const copiedValues = (task: Task, today: string): TaskValues => ({
  ...valuesOf(task, today),
  ...(isPast(task, today) && { dueDate: today }),
  active: true,
});

export const canTakeTurns = ({ type, childIds }: TaskValues): boolean =>
  type === 'recurring' && childIds.length > 1;

/** Leaves out whatever the editor is not showing. */
export const inputOf = (values: TaskValues) => ({
  ...values,
  dueDate: values.type === 'once' ? values.dueDate : null,
  weekdays: values.type === 'once' ? [] : values.weekdays,
  // An emptied time is refused, rather than saved as no reminder.
  reminderTime: values.remind ? (values.reminderTime ?? '') : null,
  takeTurns: values.takeTurns && canTakeTurns(values),
});
