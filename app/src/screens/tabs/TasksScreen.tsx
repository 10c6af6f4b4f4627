import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, Fab, Screen, SegmentedControl } from '@/components/common';
import { ChildSwitcher, NoChildren } from '@/components/family/ChildSwitcher';
import { FamilyTimeNote } from '@/components/family/FamilyTimeNote';
import { OneTimeList, RecurringList, TodayList } from '@/components/tasks/TaskLists';
import { useSelectedChild } from '@/hooks/useFamily';
import { useRefresh } from '@/hooks/useSync';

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
  const add = () =>
    navigation.navigate('TaskEditor', filter === 'once' ? { type: filter } : undefined);
  return (
    <Screen
      title="Tasks"
      scroll={false}
      actions={
        <Button
          label="Ideas"
          icon="bulb"
          variant="secondary"
          size="small"
          className="mr-2"
          onPress={() => navigation.navigate('TaskIdeas')}
        />
      }
      top={
        <>
          <ChildSwitcher />
          <SegmentedControl label="Show" options={FILTERS} value={filter} onChange={setFilter} />
          <FamilyTimeNote />
        </>
      }
      fab={<Fab label="Add task" onPress={add} />}
    >
      <List key={child.id} child={child} />
    </Screen>
  );
}
