import { proposalInput } from '@chores/core';
import { useState } from 'react';
import { edit } from '@/api';
import { Button, Sheet, toast } from '@/components/common';
import { useSchemaForm } from '@/components/form';

const NO_IDEA = { text: '' };

/** Lets a child propose a reward. The form outlives the sheet, so closing it keeps the words. */
export function SuggestReward({ onSent }: { onSent: () => void }) {
  const [open, setOpen] = useState(false);
  const form = useSchemaForm({
    schema: proposalInput,
    defaultValues: NO_IDEA,
    onSubmit: async (body) => {
      await edit('createProposal', { body });
      setOpen(false);
      form.reset();
      toast({ message: 'Your parents will see your idea' });
      onSent();
    },
  });
  return (
    <>
      <Button
        label="Suggest"
        edits
        aria-label="Suggest a reward"
        icon="bulb"
        size="small"
        variant="secondary"
        className="mr-2"
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title="Suggest a reward"
        onClose={() => setOpen(false)}
        footer={
          <form.AppForm>
            <form.SubmitButton label="Send idea" />
          </form.AppForm>
        }
      >
        <form.AppField name="text">
          {(field) => (
            <field.TextField
              label="Your idea"
              placeholder="A trip to the zoo"
              hint="Your parents decide, and choose what it costs."
              submits
            />
          )}
        </form.AppField>
      </Sheet>
    </>
  );
}
