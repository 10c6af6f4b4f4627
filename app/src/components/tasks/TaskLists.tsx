import { type Child, isClaimed, isPast, mayBeOutOfView, memberName, type Task } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { type ComponentProps, memo } from 'react';
import { StatusPill, TaskLayout } from '@/components/chores/TaskLayout';
import { InstanceRow } from '@/components/chores/WorkList';
import { EmptyState, IconButton, Pill, Text } from '@/components/common';
import { PagedList } from '@/components/common/PagedList';
import { PendingMark } from '@/components/sync/PendingMark';
import type { Action, IconName } from '@/constants/types';
import { useInstanceActions } from '@/hooks/useDecisions';
import { useFamily } from '@/hooks/useFamily';
import { useIsNarrow } from '@/hooks/useLayout';
import {
  askToReschedule,
  oneTimeEntries,
  pauseOrResume,
  recurringEntries,
  type TaskEntry,
  usePastTasks,
} from '@/hooks/useTasks';
import { refresh } from '@/stores/family';
import { formatDay, formatTime, formatWeekdays } from '@/utils/dates';
import { dotted } from '@/utils/text';
import { workOn } from '@/utils/work';

function shortcutFor(
  { task, outcome }: TaskEntry,
  today: string,
  openEditor: () => void,
): Required<Omit<Action, 'edits'>> | null {
  if (!isPast(task, today)) {
    return task.active
      ? null
      : { label: 'Resume', icon: 'play', onPress: () => void pauseOrResume(task) };
  }
  if (!task.active || !outcome || isClaimed(outcome)) return null;
  const onPress = () => void askToReschedule(task, today, openEditor);
  return { label: 'Reschedule', icon: 'calendar', onPress };
}

function Shortcut({
  label,
  icon,
  onPress,
  title,
}: Required<Omit<Action, 'edits'>> & { title: string }) {
  const spoken = `${label} ${title}`;
  return useIsNarrow() ? (
    <IconButton icon={icon} label={spoken} tone="brand" variant="tint" onPress={onPress} />
  ) : (
    <Pill label={label} edits aria-label={spoken} onPress={onPress} />
  );
}

/** A task with its schedule. It opens the editor. */
const TaskRow = memo(function TaskRow({ task, outcome }: TaskEntry) {
  const navigation = useNavigation();
  const { today, author } = useFamily((family) => ({
    today: family.today,
    author: task.createdBy !== family.me.id && memberName(family, task.createdBy),
  }));
  const openEditor = () => navigation.navigate('TaskEditor', { taskId: task.id });
  const shortcut = shortcutFor({ task, outcome }, today, openEditor);
  const days = task.dueDate ? formatDay(task.dueDate, today) : formatWeekdays(task.weekdays);
  return (
    <TaskLayout
      testID="task-row"
      task={task}
      status={outcome && outcome.status !== 'open' && <StatusPill instance={outcome} />}
      details={dotted(days, task.dueTime && formatTime(task.dueTime))}
      pendingMark={<PendingMark id={task.id} />}
      footnote={dotted(task.takeTurns && 'Takes turns', author && `Added by ${author}`)}
      action={shortcut && <Shortcut {...shortcut} title={task.title} />}
      onPress={openEditor}
    />
  );
});

interface ListProps {
  child: Child;
}

interface NoTasksProps {
  icon: IconName;
  title: string;
  text: string;
  type?: Task['type'];
}

function NoTasks({ type = 'recurring', ...props }: NoTasksProps) {
  const navigation = useNavigation();
  return (
    <EmptyState
      {...props}
      action={{
        label: 'Add a task',
        edits: true,
        onPress: () => navigation.navigate('TaskEditor', { type }),
      }}
      secondaryAction={{
        label: 'Get task ideas',
        icon: 'bulb',
        onPress: () => navigation.navigate('TaskIdeas'),
      }}
    />
  );
}

const renderEntry = ({ task, outcome, heading }: TaskEntry) => (
  <>
    {heading ? (
      <Text variant="label" tone="brand" level={2} className="bg-brand-tint px-4 py-2">
        {heading}
      </Text>
    ) : null}
    <TaskRow task={task} outcome={outcome} />
  </>
);

type EntriesProps = Omit<ComponentProps<typeof PagedList<TaskEntry>>, 'keyOf' | 'renderItem'>;

function Entries(props: EntriesProps) {
  return (
    <PagedList
      {...props}
      keyOf={({ task }) => task.id}
      renderItem={renderEntry}
      onRefresh={refresh}
    />
  );
}

export function TodayList({ child }: ListProps) {
  const navigation = useNavigation();
  const act = useInstanceActions();
  const work = useFamily((family) => workOn(family, child.id, family.today));
  const hasOthers = useFamily(({ tasks }) =>
    tasks.some((task) => task.childIds.includes(child.id)),
  );
  const text = hasOthers
    ? `${child.name} has no tasks today. Those for other days are under Recurring and One-time.`
    : `${child.name} has no tasks yet.`;
  return (
    <PagedList
      items={work}
      keyOf={({ id }) => id}
      renderItem={(instance) => (
        <InstanceRow
          instance={instance}
          onPress={() =>
            instance.status === 'open'
              ? navigation.navigate('TaskEditor', { taskId: instance.taskId })
              : act(instance)
          }
        />
      )}
      empty={<NoTasks icon="sunny" title="Nothing due today" text={text} />}
      onRefresh={refresh}
    />
  );
}

export function RecurringList({ child }: ListProps) {
  const entries = useFamily((family) => recurringEntries(family, child.id));
  const text = `Set a task once, and it comes back for ${child.name} on the days you choose.`;
  return (
    <Entries
      items={entries}
      empty={<NoTasks icon="repeat" title="No recurring tasks" text={text} />}
    />
  );
}

export function OneTimeList({ child }: ListProps) {
  const past = usePastTasks(child.id);
  const entries = useFamily((family) => oneTimeEntries(family, child.id, past.items));
  // While the view holds every task, the list is whole without the server.
  const partial = useFamily(mayBeOutOfView);
  const text = `Give ${child.name} something to do on one day, such as packing for a trip.`;
  return (
    <Entries
      items={entries}
      empty={<NoTasks icon="calendar" title="No one-time tasks" text={text} type="once" />}
      loading={partial && (past.isPending || past.isLoadingMore)}
      onRetry={partial && past.error ? past.refetch : undefined}
      onEndReached={past.loadMore}
    />
  );
}
