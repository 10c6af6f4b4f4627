import type { InstanceStatus, TaskInstance } from '@chores/core';
import { View } from 'react-native';
import { CategoryIcon, ListRow, Pill, PointsPill, Text } from '@/components/common';
import type { PillProps } from '@/components/common/Pill';
import { PendingMark } from '@/components/sync/PendingMark';
import { formatTime } from '@/utils/dates';

const STATUSES: Record<InstanceStatus, PillProps> = {
  open: { label: 'Open', tone: 'neutral' },
  done_pending: { label: 'Waiting', tone: 'info', icon: 'time' },
  approved: { label: 'Approved', tone: 'brand', icon: 'checkmark' },
  missed: { label: 'Missed', tone: 'danger', icon: 'close' },
  excused: { label: 'Excused', tone: 'neutral', icon: 'remove' },
};
const SENT_BACK: PillProps = { label: 'Sent back', tone: 'routine', icon: 'arrow-undo' };

interface InstanceRowProps {
  instance: TaskInstance;
  onPress?: () => void;
}

/** One child's task on one day, for use inside a ListCard. */
export function InstanceRow({ instance, onPress }: InstanceRowProps) {
  const { id, taskId, status, dueTime, rejectReason } = instance;
  return (
    <ListRow
      testID="instance-row"
      title={instance.title}
      leading={<CategoryIcon category={instance.category} />}
      subtitle={
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Pill {...(status === 'open' && rejectReason ? SENT_BACK : STATUSES[status])} />
          {dueTime ? <Text variant="caption">Due {formatTime(dueTime)}</Text> : null}
          <PendingMark id={[id, taskId]} />
        </View>
      }
      trailing={<PointsPill points={instance.points} />}
      onPress={onPress}
    />
  );
}
