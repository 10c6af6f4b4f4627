import { invalid, LIMITS, passwordReset, resetRequest } from '@chores/core';
import { useRef, useState } from 'react';
import { hasCode, messageOf } from '@/api/errors';
import { PasswordField } from '@/components/account/AccountFields';
import { Intro } from '@/components/account/Intro';
import { Banner, Button, ErrorState, Screen, SkeletonList } from '@/components/common';
import { useSchemaForm } from '@/components/form/Form';
import { useApiQuery } from '@/hooks/useApi';
import { isUnanswered } from '@/offline/lostAnswers';
import { deviceName } from '@/offline/platform';
import { call } from '@/stores/family';
import { useParams } from '@/stores/navigation';
import { session } from '@/stores/session';

const EMAIL_FIELD = { label: 'E-mail', kind: 'email', icon: 'mail-outline' } as const;

interface RequestCodeFormProps {
  email: string;
  onNext: (email: string, mailed: boolean) => void;
}

function RequestCodeForm({ email, onNext }: RequestCodeFormProps) {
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

function NewPasswordForm({ email }: { email: string }) {
  const unanswered = useRef(false);
  const form = useSchemaForm({
    schema: passwordReset,
    defaultValues: { email, code: '', password: '' },
    onSubmit: async (reset) => {
      const { email, password } = reset;
      try {
        const { token, accountId } = await call('resetPassword', {
          body: { ...reset, deviceName },
        });
        await session.signInWith({ token, ownerId: accountId, email });
      } catch (error) {
        unanswered.current ||= isUnanswered(error);
        if (!unanswered.current) explained(error);
        // The code may be used up by a try whose answer was lost. The new password works then.
        await session.signIn({ email, password }).catch(() => explained(error));
      }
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

function ResetByMail({ typed }: { typed: string }) {
  const [{ email, step }, setState] = useState({
    email: typed,
    step: 'ask' as 'ask' | 'mailed' | 'enter',
  });
  if (step === 'ask') {
    return (
      <>
        <Intro title="It happens" text="We’ll e-mail you a code to choose a new password." />
        <RequestCodeForm
          email={email}
          onNext={(address, mailed) =>
            setState({ email: address, step: mailed ? 'mailed' : 'enter' })
          }
        />
      </>
    );
  }
  return (
    <>
      {step === 'mailed' && (
        <Banner
          icon="mail"
          title="Check your e-mail"
          text="If this address has an account, a code is on its way. It may land in spam."
        />
      )}
      <NewPasswordForm email={email} />
      <Button
        label="Get a new code"
        variant="ghost"
        onPress={() => setState({ email, step: 'ask' })}
      />
    </>
  );
}

function ResetByOperator({ typed }: { typed: string }) {
  return (
    <>
      <Banner
        icon="server"
        title="Ask whoever runs your server"
        text="This server sends no e-mail. They can give you a reset code."
      />
      <NewPasswordForm email={typed} />
    </>
  );
}

export function ForgotPasswordScreen() {
  const typed = useParams<'ForgotPassword'>()?.email ?? '';
  const { data, error, refetch } = useApiQuery('getResetMethod', {});
  const Reset = data?.byMail ? ResetByMail : ResetByOperator;
  return (
    <Screen title="Forgot password" hideStatus>
      {data ? (
        <Reset typed={typed} />
      ) : error ? (
        <ErrorState text={messageOf(error)} onRetry={() => void refetch()} />
      ) : (
        <SkeletonList rows={3} />
      )}
    </Screen>
  );
}
