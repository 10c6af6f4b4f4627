import { z } from 'zod';
import { serverAddress } from '@/api/serverAddress';
import { Editor } from '@/components/editor/Editor';
import { useSchemaForm } from '@/components/form/Form';
import { useFormDirty, useLeaveGuard } from '@/hooks/useEditing';
import { session, useSession } from '@/stores/session';

const schema = z.object({ serverAddress });

export function ServerAddressScreen() {
  const current = useSession((state) => state.serverAddress);
  const form = useSchemaForm({
    schema,
    defaultValues: { serverAddress: current },
    onSubmit: async (input) => {
      await session.setServerAddress(input.serverAddress);
      leave();
    },
  });
  const leave = useLeaveGuard(useFormDirty(form));

  return (
    <Editor title="Server address" form={form}>
      <form.AppField name="serverAddress">
        {(field) => (
          <field.TextField
            label="Address"
            kind="url"
            placeholder="https://chores.example.com"
            hint="Everyone in the family uses the same server. It prints its address when it starts."
            submits
          />
        )}
      </form.AppField>
    </Editor>
  );
}
