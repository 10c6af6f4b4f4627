import { day, dayRange, earliestChangeableDay, LIMITS, plusDays, taskFields } from '@chores/core';
import { useState } from 'react';
import { Banner, Chip, ChipRow } from '@/components/common';
import { ChildrenField } from '@/components/editor/ChildrenField';
import { Editor } from '@/components/editor/Editor';
import { useFormValues, useSchemaForm } from '@/components/form/Form';
import { useFormDirty, useLeaveGuard } from '@/hooks/useEditing';
import { useFamily } from '@/hooks/useFamily';
import { edit } from '@/stores/family';
import { useParams } from '@/stores/navigation';
import { toast } from '@/stores/toastStore';
import { formatBreak } from '@/utils/breaks';

const daysOffForm = dayRange.safeExtend({ childIds: taskFields.shape.childIds });

const LENGTHS = [
  { label: '1 day', days: 1 },
  { label: '3 days', days: 3 },
  { label: '1 week', days: 7 },
  { label: '2 weeks', days: 14 },
];

export function DaysOffEditorScreen() {
  const { childId, date } = useParams<'DaysOffEditor'>();
  const today = useFamily((family) => family.today);
  const [defaultValues] = useState(() => {
    const first = day.catch(today).parse(date) as string | null;
    return { childIds: [childId], from: first, to: first };
  });
  const form = useSchemaForm({
    schema: daysOffForm,
    defaultValues,
    onSubmit: async ({ childIds, ...body }) => {
      const about = await Promise.all(childIds.map((id) => edit('giveDaysOff', { id, body })));
      toast({ message: `Days off: ${formatBreak(body)}`, about });
      leave();
    },
  });
  const leave = useLeaveGuard(useFormDirty(form));
  const { from, to } = useFormValues(form);
  const reach = { min: earliestChangeableDay(today), max: plusDays(today, LIMITS.daysOffAhead) };
  const start = day.safeParse(from).data;
  const keepEndAfter = ({ value: first }: { value: string | null }) => {
    if (first && to && to < first) form.setFieldValue('to', first);
  };

  return (
    <Editor title="Days off" form={form} saveLabel="Save days off">
      <form.AppField name="childIds">{() => <ChildrenField />}</form.AppField>
      <form.AppField name="from" listeners={{ onChange: keepEndAfter }}>
        {(field) => <field.DateField label="First day" {...reach} />}
      </form.AppField>
      <form.AppField name="to">
        {(field) => <field.DateField label="Last day" {...reach} />}
      </form.AppField>
      {start ? (
        <ChipRow label="How long">
          {LENGTHS.map(({ label, days }) => (
            <Chip
              key={label}
              label={label}
              selected={to === plusDays(start, days - 1)}
              onPress={() => form.setFieldValue('to', plusDays(start, days - 1))}
            />
          ))}
        </ChipRow>
      ) : null}
      <Banner text="Tasks on these days are excused: they pay nothing and never end a streak. Work that is already ticked still counts." />
    </Editor>
  );
}
