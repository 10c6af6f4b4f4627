import { type TaskInstance, tickInput } from '@chores/core';
import { Sheet, Text } from '@/components/common';
import { useSchemaForm } from '@/components/form/Form';
import { useSheetGuard } from '@/hooks/useEditing';
import { edit } from '@/stores/family';
import { celebrate } from '@/stores/toastStore';
import { plural } from '@/utils/text';

const NO_NOTE = { note: '' };

/** A child cannot take a tick back, so it is confirmed here, with room for a note. */
export function TickSheet({ instance, onClose }: { instance: TaskInstance; onClose: () => void }) {
  const form = useSchemaForm({
    schema: tickInput,
    defaultValues: NO_NOTE,
    onSubmit: async (body) => {
      await edit('tickInstance', { id: instance.id, body });
      onClose();
      celebrate();
    },
  });
  const close = useSheetGuard(form, onClose);

  return (
    <Sheet
      title={instance.title}
      onClose={close}
      footer={
        <form.AppForm>
          <form.SubmitButton label="I did it" />
        </form.AppForm>
      }
    >
      <Text tone="muted">{`Finished? This is worth ${plural(instance.points, 'point')}.`}</Text>
      <form.AppField name="note">
        {(field) => (
          <field.TextField
            label="Note (optional)"
            multiline
            placeholder="Anything to tell your parent?"
          />
        )}
      </form.AppField>
    </Sheet>
  );
}
