import { joinInput, quoted } from '@chores/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { currentFamily, hasCode } from '@/api';
import { Banner, Screen, toast } from '@/components/common';
import { showFieldErrors, useSchemaForm } from '@/components/form';
import { session } from '@/stores/session';
import { YourNameField } from './YourNameField';

const EXPIRED = 'Code expired. Check it for a typing slip, or ask for a new one.';

export function JoinForm({ code, children }: { code: string; children: ReactNode }) {
  const navigation = useNavigation();
  const [before] = useState(currentFamily);
  const form = useSchemaForm({
    schema: joinInput,
    defaultValues: { code, displayName: before?.me.displayName ?? '' },
    onSubmit: async (input) => {
      try {
        await session.joinFamily(input);
      } catch (error) {
        if (!hasCode(error, 'code_expired')) throw error;
        showFieldErrors(form, { code: EXPIRED });
        return;
      }
      toast({ message: `You joined ${currentFamily()?.family.name ?? 'the family'}` });
      // From one family to another the stage stays the same, so nothing else closes this screen.
      if (before) navigation.dispatch(StackActions.popToTop());
    },
  });

  return (
    <Screen
      title="Join a family"
      hideStatus
      footer={
        <form.AppForm>
          <form.SubmitButton label="Join family" />
        </form.AppForm>
      }
    >
      {children}
      {before && (
        <Banner
          tone="points"
          text={`Joining deletes ${quoted(before.family.name)}, which has only you in it.`}
        />
      )}
      <form.AppField name="code">
        {(field) => (
          <field.TextField
            label="Code"
            kind="code"
            icon="key-outline"
            hint="Six letters and digits."
            inputMode="text"
            autoCapitalize="characters"
          />
        )}
      </form.AppField>
      <form.AppField name="displayName">{() => <YourNameField />}</form.AppField>
    </Screen>
  );
}
