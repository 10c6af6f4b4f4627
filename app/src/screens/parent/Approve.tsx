import type { Child, TaskInstance } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { approveWork } from '@/components/approval/decisions';
import { Outcome } from '@/components/approval/Outcome';
import { RejectSheet } from '@/components/approval/RejectSheet';
import { WorkCard } from '@/components/approval/WorkCard';
import { Banner, Button, EmptyState, Screen } from '@/components/common';
import { useFamily } from '@/hooks/data';
import { useParams } from '@/navigation/params';

const TITLE = 'Review task';

function useLeave() {
  const navigation = useNavigation();
  return () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Home'));
}

function NothingToReview() {
  const leave = useLeave();
  return (
    <Screen title={TITLE}>
      <EmptyState
        icon="checkmark-done"
        title="Nothing to review"
        text="This task has not been ticked, or is no longer here."
        action={{ label: 'Go back', onPress: leave }}
      />
    </Screen>
  );
}

function Review({ instance, child }: { instance: TaskInstance; child: Child }) {
  const leave = useLeave();
  // The attempt stays the one that was opened, so that a tap never judges an unseen redo.
  const [number, setNumber] = useState(instance.attempts.length);
  const [rejecting, setRejecting] = useState(false);
  const attempt = instance.attempts[number - 1];
  if (!attempt) return <NothingToReview />;

  const approve = async () => {
    if (await approveWork(instance, child.name)) leave();
  };
  const footer =
    attempt.outcome === 'waiting' ? (
      <View className="flex-row gap-3">
        <Button
          label="Reject"
          variant="secondary"
          tone="danger"
          className="flex-1"
          onPress={() => setRejecting(true)}
        />
        <Button label="Approve" className="flex-1" onPress={() => void approve()} />
      </View>
    ) : (
      <Button label="Done" variant="secondary" onPress={leave} />
    );

  return (
    <Screen title={TITLE} footer={footer}>
      <Outcome instanceId={instance.id} attempt={attempt} />
      {instance.attempts.length > number && (
        <Banner
          text="This has been ticked again since."
          action={{ label: 'Show latest', onPress: () => setNumber(instance.attempts.length) }}
        />
      )}
      <WorkCard instance={instance} attempt={attempt} child={child} />
      <RejectSheet
        instance={instance}
        attempt={number}
        childName={child.name}
        visible={rejecting}
        onClose={() => setRejecting(false)}
        onRejected={leave}
      />
    </Screen>
  );
}

export default function Approve() {
  const { instanceId } = useParams<'Approve'>();
  const instance = useFamily(({ instances }) => instances.find(({ id }) => id === instanceId));
  const child = useFamily(({ children }) => children.find(({ id }) => id === instance?.childId));
  if (!child || !instance?.attempts.length) return <NothingToReview />;
  return <Review key={instance.id} instance={instance} child={child} />;
}
