import { type Registration, registerInput, signInInput } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { fieldErrorsOf, hasCode, messageOf } from '@/api/errors';
import { heldInvitation, holdInvitation } from '@/components/caregivers/ResumeInvitation';
import { Banner, Button } from '@/components/common';
import { useSchemaForm } from '@/components/form/Form';
import { session } from '@/stores/session';
import { PasswordField } from './AccountFields';

const PURPOSES = {
  signIn: { schema: signInInput, label: 'Sign in' },
  register: { schema: registerInput, label: 'Create account' },
} as const;

/** The code goes along in case the server asks for one, and is kept for joining the family next. */
async function register({ code: typed, ...credentials }: Registration): Promise<void> {
  const code = typed ?? registerInput.shape.code.safeParse(await heldInvitation()).data;
  if (typed) holdInvitation(typed);
  try {
    await session.register({ ...credentials, code });
  } catch (error) {
    if (hasCode(error, 'invitation_expired')) holdInvitation(null);
    throw error;
  }
}

interface CredentialsFormProps {
  purpose: keyof typeof PURPOSES;
  email?: string;
}

export function CredentialsForm({ purpose, email = '' }: CredentialsFormProps) {
  const { schema, label } = PURPOSES[purpose];
  const navigation = useNavigation();
  const [failure, setFailure] = useState<string | null>(null);
  const [asksForCode, setAsksForCode] = useState(false);
  const form = useSchemaForm({
    schema,
    defaultValues: { email, password: '', code: '' },
    toInput: ({ code, ...credentials }) => ({ ...credentials, code: code.trim() || undefined }),
    onSubmit: async (credentials) => {
      setFailure(null);
      try {
        await (purpose === 'register' ? register(credentials) : session.signIn(credentials));
      } catch (error) {
        const fields = fieldErrorsOf(error);
        if (fields.code && !asksForCode) setAsksForCode(true);
        else if (Object.keys(fields).length > 0) throw error;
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
      {asksForCode && (
        <form.AppField name="code">
          {(field) => (
            <field.TextField
              label="Invitation code"
              kind="code"
              icon="key-outline"
              hint="Six letters and digits."
              inputMode="text"
              autoCapitalize="characters"
              submits
            />
          )}
        </form.AppField>
      )}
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
