import { plural, quoted, type TaskInstance } from '@chores/core';
import { edit, hasCode, messageOf } from '@/api';
import { celebrate, toast } from '@/components/common';

/** Resolves to whether the decision was taken. Somebody else being first is news, not a fault. */
async function decide(action: () => Promise<void>): Promise<boolean> {
  try {
    await action();
    return true;
  } catch (error) {
    const tone = hasCode(error, 'already_approved') ? 'info' : 'danger';
    toast({ message: messageOf(error), tone });
    return false;
  }
}

export const undoDecision = ({ id, title }: TaskInstance, decisionId: string | null) =>
  decide(async () => {
    await edit('undoInstance', { id, body: { decisionId: decisionId ?? undefined } });
    toast({ message: `Undone: ${quoted(title)}`, tone: 'info' });
  });

function offerUndo(message: string, instance: TaskInstance, decisionId: string) {
  const onPress = () => void undoDecision(instance, decisionId);
  toast({ message, action: { label: 'Undo', onPress } });
}

const pointsFor = ({ points }: TaskInstance, childName: string) =>
  `${plural(points, 'point')} for ${childName}`;

/** Approves the attempt that `instance` shows, never a later one. */
export const approveWork = (instance: TaskInstance, childName: string) =>
  decide(async () => {
    const body = { attempt: instance.attempts.length };
    const decisionId = await edit('approveInstance', { id: instance.id, body });
    celebrate();
    offerUndo(`Approved: ${pointsFor(instance, childName)}`, instance, decisionId);
  });

export const markDone = (instance: TaskInstance, childName: string) =>
  decide(async () => {
    const decisionId = await edit('tickInstance', { id: instance.id, body: {} });
    offerUndo(`Marked done: ${pointsFor(instance, childName)}`, instance, decisionId);
  });

export const excuseWork = (instance: TaskInstance) =>
  decide(async () => {
    const decisionId = await edit('excuseInstance', { id: instance.id });
    offerUndo(`Excused: ${quoted(instance.title)}`, instance, decisionId);
  });
