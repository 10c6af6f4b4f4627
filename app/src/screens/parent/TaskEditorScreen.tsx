import type { Child, Task } from '@chores/core';
import { Screen } from '@/components/common';
import { ChildrenField } from '@/components/editor/ChildrenField';
import { Deleted, Editor } from '@/components/editor/Editor';
import { useOpened } from '@/components/editor/useOpened';
import { FamilyTimeNote } from '@/components/family/FamilyTimeNote';
import { NoChildren } from '@/components/family/NoChildren';
import { ideasByAge } from '@/components/tasks/ideas/catalogue';
import { NextDates } from '@/components/tasks/NextDates';
import { RuleFields, WhatFields, WhenFields } from '@/components/tasks/TaskFields';
import { TaskNotice } from '@/components/tasks/TaskNotice';
import { TaskOptions } from '@/components/tasks/TaskOptions';
import {
  blankValues,
  copiedValues,
  type TaskValues,
  valuesOf,
} from '@/components/tasks/taskValues';
import { useStoredTask } from '@/components/tasks/usePastTasks';
import { useTaskForm } from '@/components/tasks/useTaskForm';
import { useFamily, useSelectedChild } from '@/hooks/data';
import { useParams } from '@/navigation/params';
import type { TasksParams } from '@/navigation/routes/tasks';

type Params = NonNullable<TasksParams['TaskEditor']>;

export function TaskEditorScreen() {
  const params = useParams<'TaskEditor'>() ?? {};
  const child = useSelectedChild();
  if (!child) {
    return (
      <Screen title="New task">
        <NoChildren />
      </Screen>
    );
  }
  return <TaskEditor key={JSON.stringify(params)} child={child} {...params} />;
}

function TaskEditor({ child, taskId, copyOf, idea, type }: Params & { child: Child }) {
  const today = useFamily((family) => family.today);
  const stored = useStoredTask(taskId ?? copyOf, child.id);
  const opened = useOpened(stored);

  if (opened && taskId) return <TaskForm editing task={stored} values={valuesOf(opened, today)} />;
  if (opened) return <TaskForm values={copiedValues(opened, today)} />;
  if (taskId ?? copyOf) return <Deleted what="task" />;
  const values: TaskValues = {
    ...blankValues(child.id, today),
    ...(type === 'once' && { type }),
    ...ideasByAge(child, today).find(({ title }) => title === idea),
  };
  return <TaskForm values={values} />;
}

interface TaskFormProps {
  editing?: boolean;
  task?: Task;
  values: TaskValues;
}

function TaskForm({ editing, task, values }: TaskFormProps) {
  const { form, leave } = useTaskForm(task, values);
  return (
    <Editor title={editing ? 'Edit task' : 'New task'} form={form}>
      {editing && <TaskNotice task={task} />}
      <WhatFields form={form} />
      <form.AppField name="childIds">{() => <ChildrenField />}</form.AppField>
      <WhenFields form={form} />
      <FamilyTimeNote />
      <RuleFields form={form} />
      <NextDates form={form} task={task} />
      {task && <TaskOptions task={task} onDeleted={leave} />}
    </Editor>
  );
}
