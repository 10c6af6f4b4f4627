import { isNotDone, quoted, type TaskInstance } from '@chores/core';
import type { ReactNode } from 'react';
import { PendingMark } from '@/components/sync/PendingMark';
import { useFamily } from '@/hooks/data';
import { formatTime } from '@/utils/dates';
import { dotted } from '@/utils/text';
import { decidedHow } from './byWhom';
import { StatusPill } from './StatusPill';
import { TaskLayout } from './TaskLayout';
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
