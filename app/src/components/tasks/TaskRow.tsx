import { isClaimed, isPast, memberName } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StatusPill } from '@/components/chores/StatusPill';
import { TaskLayout } from '@/components/chores/TaskLayout';
import { type Action, IconButton, Pill } from '@/components/common';
import { PendingMark } from '@/components/sync/PendingMark';
import { useFamily } from '@/hooks/data';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { formatDay, formatTime, formatWeekdays } from '@/utils/dates';
import { dotted } from '@/utils/text';
import { askToReschedule, pauseOrResume } from './taskActions';
import type { TaskEntry } from './taskEntries';

function shortcutFor(
  { task, outcome }: TaskEntry,
  today: string,
  openEditor: () => void,
): Required<Action> | null {
  if (!isPast(task, today)) {
    return task.active
      ? null
      : { label: 'Resume', icon: 'play', onPress: () => void pauseOrResume(task) };
  }
  if (!task.active || !outcome || isClaimed(outcome)) return null;
  const onPress = () => void askToReschedule(task, today, openEditor);
  return { label: 'Reschedule', icon: 'calendar', onPress };
}

function Shortcut({ label, icon, onPress, title }: Required<Action> & { title: string }) {
  const spoken = `${label} ${title}`;
  return useIsNarrow() ? (
    <IconButton icon={icon} label={spoken} tone="brand" variant="tint" onPress={onPress} />
  ) : (
    <Pill label={label} edits aria-label={spoken} onPress={onPress} />
  );
}

/** A task with its schedule. It opens the editor. */
export const TaskRow = memo(function TaskRow({ task, outcome }: TaskEntry) {
  const navigation = useNavigation();
  const { today, author } = useFamily((family) => ({
    today: family.today,
    author: task.createdBy !== family.me.id && memberName(family, task.createdBy),
  }));
  const openEditor = () => navigation.navigate('TaskEditor', { taskId: task.id });
  const shortcut = shortcutFor({ task, outcome }, today, openEditor);
  const days = task.dueDate ? formatDay(task.dueDate, today) : formatWeekdays(task.weekdays);
  return (
    <TaskLayout
      testID="task-row"
      task={task}
      status={outcome && outcome.status !== 'open' && <StatusPill instance={outcome} />}
      details={dotted(days, task.dueTime && formatTime(task.dueTime))}
      pendingMark={<PendingMark id={task.id} />}
      footnote={dotted(task.takeTurns && 'Takes turns', author && `Added by ${author}`)}
      action={shortcut && <Shortcut {...shortcut} title={task.title} />}
      onPress={openEditor}
    />
  );
});
