import { View } from 'react-native';
import { Card, IconCircle, Text } from '@/components/common';
import { LOOKS } from '@/constants/looks';
import { formatNumber } from '@/utils/text';
import { Change } from './Change';
import { type HeadlineName, headlineOf } from './comparison';
import type { PartProps } from './details';

const ICONS = {
  earned: { icon: 'star', tone: 'points' },
  spent: LOOKS.reward,
  streak: { icon: 'flame', tone: 'routine' },
  badges: LOOKS.badge,
} as const;

function Headline({ name, report, show }: PartProps & { name: HeadlineName }) {
  const { label, now, change } = headlineOf(name, report);
  return (
    <Card
      padded={false}
      className="flex-1 p-3"
      testID={`report-${name}`}
      onPress={() => show({ of: name })}
    >
      <View className="flex-row items-center gap-2 pb-1">
        <IconCircle {...ICONS[name]} size={32} />
        <Text variant="number" className="shrink">
          {formatNumber(now)}
        </Text>
      </View>
      <Text variant="label" tone="neutral">
        {label}
      </Text>
      <Change of={change} neutral={name === 'spent'} />
    </Card>
  );
}

export function Headlines(props: PartProps) {
  return (
    <View className="gap-3">
      <View className="flex-row gap-3">
        <Headline name="earned" {...props} />
        <Headline name="spent" {...props} />
      </View>
      <View className="flex-row gap-3">
        <Headline name="streak" {...props} />
        <Headline name="badges" {...props} />
      </View>
    </View>
  );
}
