import {
  alertId,
  type InstanceChange,
  type Moment,
  needsReplanning,
  planTask,
  pointsMovedBy,
  type Snapshot,
  type Task,
  type TaskInstance,
} from '@chores/core';
import { draftChild, movePoints, updateProgress } from './points';
import { plain, put, removeWhere } from './records';

/** Stores changed instances, with the points, counts, streaks, badges and alerts that follow. */
export function applyInstanceChanges(draft: Snapshot, changes: InstanceChange[], moment: Moment) {
  if (changes.length === 0) return;
  const instances = new Map(plain(draft.instances).map((one) => [one.id, one]));
  const childIds = new Set<string>();
  const decidedAlerts = new Set<string>();

  for (const change of changes) {
    const { before, after } = change;
    if (after) instances.set(after.id, after);
    else if (before) instances.delete(before.id);
    for (const one of [before, after]) if (one) childIds.add(one.childId);
    if (before?.status === 'done_pending') decidedAlerts.add(alertId('approval', before.id));

    const move = pointsMovedBy(change);
    if (move) {
      movePoints(draft, move, moment);
      draftChild(draft, move.childId).approvedCount += Math.sign(move.delta);
    }
  }

  draft.instances = [...instances.values()];
  removeWhere(draft.alerts, ({ id }) => decidedAlerts.has(id));
  for (const childId of childIds) updateProgress(draft, childId, moment);
}

/** Brings the instances of these tasks in line with them, from `moment.today` on. */
export function replan(draft: Snapshot, tasks: readonly Task[], moment: Moment): void {
  const byTask = new Map(tasks.map(({ id }): [string, TaskInstance[]] => [id, []]));
  for (const one of plain(draft.instances)) byTask.get(one.taskId)?.push(one);
  const daysOff = plain(draft.daysOff);

  // A child's device has no other child's work, so it cannot tell who was given a one-time turn.
  const { id, role } = draft.me;
  const changes = tasks.flatMap((task) => {
    if (role === 'child' && task.takeTurns && task.type === 'once') return [];
    const { nextChildId, changes } = planTask(task, byTask.get(task.id) ?? [], daysOff, moment);
    if (nextChildId !== task.nextChildId) put(draft.tasks, { ...task, nextChildId });
    return changes.filter(({ after }) => role !== 'child' || !after || after.childId === id);
  });
  applyInstanceChanges(draft, changes, moment);
}

/** Applies ticks and decisions, then replans the tasks that they may have put out of line. */
export function changeStatuses(draft: Snapshot, changes: InstanceChange[], moment: Moment): void {
  applyInstanceChanges(draft, changes, moment);
  const taskIds = new Set(
    changes.flatMap(({ after }) => (after && needsReplanning(after) ? [after.taskId] : [])),
  );
  const tasks = plain(draft.tasks).filter(({ id }) => taskIds.has(id));
  replan(draft, tasks, moment);

  // A deleted task is not in the view, and work of its that is reopened goes as its other work did.
  const orphans = changes.flatMap(({ after }) =>
    after?.status === 'open' &&
    after.date >= moment.today &&
    !tasks.some(({ id }) => id === after.taskId)
      ? [{ before: after, after: null }]
      : [],
  );
  applyInstanceChanges(draft, orphans, moment);
}
