import { patchBetween, quoted, taskInput, type Task, type TaskInput } from '@chores/core';
import { useState } from 'react';
import { edit } from '@/api';
import { toast } from '@/components/common';
import { useFormDirty, useLeaveGuard, useSchemaForm } from '@/components/form';
import { selectChild, useSelectedChild } from '@/hooks/data';
import { inputOf, type TaskValues } from './taskValues';

async function save(opened: Task | undefined, input: TaskInput) {
  if (!opened) return edit('createTask', { body: input });
  const body = patchBetween(opened, input);
  if (body) return edit('updateTask', { id: opened.id, body });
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
      toast({ message: `${quoted(input.title)} ${task ? 'saved' : 'added'}` });
      leave();
    },
  });
  const leave = useLeaveGuard(useFormDirty(form));
  return { form, leave };
}
