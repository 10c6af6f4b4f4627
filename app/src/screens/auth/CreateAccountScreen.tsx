import { CredentialsForm } from '@/components/account/CredentialsForm';
import { Intro } from '@/components/account/Intro';
import { Screen } from '@/components/common';

export function CreateAccountScreen() {
  return (
    <Screen title="Create account" hideStatus>
      <Intro title="Let’s get started" text="Only adults need an account." />
      <CredentialsForm purpose="register" />
    </Screen>
  );
}
