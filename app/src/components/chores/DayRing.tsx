import { View } from 'react-native';
import { ProgressRing, RING_OPACITY, Text } from '@/components/common';
import { useShades } from '@/hooks/useColors';
import type { DayProgress } from '@/utils/work';

interface DayProps {
  progress: DayProgress;
  color: string;
}

/** The same ring in both apps: approved work is solid, and waiting work is paler. */
export function DayRing({ progress, color, size }: DayProps & { size: number }) {
  const { done, waiting, due } = progress;
  return (
    <ProgressRing
      value={done}
      pending={waiting}
      max={Math.max(due, 1)}
      size={size}
      color={color}
      label={`${done} of ${due} approved, ${waiting} waiting`}
    >
      <Text variant={due < 10 ? 'number' : 'strong'} weight="heavy">
        {due > 0 ? `${done}/${due}` : 'Free'}
      </Text>
      <Text variant="tiny" tone="muted">
        {due > 0 ? 'approved' : 'day'}
      </Text>
    </ProgressRing>
  );
}

const PARTS = [
  { count: 'done', label: 'approved', opacity: 1 },
  { count: 'waiting', label: 'waiting', opacity: RING_OPACITY.pending },
  { count: 'open', label: 'to do', opacity: RING_OPACITY.track },
  { count: 'missed', label: 'missed', opacity: RING_OPACITY.track },
  { count: 'excused', label: 'excused', opacity: 0 },
] as const;

/** The ring in words. */
export function DayLegend({ progress, color }: DayProps) {
  const { bright } = useShades('brand', color);
  return (
    <View testID="day-legend" className="flex-row flex-wrap gap-x-3">
      {PARTS.filter(({ count }) => progress[count] > 0).map(({ count, label, opacity }) => (
        <View key={count} className="flex-row items-center gap-1">
          <View className="overflow-hidden rounded-full border" style={{ borderColor: bright }}>
            <View className="h-2 w-2" style={{ backgroundColor: bright, opacity }} />
          </View>
          <Text variant="caption" tone="neutral">{`${progress[count]} ${label}`}</Text>
        </View>
      ))}
    </View>
  );
}
