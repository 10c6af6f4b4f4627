import { plural, type TaskInstance, wallClock } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { type ComponentProps, memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import { WaitingRow } from '@/components/approval/WaitingRow';
import { Avatar, Button, EmptyState, Pill, PointsPill, Screen, Text } from '@/components/common';
import { CardList } from '@/components/common/CardList';
import { FamilyTimeNote } from '@/components/family/FamilyTimeNote';
import { approveAll } from '@/hooks/useDecisions';
import { useFamily, useLatest } from '@/hooks/useFamily';
import { type ChildsQueue, useQueue } from '@/hooks/useQueue';
import { refresh } from '@/stores/family';
import { formatDay, formatTime } from '@/utils/dates';
import { formatSigned } from '@/utils/text';
import { pointsIn } from '@/utils/work';

const ChildHeading = memo(function ChildHeading({ child, work }: ChildsQueue) {
  return (
    <View className="flex-row items-center gap-3">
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
          key={work.length}
          label="Approve all"
          edits
          aria-label={`Approve all for ${child.name}`}
          onPress={() => void approveAll(work)}
        />
      )}
    </View>
  );
});

/** Decided work goes at once, before the list around it is drawn again. */
const QueueRow = memo(function QueueRow(props: ComponentProps<typeof WaitingRow>) {
  const instance = useLatest(props.instance);
  return instance.status === 'done_pending' ? <WaitingRow {...props} instance={instance} /> : null;
});

function QueueList({ queues }: { queues: ChildsQueue[] }) {
  const navigation = useNavigation();
  const { today, offsets } = useFamily(({ today, offsets }) => ({ today, offsets }));
  if (queues.length === 0) {
    return (
      <EmptyState
        icon="checkmark-done"
        title="All caught up"
        text="Whatever your children tick off arrives here."
        action={{ label: 'Back to Home', onPress: () => navigation.navigate('Home') }}
      />
    );
  }

  // A card for each of a child's days. The first carries their heading.
  const cards = queues.flatMap((queue) =>
    [...new Set(queue.work.map(({ date }) => date))].map((date, index) => ({
      key: `${queue.id} ${date}`,
      heading: (
        <>
          {index === 0 && <ChildHeading {...queue} />}
          <Text variant="label" tone="muted" level={3}>
            {formatDay(date, today)}
          </Text>
        </>
      ),
      data: queue.work.filter((instance) => instance.date === date),
    })),
  );
  const captionOf = ({ points, doneAt }: TaskInstance) =>
    [formatSigned(points), doneAt && formatTime(wallClock(offsets, doneAt).time)].join(' · ');
  return (
    <CardList
      header={<FamilyTimeNote />}
      cards={cards}
      renderRow={(instance) => (
        <QueueRow
          instance={instance}
          name={queues.find(({ id }) => id === instance.childId)?.child.name ?? ''}
          caption={captionOf(instance)}
        />
      )}
      onRefresh={refresh}
    />
  );
}

const Queue = memo(function Queue({ queues }: { queues: ChildsQueue[] }) {
  const work = queues.flatMap((queue) => queue.work);
  const summary = `${work.length} waiting · ${plural(pointsIn(work), 'point')}`;
  return (
    <Screen
      title="Approvals"
      subtitle={work.length > 0 ? summary : undefined}
      scroll={false}
      footer={
        work.length > 1 && (
          <Button
            // With other work behind it, it is a new button, which takes no tap for a moment.
            key={work.length}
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
  );
});

export function ApprovalsScreen() {
  const queues = useDeferredValue(useQueue());
  return <Queue queues={queues} />;
}
