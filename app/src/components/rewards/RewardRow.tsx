import { type Child, isSoldOut, type Reward } from '@chores/core';
import { memo } from 'react';
import { View } from 'react-native';
import { IconCircle, ListRow, Pill, PointsPill, ProgressBar, Text } from '@/components/common';
import { PendingMark } from '@/components/sync/PendingMark';
import { LOOKS } from '@/constants/looks';
import { useIsNarrow } from '@/hooks/useLayout';
import { redeemFor } from '@/hooks/useRewards';
import { formatNumber, plural } from '@/utils/text';

interface RewardRowProps {
  reward: Reward;
  /** Whose points would pay for it. */
  child: Child | null | undefined;
  /** Absent in the child app. */
  onEdit?: (reward: Reward) => void;
}

function stockOf(reward: Reward): string {
  if (reward.stock === null) return 'Unlimited';
  return isSoldOut(reward) ? 'Sold out' : `${formatNumber(reward.stock)} left`;
}

/** One reward in the store of either app. A child also sees how far off it is. */
export const RewardRow = memo(function RewardRow({ reward, child, onEdit }: RewardRowProps) {
  const { id, name, cost } = reward;
  const narrow = useIsNarrow();
  const byChild = !onEdit;
  const buyer = isSoldOut(reward) ? null : child;
  const short = buyer ? cost - buyer.points : 0;
  return (
    <ListRow
      testID="reward"
      title={name}
      leading={
        !narrow && <IconCircle {...LOOKS.reward} {...(isSoldOut(reward) && { tone: 'neutral' })} />
      }
      subtitle={
        <View className="gap-1.5 pt-0.5">
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <PointsPill points={cost} />
            {!(byChild && reward.stock === null) && (
              <Text variant="caption">{stockOf(reward)}</Text>
            )}
            <PendingMark id={id} />
          </View>
          {byChild && short > 0 && (
            <>
              <ProgressBar
                value={cost - short}
                max={cost}
                label={`Points for ${name}`}
                tone="points"
                height={6}
              />
              <Text variant="caption">{`${formatNumber(short)} more to go`}</Text>
            </>
          )}
        </View>
      }
      aria-label={`Edit ${name}, ${plural(cost, 'point')}, ${stockOf(reward)}`}
      onPress={onEdit && (() => onEdit(reward))}
      action={
        buyer && (
          <Pill
            label={byChild ? 'Get' : 'Redeem'}
            edits
            tone={short > 0 ? 'neutral' : 'brand'}
            solid={byChild && short <= 0}
            aria-label={byChild ? `Get ${name}` : `Redeem ${name} for ${buyer.name}`}
            onPress={() => void redeemFor(buyer, reward, byChild)}
          />
        )
      }
    />
  );
});
