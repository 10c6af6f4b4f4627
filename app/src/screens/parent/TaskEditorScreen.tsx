import type { Child, Task } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { EmptyState, Screen } from '@/components/common';
import { FamilyTimeNote } from '@/components/family/FamilyTimeNote';
import { ideasByAge } from '@/components/tasks/ideas/catalogue';
import { NextDates } from '@/components/tasks/NextDates';
import { NoChildren } from '@/components/tasks/NoChildren';
import { RuleFields, WhatFields, WhenFields, WhoField } from '@/components/tasks/TaskFields';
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
  const [opened, setOpened] = useState(stored);
  // After a link is opened, the task may arrive only with the next snapshot.
  if (stored && !opened) setOpened(stored);

  if (opened && taskId) return <TaskForm editing task={stored} values={valuesOf(opened, today)} />;
  if (opened) return <TaskForm values={copiedValues(opened, today)} />;
  if (taskId ?? copyOf) return <TaskGone />;
  const values: TaskValues = {
    ...blankValues(child.id, today),
    ...(type === 'once' && { type }),
    ...ideasByAge(child, today).find(({ title }) => title === idea),
  };
  return <TaskForm values={values} />;
}

function TaskGone() {
  const navigation = useNavigation();
  return (
    <Screen title="Edit task">
      <EmptyState
        icon="trash"
        title="This task was deleted"
        action={{ label: 'See tasks', onPress: () => navigation.navigate('Tasks') }}
      />
    </Screen>
  );
}

interface TaskFormProps {
  editing?: boolean;
  task?: Task;
  values: TaskValues;
}

function TaskForm({ editing, task, values }: TaskFormProps) {
  const { form, leave } = useTaskForm(task, values);
  return (
    <Screen
      title={editing ? 'Edit task' : 'New task'}
      footer={
        <form.AppForm>
          <form.SubmitButton label="Save" />
        </form.AppForm>
      }
    >
      {editing && <TaskNotice task={task} />}
      <WhatFields form={form} />
      <WhoField form={form} />
      <WhenFields form={form} />
      <FamilyTimeNote />
      <RuleFields form={form} />
      <NextDates form={form} task={task} />
      {task && <TaskOptions task={task} onDeleted={leave} />}
    </Screen>
  );
}
