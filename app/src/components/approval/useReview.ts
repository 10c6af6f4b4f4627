import { approveInput, type TaskInstance } from '@chores/core';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFormDirty, useLeaveGuard, useSchemaForm } from '@/components/form';
import { useFamily } from '@/hooks/data';
import { approveWork } from './decisions';
import { queueAfter } from './waiting';

const NO_PRAISE = { note: '' };

/** The review of one instance: the attempt on show, the praise for it, and the way on. */
export function useReview(instance: TaskInstance) {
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
