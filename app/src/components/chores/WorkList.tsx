import { isNotDone, type TaskInstance } from '@chores/core';
import { memo } from 'react';
import { approveWork, excuseWork, markDone } from '@/components/approval/decisions';
import { useInstanceActions } from '@/components/approval/useInstanceActions';
import { IconButton, ListCard, SwipeRow } from '@/components/common';
import { formatDay } from '@/utils/dates';
import { InstanceRow } from './InstanceRow';

interface WorkRowProps {
  instance: TaskInstance;
  dayLabel?: string;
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

const WorkRow = memo(function WorkRow({ instance, dayLabel }: WorkRowProps) {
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
        dayLabel={dayLabel}
        action={tick}
        onPress={() => open(instance)}
      />
    </SwipeRow>
  );
});

/** A child's work on `day`, with all that a caregiver can do about it. */
export function WorkList({ work, day }: { work: TaskInstance[]; day: string }) {
  return (
    <ListCard>
      {work.map((instance) => (
        <WorkRow
          key={instance.id}
          instance={instance}
          dayLabel={instance.date === day ? undefined : formatDay(instance.date, day)}
        />
      ))}
    </ListCard>
  );
}
