import { familyInput } from '@chores/core';
import { Banner, Screen } from '@/components/common';
import { useSchemaForm } from '@/components/form';
import { session, useSession } from '@/stores/session';
import { SignOutButton } from '../settings/SignOutButton';
import { Intro } from './Intro';

export function CreateFamilyScreen() {
  const notice = useSession((state) => state.notice);
  const form = useSchemaForm({
    schema: familyInput,
    defaultValues: {
      name: '',
      displayName: '',
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    onSubmit: (family) => session.createFamily(family),
  });

  return (
    <Screen
      title="Create family"
      hideStatus
      footer={
        <form.AppForm>
          <form.SubmitButton label="Create family" />
        </form.AppForm>
      }
    >
      <Intro title="Your family" text="Your free trial starts now. Next, add your children." />
      {notice ? <Banner text={notice} /> : null}
      <form.AppField name="name">
        {(field) => (
          <field.TextField
            label="Family name"
            icon="home-outline"
            placeholder="The Parkers"
            autoCapitalize="words"
          />
        )}
      </form.AppField>
      <form.AppField name="displayName">
        {(field) => (
          <field.TextField
            label="Your name"
            icon="person-outline"
            hint="What the family calls you, such as Mum or Sam."
            autoCapitalize="words"
            submits
          />
        )}
      </form.AppField>
      <form.AppField name="timeZone">
        {(field) => (
          <field.TextField
            label="Time zone"
            icon="globe-outline"
            hint="A day’s chores end at midnight here."
            autoCapitalize="none"
            autoCorrect={false}
            submits
          />
        )}
      </form.AppField>
      <SignOutButton variant="ghost" />
    </Screen>
  );
}
