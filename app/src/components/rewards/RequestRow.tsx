import { type ChildRequest, isUndecided, memberName, type Snapshot, wallClock } from '@chores/core';
import { memo } from 'react';
import { View } from 'react-native';
import { Avatar, IconCircle, ListRow, PointsPill, Text } from '@/components/common';
import { PendingMark } from '@/components/sync/PendingMark';
import { LOOKS } from '@/constants/looks';
import type { Tone } from '@/constants/tokens';
import { useFamily } from '@/hooks/useFamily';
import { isRedemption, titleOf } from '@/hooks/useRewards';
import { formatDay } from '@/utils/dates';

const STATUSES: Record<ChildRequest['status'], { label: string; tone: Tone }> = {
  requested: { label: 'Waiting to be handed over', tone: 'info' },
  new: { label: 'Waiting for an answer', tone: 'info' },
  handed_over: { label: 'Handed over', tone: 'brand' },
  accepted: { label: 'Accepted', tone: 'brand' },
  declined: { label: 'Declined', tone: 'neutral' },
};

function outcomeOf(request: ChildRequest, family: Snapshot): string {
  const wasGoal = isRedemption(request) && request.rewardId === null;
  const label = wasGoal ? 'Savings goal, bought' : STATUSES[request.status].label;
  return isUndecided(request) ? label : `${label} by ${memberName(family, request.decidedBy)}`;
}

interface RequestRowProps {
  request: ChildRequest;
  /** For a list in which everything waits. */
  hideStatus?: boolean;
}

/** A redemption or a proposal: whose it is, when it came, and what became of it. */
export const RequestRow = memo(function RequestRow({ request, hideStatus }: RequestRowProps) {
  const { owner, day, outcome } = useFamily((family) => {
    const child = family.children.find(({ id }) => id === request.childId && id !== family.me.id);
    return {
      owner: child && { name: child.name, color: child.color },
      day: formatDay(wallClock(family.offsets, request.at).day, family.today),
      outcome: outcomeOf(request, family),
    };
  });
  const look = isRedemption(request) ? LOOKS.reward : LOOKS.proposal;
  return (
    <ListRow
      testID="request"
      title={titleOf(request)}
      leading={owner ? <Avatar {...owner} /> : <IconCircle {...look} />}
      subtitle={
        <>
          {!hideStatus && (
            <Text variant="label" tone={STATUSES[request.status].tone}>
              {outcome}
            </Text>
          )}
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Text variant="caption" className="shrink">
              {owner ? `${owner.name} · ${day}` : day}
            </Text>
            <PendingMark id={request.id} />
          </View>
        </>
      }
      trailing={isRedemption(request) && <PointsPill points={request.cost} />}
    />
  );
});
