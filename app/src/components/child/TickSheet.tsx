import { type TaskInstance, tickInput, type TickInput } from '@chores/core';
import { useRef } from 'react';
import { Button, Sheet, Text } from '@/components/common';
import { useSchemaForm } from '@/components/form/Form';
import { useSheetGuard } from '@/hooks/useEditing';
import { edit } from '@/stores/family';
import { celebrate, showError } from '@/stores/toastStore';
import { plural } from '@/utils/text';

const NO_NOTE = { note: '' };

/** A child cannot take a tick back, so it is confirmed here, with room for a note. */
export function TickSheet({ instance, onClose }: { instance: TaskInstance; onClose: () => void }) {
  const ticking = useRef(false);
  async function tick(body: TickInput): Promise<void> {
    if (ticking.current) return;
    ticking.current = true;
    await edit('tickInstance', { id: instance.id, body }).finally(() => (ticking.current = false));
    onClose();
    celebrate();
  }
  const form = useSchemaForm({ schema: tickInput, defaultValues: NO_NOTE, onSubmit: tick });
  // Without a note there is nothing to check, and the form would redraw itself before the tick.
  const submit = () => (form.state.values.note ? form.handleSubmit() : tick({}).catch(showError));
  const close = useSheetGuard(form, onClose);

  return (
    <Sheet
      title={instance.title}
      onClose={close}
      footer={<Button label="I did it" onPress={() => void submit()} />}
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
