import { isPast, type Task } from '@chores/core';
import { Banner } from '@/components/common';
import { useFamily } from '@/hooks/data';
import { pauseOrResume } from './taskActions';

/** Says why a stored task is not coming up. `task` is absent once somebody has deleted it. */
export function TaskNotice({ task }: { task: Task | undefined }) {
  const today = useFamily((family) => family.today);
  if (!task) {
    return <Banner tone="points" icon="trash" text="This task was deleted. Save adds it again." />;
  }
  if (!task.active) {
    return (
      <Banner
        icon="pause"
        text="Paused. It does not come up, and cannot be missed."
        action={{ label: 'Resume', onPress: () => void pauseOrResume(task) }}
      />
    );
  }
  if (!isPast(task, today)) return null;
  const text = 'Its date has passed. A new due date brings it back for whoever has not done it.';
  return <Banner icon="calendar" text={text} />;
}
