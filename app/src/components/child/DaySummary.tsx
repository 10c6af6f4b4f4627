import type { Child } from '@chores/core';
import { View } from 'react-native';
import { DayLegend, DayRing } from '@/components/chores/DayRing';
import type { DayProgress } from '@/components/chores/work';
import { Card, StatTile, Text } from '@/components/common';
import { plural } from '@/utils/text';

function encouragement({ due, open }: DayProgress): string {
  if (due === 0) return 'Enjoy your free day.';
  return open === 0 ? 'All done for today!' : `${plural(open, 'task')} to go.`;
}

export function DaySummary({ child, progress }: { child: Child; progress: DayProgress }) {
  return (
    <>
      <Card color={child.color} className="flex-row items-center gap-3">
        <View className="flex-1 gap-1">
          <Text variant="heading">{`Hi, ${child.name}!`}</Text>
          <Text>{encouragement(progress)}</Text>
          <DayLegend progress={progress} color={child.color} />
        </View>
        {progress.due > 0 && <DayRing progress={progress} color={child.color} size={104} />}
      </Card>
      <View className="flex-row gap-3">
        <StatTile testID="balance" label="Points" value={child.points} icon="star" tone="points" />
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
