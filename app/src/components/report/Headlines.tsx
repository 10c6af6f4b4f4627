import { View } from 'react-native';
import { Card, IconCircle, Text } from '@/components/common';
import { formatNumber } from '@/utils/text';
import { Change } from './Change';
import type { PartProps } from './details';
import { HEADLINES } from './wording';

const LOOKS = {
  earned: { icon: 'star', tone: 'points' },
  spent: { icon: 'gift', tone: 'chore' },
  streak: { icon: 'flame', tone: 'routine' },
  badges: { icon: 'ribbon', tone: 'learning' },
} as const;

function Headline({ name, report, show }: PartProps & { name: keyof typeof HEADLINES }) {
  const { label, of } = HEADLINES[name];
  return (
    <Card
      padded={false}
      className="flex-1 p-3"
      testID={`report-${name}`}
      onPress={() => show({ of: name })}
    >
      <View className="flex-row items-center gap-2 pb-1">
        <IconCircle {...LOOKS[name]} size={32} />
        <Text variant="number" className="shrink">
          {formatNumber(of(report))}
        </Text>
      </View>
      <Text variant="label" tone="neutral">
        {label}
      </Text>
      {report.previous && (
        <Change now={of(report)} before={of(report.previous)} neutral={name === 'spent'} />
      )}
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
