import type { Child, Task } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { refresh } from '@/api';
import { mayBeOutOfView } from '@/api/modules/tasks';
import { useInstanceActions } from '@/components/approval/useInstanceActions';
import { InstanceRow } from '@/components/chores/InstanceRow';
import { workOn } from '@/components/chores/work';
import { EmptyState, type IconName, Text } from '@/components/common';
import { PagedList } from '@/components/common/PagedList';
import { useFamily } from '@/hooks/data';
import { oneTimeEntries, recurringEntries, type TaskEntry } from './taskEntries';
import { TaskRow } from './TaskRow';
import { usePastTasks } from './usePastTasks';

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
