import { command } from '../change/command';
import type { Draft } from '../change/draft';
import { cameAfter } from '../change/moment';
import { defineEndpoints } from '../common/endpoint';
import { done, pageOf } from '../common/fields';
import { LIMITS } from '../common/limits';
import { applyPatch, patchBetween } from '../common/patch';
import { assertRoom, conflict, found, parseInput, refused } from '../common/refusal';
import { quoted } from '../common/text';
import { record } from '../family/activity';
import type { Snapshot } from '../sync/snapshot';
import { DAY_MS, plusMs } from '../time/dates';
import { planTask, taskAsOf } from './planning';
import {
  pastTask,
  pastTasksQuery,
  type StoredTask,
  type Task,
  task,
  type TaskFields,
  taskFields,
  taskInput,
  type TaskPatch,
  taskPatch,
} from './schemas';
import { isPast } from './work';

const MOST_VERSIONS_KEPT = 100;

const fieldsOf = (one: TaskFields) =>
  Object.fromEntries(taskFields.keyof().options.map((name) => [name, one[name]])) as TaskFields;

/** A one-time task that is finished or past takes no room. */
function takesRoom(one: StoredTask, today: string): boolean {
  if (one.archived || isPast(one, today)) return false;
  const done = (childId: string) => one.doneBy.includes(childId);
  const finished = one.takeTurns ? one.childIds.some(done) : one.childIds.every(done);
  return !(one.type === 'once' && one.active && finished);
}

/** A family that is past a limit keeps what it has, so only an edit that takes more is refused. */
function assertRoomFor(family: Draft, before: Task | null, after: Task): void {
  const load = (one: Task | null) =>
    one && takesRoom(one, family.today) ? one.childIds.length : 0;
  if (load(after) <= load(before)) return;
  const others = family.tasks.where((one) => one.id !== after.id && takesRoom(one, family.today));
  if (load(before) === 0) assertRoom(others.length, LIMITS.activeTasks, 'active tasks');
  const assignments = others.reduce((sum, one) => sum + one.childIds.length, load(after) - 1);
  assertRoom(assignments, LIMITS.assignments, 'assignments of tasks to children');
}

function checked(family: Draft, before: Task | null, given: Task): Task {
  const once = given.type === 'once';
  const after = {
    ...given,
    dueDate: once ? given.dueDate : null,
    weekdays: once ? [] : given.weekdays,
  };
  for (const childId of after.childIds) family.child(childId);
  if (after.dueDate !== before?.dueDate && isPast(after, family.moment.day)) {
    throw refused('past_due_date', 'That date has passed. Choose today or later.', 'dueDate');
  }
  assertRoomFor(family, before, after);
  return after;
}

/**
 * Turns on a one-time task are something that only one edit can ask for. Where two edits would
 * merge into that, the task is one-time for all of its children.
 */
function merged(before: Task, patch: TaskPatch): Task {
  const after = applyPatch(before, patch);
  const oneTurn = ({ type, takeTurns }: Task) => type === 'once' && takeTurns;
  const named = (field: keyof TaskFields) => field in patch || field in (patch.was ?? {});
  if (!patch.was || !oneTurn(after) || oneTurn(before) || (named('type') && named('takeTurns'))) {
    return after;
  }
  if (named('type')) return { ...after, takeTurns: false };
  throw conflict(
    'task_changed',
    'This has been made a one-time task, so there are no turns to take.',
  );
}

