import { LIMITS } from '@chores/core';
import { type SchemaForm, useFormValues } from '@/components/form/Form';
import { CATEGORY_LOOKS } from '@/constants/looks';
import { useFamily } from '@/hooks/useFamily';
import { canTakeTurns, suggestedReminder, type TaskValues } from '@/utils/taskValues';

interface FieldsProps {
  form: SchemaForm<TaskValues>;
}

const TYPES = [
  { value: 'recurring', label: 'Recurring' },
  { value: 'once', label: 'One-time' },
];

export function WhatFields({ form }: FieldsProps) {
  return (
    <>
      <form.AppField name="title">
        {(field) => <field.TextField label="Title" placeholder="Feed the cat" />}
      </form.AppField>
      <form.AppField name="category">
        {(field) => <field.ChoiceField label="Category" options={Object.values(CATEGORY_LOOKS)} />}
      </form.AppField>
      <form.AppField name="points">
        {(field) => (
          <field.NumberField
            label="Points"
            icon="star"
            min={1}
            max={LIMITS.taskPoints}
            quickPicks={[5, 10, 20, 50]}
          />
        )}
      </form.AppField>
    </>
  );
}

export function WhenFields({ form }: FieldsProps) {
  const today = useFamily((family) => family.today);
  const { type, remind } = useFormValues(form);
  const suggestTime = ({ value: on }: { value: boolean }) => {
    if (on) form.setFieldValue('reminderTime', suggestedReminder(form.state.values));
  };
  return (
    <>
      <form.AppField name="type">
        {(field) => <field.ChoiceField label="Type" options={TYPES} segmented />}
      </form.AppField>
      {type === 'once' ? (
        <form.AppField key="dueDate" name="dueDate">
          {(field) => <field.DateField label="Due date" min={today} />}
        </form.AppField>
      ) : (
        <form.AppField key="weekdays" name="weekdays">
          {(field) => <field.WeekdaysField label="Repeats on" />}
        </form.AppField>
      )}
      <form.AppField name="dueTime">
        {(field) => (
          <field.TimeField
            label="Due time"
            hint="Optional. A later tick is marked as late."
            clearable
          />
        )}
      </form.AppField>

      <form.AppField name="remind" listeners={{ onChange: suggestTime }}>
        {(field) => (
          <field.SwitchField
            label="Reminder"
            icon="notifications"
            hint="Only if it is not done yet"
          />
        )}
      </form.AppField>

      {remind && (
        <form.AppField name="reminderTime">
          {(field) => <field.TimeField label="Reminder time" />}
        </form.AppField>
      )}
    </>
  );
}

export function RuleFields({ form }: FieldsProps) {
  const values = useFormValues(form);
  return (
    <>
      <form.AppField name="needsApproval">
        {(field) => (
          <field.SwitchField
            label="Needs approval"
            icon="shield-checkmark"
            hint={values.needsApproval ? 'Points wait for an adult' : 'A tick earns points at once'}
          />
        )}
      </form.AppField>
      {canTakeTurns(values) && (
        <form.AppField name="takeTurns">
          {(field) => (
            <field.SwitchField
              label="Take turns"
              icon="swap-horizontal"
              hint="One child each time"
            />
          )}
        </form.AppField>
      )}
    </>
  );
}
