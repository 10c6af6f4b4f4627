import { registerInput, signInInput, LIMITS } from '@chores/core';
import { useState } from 'react';
import { fieldErrorsOf, messageOf } from '@/api';
import { Banner } from '@/components/common';
import { useSchemaForm } from '@/components/form';
import { session } from '@/stores/session';

const PURPOSES = {
  signIn: { schema: signInInput, label: 'Sign in', kind: 'password', hint: undefined },
  register: {
    schema: registerInput,
    label: 'Create account',
    kind: 'newPassword',
    hint: `At least ${LIMITS.passwordMin} characters.`,
  },
} as const;

interface CredentialsFormProps {
  purpose: keyof typeof PURPOSES;
  email?: string;
}

export function CredentialsForm({ purpose, email = '' }: CredentialsFormProps) {
  const { schema, label, kind, hint } = PURPOSES[purpose];
  const [failure, setFailure] = useState<string | null>(null);
  const form = useSchemaForm({
    schema,
    defaultValues: { email, password: '' },
    onSubmit: async (credentials) => {
      setFailure(null);
      try {
        await session[purpose](credentials);
      } catch (error) {
        if (Object.keys(fieldErrorsOf(error)).length > 0) throw error;
        // A toast would be gone before the password had been typed again.
        setFailure(messageOf(error));
      }
    },
  });

  return (
    <>
      <form.AppField name="email">
        {(field) => <field.TextField label="E-mail" kind="email" icon="mail-outline" />}
      </form.AppField>
      <form.AppField name="password">
        {(field) => (
          <field.TextField
            label="Password"
            kind={kind}
            hint={hint}
            icon="lock-closed-outline"
            submits
          />
        )}
      </form.AppField>
      {failure ? <Banner tone="danger" text={failure} /> : null}
      <form.AppForm>
        <form.SubmitButton label={label} />
      </form.AppForm>
    </>
  );
}
