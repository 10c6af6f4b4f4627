import { type Child, goal, goalOf, patchBetween } from '@chores/core';
import { useState } from 'react';
import { Editor } from '@/components/editor/Editor';
import { ChildGone } from '@/components/editor/Gone';
import { useFormValues, useSchemaForm } from '@/components/form/Form';
import { useFormDirty, useLeaveGuard } from '@/hooks/useEditing';
import { useChild } from '@/hooks/useFamily';
import { usePiggyBank } from '@/hooks/useRewards';
import { edit } from '@/stores/family';
import { useParams } from '@/stores/navigation';
import { plural } from '@/utils/text';

const COMMON_TARGETS = [100, 250, 500, 1000];
const NO_GOAL = { goalName: null, target: null };

export function GoalEditorScreen() {
  const { childId } = useParams<'GoalEditor'>();
  const child = useChild(childId);
  return child ? <GoalForm child={child} /> : <ChildGone title="Savings goal" />;
}

function GoalForm({ child }: { child: Child }) {
  const bank = usePiggyBank(child.id);
  const [opened] = useState(goalOf(bank));
  const form = useSchemaForm({
    schema: goal,
    defaultValues: { goalName: opened?.goalName ?? '', target: opened?.target ?? null },
    onSubmit: async (edited) => {
      // A goal that was cleared or bought meanwhile is set afresh.
      const body =
        opened && goalOf(bank) ? patchBetween(opened, edited) : { ...edited, was: NO_GOAL };
      const was = { goalName: opened?.goalName, ...body?.was };
      if (body) await edit('setGoal', { id: child.id, body: { ...body, was } });
      leave();
    },
  });
  const leave = useLeaveGuard(useFormDirty(form));
  const surplus = bank.saved - (useFormValues(form).target || Infinity);
  const hint =
    surplus > 0
      ? `${child.name} has saved more than this, and gets ${plural(surplus, 'point')} back.`
      : undefined;

  return (
    <Editor title="Savings goal" subtitle={child.name} form={form}>
      <form.AppField name="goalName">
        {(field) => <field.TextField label="Saving for" placeholder="A new bike" />}
      </form.AppField>
      <form.AppField name="target">
        {(field) => (
          <field.NumberField
            label="Target in points"
            icon="star"
            hint={hint}
            quickPicks={COMMON_TARGETS}
          />
        )}
      </form.AppField>
    </Editor>
  );
}
