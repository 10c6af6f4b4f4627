import { code } from '@chores/core';
import { useState } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { hasCode, messageOf } from '@/api/errors';
import { serverAddress } from '@/api/serverAddress';
import { Banner, Logo, Screen, Text } from '@/components/common';
import { useSchemaForm } from '@/components/form/Form';
import { showFieldErrors } from '@/hooks/useField';
import { canChooseServer, session, useSession } from '@/stores/session';

const pairing = z.object({ code, serverAddress: serverAddress.optional() });

function usePairingForm() {
  const address = useSession((state) => state.serverAddress);
  const [defaultValues] = useState({ code: '', serverAddress: address });
  const form = useSchemaForm({
    schema: pairing,
    defaultValues,
    toInput: (values) => (canChooseServer ? values : { code: values.code }),
    onSubmit: async (input): Promise<void> => {
      if (input.serverAddress) await session.setServerAddress(input.serverAddress);
      try {
        await session.pair(input.code);
      } catch (error) {
        if (!hasCode(error, 'code_expired')) throw error;
        showFieldErrors(form, { code: messageOf(error) });
      }
    },
  });
  return form;
}

export function EnterCodeScreen() {
  const notice = useSession((state) => state.notice);
  const form = usePairingForm();
  return (
    <Screen
      footer={
        <form.AppForm>
          <form.SubmitButton label="Connect" />
        </form.AppForm>
      }
    >
      <View className="items-center gap-3 pb-2 pt-10">
        <Logo variant="child" size={88} />
        <Text variant="title" center>
          Enter your code
        </Text>
        <Text tone="muted" center>
          Ask a parent to pair this device in their app. They will get a code for you.
        </Text>
      </View>
      {notice ? <Banner tone="points" text={notice} /> : null}
      <form.AppField name="code">
        {(field) => (
          <field.TextField
            label="Code"
            kind="code"
            submits
            hint="A code works once. If it has expired, ask for a new one."
          />
        )}
      </form.AppField>
      {canChooseServer && (
        <form.AppField name="serverAddress">
          {(field) => (
            <field.TextField
              label="Server address"
              kind="url"
              hint="The same address as in the parent app."
            />
          )}
        </form.AppField>
      )}
    </Screen>
  );
}
