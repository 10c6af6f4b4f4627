import { plural, type TaskInstance, wallClock } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { memo, useContext } from 'react';
import { FlatList, View } from 'react-native';
import { WaitingRow } from '@/components/approval/WaitingRow';
import {
  Avatar,
  Button,
  EmptyState,
  ListCard,
  Pill,
  PointsPill,
  Screen,
  TapGuard,
  Text,
} from '@/components/common';
import { FamilyTimeNote } from '@/components/family/FamilyTimeNote';
import { GUTTER } from '@/constants/tokens';
import { approveAll } from '@/hooks/useDecisions';
import { useFamily } from '@/hooks/useFamily';
import { BottomClearanceContext } from '@/hooks/useLayout';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { type ChildsQueue, useQueue } from '@/hooks/useQueue';
import { refresh } from '@/stores/family';
import { formatDay, formatTime } from '@/utils/dates';
import { formatSigned } from '@/utils/text';
import { pointsIn } from '@/utils/work';

interface QueueDayProps {
  queue: ChildsQueue;
  date: string;
}

function ChildHeading({ child, work }: ChildsQueue) {
  return (
    <View className="flex-row items-center gap-3 pt-2">
      <Avatar name={child.name} color={child.color} />
      <View className="flex-1">
        <Text variant="heading">{child.name}</Text>
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Text variant="caption">{plural(work.length, 'task')}</Text>
          <PointsPill points={pointsIn(work)} />
        </View>
      </View>
      {work.length > 1 && (
        <Pill
          label="Approve all"
          edits
          aria-label={`Approve all for ${child.name}`}
          onPress={() => void approveAll(work)}
        />
      )}
    </View>
  );
}

/** A child's waiting work from one day. Their first day carries their heading. */
const QueueDay = memo(function QueueDay({ queue, date }: QueueDayProps) {
  const { today, offsets } = useFamily(({ today, offsets }) => ({ today, offsets }));
  const captionOf = ({ points, doneAt }: TaskInstance) =>
    [formatSigned(points), doneAt && formatTime(wallClock(offsets, doneAt).time)].join(' · ');
  return (
    <View className="gap-2">
      {queue.work[0]?.date === date && <ChildHeading {...queue} />}
      <Text variant="label" tone="muted" level={3}>
        {formatDay(date, today)}
      </Text>
      <ListCard>
        {queue.work
          .filter((instance) => instance.date === date)
          .map((instance) => (
            <WaitingRow
              key={instance.id}
              instance={instance}
              name={queue.child.name}
              caption={captionOf(instance)}
            />
          ))}
      </ListCard>
    </View>
  );
});

/** Not a FlashList: its recycling would part headings from their rows for a screen reader. */
function QueueList({ queues }: { queues: ChildsQueue[] }) {
  const navigation = useNavigation();
  const paddingBottom = useContext(BottomClearanceContext);
  const refreshControl = usePullToRefresh(refresh);
  const days = queues.flatMap((queue) =>
    [...new Set(queue.work.map(({ date }) => date))].map((date) => ({ queue, date })),
  );
  return (
    <FlatList
      data={days}
      keyExtractor={({ queue, date }) => `${queue.id} ${date}`}
      renderItem={({ item }) => <QueueDay {...item} />}
      initialNumToRender={4}
      refreshControl={refreshControl}
      contentContainerStyle={{ flexGrow: 1, gap: 12, paddingHorizontal: GUTTER, paddingBottom }}
      ListHeaderComponent={<FamilyTimeNote className="pt-3" />}
      ListEmptyComponent={
        <EmptyState
          icon="checkmark-done"
          title="All caught up"
          text="Whatever your children tick off arrives here."
          action={{ label: 'Back to Home', onPress: () => navigation.navigate('Home') }}
        />
      }
    />
  );
}

export function ApprovalsScreen() {
  const queues = useQueue();
  const work = queues.flatMap((queue) => queue.work);
  const summary = `${work.length} waiting · ${plural(pointsIn(work), 'point')}`;
  return (
    <TapGuard showing={work.length} className="flex-1">
      <Screen
        title="Approvals"
        subtitle={work.length > 0 ? summary : undefined}
        scroll={false}
        footer={
          work.length > 1 && (
            <Button
              label={`Approve all ${work.length}`}
              edits
              icon="checkmark-done"
              onPress={() => void approveAll(work)}
            />
          )
        }
      >
        <QueueList queues={queues} />
      </Screen>
    </TapGuard>
  );
}
