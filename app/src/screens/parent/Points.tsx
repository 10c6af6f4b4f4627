import type { Child } from '@chores/core';
import { useState } from 'react';
import { View } from 'react-native';
import { refresh } from '@/api';
import { useChild } from '@/components/chores/useChild';
import { Banner, Button, Card, EmptyState, Screen, Section } from '@/components/common';
import { PagedList } from '@/components/common/PagedList';
import { FamilyTimeNote } from '@/components/family/FamilyTimeNote';
import { AdjustSheet, type Way } from '@/components/points/AdjustSheet';
import { BalanceCard } from '@/components/points/BalanceCard';
import { EntryRow } from '@/components/points/EntryRow';
import { usePointHistory } from '@/components/points/usePointHistory';
import { useConnection } from '@/hooks/data';
import { useParams } from '@/navigation/params';
import { formatSigned } from '@/utils/text';
import { ChildGone } from './ChildGone';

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

export default function Points() {
  const child = useChild(useParams<'Points'>().childId);
  return child ? <ChildsPoints key={child.id} child={child} /> : <ChildGone title="Points" />;
}