/** Saves an edit with what the task was before it, so that a tick from before can still be judged. */
function revise(family: Draft, before: StoredTask, edited: StoredTask): StoredTask {
  const { moment } = family;
  const { was: _was, ...changed } = patchBetween(fieldsOf(before), fieldsOf(edited)) ?? {};
  const { type, dueDate, weekdays } = edited;
  const rescheduled = 'type' in changed || 'dueDate' in changed || 'weekdays' in changed;
  const oldest = plusMs(moment.arrivedAt, -(LIMITS.daysBack + 1) * DAY_MS);
  const versions = (before.earlier ?? []).filter(({ until }) => until > oldest);
  const earlier = [
    ...versions.filter(({ until }) => until <= moment.now),
    { ...fieldsOf(taskAsOf(before, moment)), until: moment.now },
    ...versions
      .filter(({ until }) => cameAfter(until, moment))
      .map((one) => ({ ...one, ...changed, ...(rescheduled && { type, dueDate, weekdays }) })),
  ].slice(-MOST_VERSIONS_KEPT);
  const stamp = { editedBy: moment.actor?.id ?? null, editedAt: moment.now };
  return planTask(family, before, { ...edited, ...stamp, earlier });
}

function taskIn(family: Draft, id: string): StoredTask {
  const stored = family.tasks.get(id);
  return found(stored?.archived ? null : stored, 'task');
}

/** Past a page of them, old one-time tasks are not in the view, so the server alone can judge. */
export const mayBeOutOfView = (view: Snapshot): boolean =>
  view.tasks.filter(({ type }) => type === 'once').length >= LIMITS.pageSize;

function titleOf(view: Snapshot, id: string): string {
  const known = view.tasks.find((one) => one.id === id);
  return known ? quoted(known.title) : 'a task';
}

const isOutOfView = ({ id }: { id: string }, view: Snapshot) =>
  mayBeOutOfView(view) && !view.tasks.some((one) => one.id === id);

export const taskEndpoints = defineEndpoints({
  listPastTasks: {
    method: 'GET',
    path: '/tasks/past',
    summary: 'One-time tasks whose date has passed, the last due first',
    needs: 'edit',
    query: pastTasksQuery,
    response: pageOf(pastTask),
  },
});

export const taskCommands = {
  createTask: command(
    {
      method: 'POST',
      path: '/tasks',
      summary: 'Create a task',
      needs: 'edit',
      body: taskInput,
      response: task,
    },
    {
      reads: () => ({ plans: [], lists: ['tasks'] }),
      apply(family, { body }, moment) {
        const created = checked(family, null, {
          ...body,
          id: body.id ?? moment.id,
          familyId: family.details.id,
          nextChildId: null,
          passedOver: [],
          doneBy: [],
          createdBy: moment.actor.id,
          createdAt: moment.now,
          editedBy: null,
          editedAt: null,
        });
        record(family, { kind: 'task_added', title: created.title }, created.childIds);
        return planTask(family, null, family.tasks.add(created));
      },
      label: ({ body }) => `Add ${quoted(body.title)}`,
    },
  ),

  updateTask: command(
    {
      method: 'PATCH',
      path: '/tasks/:id',
      summary: 'Change, pause or resume a task',
      needs: 'edit',
      body: taskPatch,
      response: task,
    },
    {
      reads: ({ id }) => ({ plans: [id], lists: ['tasks'] }),
      apply(family, { id, body }) {
        const stored = taskIn(family, id);
        const before = task.parse(stored);
        const patched = merged(before, body);
        parseInput(taskInput, patched);
        const after = checked(family, before, patched);
        const switched = after.active ? 'task_resumed' : 'task_paused';
        const kind = after.active === before.active ? 'task_edited' : switched;
        record(family, { kind, title: after.title }, after.childIds);
        return revise(family, stored, { ...stored, ...after });
      },
      label: ({ id }, view) => `Edit ${titleOf(view, id)}`,
      isOutOfView,
    },
  ),

  deleteTask: command(
    {
      method: 'DELETE',
      path: '/tasks/:id',
      summary: 'Delete a task, keeping its history and any work that a child has ticked',
      needs: 'edit',
      response: done,
    },
    {
      reads: ({ id }) => ({ plans: [id] }),
      apply(family, { id }) {
        const stored = taskIn(family, id);
        record(family, { kind: 'task_deleted', title: stored.title }, stored.childIds);
        revise(family, stored, { ...stored, active: false, archived: true });
      },
      label: ({ id }, view) => `Delete ${titleOf(view, id)}`,
      isOutOfView,
    },
  ),
};
