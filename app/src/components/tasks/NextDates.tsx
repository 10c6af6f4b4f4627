import { memberName, type Snapshot, type Task, type TaskFields, upcomingDates } from '@chores/core';
import { View } from 'react-native';
import { Card, Text } from '@/components/common';
import { type SchemaForm, useFormValues } from '@/components/form/Form';
import { useFamily } from '@/hooks/useFamily';
import { formatDay } from '@/utils/dates';
import { inputOf, type TaskValues } from '@/utils/taskValues';

const SHOWN = 4;

function datesIfSaved(family: Snapshot, task: Task | undefined, fields: TaskFields) {
  return upcomingDates(fields, task ?? null, family, SHOWN).map(({ date, childIds }) => ({
    day: formatDay(date, family.today),
    names:
      childIds
        .map((id) => memberName(family, id))
        .sort()
        .join(', ') || 'Day off',
  }));
}

/** When the task will come up, and for whom, if it is saved as it stands. */
export function NextDates({ form, task }: { form: SchemaForm<TaskValues>; task?: Task }) {
  const { points, ...input } = inputOf(useFormValues(form));
  const fields = { ...input, points: points ?? 0, active: task?.active ?? true };
  const dates = useFamily((family) => datesIfSaved(family, task, fields));
  if (!fields.active || dates.length === 0 || (input.type === 'once' && !input.dueDate))
    return null;
  return (
    <Card tone="brand" className="gap-2" testID="next-dates">
      <Text variant="heading">{input.type === 'once' ? 'Due' : 'Next dates'}</Text>
      {dates.map(({ day, names }) => (
        <View key={day} className="flex-row justify-between gap-3">
          <Text variant="strong">{day}</Text>
          <Text className="flex-1 text-right">{names}</Text>
        </View>
      ))}
    </Card>
  );
}
