import { isNotDone, quoted, type TaskInstance } from '@chores/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CategoryIcon, ListRow, PointsPill, Text } from '@/components/common';
import { PendingMark } from '@/components/sync/PendingMark';
import { useFamily } from '@/hooks/data';
import { formatTime } from '@/utils/dates';
import { decidedHow } from './byWhom';
import { StatusPill } from './StatusPill';
import { isSentBack } from './work';

interface InstanceRowProps {
  instance: TaskInstance;
  onPress?: () => void;
  /** Names the day, for a row among another day's. */
  dayLabel?: string;
  action?: ReactNode;
}

/** One child's task on one day, for use inside a ListCard. */
export function InstanceRow({ instance, onPress, dayLabel, action }: InstanceRowProps) {
  const { id, taskId, dueTime, rejectReason } = instance;
  const decided = useFamily((family) => decidedHow(family, instance));
  const due = dueTime && isNotDone(instance) && `Due ${formatTime(dueTime)}`;
  const details = [decided, dayLabel ?? due].filter(Boolean).join(' · ');
  return (
    <ListRow
      testID="instance-row"
      title={instance.title}
      leading={<CategoryIcon category={instance.category} />}
      subtitle={
        <>
          <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
            <PointsPill points={instance.points} />
            <StatusPill instance={instance} />
            {details ? <Text variant="caption">{details}</Text> : null}
            <PendingMark id={[id, taskId]} />
          </View>
          {isSentBack(instance) && rejectReason ? (
            <Text variant="caption">{quoted(rejectReason)}</Text>
          ) : null}
        </>
      }
      action={action}
      onPress={onPress}
    />
  );
}
