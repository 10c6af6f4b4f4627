import {
  type Child,
  isPast,
  memberName,
  patchBetween,
  quoted,
  type Task,
  type TaskInput,
  taskInput,
  upcomingDates,
} from '@chores/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Banner, IconCircle, ListCard, ListRow, Screen, Text } from '@/components/common';
import { ChildrenField } from '@/components/editor/ChildrenField';
import { Deleted, DeletedMeanwhile, Editor } from '@/components/editor/Editor';
import { NoChildren } from '@/components/family/ChildSwitcher';
import { FamilyTimeNote } from '@/components/family/FamilyTimeNote';
import { useSchemaForm } from '@/components/form/Form';
import { NextDates } from '@/components/tasks/NextDates';
import { RuleFields, WhatFields, WhenFields } from '@/components/tasks/TaskFields';
import { useFormDirty, useLeaveGuard, useOpened } from '@/hooks/useEditing';
import { selectChild, useFamily, useSelectedChild } from '@/hooks/useFamily';
import { askToDelete, pauseOrResume, useStoredTask } from '@/hooks/useTasks';
import { useFamilyMoment } from '@/hooks/useTime';
import { amend, currentFamily, edit } from '@/stores/family';
import { type ParentParams, useParams } from '@/stores/navigation';
import { reportDone } from '@/stores/toastStore';
import { formatDay } from '@/utils/dates';
import { ideasByAge } from '@/utils/taskIdeas';
import { blankValues, copiedValues, inputOf, type TaskValues, valuesOf } from '@/utils/taskValues';

async function save(opened: Task | undefined, input: TaskInput) {
  // A copy, or a task that is added again, must not take the id of the one it came from.
  if (!opened) return edit('createTask', { body: { ...input, id: undefined } });
  const body = patchBetween(opened, input);
  if (body) return amend('updateTask', { id: opened.id, body });
}

/** A task that is not due today is not in Today, where its author looks for it first. */
function added(input: TaskInput): string {
  const family = currentFamily();
  const [first] = family ? upcomingDates(input, null, family, 1) : [];
  if (!family || !first || first.date === family.today) return 'added';
  return `added. First due: ${formatDay(first.date, family.today)}`;
}

/** Edits `task`, or creates one while there is none. */
function useTaskForm(task: Task | undefined, startValues: TaskValues) {
  const child = useSelectedChild();
  // Held as opened, so that only this person's changes are sent.
  const [start] = useState({ task, values: startValues });
  const form = useSchemaForm({
    schema: taskInput,
    defaultValues: start.values,
    toInput: inputOf,
    onSubmit: async (input) => {
      const saved = await save(task && start.task, input);
      // The list shows one child, who should be one that has this task.
      const [first] = input.childIds;
      if (first && !input.childIds.some((id) => id === child?.id)) selectChild(first);
      reportDone(saved, `${quoted(input.title)} ${task ? 'saved' : added(input)}`);
      leave();
    },
  });
  const leave = useLeaveGuard(useFormDirty(form));
  return { form, leave };
}

/** Says why a stored task is not coming up. `task` is absent once somebody has deleted it. */
function TaskNotice({ task }: { task: Task | undefined }) {
  const today = useFamily((family) => family.today);
  if (!task) return <DeletedMeanwhile what="task" />;
  if (!task.active) {
    return (
      <Banner
        icon="pause"
        text="Paused. It does not come up, and cannot be missed."
        action={{ label: 'Resume', onPress: () => void pauseOrResume(task) }}
      />
    );
  }
  if (!isPast(task, today)) return null;
  const text = 'Its date has passed. A new due date brings it back for whoever has not done it.';
  return <Banner icon="calendar" text={text} />;
}

function Credit({ verb, by, at }: { verb: string; by: string | null; at: string }) {
  const name = useFamily((family) => memberName(family, by));
  return (
    <Text variant="caption" center>
      {`${verb} by ${name} · ${useFamilyMoment(at)}`}
    </Text>
  );
}

/** What can be done with a stored task, and who made it. */
function TaskOptions({ task, onDeleted }: { task: Task; onDeleted: () => void }) {
  const navigation = useNavigation();
  return (
    <>
      <ListCard>
        <ListRow
          title="Duplicate"
          leading={<IconCircle icon="copy" tone="info" size={36} />}
          onPress={() =>
            navigation.dispatch(StackActions.replace('TaskEditor', { copyOf: task.id }))
          }
        />
        <ListRow
          title={task.active ? 'Pause task' : 'Resume task'}
          leading={<IconCircle icon={task.active ? 'pause' : 'play'} tone="info" size={36} />}
          chevron={false}
          onPress={() => void pauseOrResume(task)}
        />
        <ListRow
          title="Delete task"
          titleTone="danger"
          leading={<IconCircle icon="trash" tone="danger" size={36} />}
          chevron={false}
          onPress={() => void askToDelete(task).then((deleted) => deleted && onDeleted())}
        />
      </ListCard>
      <View className="gap-0.5">
        <Credit verb="Added" by={task.createdBy} at={task.createdAt} />
        {task.editedAt ? <Credit verb="Edited" by={task.editedBy} at={task.editedAt} /> : null}
      </View>
    </>
  );
}

type Params = NonNullable<ParentParams['TaskEditor']>;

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
