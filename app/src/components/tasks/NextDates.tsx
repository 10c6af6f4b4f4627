import { keptTurn, memberName, upcomingDates, type Task } from '@chores/core';
import { View } from 'react-native';
import { Card, Text } from '@/components/common';
import { useFormValues, type SchemaForm } from '@/components/form';
import { useFamily } from '@/hooks/data';
import { formatDay } from '@/utils/dates';
import { inputOf, type TaskValues } from './taskValues';

const SHOWN = 4;

/** When the task will come up, and for whom, if it is saved as it stands. */
export function NextDates({ form, task }: { form: SchemaForm<TaskValues>; task?: Task }) {
  const input = inputOf(useFormValues(form));
  const dates = useFamily((family) => {
    // `nextChildId` has already moved past a turn that was handed out for today.
    const holder = family.instances.find(
      ({ taskId, date }) => taskId === task?.id && date === family.today,
    );
    const before = task && { ...task, nextChildId: holder?.childId ?? task.nextChildId };
    const schedule = { ...input, nextChildId: keptTurn(before ?? null, input) };
    return upcomingDates(schedule, family.today, family.daysOff, SHOWN).map(
      ({ date, childIds }) => ({
        day: formatDay(date, family.today),
        names: childIds.map((id) => memberName(family, id)).join(', ') || 'Day off',
      }),
    );
  });
  if (!input.active || input.childIds.length === 0 || dates.length === 0) return null;
  return (
    <Card tone="brand" className="gap-2" testID="next-dates">
      <Text variant="heading">Next dates</Text>
      {dates.map(({ day, names }) => (
        <View key={day} className="flex-row justify-between gap-3">
          <Text variant="strong">{day}</Text>
          <Text className="flex-1 text-right">{names}</Text>
        </View>
      ))}
    </Card>
  );
}
