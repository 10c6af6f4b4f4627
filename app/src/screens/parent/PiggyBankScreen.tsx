import { BADGES, type Child, goalOf, isGoalReached } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { Medal } from '@/components/badges/Medal';
import { Button, EmptyState, IconCircle, ListCard, ListRow, Screen } from '@/components/common';
import { ChildGone } from '@/components/editor/Gone';
import { Deposit } from '@/components/rewards/Deposit';
import { Wallet } from '@/components/rewards/Wallet';
import { LOOKS } from '@/constants/looks';
import { useChild, useFamily } from '@/hooks/useFamily';
import { buyGoal, clearGoal, usePiggyBank } from '@/hooks/useRewards';
import { refresh } from '@/stores/family';
import { useParams } from '@/stores/navigation';

export function PiggyBankScreen() {
  const { childId } = useParams<'PiggyBank'>();
  const child = useChild(childId);
  if (!child) return <ChildGone title="Piggy bank" />;
  return (
    <Screen title="Piggy bank" subtitle={child.name} onRefresh={refresh}>
      <Goal child={child} />
      <FirstGoalBadge childId={child.id} />
    </Screen>
  );
}

function Goal({ child }: { child: Child }) {
  const navigation = useNavigation();
  const bank = usePiggyBank(child.id);
  const goal = goalOf(bank);
  const openEditor = () => navigation.navigate('GoalEditor', { childId: child.id });
  if (!goal) {
    return (
      <EmptyState
        {...LOOKS.piggyBank}
        title="No savings goal yet"
        text={`Choose something big with ${child.name}, who can then put points aside for it.`}
        action={{ label: 'Set a goal', edits: true, onPress: openEditor }}
      />
    );
  }
  return (
    <>
      <Wallet child={child} caption="Points to spend">
        {isGoalReached(bank) ? (
          <Button
            label="Mark as bought"
            edits
            icon="bag-check"
            size="small"
            onPress={() => void buyGoal(child, goal)}
          />
        ) : (
          <Deposit child={child} bank={bank} />
        )}
      </Wallet>
      <ListCard>
        <ListRow
          title="Change goal"
          edits
          leading={<IconCircle icon="pencil" tone="info" />}
          onPress={openEditor}
        />
        <ListRow
          title="Clear goal"
          edits
          titleTone="danger"
          subtitle="Saved points can be spent again."
          leading={<IconCircle icon="trash" tone="danger" />}
          chevron={false}
          onPress={() => void clearGoal(child, goal, bank.saved)}
        />
      </ListCard>
    </>
  );
}

function FirstGoalBadge({ childId }: { childId: string }) {
  const earned = useFamily(({ badges }) =>
    badges.some((badge) => badge.childId === childId && badge.type === 'first_goal'),
  );
  const { name, howToEarn } = BADGES.first_goal;
  return (
    <ListCard>
      <ListRow
        title={`${name} badge`}
        subtitle={earned ? 'Earned' : `${howToEarn} to earn it.`}
        leading={<Medal type="first_goal" size={40} locked={!earned} />}
      />
    </ListCard>
  );
}
