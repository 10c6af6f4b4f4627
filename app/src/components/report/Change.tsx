import { View } from 'react-native';
import { Icon, Text } from '@/components/common';
import { changeInWords, type Comparison, directionOf } from '@/utils/report';

interface ChangeProps {
  of: Comparison | null;
  /** Follows the earlier figure. */
  unit?: string;
  /** More is neither better nor worse. */
  neutral?: boolean;
}

/** A figure against the week before. A fall is grey: the report encourages, and never scolds. */
export function Change({ of: comparison, unit, neutral }: ChangeProps) {
  if (!comparison) return null;
  const direction = directionOf(comparison);
  const tone = direction === 'up' && !neutral ? 'brand' : 'muted';
  return (
    <View className="flex-row items-start gap-0.5">
      {direction && (
        <View className="pt-0.5">
          <Icon name={`arrow-${direction}`} size={14} tone={tone} />
        </View>
      )}
      <Text variant="caption" tone={tone} className="shrink">
        {changeInWords(comparison, unit)}
      </Text>
    </View>
  );
}
