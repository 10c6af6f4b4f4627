import {
  type Child,
  goalOf,
  isGoalReached,
  type PiggyBank,
  piggyBankKey,
  stillToSave,
} from '@chores/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Divider, Icon, IconCircle, ProgressBar, Text, Touchable } from '@/components/common';
import { PendingMark } from '@/components/sync/PendingMark';
import { LOOKS } from '@/constants/looks';
import { usePiggyBank } from '@/hooks/useRewards';
import { formatNumber } from '@/utils/text';

function Savings({ bank, linked }: { bank: PiggyBank; linked: boolean }) {
  const goal = goalOf(bank);
  const reached = isGoalReached(bank);
  return (
    <View className="gap-2.5 p-4">
      <View className="flex-row items-center gap-3">
        <IconCircle {...LOOKS.piggyBank} solid={reached} />
        <View className="flex-1">
          <Text variant="caption">Piggy bank</Text>
          <Text variant="strong">{goal?.goalName ?? 'No savings goal yet'}</Text>
        </View>
        <PendingMark id={piggyBankKey(bank.childId)} />
        {linked && <Icon name="chevron-forward" size={18} tone="muted" />}
      </View>
      {goal && (
        <>
          <ProgressBar
            value={bank.saved}
            max={goal.target}
            label={`Saved for ${goal.goalName}`}
            tone={LOOKS.piggyBank.tone}
            height={12}
          />
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="label">{`${formatNumber(bank.saved)} of ${formatNumber(goal.target)} saved`}</Text>
            <Text variant={reached ? 'label' : 'caption'} tone={reached ? 'brand' : 'muted'}>
              {reached ? 'Goal reached!' : `${formatNumber(stillToSave(bank))} to go`}
            </Text>
          </View>
        </>
      )}
    </View>
  );
}

interface WalletProps {
  child: Child;
  /** Names the balance. */
  caption: string;
  /** Makes the savings a link. */
  onOpen?: () => void;
  /** Buttons under the savings. */
  children?: ReactNode;
}

/** What a child has to spend, above what they have saved. */
export function Wallet({ child, caption, onOpen, children }: WalletProps) {
  const savings = <Savings bank={usePiggyBank(child.id)} linked={onOpen !== undefined} />;
  return (
    <Card padded={false}>
      <View className="flex-row items-center gap-3 bg-points-tint px-4 py-3">
        <IconCircle icon="star" tone="points" solid />
        <View className="flex-1">
          <Text variant="caption" tone="points">
            {caption}
          </Text>
          <Text variant="number" testID="to-spend">
            {formatNumber(child.points)}
          </Text>
        </View>
      </View>
      <Divider />
      {onOpen ? <Touchable onPress={onOpen}>{savings}</Touchable> : savings}
      {children ? <View className="gap-2 px-4 pb-4">{children}</View> : null}
    </Card>
  );
}
