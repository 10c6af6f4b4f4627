import { memberName, quoted, type TaskInstance } from '@chores/core';
import { memo } from 'react';
import { View } from 'react-native';
import { StatusPill, TaskLayout } from '@/components/chores/TaskLayout';
import { Banner, Pill } from '@/components/common';
import { PendingMark } from '@/components/sync/PendingMark';
import { useFamily, useLatest } from '@/hooks/useFamily';
import { formatDay, formatTime } from '@/utils/dates';
import { dotted } from '@/utils/text';
import { isSentBack, noteOn } from '@/utils/work';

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
      tone={sentBack ? 'routine' : 'brand'}
      icon={sentBack ? 'arrow-undo' : 'heart'}
      title={sentBack ? `Sent back by ${author}` : `${author} says`}
      text={comment}
    />
  );
}

export const ChildTaskRow = memo(function ChildTaskRow(props: ChildTaskRowProps) {
  const { today, onTick } = props;
  const instance = useLatest(props.instance);
  const { id, title, status, date, dueTime } = instance;
  const due = status === 'open' && dueTime && `Due ${formatTime(dueTime)}`;
  const note = noteOn(instance);
  const when = dotted(date !== today && formatDay(date, today), due);
  return (
    <View testID="task">
      <TaskLayout
        task={instance}
        status={status !== 'open' && <StatusPill instance={instance} />}
        details={when}
        footnote={note && `Your note: ${quoted(note)}`}
        pendingMark={<PendingMark id={id} />}
        action={
          status === 'open' && (
            <Pill
              solid
              label="Tick off"
              edits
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
