import { familyInput, patchBetween } from '@chores/core';
import { useState } from 'react';
import { Banner } from '@/components/common';
import { Editor } from '@/components/editor/Editor';
import { TimeZoneField } from '@/components/family/TimeZoneField';
import { useFormValues, useSchemaForm } from '@/components/form/Form';
import { useFormDirty, useLeaveGuard } from '@/hooks/useEditing';
import { useFamily } from '@/hooks/useFamily';
import { edit } from '@/stores/family';

const schema = familyInput.pick({ name: true, timeZone: true });

export function FamilyEditorScreen() {
  const isOwner = useFamily(({ me }) => me.role === 'owner');
  const [opened] = useState(useFamily(({ family: { name, timeZone } }) => ({ name, timeZone })));
  const form = useSchemaForm({
    schema,
    defaultValues: opened,
    onSubmit: async (edited) => {
      const body = patchBetween(opened, edited);
      if (body) await edit('updateFamily', { body });
      leave();
    },
  });
  const leave = useLeaveGuard(useFormDirty(form));
  const { timeZone } = useFormValues(form);

  return (
    <Editor title="Family" form={form}>
      <form.AppField name="name">
        {(field) => (
          <field.TextField label="Family name" icon="home-outline" autoCapitalize="words" submits />
        )}
      </form.AppField>
      <form.AppField name="timeZone">{() => <TimeZoneField locked={!isOwner} />}</form.AppField>
      {timeZone !== opened.timeZone && (
        <Banner text="Due times and reminders keep their time of day. If this cuts today short, open tasks are excused and no streak breaks." />
      )}
    </Editor>
  );
}
