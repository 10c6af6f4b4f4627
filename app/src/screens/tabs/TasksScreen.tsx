import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Fab, Screen, SegmentedControl } from '@/components/common';
import { ChildSwitcher } from '@/components/family/ChildSwitcher';
import { NoChildren } from '@/components/tasks/NoChildren';
import { OneTimeList, RecurringList, TodayList } from '@/components/tasks/TaskLists';
import { useRefresh, useSelectedChild } from '@/hooks/data';

const LISTS = { today: TodayList, recurring: RecurringList, once: OneTimeList };
const FILTERS = [
  { value: 'today', label: 'Today' },
  { value: 'recurring', label: 'Recurring' },
  { value: 'once', label: 'One-time' },
] as const;

export function TasksScreen() {
  const navigation = useNavigation();
  const child = useSelectedChild();
  const { onRefresh } = useRefresh();
  const [filter, setFilter] = useState<keyof typeof LISTS>('today');
  const List = LISTS[filter];

  if (!child) {
    return (
      <Screen title="Tasks" onRefresh={onRefresh}>
        <NoChildren />
      </Screen>
    );
  }
  return (
    <Screen
      title="Tasks"
      onRefresh={onRefresh}
      fab={<Fab label="Add task" onPress={() => navigation.navigate('TaskEditor')} />}
    >
      <ChildSwitcher />
      <SegmentedControl label="Show" options={FILTERS} value={filter} onChange={setFilter} />
      <List child={child} />
    </Screen>
  );
}
