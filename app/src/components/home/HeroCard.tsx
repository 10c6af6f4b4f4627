import type { Child, TaskInstance } from '@chores/core';
import { View } from 'react-native';
import { Card, IconCircle, type IconName, ProgressRing, Text } from '@/components/common';
import type { Tone } from '@/constants/tokens';
import { useShades } from '@/hooks/useColors';
import { formatNumber } from '@/utils/text';

interface FigureProps {
  icon: IconName;
  tone: Tone;
  value: number;
  label: string;
  testID: string;
}

function Figure({ icon, tone, value, label, testID }: FigureProps) {
  return (
    <View className="flex-row items-center gap-2.5">
      <IconCircle icon={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="number" testID={testID}>
          {formatNumber(value)}
        </Text>
        <Text variant="caption">{label}</Text>
      </View>
    </View>
  );
}

/** A child's day at a glance. Excused work counts neither for nor against the ring. */
export function HeroCard({ child, today }: { child: Child; today: TaskInstance[] }) {
  const shades = useShades('brand', child.color);
  const due = today.filter(({ status }) => status !== 'excused').length;
  const done = today.filter(({ status }) => status === 'approved').length;
  return (
    <Card padded={false} testID="hero">
      <View className="px-4 py-3" style={{ backgroundColor: shades.tint }}>
        <Text variant="heading" color={shades.text}>
          {child.name}’s day
        </Text>
      </View>
      <View className="flex-row items-center gap-5 p-4">
        <ProgressRing
          value={done}
          max={Math.max(due, 1)}
          size={104}
          color={child.color}
          label={`${done} of ${due} tasks approved today`}
        >
          <Text variant="number">{due > 0 ? `${done}/${due}` : 'Free'}</Text>
          <Text variant="tiny" tone="muted">
            today
          </Text>
        </ProgressRing>
        <View className="flex-1 gap-3">
          <Figure
            icon="star"
            tone="points"
            value={child.points}
            label={child.points === 1 ? 'point' : 'points'}
            testID="balance"
          />
          <Figure
            icon="flame"
            tone="routine"
            value={child.streakDays}
            label="day streak"
            testID="streak"
          />
        </View>
      </View>
    </Card>
  );
}
