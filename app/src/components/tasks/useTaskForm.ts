import {
  patchBetween,
  quoted,
  taskInput,
  type Task,
  type TaskInput,
  upcomingDates,
} from '@chores/core';
import { useState } from 'react';
import { currentFamily, edit } from '@/api';
import { toast } from '@/components/common';
import { useFormDirty, useLeaveGuard, useSchemaForm } from '@/components/form';
import { selectChild, useSelectedChild } from '@/hooks/data';
import { formatDay } from '@/utils/dates';
import { inputOf, type TaskValues } from './taskValues';

async function save(opened: Task | undefined, input: TaskInput) {
  // A copy, or a task that is added again, must not take the id of the one it came from.
  if (!opened) return edit('createTask', { body: { ...input, id: undefined } });
  const body = patchBetween(opened, input);
  if (body) return edit('updateTask', { id: opened.id, body });
}

/** A task that is not due today is not in Today, where its author looks for it first. */
function added(input: TaskInput): string {
  const family = currentFamily();
  const [first] = family
    ? upcomingDates({ ...input, id: '', nextChildId: null }, [], family, 1)
    : [];
  if (!family || !first || first.date === family.today) return 'added';
  return `added. First due: ${formatDay(first.date, family.today)}`;
}

/** Edits `task`, or creates one while there is none. */
export function useTaskForm(task: Task | undefined, startValues: TaskValues) {
  const child = useSelectedChild();
  // Held as opened, so that only this person's changes are sent.
  const [start] = useState({ task, values: startValues });
  const form = useSchemaForm({
    schema: taskInput,
    defaultValues: start.values,
    toInput: inputOf,
    onSubmit: async (input) => {
      await save(task && start.task, input);
      // The list shows one child, who should be one that has this task.
      const [first] = input.childIds;
      if (first && !input.childIds.some((id) => id === child?.id)) selectChild(first);
      toast({ message: `${quoted(input.title)} ${task ? 'saved' : added(input)}` });
      leave();
    },
  });
  const leave = useLeaveGuard(useFormDirty(form));
  return { form, leave };
}
