import { type ChildRequest, isUndecided, memberName, wallClock } from '@chores/core';
import { memo } from 'react';
import { View } from 'react-native';
import { Avatar, IconCircle, ListRow, Pill, PointsPill, Text } from '@/components/common';
import type { PillProps } from '@/components/common/Pill';
import { PendingMark } from '@/components/sync/PendingMark';
import { useFamily } from '@/hooks/data';
import { formatDay } from '@/utils/dates';
import { isRedemption, titleOf } from './selectors';

const WAITING: PillProps = { label: 'Waiting', tone: 'info', icon: 'time' };
const STATUSES: Record<ChildRequest['status'], PillProps> = {
  requested: WAITING,
  new: WAITING,
  handed_over: { label: 'Handed over', icon: 'checkmark' },
  accepted: { label: 'Accepted', icon: 'checkmark' },
  declined: { label: 'Declined', tone: 'neutral', icon: 'close' },
};

interface RequestRowProps {
  request: ChildRequest;
  /** For a list in which everything waits. */
  hideStatus?: boolean;
}

/** A redemption or a proposal: whose it is, when it came, and what became of it. */
export const RequestRow = memo(function RequestRow({ request, hideStatus }: RequestRowProps) {
  const { child, details } = useFamily((family) => {
    const child =
      family.me.role === 'child'
        ? undefined
        : family.children.find(({ id }) => id === request.childId);
    const day = formatDay(wallClock(family.offsets, request.at).day, family.today);
    return { child, details: child ? `${child.name} · ${day}` : day };
  });
  const decider = useFamily((family) => memberName(family, request.decidedBy));
  const status = STATUSES[request.status];
  const bought = isRedemption(request) && request.rewardId === null;
  const outcome = bought ? 'Bought' : status.label;
  const look = isRedemption(request)
    ? ({ icon: 'gift', tone: 'chore' } as const)
    : ({ icon: 'bulb', tone: 'routine' } as const);

  return (
    <ListRow
      testID="request"
      title={titleOf(request)}
      leading={child ? <Avatar name={child.name} color={child.color} /> : <IconCircle {...look} />}
      subtitle={
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="caption" className={hideStatus ? 'shrink' : 'w-full'}>
            {details}
          </Text>
          {!hideStatus && (
            <Pill {...status} label={isUndecided(request) ? outcome : `${outcome} by ${decider}`} />
          )}
          <PendingMark id={request.id} />
        </View>
      }
      trailing={isRedemption(request) && <PointsPill points={request.cost} />}
    />
  );
});
