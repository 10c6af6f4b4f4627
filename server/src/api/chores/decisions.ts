import {
  type Activity,
  approve,
  type ApproveInput,
  approveMany,
  type ApproveManyInput,
  excuse,
  found,
  needsReplanning,
  plural,
  quoted,
  reject,
  type RejectInput,
  type TaskInstance,
  tick,
  type TickInput,
  undo,
  type UndoInput,
} from '@chores/core';
import type { Write } from '../../write/change';
import { pushToChild } from '../alerts/raise';
import { recordActivity } from '../family/activity';
import { saveInstances } from './instances';
import { replan } from './planning';
import { findInstances, instancesToPlan } from './queries';

async function loadInstance(write: Write, id: string): Promise<TaskInstance> {
  const [instance] = await findInstances(write, [id]);
  const siblings = write.actor.role === 'child' && instance?.childId !== write.actor.id;
  return found(siblings ? null : instance, 'task');
}

function record(
  write: Write,
  before: TaskInstance,
  after: TaskInstance,
  kind: Activity['kind'],
  summary: string,
): void {
  saveInstances(write, [{ before, after }]);
  recordActivity(write, kind, summary, [after.childId]);
}

async function replanned(write: Write, instance: TaskInstance): Promise<TaskInstance> {
  if (needsReplanning(instance)) await replan(write, [instance.taskId]);
  return instance;
}

/** One push for each child, however many of their tasks were approved. */
function tellOfApproval(write: Write, approved: TaskInstance[]): void {
  for (const childId of new Set(approved.map((one) => one.childId))) {
    const own = approved.filter((one) => one.childId === childId);
    const [first] = own;
    if (!first) continue;
    const what = own.length === 1 ? quoted(first.title) : plural(own.length, 'task');
    const points = own.reduce((sum, one) => sum + one.points, 0);
    pushToChild(write, {
      kind: 'decision',
      childId,
      refId: first.id,
      title: `${write.nameOf(write.actor.id)} approved ${what}`,
      body: first.attempts.at(-1)?.comment ?? `You earned ${plural(points, 'point')}.`,
    });
  }
}

const recordApproval = (write: Write, before: TaskInstance, after: TaskInstance) =>
  record(write, before, after, 'approved', `approved ${quoted(after.title)}`);

export async function tickInstance(write: Write, id: string, input: TickInput) {
  const before = await loadInstance(write, id);
  const siblings = before.oneTime ? await instancesToPlan(write, [before.taskId]) : [];
  const after = tick(before, input, siblings, write);
  if (write.actor.role === 'child') {
    record(write, before, after, 'ticked', `finished ${quoted(after.title)}`);
  } else {
    record(write, before, after, 'approved', `marked ${quoted(after.title)} done`);
    tellOfApproval(write, [after]);
  }
  return replanned(write, after);
}

export async function approveInstance(write: Write, id: string, input: ApproveInput) {
  const before = await loadInstance(write, id);
  const after = approve(before, input, write);
  recordApproval(write, before, after);
  tellOfApproval(write, [after]);
  return after;
}

export async function approveInstances(write: Write, input: ApproveManyInput) {
  const waiting = await findInstances(
    write,
    input.items.map(({ id }) => id),
  );
  const answer = approveMany(waiting, input, write);
  for (const after of answer.approved) {
    recordApproval(
      write,
      found(
        waiting.find(({ id }) => id === after.id),
        'task',
      ),
      after,
    );
  }
  tellOfApproval(write, answer.approved);
  return answer;
}

export async function rejectInstance(write: Write, id: string, input: RejectInput) {
  const before = await loadInstance(write, id);
  const after = reject(before, input, write);
  record(write, before, after, 'rejected', `sent ${quoted(after.title)} back: ${input.reason}`);
  pushToChild(write, {
    kind: 'decision',
    childId: after.childId,
    refId: id,
    title: `${quoted(after.title)} needs another go`,
    body: input.reason,
  });
  return replanned(write, after);
}

export async function undoInstance(write: Write, id: string, input: UndoInput) {
  const before = await loadInstance(write, id);
  const after = undo(before, input, write);
  const what = before.status === 'excused' ? 'the excuse for' : 'the approval of';
  record(write, before, after, 'undone', `undid ${what} ${quoted(after.title)}`);
  return replanned(write, after);
}

export async function excuseInstance(write: Write, id: string) {
  const before = await loadInstance(write, id);
  const after = excuse(before, write);
  record(write, before, after, 'excused', `excused ${quoted(after.title)}`);
  return after;
}
