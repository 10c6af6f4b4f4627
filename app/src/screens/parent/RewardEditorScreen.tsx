import {
  isUndecided,
  LIMITS,
  memberName,
  patchBetween,
  type Proposal,
  quoted,
  type Reward,
  type RewardInput,
  rewardInput,
  shortened,
} from '@chores/core';
import { Banner } from '@/components/common';
import { Deleted, DeletedMeanwhile, Editor } from '@/components/editor/Editor';
import { useSchemaForm } from '@/components/form/Form';
import { useFormDirty, useLeaveGuard, useOpened } from '@/hooks/useEditing';
import { useFamily } from '@/hooks/useFamily';
import { deleteReward } from '@/hooks/useRewards';
import { amend, edit } from '@/stores/family';
import { useParams } from '@/stores/navigation';
import { reportDone } from '@/stores/toastStore';

const COMMON_COSTS = [10, 25, 50, 100];

async function save(input: RewardInput, opened?: Reward, idea?: Proposal) {
  const proposalId = idea && isUndecided(idea) ? idea.id : undefined;
  if (!opened) return edit('createReward', { body: { ...input, proposalId } });
  const body = patchBetween(opened, input);
  if (body) return amend('updateReward', { id: opened.id, body });
}

export function RewardEditorScreen() {
  const { rewardId, proposalId } = useParams<'RewardEditor'>() ?? {};
  const stored = useFamily(({ rewards }) => rewards.find(({ id }) => id === rewardId));
  const reward = useOpened(stored);
  const idea = useFamily(({ proposals }) => proposals.find(({ id }) => id === proposalId));
  if (rewardId && !reward) return <Deleted what="reward" />;
  return <RewardForm key={idea?.id} opened={reward} stored={stored} idea={idea} />;
}

function IdeaNote({ idea }: { idea: Proposal }) {
  const [child, decider] = useFamily((family) =>
    [idea.childId, idea.decidedBy].map((id) => memberName(family, id)),
  );
  const text = isUndecided(idea)
    ? 'Saving accepts it and puts it in the store.'
    : `${decider} has ${idea.status} it already. Saving only adds a reward.`;
  return <Banner icon="bulb" title={`${child}’s idea: ${quoted(idea.text)}`} text={text} />;
}

interface RewardFormProps {
  opened?: Reward;
  /** As it is now, unless it has been deleted. */
  stored?: Reward;
  idea?: Proposal;
}

function RewardForm({ opened, stored, idea }: RewardFormProps) {
  const form = useSchemaForm({
    schema: rewardInput,
    defaultValues: {
      name: opened?.name ?? shortened(idea?.text ?? '', LIMITS.rewardName),
      cost: opened?.cost ?? null,
      stock: opened?.stock ?? null,
    },
    onSubmit: async (input) => {
      const saved = await save(input, stored && opened, idea);
      reportDone(saved, `${quoted(input.name)} ${stored ? 'saved' : 'is in the store'}`);
      leave();
    },
  });
  const leave = useLeaveGuard(useFormDirty(form));
  const remove = stored && {
    label: 'Delete reward',
    onPress: () => void deleteReward(stored).then((deleted) => deleted && leave()),
  };

  return (
    <Editor title={opened ? 'Edit reward' : 'New reward'} form={form} remove={remove}>
      {opened && !stored && <DeletedMeanwhile what="reward" />}
      {idea && <IdeaNote idea={idea} />}
      <form.AppField name="name">
        {(field) => <field.TextField label="Name" placeholder="Film night" />}
      </form.AppField>
      <form.AppField name="cost">
        {(field) => (
          <field.NumberField label="Cost in points" icon="star" quickPicks={COMMON_COSTS} />
        )}
      </form.AppField>
      <form.AppField name="stock">
        {(field) => (
          <field.NumberField
            label="Stock"
            icon="cube"
            placeholder="Unlimited"
            hint="How many are left. Leave it empty for no limit."
          />
        )}
      </form.AppField>
    </Editor>
  );
}
