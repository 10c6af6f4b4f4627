import type { Child } from '@chores/core';
import { View } from 'react-native';
import { Card, ProgressRing, StatTile, Text } from '@/components/common';
import { formatNumber, plural } from '@/utils/text';

interface DaySummaryProps {
  child: Child;
  done: number;
  due: number;
}

function encouragement(done: number, due: number): string {
  if (due === 0) return 'Enjoy your free day.';
  return done === due ? 'All done for today!' : `${plural(due - done, 'task')} to go.`;
}

export function DaySummary({ child, done, due }: DaySummaryProps) {
  return (
    <>
      <Card color={child.color}>
        <View className="flex-row items-center gap-4">
          <View className="flex-1 gap-1">
            <Text variant="number">{`Hi, ${child.name}!`}</Text>
            <Text>{encouragement(done, due)}</Text>
          </View>
          {due > 0 && (
            <ProgressRing value={done} max={due} label="Done today" color={child.color}>
              <Text variant="strong">{`${done}/${due}`}</Text>
            </ProgressRing>
          )}
        </View>
      </Card>
      <View className="flex-row gap-3">
        <StatTile
          testID="balance"
          label="Points"
          value={formatNumber(child.points)}
          icon="star"
          tone="points"
        />
        <StatTile
          testID="streak"
          label="Streak"
          value={plural(child.streakDays, 'day')}
          icon="flame"
          tone="routine"
        />
      </View>
    </>
  );
}
