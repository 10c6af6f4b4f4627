import { type Child, plural, type Task } from '@chores/core';
import { View } from 'react-native';
import { Avatar, Card, Text } from '@/components/common';
import { useFamily } from '@/hooks/data';
import { ageBandOf, currentTasksOf } from './catalogue';

const weeklyPoints = ({ points, weekdays, takeTurns, childIds }: Task) =>
  (points * weekdays.length) / (takeTurns ? childIds.length : 1);

/** What the child has so far, which tells a parent when to stop adding and how to price rewards. */
export function WorkloadCard({ child }: { child: Child }) {
  const { band, count, points } = useFamily((family) => {
    const tasks = currentTasksOf(family, child.id).filter(({ active }) => active);
    return {
      band: ageBandOf(child, family.today).label,
      count: tasks.length,
      points: Math.round(tasks.reduce((sum, task) => sum + weeklyPoints(task), 0)),
    };
  });
  const worth = points > 0 ? `, about ${plural(points, 'point')} a week` : '';
  return (
    <Card color={child.color} className="flex-row items-center gap-3" testID="workload">
      <Avatar name={child.name} color={child.color} />
      <View className="flex-1">
        <Text variant="strong">Ideas for ages {band}</Text>
        <Text variant="caption" tone="ink">
          {count === 0
            ? `Three to five tasks are a good start for ${child.name}.`
            : `${child.name} has ${plural(count, 'task')}${worth}.`}
        </Text>
      </View>
    </Card>
  );
}
