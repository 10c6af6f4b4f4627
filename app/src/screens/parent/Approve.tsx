import type { Child, TaskInstance } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { EarlierAttempts, Outcome } from '@/components/approval/Outcome';
import { PraiseField } from '@/components/approval/PraiseField';
import { RejectSheet } from '@/components/approval/RejectSheet';
import { useReview } from '@/components/approval/useReview';
import { WorkCard } from '@/components/approval/WorkCard';
import { useChild } from '@/components/chores/useChild';
import { Banner, Button, EmptyState, Pill, Screen, TapGuard } from '@/components/common';
import { useFamily } from '@/hooks/data';
import { useParams } from '@/navigation/params';

const TITLE = 'Review task';

function NothingToReview() {
  const navigation = useNavigation();
  return (
    <Screen title={TITLE}>
      <EmptyState
        icon="checkmark-done"
        title="Nothing to review"
        text="This task has not been ticked, or is no longer here."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}

function Review({ instance, child }: { instance: TaskInstance; child: Child }) {
  const { attempt, waiting, form, hasPraise, othersWaiting, goOn, showLatest } =
    useReview(instance);
  const [rejecting, setRejecting] = useState(false);
  if (!attempt) return <NothingToReview />;

  const decisions = (
    <View className="flex-row gap-3">
      <Button
        label="Reject"
        edits
        variant="secondary"
        tone="danger"
        className="flex-1"
        onPress={() => setRejecting(true)}
      />
      <form.AppForm>
        <form.SubmitButton label="Approve" edits className="flex-1" />
      </form.AppForm>
    </View>
  );
  const canSkip = waiting && othersWaiting > 0;

  return (
    <Screen
      title={TITLE}
      subtitle={othersWaiting > 0 ? `${othersWaiting} more waiting` : undefined}
      actions={canSkip && <Pill label="Skip" tone="neutral" disabled={hasPraise} onPress={goOn} />}
      top={!waiting && <Outcome attempt={attempt} />}
      footer={
        waiting ? decisions : <Button label={othersWaiting ? 'Next task' : 'Done'} onPress={goOn} />
      }
    >
      {instance.attempts.length > attempt.number && (
        <Banner
          text="This has been ticked again since."
          action={{ label: 'Show latest', onPress: showLatest }}
        />
      )}
      <WorkCard instance={instance} attempt={attempt} child={child} />
      <PraiseField form={form} attempt={attempt} childName={child.name} />
      <EarlierAttempts
        attempts={instance.attempts.slice(0, attempt.number - 1)}
        childName={child.name}
      />
      <RejectSheet
        instance={instance}
        attempt={attempt.number}
        childName={child.name}
        visible={rejecting && waiting}
        onClose={() => setRejecting(false)}
        onRejected={goOn}
      />
    </Screen>
  );
}

export default function Approve() {
  const { instanceId } = useParams<'Approve'>();
  const instance = useFamily(({ instances }) => instances.find(({ id }) => id === instanceId));
  const child = useChild(instance?.childId);
  if (!child || !instance?.attempts.length) return <NothingToReview />;
  return (
    <TapGuard showing={instance.id} className="flex-1">
      <Review key={instance.id} instance={instance} child={child} />
    </TapGuard>
  );
}
