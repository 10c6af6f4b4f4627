import type { Task } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { CategoryIcon, ListRow, Pill, PointsPill, Text } from '@/components/common';
import { PendingMark } from '@/components/sync/PendingMark';
import { useFamily } from '@/hooks/data';
import { formatDay, formatTime, formatWeekdays } from '@/utils/dates';

/** A task with its schedule. It opens the editor. */
export function TaskRow({ task }: { task: Task }) {
  const navigation = useNavigation();
  const today = useFamily((family) => family.today);
  const schedule = [
    task.dueDate ? formatDay(task.dueDate, today) : formatWeekdays(task.weekdays),
    task.dueTime && formatTime(task.dueTime),
    task.takeTurns && 'Takes turns',
  ];
  return (
    <ListRow
      testID="task-row"
      title={task.title}
      leading={<CategoryIcon category={task.category} />}
      subtitle={
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="caption" className="shrink">
            {schedule.filter(Boolean).join(' · ')}
          </Text>
          {!task.active && <Pill label="Paused" tone="neutral" icon="pause" />}
          <PendingMark id={task.id} />
        </View>
      }
      trailing={<PointsPill points={task.points} />}
      onPress={() => navigation.navigate('TaskEditor', { taskId: task.id })}
    />
  );
}
