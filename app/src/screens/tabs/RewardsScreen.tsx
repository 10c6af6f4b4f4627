import { type ChildRequest, isUndecided, memberName, type Reward } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import {
  Button,
  Card,
  EmptyState,
  Fab,
  IconButton,
  ListCard,
  Screen,
  Section,
} from '@/components/common';
import { PagedList } from '@/components/common/PagedList';
import { ChildSwitcher } from '@/components/family/ChildSwitcher';
import { RequestRow } from '@/components/rewards/RequestRow';
import { RewardRow } from '@/components/rewards/RewardRow';
import { Wallet } from '@/components/rewards/Wallet';
import { LOOKS } from '@/constants/looks';
import { useFamily, useSelectedChild } from '@/hooks/useFamily';
import {
  declineProposal,
  declineRedemption,
  handOver,
  isRedemption,
  newestFirst,
  titleOf,
  useRewards,
} from '@/hooks/useRewards';
import { refresh } from '@/stores/family';

const FIRST_ROWS = 3;

function WaitingRequest({ request }: { request: ChildRequest }) {
  const navigation = useNavigation();
  const childName = useFamily((family) => memberName(family, request.childId));
  const about = `${titleOf(request)} for ${childName}`;
  const { label, agree, decline } = isRedemption(request)
    ? {
        label: 'Mark handed over',
        agree: () => handOver(request),
        decline: () => declineRedemption(request, childName),
      }
    : {
        label: 'Accept',
        agree: () => navigation.navigate('RewardEditor', { proposalId: request.id }),
        decline: () => declineProposal(request, childName),
      };
  return (
    <View>
      <RequestRow request={request} hideStatus />
      <View className="flex-row gap-2 px-4 pb-3">
        <Button
          label="Decline"
          edits
          aria-label={`Decline: ${about}`}
          size="small"
          variant="secondary"
          tone="neutral"
          onPress={() => void decline()}
        />
        <Button
          label={label}
          edits
          aria-label={`${label}: ${about}`}
          size="small"
          className="flex-1"
          onPress={() => void agree()}
        />
      </View>
    </View>
  );
}

interface WaitingRequestsProps {
  title: string;
  list: 'redemptions' | 'proposals';
}

/** What every child waits for an answer to, longest wait first. Nothing while nobody waits. */
function WaitingRequests({ title, list }: WaitingRequestsProps) {
  const waiting = useFamily((family) =>
    newestFirst<ChildRequest>(family[list]).filter(isUndecided).reverse(),
  );
  const [rows, setRows] = useState(FIRST_ROWS);
  if (waiting.length === 0) return null;
  return (
    <Section title={title} count={waiting.length} countTone="points">
      <ListCard>
        {waiting.slice(0, rows).map((request) => (
          <WaitingRequest key={request.id} request={request} />
        ))}
      </ListCard>
      {waiting.length > rows && (
        <Button label="Show more" variant="ghost" onPress={() => setRows(rows * 3)} />
      )}
    </Section>
  );
}

export function RewardsScreen() {
  const navigation = useNavigation();
  const child = useSelectedChild();
  const rewards = useRewards();
  const add = () => navigation.navigate('RewardEditor');
  const open = useCallback(
    ({ id }: Reward) => navigation.navigate('RewardEditor', { rewardId: id }),
    [navigation],
  );

  return (
    <Screen
      title="Rewards"
      scroll={false}
      actions={
        <IconButton
          icon="time-outline"
          label="Reward history"
          onPress={() => navigation.navigate('RewardHistory')}
        />
      }
      fab={<Fab label="Add reward" onPress={add} />}
    >
      <PagedList
        header={
          <>
            <WaitingRequests title="Requests" list="redemptions" />
            <WaitingRequests title="Proposals" list="proposals" />
            <ChildSwitcher />
            {child && (
              <Wallet
                child={child}
                caption={`${child.name}’s points to spend`}
                onOpen={() => navigation.navigate('PiggyBank', { childId: child.id })}
              />
            )}
            <Section title="Store" count={rewards.length} />
          </>
        }
        items={rewards}
        keyOf={({ id }) => id}
        renderItem={(reward) => <RewardRow reward={reward} child={child} onEdit={open} />}
        empty={
          <Card>
            <EmptyState
              compact
              {...LOOKS.reward}
              title="The store is empty"
              text="Add something worth earning, such as a film night or an ice cream."
              action={{ label: 'Add the first reward', edits: true, onPress: add }}
            />
          </Card>
        }
        onRefresh={refresh}
      />
    </Screen>
  );
}
