import {
  canUndo,
  isNotDone,
  LIMITS,
  memberName,
  plural,
  quoted,
  type TaskInstance,
} from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { hasCode, messageOf } from '@/api/errors';
import { currentFamily, currentTime, edit } from '@/stores/family';
import { choose, confirm } from '@/stores/sheetStore';
import { celebrate, toast } from '@/stores/toastStore';
import { pointsIn } from '@/utils/work';

/** Resolves to whether the decision was taken. Somebody else being first is news, not a fault. */
export async function decide(action: () => Promise<void>): Promise<boolean> {
  try {
    await action();
    return true;
  } catch (error) {
    const tone = hasCode(error, 'already_approved') ? 'info' : 'danger';
    toast({ message: messageOf(error), tone });
    return false;
  }
}

const offerUndo = (message: string, undo: () => Promise<unknown>): void =>
  toast({ message, action: { label: 'Undo', onPress: () => void undo() } });

function childNameOf({ childId }: TaskInstance): string {
  const family = currentFamily();
  return family ? memberName(family, childId) : '';
}

const pointsFor = (instance: TaskInstance) =>
  `${plural(instance.points, 'point')} for ${childNameOf(instance)}`;

const queueUndo = ({ id, decisionId }: Pick<TaskInstance, 'id' | 'decisionId'>) =>
  edit('undoInstance', { id, body: { decisionId: decisionId ?? undefined } });

const undoDecision = ({ id, title }: TaskInstance, decisionId: string | null) =>
  decide(async () => {
    await queueUndo({ id, decisionId });
    toast({ message: `Undone: ${quoted(title)}`, tone: 'info' });
  });

/** Approves the attempt that `instance` shows, never a later one. */
export const approveWork = (instance: TaskInstance, praise?: string | null) =>
  decide(async () => {
    const body = { attempt: instance.attempts.length, note: praise || undefined };
    const decisionId = await edit('approveInstance', { id: instance.id, body });
    celebrate();
    offerUndo(`Approved: ${pointsFor(instance)}`, () => undoDecision(instance, decisionId));
  });

export const markDone = (instance: TaskInstance) =>
  decide(async () => {
    const decisionId = await edit('tickInstance', { id: instance.id, body: {} });
    offerUndo(`Marked done: ${pointsFor(instance)}`, () => undoDecision(instance, decisionId));
  });

export const excuseWork = (instance: TaskInstance) =>
  decide(async () => {
    const decisionId = await edit('excuseInstance', { id: instance.id });
    offerUndo(`Excused: ${quoted(instance.title)}`, () => undoDecision(instance, decisionId));
  });

/** Undoes what these batches approved, leaving alone whatever somebody else decided first. */
async function undoBatches(decisionIds: string[]): Promise<void> {
  const approved = (currentFamily()?.instances ?? []).filter(
    ({ decisionId }) => decisionId !== null && decisionIds.includes(decisionId),
  );
  const failures: unknown[] = [];
  for (const instance of approved) {
    await queueUndo(instance).catch((error: unknown) => failures.push(error));
  }
  const undone = `Undone: ${plural(approved.length - failures.length, 'approval')}`;
  if (failures.length === 0) return toast({ message: undone, tone: 'info' });
  const message = `${undone}, but not ${failures.length}. ${messageOf(failures[0])}`;
  toast({ message, tone: 'danger' });
}

/** Approves exactly the attempts that `work` shows, in as many batches as that takes. */
export const approveAll = (work: readonly TaskInstance[]) =>
  decide(async () => {
    const items = work.map(({ id, attempts }) => ({ id, attempt: attempts.length }));
    const decisionIds: string[] = [];
    for (let start = 0; start < items.length; start += LIMITS.batchItems) {
      const body = { items: items.slice(start, start + LIMITS.batchItems) };
      decisionIds.push(await edit('approveInstances', { body }));
    }
    celebrate();
    const message = `Approved ${plural(work.length, 'task')}: ${plural(pointsIn(work), 'point')}`;
    offerUndo(message, () => undoBatches(decisionIds));
  });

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
