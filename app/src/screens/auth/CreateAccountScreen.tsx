import { Screen } from '@/components/common';
import { CredentialsForm } from './CredentialsForm';
import { Intro } from './Intro';

export function CreateAccountScreen() {
  return (
    <Screen title="Create account" hideStatus>
      <Intro title="Let’s get started" text="Only adults need an account." />
      <CredentialsForm purpose="register" />
    </Screen>
  );
}
