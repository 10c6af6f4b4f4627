import { type Child, depositInput, type PiggyBank, plural, stillToSave } from '@chores/core';
import { useState } from 'react';
import { Button, Sheet } from '@/components/common';
import { useSchemaForm } from '@/components/form/Form';
import { edit } from '@/stores/family';
import { celebrate, toast } from '@/stores/toastStore';
import { formatNumber } from '@/utils/text';

const ROUND_AMOUNTS = [5, 10, 25];
const NO_AMOUNT = { points: null as number | null };

interface DepositProps {
  child: Child;
  bank: PiggyBank;
}

function DepositSheet({ child, bank, onClose }: DepositProps & { onClose: () => void }) {
  const [shownAs] = useState(bank.goalName ?? undefined);
  const lacking = stillToSave(bank);
  const most = Math.min(child.points, lacking);
  const form = useSchemaForm({
    schema: depositInput,
    defaultValues: NO_AMOUNT,
    onSubmit: async (body) => {
      const about = [await edit('depositPoints', { id: child.id, body: { ...body, shownAs } })];
      onClose();
      toast({ message: `${plural(Math.min(body.points, lacking), 'point')} saved`, about });
      if (body.points >= lacking) celebrate();
    },
  });
  return (
    <Sheet
      title={`Save for ${shownAs}`}
      onClose={onClose}
      footer={
        <form.AppForm>
          <form.SubmitButton label="Put in piggy bank" />
        </form.AppForm>
      }
    >
      <form.AppField name="points">
        {(field) => (
          <field.NumberField
            label="Points"
            icon="star"
            hint={`${plural(child.points, 'point')} to spend. The goal needs ${formatNumber(lacking)} more.`}
            quickPicks={[...ROUND_AMOUNTS.filter((amount) => amount < most), most]}
          />
        )}
      </form.AppField>
    </Sheet>
  );
}

/** The way into the piggy bank, for as long as its goal lacks points. */
export function Deposit({ child, bank }: DepositProps) {
  const [open, setOpen] = useState(false);
  const broke = child.points === 0;
  return (
    <>
      <Button
        label={broke ? 'No points to save yet' : 'Save points'}
        edits
        icon={broke ? undefined : 'add-circle'}
        size="small"
        disabled={broke}
        onPress={() => setOpen(true)}
      />
      {open && <DepositSheet child={child} bank={bank} onClose={() => setOpen(false)} />}
    </>
  );
}
