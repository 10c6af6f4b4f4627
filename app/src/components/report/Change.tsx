import { View } from 'react-native';
import { Icon, Text } from '@/components/common';
import { changeInWords } from './wording';

interface ChangeProps {
  now: number;
  before: number;
  /** Follows the earlier figure. */
  unit?: string;
  /** More is neither better nor worse. */
  neutral?: boolean;
}

/** A figure against the week before. A fall is grey: the report encourages, and never scolds. */
export function Change({ now, before, unit, neutral }: ChangeProps) {
  const tone = now > before && !neutral ? 'brand' : 'muted';
  return (
    <View className="flex-row items-start gap-0.5">
      {now !== before && (
        <View className="pt-0.5">
          <Icon name={now > before ? 'arrow-up' : 'arrow-down'} size={14} tone={tone} />
        </View>
      )}
      <Text variant="caption" tone={tone} className="shrink">
        {changeInWords(now, before, unit)}
      </Text>
    </View>
  );
}
