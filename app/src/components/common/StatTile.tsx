import { memo } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/tokens';
import { formatNumber } from '@/utils/text';
import { Card } from './Card';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import type { IconName } from './types';

interface StatTileProps {
  label: string;
  value: number | string;
  icon: IconName;
  tone?: Tone;
  hint?: string;
  onPress?: () => void;
  testID?: string;
}

/** One figure on a card. Tiles share the width of a `flex-row gap-3`. */
export const StatTile = memo(function StatTile(given: StatTileProps) {
  const { label, value, icon, tone, hint, ...props } = given;
  return (
    <Card className="flex-1 gap-1.5" {...props}>
      <IconCircle icon={icon} tone={tone} size={34} />
      <View>
        <Text variant="number">{typeof value === 'number' ? formatNumber(value) : value}</Text>
        <Text variant="label" tone="neutral">
          {label}
        </Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
    </Card>
  );
});
