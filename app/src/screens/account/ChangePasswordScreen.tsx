import { passwordChange } from '@chores/core';
import { PasswordField } from '@/components/account/AccountFields';
import { Screen, Text } from '@/components/common';
import { useSchemaForm } from '@/components/form/Form';
import { useFormDirty, useLeaveGuard } from '@/hooks/useEditing';
import { call, refresh } from '@/stores/family';
import { toast } from '@/stores/toastStore';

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
