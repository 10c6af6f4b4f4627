import { registerInput, signInInput } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { fieldErrorsOf, messageOf } from '@/api/errors';
import { Banner, Button } from '@/components/common';
import { useSchemaForm } from '@/components/form/Form';
import { session } from '@/stores/session';
import { PasswordField } from './AccountFields';

const PURPOSES = {
  signIn: { schema: signInInput, label: 'Sign in' },
  register: { schema: registerInput, label: 'Create account' },
} as const;

interface CredentialsFormProps {
  purpose: keyof typeof PURPOSES;
  email?: string;
}

export function CredentialsForm({ purpose, email = '' }: CredentialsFormProps) {
  const { schema, label } = PURPOSES[purpose];
  const navigation = useNavigation();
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
        {() => <PasswordField label="Password" isNew={purpose === 'register'} submits />}
      </form.AppField>
      {failure ? <Banner tone="danger" text={failure} /> : null}
      <form.AppForm>
        <form.SubmitButton label={label} />
      </form.AppForm>
      {purpose === 'signIn' && (
        <Button
          label="Forgot password?"
          variant="ghost"
          size="small"
          className="-my-2"
          onPress={() =>
            navigation.navigate('ForgotPassword', { email: form.getFieldValue('email') })
          }
        />
      )}
    </>
  );
}
