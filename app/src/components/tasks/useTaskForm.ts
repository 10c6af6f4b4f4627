import { patchBetween, quoted, taskInput, type Task, type TaskInput } from '@chores/core';
import { useState } from 'react';
import { edit, messageOf } from '@/api';
import { confirm, toast } from '@/components/common';
import { useFormDirty, useLeaveGuard, useSchemaForm } from '@/components/form';
import { selectChild, useFamily, useSelectedChild } from '@/hooks/data';
import { blankValues, inputOf, valuesOf } from './taskValues';

async function save(opened: Task | undefined, input: TaskInput) {
  if (!opened) return edit('createTask', { body: input });
  const body = patchBetween(opened, input);
  if (body) return edit('updateTask', { id: opened.id, body });
}

/** `opened` is the task as it was on opening, so that only this person's changes are sent. */
export function useTaskForm(opened: Task | undefined) {
  const today = useFamily((family) => family.today);
  const child = useSelectedChild();
  const [defaultValues] = useState(() =>
    opened ? valuesOf(opened, today) : blankValues(child?.id, today),
  );
  const form = useSchemaForm({
    schema: taskInput,
    defaultValues,
    toInput: inputOf,
    onSubmit: async (input) => {
      await save(opened, input);
      // The list shows one child, who should be one that has this task.
      const [first] = input.childIds;
      if (first && !input.childIds.some((id) => id === child?.id)) selectChild(first);
      toast({ message: `${quoted(input.title)} ${opened ? 'saved' : 'added'}` });
      leave();
    },
  });
  const leave = useLeaveGuard(useFormDirty(form));

  async function remove({ id, title }: Task) {
    const sure = await confirm({
      title: `Delete ${quoted(title)}?`,
      message: 'Points already earned and work waiting for approval are kept.',
      confirmLabel: 'Delete',
      danger: true,
    });
    if (!sure) return;
    try {
      await edit('deleteTask', { id });
      toast({ message: `${quoted(title)} deleted` });
      leave();
    } catch (error) {
      toast({ message: messageOf(error), tone: 'danger' });
    }
  }

  return { form, remove };
}
