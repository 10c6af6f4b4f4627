import type { Task } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, EmptyState, Screen } from '@/components/common';
import { NextDates } from '@/components/tasks/NextDates';
import { NoChildren } from '@/components/tasks/NoChildren';
import { RuleFields, WhatFields, WhenFields, WhoField } from '@/components/tasks/TaskFields';
import { useTaskForm } from '@/components/tasks/useTaskForm';
import { useFamily } from '@/hooks/data';
import { useParams } from '@/navigation/params';

export function TaskEditorScreen() {
  const taskId = useParams<'TaskEditor'>()?.taskId;
  return <TaskEditor key={taskId} taskId={taskId} />;
}

function TaskEditor({ taskId }: { taskId?: string }) {
  const navigation = useNavigation();
  const current = useFamily(({ tasks }) => tasks.find(({ id }) => id === taskId));
  const hasChildren = useFamily(({ children }) => children.length > 0);
  const [opened, setOpened] = useState(current);
  // After a link is opened, the task may arrive only with the next snapshot.
  if (current && !opened) setOpened(current);

  if (taskId && !opened) {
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
  if (!hasChildren) {
    return (
      <Screen title="New task">
        <NoChildren />
      </Screen>
    );
  }
  return <TaskForm opened={opened} />;
}

function TaskForm({ opened }: { opened?: Task }) {
  const { form, remove } = useTaskForm(opened);
  return (
    <Screen
      title={opened ? 'Edit task' : 'New task'}
      footer={
        <form.AppForm>
          <form.SubmitButton label="Save" />
        </form.AppForm>
      }
    >
      <WhatFields form={form} />
      <WhoField form={form} />
      <WhenFields form={form} />
      <RuleFields form={form} canPause={opened !== undefined} />
      <NextDates form={form} task={opened} />
      {opened && (
        <Button
          label="Delete task"
          icon="trash"
          variant="secondary"
          tone="danger"
          onPress={() => void remove(opened)}
        />
      )}
    </Screen>
  );
}
