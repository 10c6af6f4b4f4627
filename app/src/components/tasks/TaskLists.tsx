import { byDueTime, type Child, type Task } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { EmptyState, ListCard, Section, type IconName } from '@/components/common';
import { InstanceRow } from '@/components/chores/InstanceRow';
import { useFamily } from '@/hooks/data';
import { TaskRow } from './TaskRow';

interface ListProps {
  child: Child;
}

const byTitle = (a: Task, b: Task) => a.title.localeCompare(b.title);
const byDate = (a: Task, b: Task) =>
  (a.dueDate ?? '').localeCompare(b.dueDate ?? '') || byTitle(a, b);

const useTasksOf = (child: Child, type: Task['type']) =>
  useFamily(({ tasks }) =>
    tasks.filter((task) => task.type === type && task.childIds.includes(child.id)).sort(byDate),
  );

function NoTasks(props: { icon: IconName; title: string; text: string }) {
  const navigation = useNavigation();
  const action = { label: 'Create a task', onPress: () => navigation.navigate('TaskEditor') };
  return <EmptyState {...props} action={action} />;
}

function TaskGroup({ title, tasks }: { title: string; tasks: Task[] }) {
  if (tasks.length === 0) return null;
  return (
    <Section title={title} count={tasks.length}>
      <ListCard>
        {tasks.map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
      </ListCard>
    </Section>
  );
}

export function TodayList({ child }: ListProps) {
  const navigation = useNavigation();
  const instances = useFamily(({ instances, today }) =>
    instances
      .filter((one) => one.childId === child.id && one.date <= today && today <= one.openUntil)
      .sort(byDueTime),
  );
  if (instances.length === 0) {
    const text = `${child.name} has no tasks today. Those for other days are under Recurring and One-time.`;
    return <NoTasks icon="sunny" title="Nothing due today" text={text} />;
  }
  return (
    <ListCard>
      {instances.map((instance) => (
        <InstanceRow
          key={instance.id}
          instance={instance}
          onPress={() =>
            instance.status === 'open'
              ? navigation.navigate('TaskEditor', { taskId: instance.taskId })
              : navigation.navigate('Approve', { instanceId: instance.id })
          }
        />
      ))}
    </ListCard>
  );
}

export function RecurringList({ child }: ListProps) {
  const tasks = useTasksOf(child, 'recurring');
  if (tasks.length === 0) {
    const text = `Set a task once, and it comes back for ${child.name} on the days you choose.`;
    return <NoTasks icon="repeat" title="No recurring tasks" text={text} />;
  }
  return (
    <>
      <TaskGroup title="Active" tasks={tasks.filter(({ active }) => active)} />
      <TaskGroup title="On hold" tasks={tasks.filter(({ active }) => !active)} />
    </>
  );
}

export function OneTimeList({ child }: ListProps) {
  const tasks = useTasksOf(child, 'once');
  const today = useFamily((family) => family.today);
  if (tasks.length === 0) {
    const text = `Give ${child.name} something to do on one day, such as packing for a trip.`;
    return <NoTasks icon="calendar" title="No one-time tasks" text={text} />;
  }
  const isPast = ({ dueDate }: Task) => dueDate !== null && dueDate < today;
  return (
    <>
      <TaskGroup title="Coming up" tasks={tasks.filter((task) => !isPast(task))} />
      <TaskGroup title="Earlier" tasks={tasks.filter(isPast).reverse()} />
    </>
  );
}
