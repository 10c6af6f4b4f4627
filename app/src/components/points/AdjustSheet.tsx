import { adjustmentInput, type Child, LIMITS, plural, wholeNumber } from '@chores/core';
import { hasCode, messageOf } from '@/api/errors';
import { Sheet } from '@/components/common';
import { useSchemaForm } from '@/components/form/Form';
import { QuickPhrases } from '@/components/form/QuickPhrases';
import { useSheetGuard } from '@/hooks/useEditing';
import { showFieldErrors } from '@/hooks/useField';
import { edit } from '@/stores/family';
import { toast } from '@/stores/toastStore';

const WAYS = {
  add: {
    sign: 1,
    title: (name: string) => `Add points for ${name}`,
    submit: 'Add',
    done: 'Added',
    phrases: ['Helped out', 'Was kind', 'Great day at school'],
  },
  take: {
    sign: -1,
    title: (name: string) => `Take points from ${name}`,
    submit: 'Take',
    done: 'Took away',
    phrases: ['Broke a rule', 'Swapped for a treat', 'Correction'],
  },
};
export type Way = keyof typeof WAYS;

const adjustmentForm = adjustmentInput.extend({
  delta: wholeNumber('Points', 1, LIMITS.adjustment),
});
const BLANK = { delta: 5 as number | null, note: '' };

interface AdjustSheetProps {
  child: Child;
  way: Way;
  onSaved: () => void;
  onClose: () => void;
}

export function AdjustSheet({ child, way, onSaved, onClose }: AdjustSheetProps) {
  const { sign, title, submit, done, phrases } = WAYS[way];
  const form = useSchemaForm({
    schema: adjustmentForm,
    defaultValues: BLANK,
    onSubmit: async ({ delta, note }): Promise<void> => {
      let id: string;
      try {
        id = await edit('adjustPoints', { id: child.id, body: { delta: sign * delta, note } });
      } catch (error) {
        if (!hasCode(error, 'not_enough_points')) throw error;
        return showFieldErrors(form, { delta: messageOf(error) });
      }
      onSaved();
      onClose();
      toast({ message: `${done} ${plural(delta, 'point')}`, about: [id] });
    },
  });
  const close = useSheetGuard(form, onClose);

  return (
    <Sheet
      title={title(child.name)}
      onClose={close}
      footer={
        <form.AppForm>
          <form.SubmitButton label={`${submit} these points`} />
        </form.AppForm>
      }
    >
      <form.AppField name="delta">
        {(field) => (
          <field.NumberField
            label="Points"
            step={1}
            min={1}
            max={LIMITS.adjustment}
            quickPicks={[5, 10, 20, 50]}
          />
        )}
      </form.AppField>
      <form.AppField name="note">
        {(field) => (
          <>
            <field.TextField label="Note" placeholder="What is it for?" submits />
            <QuickPhrases
              scroll
              label="Quick notes"
              phrases={phrases}
              text={field.state.value}
              onChange={field.handleChange}
            />
          </>
        )}
      </form.AppField>
    </Sheet>
  );
}
