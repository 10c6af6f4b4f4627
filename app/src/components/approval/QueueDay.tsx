import { plural, type TaskInstance, wallClock } from '@chores/core';
import { memo } from 'react';
import { View } from 'react-native';
import { pointsIn } from '@/components/chores/work';
import { Avatar, ListCard, Pill, PointsPill, Text } from '@/components/common';
import { useFamily } from '@/hooks/data';
import { formatDay, formatTime } from '@/utils/dates';
import { formatSigned } from '@/utils/text';
import { approveAll } from './decisions';
import type { ChildsQueue } from './waiting';
import { WaitingRow } from './WaitingRow';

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
export const QueueDay = memo(function QueueDay({ queue, date }: QueueDayProps) {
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
