import { caregiverFields, patchBetween } from '@chores/core';
import { useState } from 'react';
import { YourNameField } from '@/components/account/AccountFields';
import { Editor } from '@/components/editor/Editor';
import { useSchemaForm } from '@/components/form/Form';
import { useFormDirty, useLeaveGuard } from '@/hooks/useEditing';
import { useFamily } from '@/hooks/useFamily';
import { edit } from '@/stores/family';

export function YourNameScreen() {
  const { id, displayName } = useFamily(({ me }) => me);
  const [opened] = useState({ displayName });
  const form = useSchemaForm({
    schema: caregiverFields,
    defaultValues: opened,
    onSubmit: async (edited) => {
      const body = patchBetween(opened, edited);
      if (body) await edit('updateCaregiver', { id, body });
      leave();
    },
  });
  const leave = useLeaveGuard(useFormDirty(form));

  return (
    <Editor title="Change your name" form={form}>
      <form.AppField name="displayName">{() => <YourNameField />}</form.AppField>
    </Editor>
  );
}
