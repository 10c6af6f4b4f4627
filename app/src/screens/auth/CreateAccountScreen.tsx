import { Screen } from '@/components/common';
import { CredentialsForm } from './CredentialsForm';
import { Intro } from './Intro';

export function CreateAccountScreen() {
  return (
    <Screen title="Create account" hideStatus>
      <Intro title="Let’s get started" text="Each adult has an account. Children don’t need one." />
      <CredentialsForm purpose="register" />
    </Screen>
  );
}
