import {
  approveInput,
  type Attempt,
  canUndo,
  type Child,
  quoted,
  type TaskInstance,
} from '@chores/core';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { RejectSheet } from '@/components/approval/RejectSheet';
import { EarlierAttempts, Outcome, WorkCard } from '@/components/approval/WorkCard';
import { Banner, Button, EmptyState, Pill, Screen } from '@/components/common';
import { type SchemaForm, useFormValues, useSchemaForm } from '@/components/form/Form';
import { QuickPhrases } from '@/components/form/QuickPhrases';
import { approveWork, askToUndo, undoLabel } from '@/hooks/useDecisions';
import { useFormDirty, useLeaveGuard } from '@/hooks/useEditing';
import { useChild, useFamily } from '@/hooks/useFamily';
import { queueAfter } from '@/hooks/useQueue';
import { currentTime } from '@/stores/family';
import { useParams } from '@/stores/navigation';

const NO_PRAISE = { note: '' };

/** The review of one instance: the attempt on show, the praise for it, and the way on. */
function useReview(instance: TaskInstance) {
  const navigation = useNavigation();
  const others = useFamily((family) => queueAfter(family, instance));
  // The attempt stays the one that was opened, so that a tap never judges an unseen redo.
  const [number, setNumber] = useState(instance.attempts.length);
  const attempt = instance.attempts[number - 1];
  const waiting = attempt?.outcome === 'waiting';

  const form = useSchemaForm({
    schema: approveInput,
    defaultValues: NO_PRAISE,
    onSubmit: async ({ note }) => {
      if (await approveWork(instance, note)) goOn();
    },
  });
  const hasPraise = useFormDirty(form);
  const leave = useLeaveGuard(hasPraise && waiting);

  function goOn(): void {
    const [instanceId] = others;
    leave(() =>
      navigation.dispatch(
        instanceId ? CommonActions.setParams({ instanceId }) : CommonActions.goBack(),
      ),
    );
  }

  return {
    attempt,
    waiting,
    form,
    hasPraise,
    othersWaiting: others.length,
    goOn,
    showLatest: () => setNumber(instance.attempts.length),
  };
}

const PRAISE = ['Well done!', 'Thank you!', 'So proud of you!', 'Great effort!'];

interface PraiseFieldProps {
  form: SchemaForm<{ note: string }>;
  attempt: Attempt;
  childName: string;
}

/** A few words to go with an approval. They stay in sight if somebody else decides first. */
function PraiseField({ form, attempt, childName }: PraiseFieldProps) {
  const { note } = useFormValues(form);
  if (attempt.outcome !== 'waiting') {
    const unsent = note.trim() !== '' && note.trim() !== attempt.comment;
    return unsent && <Banner tone="neutral" title="Your praise was not sent" text={quoted(note)} />;
  }
  return (
    <form.AppField name="note">
      {(field) => (
        <View className="gap-3">
          <field.TextField
            label="Praise (optional)"
            icon="heart"
            placeholder={`A few words for ${childName}`}
          />
          <QuickPhrases
            scroll
            label="Quick praise"
            phrases={PRAISE}
            text={note}
            onChange={field.handleChange}
          />
        </View>
      )}
    </form.AppField>
  );
}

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
        label="Send back"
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
      {instance.attempts.length === attempt.number && canUndo(instance, currentTime()) && (
        <Button
          label={undoLabel(instance)}
          edits
          icon="arrow-undo"
          variant="secondary"
          tone="neutral"
          onPress={() => void askToUndo(instance)}
        />
      )}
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

export function ApproveScreen() {
  const { instanceId } = useParams<'Approve'>();
  const instance = useFamily(({ instances }) => instances.find(({ id }) => id === instanceId));
  const child = useChild(instance?.childId);
  if (!child || !instance?.attempts.length) return <NothingToReview />;
  return <Review key={instance.id} instance={instance} child={child} />;
}
