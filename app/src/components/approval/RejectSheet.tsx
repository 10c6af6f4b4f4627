import { quoted, rejectInput, type TaskInstance } from '@chores/core';
import { Sheet } from '@/components/common';
import { useSchemaForm } from '@/components/form/Form';
import { QuickPhrases } from '@/components/form/QuickPhrases';
import { edit } from '@/stores/family';
import { toast } from '@/stores/toastStore';

const COMMON_REASONS = [
  'Not finished yet',
  'Needs another try',
  'Please show me first',
  'A bit was missed',
];

interface RejectSheetProps {
  instance: TaskInstance;
  attempt: number;
  childName: string;
  visible: boolean;
  onClose: () => void;
  onRejected: () => void;
}

/** Asks why work goes back. The form outlives the sheet, so closing it keeps what was typed. */
export function RejectSheet({
  instance,
  attempt,
  childName,
  onRejected,
  ...sheet
}: RejectSheetProps) {
  const form = useSchemaForm({
    schema: rejectInput,
    defaultValues: { reason: '' },
    toInput: (values) => ({ ...values, attempt }),
    onSubmit: async (body) => {
      const about = [await edit('rejectInstance', { id: instance.id, body })];
      toast({
        message: `Sent ${quoted(instance.title)} back to ${childName}`,
        tone: 'info',
        about,
      });
      onRejected();
    },
  });

  return (
    <Sheet
      {...sheet}
      title={`Send back to ${childName}`}
      footer={
        <form.AppForm>
          <form.SubmitButton label="Send back" />
        </form.AppForm>
      }
    >
      <form.AppField name="reason">
        {(field) => (
          <>
            <field.TextField
              label="Reason"
              hint={`${childName} sees this and can try again.`}
              multiline
            />
            <QuickPhrases
              label="Quick answers"
              phrases={COMMON_REASONS}
              text={field.state.value}
              onChange={field.handleChange}
            />
          </>
        )}
      </form.AppField>
    </Sheet>
  );
}
