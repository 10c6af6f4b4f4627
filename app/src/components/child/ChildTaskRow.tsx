import { memberName, type TaskInstance } from '@chores/core';
import { memo } from 'react';
import { View } from 'react-native';
import { StatusPill } from '@/components/chores/StatusPill';
import { isSentBack } from '@/components/chores/work';
import { Banner, CategoryIcon, ListRow, Pill, PointsPill, Text } from '@/components/common';
import { PendingMark } from '@/components/sync/PendingMark';
import { useFamily } from '@/hooks/data';
import { formatDay, formatTime } from '@/utils/dates';

interface ChildTaskRowProps {
  instance: TaskInstance;
  today: string;
  onTick: (instance: TaskInstance) => void;
}

/** A caregiver's words about the latest attempt: praise, or why it came back. */
function Feedback({ instance }: { instance: TaskInstance }) {
  const { comment, decidedBy = null } = instance.attempts.at(-1) ?? {};
  const author = useFamily((family) => memberName(family, decidedBy));
  const sentBack = isSentBack(instance);
  if (!comment || !(sentBack || instance.status === 'approved')) return null;
  return (
    <Banner
      className="mx-3 mb-3"
      tone={sentBack ? 'points' : 'brand'}
      icon={sentBack ? 'arrow-undo' : 'heart'}
      title={sentBack ? `Sent back by ${author}` : `${author} says`}
      text={comment}
    />
  );
}

export const ChildTaskRow = memo(function ChildTaskRow(props: ChildTaskRowProps) {
  const { instance, today, onTick } = props;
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
            {status !== 'open' && <StatusPill instance={instance} />}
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
});
