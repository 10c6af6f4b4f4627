import {
  type Child,
  type ChildRequest,
  isGoalReached,
  proposalInput,
  type Reward,
  stillToSave,
} from '@chores/core';
import { useState } from 'react';
import {
  Button,
  Card,
  EmptyState,
  Screen,
  SegmentedControl,
  Sheet,
  Text,
} from '@/components/common';
import { PagedList } from '@/components/common/PagedList';
import { useSchemaForm } from '@/components/form/Form';
import { Deposit } from '@/components/rewards/Deposit';
import { RequestRow } from '@/components/rewards/RequestRow';
import { RewardRow } from '@/components/rewards/RewardRow';
import { Wallet } from '@/components/rewards/Wallet';
import { LOOKS } from '@/constants/looks';
import { useSelectedChild } from '@/hooks/useFamily';
import { useRequests } from '@/hooks/useRequests';
import { usePiggyBank, useRewards } from '@/hooks/useRewards';
import { edit, refresh } from '@/stores/family';
import { toast } from '@/stores/toastStore';

const NO_IDEA = { text: '' };

/** Lets a child propose a reward. The form outlives the sheet, so closing it keeps the words. */
function SuggestReward({ onSent }: { onSent: () => void }) {
  const [open, setOpen] = useState(false);
  const form = useSchemaForm({
    schema: proposalInput,
    defaultValues: NO_IDEA,
    onSubmit: async (body) => {
      const about = [await edit('createProposal', { body })];
      setOpen(false);
      form.reset();
      toast({ message: 'Your parents will see your idea', about });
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

const LISTS = [
  { value: 'rewards', label: 'Rewards' },
  { value: 'requests', label: 'My requests' },
] as const;

const EMPTY = {
  rewards: {
    ...LOOKS.reward,
    title: 'No rewards yet',
    text: 'Tap Suggest to send your parents an idea.',
  },
  requests: {
    icon: 'time',
    title: 'Nothing yet',
    text: 'Rewards you get and ideas you send show up here.',
  },
} as const;

function OwnWallet({ child }: { child: Child }) {
  const bank = usePiggyBank(child.id);
  return (
    <Wallet child={child} caption="Your points to spend">
      {stillToSave(bank) > 0 ? (
        <Deposit child={child} bank={bank} />
      ) : (
        <Text variant="caption">
          {isGoalReached(bank)
            ? 'Well done! Now ask a parent to buy it.'
            : 'Ask a parent to set one with you.'}
        </Text>
      )}
    </Wallet>
  );
}

export function StoreScreen() {
  const child = useSelectedChild();
  const [shown, setShown] = useState<keyof typeof EMPTY>('rewards');
  const rewards = useRewards();
  const requests = useRequests(shown === 'requests' ? ['redemptions', 'proposals'] : []);

  return (
    <Screen
      title="Store"
      scroll={false}
      actions={<SuggestReward onSent={() => setShown('requests')} />}
    >
      <PagedList<Reward | ChildRequest>
        header={
          <>
            {child && <OwnWallet child={child} />}
            <SegmentedControl label="Show" options={LISTS} value={shown} onChange={setShown} />
          </>
        }
        {...(shown === 'requests' ? requests : { items: rewards })}
        keyOf={({ id }) => id}
        renderItem={(item) =>
          'status' in item ? (
            <RequestRow request={item} />
          ) : (
            <RewardRow reward={item} child={child} />
          )
        }
        empty={
          <Card>
            <EmptyState compact {...EMPTY[shown]} />
          </Card>
        }
        onRefresh={refresh}
      />
    </Screen>
  );
}
