import type { Reward } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { refresh } from '@/api';
import { Card, EmptyState, Fab, IconButton, Screen, Section } from '@/components/common';
import { PagedList } from '@/components/common/PagedList';
import { ChildSwitcher } from '@/components/family/ChildSwitcher';
import { RewardRow } from '@/components/rewards/RewardRow';
import { useRewards } from '@/components/rewards/selectors';
import { WaitingRequests } from '@/components/rewards/WaitingRequests';
import { Wallet } from '@/components/rewards/Wallet';
import { LOOKS } from '@/constants/looks';
import { useSelectedChild } from '@/hooks/data';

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
            <WaitingRequests title="Redemptions" list="redemptions" />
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
              action={{ label: 'Add the first reward', onPress: add }}
            />
          </Card>
        }
        onRefresh={refresh}
      />
    </Screen>
  );
}
