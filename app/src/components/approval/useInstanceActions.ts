import { canUndo, isNotDone, plural, type TaskInstance } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { currentTime } from '@/api';
import { choose, confirm } from '@/components/common';
import { childNameOf, excuseWork, markDone, undoDecision } from './decisions';

async function settle(instance: TaskInstance, childName: string) {
  const choice = await choose({
    title: instance.title,
    options: [
      {
        value: 'done',
        label: 'Mark done',
        hint: `${childName} gets ${plural(instance.points, 'point')}`,
        icon: 'checkmark-circle',
      },
      {
        value: 'excuse',
        label: 'Excuse',
        hint: 'No points, and the streak is safe',
        icon: 'remove-circle',
      },
    ],
  });
  if (choice === 'done') await markDone(instance);
  if (choice === 'excuse') await excuseWork(instance);
}

async function askToUndo(instance: TaskInstance, childName: string) {
  const approved = instance.status === 'approved';
  const sure = await confirm({
    title: instance.title,
    message: approved
      ? `Undoing the approval takes ${plural(instance.points, 'point')} back from ${childName}.`
      : `Undoing the excuse puts this back on ${childName}’s list.`,
    confirmLabel: approved ? 'Undo approval' : 'Undo excuse',
  });
  if (sure) await undoDecision(instance, instance.decisionId);
}

/** What a caregiver's tap on a task does: settle it, review it, or undo its decision. */
export function useInstanceActions(): (instance: TaskInstance) => void {
  const navigation = useNavigation();
  return (instance) => {
    const childName = childNameOf(instance);
    if (isNotDone(instance)) void settle(instance, childName);
    else if (canUndo(instance, currentTime())) void askToUndo(instance, childName);
    else navigation.navigate('Approve', { instanceId: instance.id });
  };
}
