import { passwordChange } from '@chores/core';
import { call, refresh } from '@/api';
import { PasswordField } from '@/components/account/PasswordField';
import { Screen, Text, toast } from '@/components/common';
import { useFormDirty, useLeaveGuard, useSchemaForm } from '@/components/form';

export function ChangePasswordScreen() {
  const form = useSchemaForm({
    schema: passwordChange,
    defaultValues: { password: '', newPassword: '' },
    onSubmit: async (body) => {
      await call('changePassword', { body });
      toast({ message: 'Password changed' });
      void refresh();
      leave();
    },
  });
  const leave = useLeaveGuard(useFormDirty(form));

  return (
    <Screen
      title="Change password"
      hideStatus
      footer={
        <form.AppForm>
          <form.SubmitButton label="Save password" />
        </form.AppForm>
      }
    >
      <Text tone="muted">This device stays signed in. All your others are signed out.</Text>
      <form.AppField name="password">
        {() => <PasswordField label="Current password" />}
      </form.AppField>
      <form.AppField name="newPassword">
        {() => <PasswordField label="New password" isNew submits />}
      </form.AppField>
    </Screen>
  );
}
