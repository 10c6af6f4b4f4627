import { isNotDone, quoted, type TaskInstance } from '@chores/core';
import { memo, type ReactNode } from 'react';
import { IconButton, ListCard, SwipeRow } from '@/components/common';
import { PendingMark } from '@/components/sync/PendingMark';
import { approveWork, excuseWork, markDone, useInstanceActions } from '@/hooks/useDecisions';
import { useFamily } from '@/hooks/useFamily';
import { formatDay, formatTime } from '@/utils/dates';
import { dotted } from '@/utils/text';
import { decidedHow, isSentBack } from '@/utils/work';
import { StatusPill, TaskLayout } from './TaskLayout';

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
  return (
    <TaskLayout
      testID="instance-row"
      task={instance}
      status={<StatusPill instance={instance} />}
      details={dotted(decided, dayLabel ?? due)}
      pendingMark={<PendingMark id={[id, taskId]} />}
      footnote={isSentBack(instance) && rejectReason ? quoted(rejectReason) : null}
      action={action}
      onPress={onPress}
    />
  );
}

/** What a swipe to the right and to the left does. */
function swipesOf(instance: TaskInstance) {
  const swipe = (decide: (instance: TaskInstance) => unknown) => () => void decide(instance);
  if (instance.status === 'done_pending') {
    return { left: { label: 'Approve', icon: 'checkmark', onPress: swipe(approveWork) } } as const;
  }
  if (!isNotDone(instance)) return {};
  return {
    left: { label: 'Mark done', icon: 'checkmark', onPress: swipe(markDone) },
    right: { label: 'Excuse', icon: 'remove', tone: 'neutral', onPress: swipe(excuseWork) },
  } as const;
}

/** A child's work among that of `day`, with all that a caregiver can do about it. */
export const WorkRow = memo(function WorkRow({
  instance,
  day,
}: {
  instance: TaskInstance;
  day: string;
}) {
  const open = useInstanceActions();
  const tick = isNotDone(instance) && (
    <IconButton
      icon="checkmark"
      variant="tint"
      tone="brand"
      label={`Mark ${instance.title} done`}
      onPress={() => void markDone(instance)}
    />
  );
  return (
    <SwipeRow {...swipesOf(instance)}>
      <InstanceRow
        instance={instance}
        dayLabel={instance.date === day ? undefined : formatDay(instance.date, day)}
        action={tick}
        onPress={() => open(instance)}
      />
    </SwipeRow>
  );
});

export function WorkList({ work, day }: { work: TaskInstance[]; day: string }) {
  return (
    <ListCard>
      {work.map((instance) => (
        <WorkRow key={instance.id} instance={instance} day={day} />
      ))}
    </ListCard>
  );
}
