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
import { formatDay } from '@/utils/dates';
import { dotted } from '@/utils/text';
import { pointsIn } from '@/utils/work';
import { useUnlessLocked } from './useLockable';

/** Resolves to whether the decision was taken. Somebody else being first is news, not a fault. */
export async function decide(action: () => Promise<void>): Promise<boolean> {
  try {
    await action();
    return true;
  } catch (error) {
    const tone = hasCode(error, 'already_approved') ? 'info' : 'danger';
    toast({ message: messageOf(error), tone }, true);
    return false;
  }
}

const offerUndo = (message: string, about: string[], undo: () => Promise<unknown>): void =>
  toast({ message, about, action: { label: 'Undo', onPress: () => void undo() } });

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
    const about = [await queueUndo({ id, decisionId })];
    toast({ message: `Undone: ${quoted(title)}`, tone: 'info', about });
  });

/** Approves the attempt that `instance` shows, never a later one. */
export const approveWork = (instance: TaskInstance, praise?: string | null) =>
  decide(async () => {
    const body = { attempt: instance.attempts.length, note: praise || undefined };
    const decisionId = await edit('approveInstance', { id: instance.id, body });
    celebrate();
    offerUndo(`Approved: ${pointsFor(instance)}`, [decisionId], () =>
      undoDecision(instance, decisionId),
    );
  });

export const markDone = (instance: TaskInstance) =>
  decide(async () => {
    const decisionId = await edit('tickInstance', { id: instance.id, body: {} });
    offerUndo(`Marked done: ${pointsFor(instance)}`, [decisionId], () =>
      undoDecision(instance, decisionId),
    );
  });

export const excuseWork = (instance: TaskInstance) =>
  decide(async () => {
    const decisionId = await edit('excuseInstance', { id: instance.id });
    offerUndo(`Excused: ${quoted(instance.title)}`, [decisionId], () =>
      undoDecision(instance, decisionId),
    );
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
    offerUndo(message, decisionIds, () => undoBatches(decisionIds));
  });

/** "Mia · Mon 4 Jan", since a title alone is the same on every day and for every child. */
const whoseAndWhen = (instance: TaskInstance) =>
  dotted(childNameOf(instance), formatDay(instance.date, currentFamily()?.today));

/** Whether its attempts hold more than its row shows. */
const hasMoreToRead = ({ attempts, status }: TaskInstance): boolean =>
  attempts.length > (status === 'approved' ? 1 : 0) ||
  attempts.some(({ note, comment }) => note ?? comment);

async function settle(instance: TaskInstance, read: () => void) {
  const reading = { value: read, label: 'See earlier attempts', icon: 'chatbubbles' } as const;
  const choice = await choose<(instance: TaskInstance) => unknown>({
    title: instance.title,
    message: whoseAndWhen(instance),
    options: [
      {
        value: markDone,
        label: 'Mark done',
        hint: `${childNameOf(instance)} gets ${plural(instance.points, 'point')}`,
        icon: 'checkmark-circle',
      },
      {
        value: excuseWork,
        label: 'Excuse',
        hint: 'No points, and the streak is safe',
        icon: 'remove-circle',
      },
      ...(hasMoreToRead(instance) ? [reading] : []),
    ],
  });
  await choice?.(instance);
}

export const undoLabel = ({ status }: TaskInstance): string =>
  status === 'approved' ? 'Undo approval' : 'Undo excuse';

export async function askToUndo(instance: TaskInstance) {
  const childName = childNameOf(instance);
  const effect =
    instance.status === 'approved'
      ? `Undoing the approval takes ${plural(instance.points, 'point')} back from ${childName}.`
      : `Undoing the excuse puts this back on ${childName}’s list.`;
  const sure = await confirm({
    title: instance.title,
    message: `${whoseAndWhen(instance)}\n${effect}`,
    confirmLabel: undoLabel(instance),
  });
  if (sure) await undoDecision(instance, instance.decisionId);
}

/** What a caregiver's tap on a task does: settle it, show what was written, or undo its decision. */
export function useInstanceActions(): (instance: TaskInstance) => void {
  const navigation = useNavigation();
  const offerToSettle = useUnlessLocked(settle);
  const offerToUndo = useUnlessLocked(askToUndo);
  return (instance) => {
    const read = () => navigation.navigate('Approve', { instanceId: instance.id });
    if (isNotDone(instance)) offerToSettle(instance, read);
    else if (canUndo(instance, currentTime()) && !hasMoreToRead(instance)) offerToUndo(instance);
    else read();
  };
}
