import { type Child, piggyBankOf } from '@chores/core';
import { View } from 'react-native';
import { Card, IconCircle, Text } from '@/components/common';
import { useFamily } from '@/hooks/data';
import { formatNumber } from '@/utils/text';

export function BalanceCard({ child }: { child: Child }) {
  const saved = useFamily(({ piggyBanks }) => piggyBankOf(piggyBanks, child.id).saved);
  return (
    <Card tone="points" className="flex-row items-center gap-4">
      <IconCircle icon="star" tone="points" size={56} solid />
      <View className="flex-1">
        <Text variant="display" testID="points-balance">
          {formatNumber(child.points)}
        </Text>
        <Text variant="label" tone="points">
          {saved > 0 ? `to spend, and ${formatNumber(saved)} in the piggy bank` : 'to spend'}
        </Text>
      </View>
    </Card>
  );
}
