import {
  type Child,
  type ChildRequest,
  isGoalReached,
  type Reward,
  stillToSave,
} from '@chores/core';
import { useState } from 'react';
import { refresh } from '@/api';
import { Card, EmptyState, Screen, SegmentedControl, Text } from '@/components/common';
import { PagedList } from '@/components/common/PagedList';
import { Deposit } from '@/components/rewards/Deposit';
import { RequestRow } from '@/components/rewards/RequestRow';
import { RewardRow } from '@/components/rewards/RewardRow';
import { allRequests, useRewards } from '@/components/rewards/selectors';
import { SuggestReward } from '@/components/rewards/SuggestReward';
import { usePiggyBank, Wallet } from '@/components/rewards/Wallet';
import { LOOKS } from '@/constants/looks';
import { useFamily, useSelectedChild } from '@/hooks/data';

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
  const lists = { rewards: useRewards(), requests: useFamily(allRequests) };
  const [shown, setShown] = useState<keyof typeof lists>('rewards');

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
        items={lists[shown]}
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
