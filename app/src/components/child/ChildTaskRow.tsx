import type { InstanceStatus, TaskInstance } from '@chores/core';
import { View } from 'react-native';
import { Banner, CategoryIcon, ListRow, Pill, PointsPill, Text } from '@/components/common';
import type { PillProps } from '@/components/common/Pill';
import { PendingMark } from '@/components/sync/PendingMark';
import { formatDay, formatTime } from '@/utils/dates';
import { isSentBack } from './childDay';

const STATES: Record<Exclude<InstanceStatus, 'open'>, PillProps> = {
  done_pending: { label: 'Waiting', tone: 'info', icon: 'hourglass' },
  approved: { label: 'Approved', tone: 'brand', icon: 'checkmark-circle' },
  missed: { label: 'Missed', tone: 'danger' },
  excused: { label: 'Excused', tone: 'neutral' },
};

interface ChildTaskRowProps {
  instance: TaskInstance;
  today: string;
  onTick: (instance: TaskInstance) => void;
}

function Feedback({ instance }: { instance: TaskInstance }) {
  const words = instance.attempts.at(-1)?.comment;
  if (isSentBack(instance) && instance.rejectReason) {
    return (
      <Banner
        className="mx-3 mb-3"
        tone="points"
        icon="arrow-undo"
        title="Sent back"
        text={instance.rejectReason}
      />
    );
  }
  if (instance.status !== 'approved' || !words) return null;
  return <Banner className="mx-3 mb-3" tone="brand" icon="heart" text={words} />;
}

export function ChildTaskRow({ instance, today, onTick }: ChildTaskRowProps) {
  const { id, title, status, date, dueTime } = instance;
  const when = [date !== today && formatDay(date, today), dueTime && `by ${formatTime(dueTime)}`]
    .filter(Boolean)
    .join(' ');
  return (
    <View testID="task">
      <ListRow
        title={title}
        leading={<CategoryIcon category={instance.category} />}
        subtitle={
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <PointsPill points={instance.points} />
            {status !== 'open' && <Pill {...STATES[status]} />}
            <PendingMark id={id} />
            {when ? <Text variant="caption">{when}</Text> : null}
          </View>
        }
        action={
          status === 'open' && (
            <Pill
              solid
              label="Tick off"
              aria-label={`Tick off ${title}`}
              onPress={() => onTick(instance)}
            />
          )
        }
      />
      <Feedback instance={instance} />
    </View>
  );
}
