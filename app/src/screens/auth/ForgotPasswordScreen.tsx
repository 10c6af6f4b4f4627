import { useState } from 'react';
import { messageOf } from '@/api';
import { NewPasswordForm, RequestCodeForm } from '@/components/account/ResetForms';
import { Banner, Button, ErrorState, Screen, SkeletonList } from '@/components/common';
import { useApiQuery } from '@/hooks/data';
import { useParams } from '@/navigation/params';
import { Intro } from './Intro';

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
        text="This server sends no e-mail. They can give you a code with its reset-code command."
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
