import { type Child, piggyBankOf, type PointReason, quoted, wallClock } from '@chores/core';
import { memo, useState } from 'react';
import { View } from 'react-native';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  IconCircle,
  Screen,
  Section,
  Text,
} from '@/components/common';
import { PagedList } from '@/components/common/PagedList';
import { ChildGone } from '@/components/editor/Gone';
import { FamilyTimeNote } from '@/components/family/FamilyTimeNote';
import { AdjustSheet, type Way } from '@/components/points/AdjustSheet';
import { PendingMark } from '@/components/sync/PendingMark';
import { LOOKS } from '@/constants/looks';
import type { Tone } from '@/constants/tokens';
import type { IconName } from '@/constants/types';
import { useChild, useFamily } from '@/hooks/useFamily';
import { type HistoryEntry, usePointHistory } from '@/hooks/usePointHistory';
import { useConnection } from '@/hooks/useSync';
import { useFamilyMoment } from '@/hooks/useTime';
import { refresh } from '@/stores/family';
import { useParams } from '@/stores/navigation';
import { formatDate } from '@/utils/dates';
import { formatNumber, formatSigned } from '@/utils/text';
import { byWhom } from '@/utils/work';

function BalanceCard({ child }: { child: Child }) {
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
const EntryRow = memo(function EntryRow({ entry }: { entry: HistoryEntry }) {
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

function ChildsPoints({ child }: { child: Child }) {
  const { entries, unexplained, loading, loadMore, retry } = usePointHistory(
    child.id,
    child.points,
  );
  const offline = useConnection() === 'offline';
  const [adjusting, setAdjusting] = useState<Way | null>(null);
  const [adjustments, setAdjustments] = useState(0);

  const header = (
    <>
      <BalanceCard child={child} />
      {offline && unexplained !== 0 && (
        <Banner
          text={`The balance includes ${formatSigned(unexplained)} that will be listed once you are back online.`}
        />
      )}
      <FamilyTimeNote />
      <Section title="History" />
    </>
  );
  const footer = (
    <View className="flex-row gap-3">
      <Button
        label="Take away"
        edits
        variant="secondary"
        tone="neutral"
        className="flex-1"
        disabled={child.points === 0}
        onPress={() => setAdjusting('take')}
      />
      <Button label="Add points" edits className="flex-1" onPress={() => setAdjusting('add')} />
    </View>
  );

  return (
    <Screen title="Points" subtitle={child.name} scroll={false} footer={footer}>
      <PagedList
        // A fresh list starts at the top, where the new entry is.
        key={adjustments}
        items={entries}
        keyOf={({ id }) => id}
        renderItem={(entry) => <EntryRow entry={entry} />}
        header={header}
        loading={loading}
        onRetry={retry}
        onEndReached={loadMore}
        onRefresh={refresh}
        empty={
          <Card>
            <EmptyState
              compact
              icon="star"
              tone="points"
              title="No points yet"
              text="Approve a task, or add a few points to get started."
            />
          </Card>
        }
      />
      {adjusting && (
        <AdjustSheet
          child={child}
          way={adjusting}
          onSaved={() => setAdjustments(adjustments + 1)}
          onClose={() => setAdjusting(null)}
        />
      )}
    </Screen>
  );
}

export function PointsScreen() {
  const child = useChild(useParams<'Points'>().childId);
  return child ? <ChildsPoints key={child.id} child={child} /> : <ChildGone title="Points" />;
}
