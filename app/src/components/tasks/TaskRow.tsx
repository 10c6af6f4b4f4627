import { isClaimed, isPast, memberName } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StatusPill } from '@/components/chores/StatusPill';
import { type Action, CategoryIcon, IconButton, ListRow, Pill, Text } from '@/components/common';
import { PendingMark } from '@/components/sync/PendingMark';
import { useFamily } from '@/hooks/data';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { formatDay, formatTime, formatWeekdays } from '@/utils/dates';
import { RowDetails } from './RowDetails';
import { askToReschedule, pauseOrResume } from './taskActions';
import type { TaskEntry } from './taskEntries';

const joined = (parts: (string | false | null)[]) => parts.filter(Boolean).join(' · ');

/** Below this width a worded button would squeeze the title. */
const ROOM_FOR_WORDS = 360;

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
  return useColumnWidth() < ROOM_FOR_WORDS ? (
    <IconButton icon={icon} label={spoken} tone="brand" variant="tint" onPress={onPress} />
  ) : (
    <Pill label={label} aria-label={spoken} onPress={onPress} />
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
  const schedule = [
    task.dueDate ? formatDay(task.dueDate, today) : formatWeekdays(task.weekdays),
    task.dueTime && formatTime(task.dueTime),
  ];
  const more = joined([task.takeTurns && 'Takes turns', author && `Added by ${author}`]);
  return (
    <ListRow
      testID="task-row"
      title={task.title}
      leading={<CategoryIcon category={task.category} />}
      subtitle={
        <>
          <RowDetails points={task.points} text={joined(schedule)}>
            {outcome && outcome.status !== 'open' && <StatusPill instance={outcome} />}
            <PendingMark id={task.id} />
          </RowDetails>
          {more ? <Text variant="caption">{more}</Text> : null}
        </>
      }
      action={shortcut && <Shortcut {...shortcut} title={task.title} />}
      onPress={openEditor}
    />
  );
});
