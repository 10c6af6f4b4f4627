import { invalid, LIMITS, passwordReset, resetRequest } from '@chores/core';
import { call, hasCode } from '@/api';
import { Button } from '@/components/common';
import { useSchemaForm } from '@/components/form';
import { deviceName } from '@/offline/platform';
import { session } from '@/stores/session';
import { PasswordField } from './PasswordField';

const EMAIL_FIELD = { label: 'E-mail', kind: 'email', icon: 'mail-outline' } as const;

interface RequestCodeFormProps {
  email: string;
  onNext: (email: string, mailed: boolean) => void;
}

export function RequestCodeForm({ email, onNext }: RequestCodeFormProps) {
  const form = useSchemaForm({
    schema: resetRequest,
    defaultValues: { email },
    onSubmit: async (body) => {
      await call('requestResetCode', { body });
      onNext(body.email, true);
    },
  });
  return (
    <>
      <form.AppField name="email">
        {(field) => <field.TextField {...EMAIL_FIELD} submits />}
      </form.AppField>
      <form.AppForm>
        <form.SubmitButton label="Send code" />
      </form.AppForm>
      <Button
        label="I have a code"
        variant="ghost"
        onPress={() => onNext(form.getFieldValue('email'), false)}
      />
    </>
  );
}

function explained(error: unknown): never {
  if (!hasCode(error, 'code_expired')) throw error;
  throw invalid({ code: 'Code expired. Check the code and the address, or get a new one.' });
}

export function NewPasswordForm({ email }: { email: string }) {
  const form = useSchemaForm({
    schema: passwordReset,
    defaultValues: { email, code: '', password: '' },
    onSubmit: async (reset) => {
      const body = { ...reset, deviceName };
      const { token, accountId } = await call('resetPassword', { body }).catch(explained);
      await session.signInWith({ token, ownerId: accountId, email: reset.email });
    },
  });
  return (
    <>
      <form.AppField name="email">{(field) => <field.TextField {...EMAIL_FIELD} />}</form.AppField>
      <form.AppField name="code">
        {(field) => (
          <field.TextField
            label="Code"
            kind="code"
            inputMode="text"
            autoCapitalize="characters"
            icon="key-outline"
            placeholder="XXXX-XXXX-XXXX"
            hint={`It works once, for ${LIMITS.resetCodeMinutes} minutes, and signs out all your devices.`}
          />
        )}
      </form.AppField>
      <form.AppField name="password">
        {() => <PasswordField label="New password" isNew submits />}
      </form.AppField>
      <form.AppForm>
        <form.SubmitButton label="Set password" />
      </form.AppForm>
    </>
  );
}
