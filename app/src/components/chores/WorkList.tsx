import {
  canUndo,
  earliestChangeableDay,
  isApproved,
  isNotDone,
  quoted,
  type TaskInstance,
} from '@chores/core';
import { memo, type ReactNode } from 'react';
import { IconButton, ListCard, Section, SwipeRow } from '@/components/common';
import { PendingMark } from '@/components/sync/PendingMark';
import { approveWork, excuseWork, markDone, useInstanceActions } from '@/hooks/useDecisions';
import { useFamily } from '@/hooks/useFamily';
import { useUnlessLocked } from '@/hooks/useLockable';
import { currentTime } from '@/stores/family';
import { formatDay, formatTime } from '@/utils/dates';
import { dotted } from '@/utils/text';
import { decidedHow, inDueOrder, isSentBack, noteOn } from '@/utils/work';
import { StatusPill, TaskLayout } from './TaskLayout';

interface InstanceRowProps {
  instance: TaskInstance;
  onPress?: () => void;
  /** Names the day, for a row among another day's. */
  dayLabel?: string;
  /** In place of the pill for its status. */
  status?: ReactNode;
  action?: ReactNode;
}

/** One child's task on one day, for use inside a ListCard. */
export function InstanceRow({ instance, onPress, dayLabel, status, action }: InstanceRowProps) {
  const { id, taskId, dueTime, rejectReason } = instance;
  const decided = useFamily((family) => decidedHow(family, instance));
  const note = noteOn(instance);
  const words = [
    isSentBack(instance) && rejectReason && quoted(rejectReason),
    note && `Note: ${quoted(note)}`,
  ];
  const due = dueTime && isNotDone(instance) && `Due ${formatTime(dueTime)}`;
  return (
    <TaskLayout
      testID="instance-row"
      task={instance}
      status={status ?? <StatusPill instance={instance} />}
      details={dotted(decided, dayLabel ?? due)}
      pendingMark={<PendingMark id={[id, taskId]} />}
      footnote={words.filter(Boolean).join('\n')}
      action={action}
      onPress={onPress}
    />
  );
}

type Decision = (instance: TaskInstance) => unknown;

/** What a swipe to the right and to the left does. */
function swipesOf(instance: TaskInstance, take: (decision: Decision) => void) {
  const swipe = (decision: Decision) => () => take(decision);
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
  const take = useUnlessLocked((decision: Decision) => decision(instance));
  const tick = isNotDone(instance) && (
    <IconButton
      icon="checkmark"
      variant="tint"
      tone="brand"
      label={`Mark ${instance.title} done`}
      onPress={() => take(markDone)}
    />
  );
  return (
    <SwipeRow {...swipesOf(instance, take)}>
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

/** Approvals that can still be undone, of work on days that no list of days reaches. */
export function ApprovedForOtherDays({ childId }: { childId: string }) {
  const today = useFamily((family) => family.today);
  const first = earliestChangeableDay(today);
  const work = useFamily(({ instances }) =>
    instances
      .filter((one) => one.childId === childId && (one.date > today || one.date < first))
      .filter((one) => isApproved(one) && canUndo(one, currentTime()))
      .sort(inDueOrder),
  );
  if (work.length === 0) return null;
  const allEarly = work.every(({ date }) => date > today);
  return (
    <Section title={allEarly ? 'Approved early' : 'Approved for other days'}>
      <WorkList work={work} day={today} />
    </Section>
  );
}
