import { type PointReason, quoted, wallClock } from '@chores/core';
import { memo } from 'react';
import { View } from 'react-native';
import { byWhom } from '@/components/chores/byWhom';
import { IconCircle, type IconName, Text } from '@/components/common';
import { PendingMark } from '@/components/sync/PendingMark';
import { LOOKS } from '@/constants/looks';
import type { Tone } from '@/constants/tokens';
import { useFamily } from '@/hooks/data';
import { useFamilyMoment } from '@/hooks/useFamilyTime';
import { formatDate } from '@/utils/dates';
import { formatNumber, formatSigned } from '@/utils/text';
import type { HistoryEntry } from './usePointHistory';

interface Look {
  /** For an entry without a label. */
  title: string;
  verb: string;
  icon: IconName;
  tone: Tone;
}

const REASONS: Record<PointReason, Look> = {
  task: { title: 'Task', verb: 'Approved', icon: 'checkmark', tone: 'brand' },
  undo: { title: 'Task', verb: 'Approval undone', icon: 'arrow-undo', tone: 'neutral' },
  redeem: { title: 'Reward', verb: 'Redeemed', ...LOOKS.reward },
  refund: { title: 'Reward', verb: 'Refunded', ...LOOKS.reward, icon: 'return-down-back' },
  deposit: { title: 'Piggy bank', verb: 'Put in the piggy bank', ...LOOKS.piggyBank },
  withdraw: { title: 'Piggy bank', verb: 'Taken from the piggy bank', ...LOOKS.piggyBank },
  adjust: { title: 'Extra points', verb: 'Added', icon: 'add', tone: 'points' },
};
const DEDUCTION: Look = {
  title: 'Points taken away',
  verb: 'Taken',
  icon: 'remove',
  tone: 'danger',
};

/** One line of the ledger: what for, who, when, their words, and the balance after it. */
export const EntryRow = memo(function EntryRow({ entry }: { entry: HistoryEntry }) {
  const { reason, delta, balance, note, authorId, date, at } = entry;
  const look = reason === 'adjust' && delta < 0 ? DEDUCTION : REASONS[reason];
  const automatic = authorId === null || (reason === 'task' && authorId === entry.childId);
  const who = useFamily((family) => (automatic ? 'automatically' : byWhom(family, authorId)));
  const forAnotherDay = useFamily(({ offsets }) => wallClock(offsets, at).day !== date);
  const when = useFamilyMoment(at);
  return (
    <View accessible testID="point-entry" className="flex-row items-center gap-3 px-4 py-3">
      <IconCircle icon={look.icon} tone={look.tone} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row gap-3">
          <Text variant="strong" className="min-w-0 flex-1">
            {entry.label ?? look.title}
          </Text>
          <Text variant="strong" weight="heavy" tone={delta > 0 ? 'brand' : 'ink'}>
            {formatSigned(delta)}
          </Text>
        </View>
        {note ? (
          <Text variant="caption" tone="ink">
            {quoted(note)}
          </Text>
        ) : null}
        <Text variant="caption">{`${look.verb} ${who}${forAnotherDay ? `, for ${formatDate(date)}` : ''}`}</Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="caption">{when}</Text>
          <PendingMark id={entry.id} />
          {balance !== null && (
            <Text variant="tiny" tone="muted">{`Balance ${formatNumber(balance)}`}</Text>
          )}
        </View>
      </View>
    </View>
  );
});
