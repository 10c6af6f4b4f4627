import { confirmsName, quoted } from '@chores/core';
import { z } from 'zod';
import { Banner, Sheet } from '@/components/common';
import { useSchemaForm } from '@/components/form/Form';

interface DeleteByNameProps {
  name: string;
  /** What goes with it. */
  loses: string;
  onDelete: () => Promise<unknown>;
  onClose: () => void;
}

/** Asks for a name to be typed before something is deleted for good. */
export function DeleteByNameSheet({ name, loses, onDelete, onClose }: DeleteByNameProps) {
  const typed = z.string().refine((text) => confirmsName(text, name), 'That is not the same name.');
  const form = useSchemaForm({
    schema: z.object({ typed }),
    defaultValues: { typed: '' },
    onSubmit: onDelete,
  });

  return (
    <Sheet
      title={`Delete ${name}?`}
      onClose={onClose}
      footer={
        <form.AppForm>
          <form.SubmitButton label="Delete for good" variant="danger" />
        </form.AppForm>
      }
    >
      <Banner tone="danger" title="This cannot be undone" text={loses} />
      <form.AppField name="typed">
        {(field) => (
          <field.TextField label={`Type ${quoted(name)} to confirm`} autoCorrect={false} submits />
        )}
      </form.AppField>
    </Sheet>
  );
}
