import { isClaimed, keptTurn, type TaskInstance } from '@chores/core';
import { tasks } from '../../db/schema';
import type { Write } from '../../write/change';
import { saveCaregiver } from '../caregivers/rows';
import { replan } from '../chores/planning';
import { instancesToPlan } from '../chores/queries';
import type { StoredTask } from '../chores/taskQueries';
import { recordActivity } from '../family/activity';
import { returnStockHeldFor } from '../rewards/store';
import { deleteChildRow, eraseAnswersAbout, eraseFromActivity, tasksOfChild } from './queries';

/** Takes the child off a task, which goes if no work is left in it. True if a turn falls free. */
function takeOffTask(write: Write, task: StoredTask, childId: string, own: TaskInstance[]) {
  const childIds = task.childIds.filter((id) => id !== childId);
  const turns = task.takeTurns ? own.filter(({ taskId }) => taskId === task.id) : [];
  const finished = task.type === 'once' && turns.some((turn) => turn.oneTime && isClaimed(turn));
  if (childIds.length === 0 || finished) {
    write.batch.delete(tasks, task.id);
    return false;
  }
  const nextChildId = keptTurn(task, { ...task, childIds });
  write.batch.upsert(tasks, { ...task, childIds, nextChildId });
  return turns.some(({ status, date }) => status === 'open' && date >= write.today);
}

function unmute(write: Write, childId: string): void {
  for (const caregiver of write.everyCaregiver) {
    const { notifications } = caregiver;
    const mutedChildIds = notifications.mutedChildIds.filter((id) => id !== childId);
    saveCaregiver(write, caregiver, { notifications: { ...notifications, mutedChildIds } });
  }
}

/** Foreign keys delete the child's own rows. The rest is where a row only mentions the child. */
export async function deleteChild(write: Write, childId: string): Promise<void> {
  const child = write.child(childId);
  const assigned = await tasksOfChild(write, childId);
  const instances = await instancesToPlan(
    write,
    assigned.map(({ id }) => id),
  );
  const own = instances.filter((instance) => instance.childId === childId);

  await returnStockHeldFor(write, childId);
  await deleteChildRow(write, childId);
  write.children = write.children.filter((other) => other !== child);
  await eraseFromActivity(write, childId);
  await eraseAnswersAbout(write, child);
  unmute(write, childId);
  const freed = assigned.filter((task) => takeOffTask(write, task, childId, own));
  await write.batch.flush(write.db);
  await replan(
    write,
    freed.map(({ id }) => id),
  );
  recordActivity(write, 'child', 'deleted a child and all of their records');
  write.revokesAccess = true;
}
