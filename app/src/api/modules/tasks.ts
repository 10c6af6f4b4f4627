import {
  assertRoomForTask,
  editedTask,
  found,
  isPast,
  isRescheduled,
  LIMITS,
  newTask,
  quoted,
  type Snapshot,
  type TaskSetting,
} from '@chores/core';
import { replan } from '../../offline/view/instances';
import { plain, put, removeWhere } from '../../offline/view/records';
import { defineEdits } from '../edits';

const settingOf = ({ family, children }: Snapshot): TaskSetting => ({
  familyId: family.id,
  childIds: children.map(({ id }) => id),
});

function countActiveTasks(view: Snapshot, exceptId: string): number {
  const unfinished = new Set(
    plain(view.instances)
      .filter(({ status }) => status === 'open' || status === 'done_pending')
      .map(({ taskId }) => taskId),
  );
  return plain(view.tasks)
    .filter((task) => task.id !== exceptId && !isPast(task, view.today))
    .filter(({ id, type, active }) => type === 'recurring' || !active || unfinished.has(id)).length;
}

/** Past a page of them, old one-time tasks are not in the view, so the server alone can judge. */
export const mayBeOutOfView = (view: Snapshot): boolean =>
  plain(view.tasks).filter(({ type }) => type === 'once').length >= LIMITS.pageSize;

const taskIn = (view: Snapshot, id: string) => plain(view.tasks).find((task) => task.id === id);

function titleOf(view: Snapshot, id: string): string {
  const task = taskIn(view, id);
  return task ? quoted(task.title) : 'a task';
}

export const taskEdits = defineEdits({
  createTask: {
    replay(draft, { body }, moment) {
      const task = newTask(body, settingOf(draft), moment);
      assertRoomForTask(countActiveTasks(draft, task.id));
      put(draft.tasks, task);
      replan(draft, [task], moment);
    },
    describe: ({ body }) => `Add ${quoted(body.title)}`,
    subjects: ({ body }, moment) => [body.id ?? moment.id],
  },
  updateTask: {
    replay(draft, { id, body }, moment) {
      const before = taskIn(draft, id);
      if (!before && mayBeOutOfView(draft)) return;
      const task = editedTask(found(before, 'task'), body, settingOf(draft), moment);
      if (isRescheduled(before ?? null, task)) assertRoomForTask(countActiveTasks(draft, id));
      put(draft.tasks, task);
      replan(draft, [task], moment);
    },
    describe: ({ id }, view) => `Edit ${titleOf(view, id)}`,
    subjects: ({ id }) => [id],
  },
  deleteTask: {
    replay(draft, { id }, moment) {
      const task = taskIn(draft, id);
      if (!task && mayBeOutOfView(draft)) return;
      replan(draft, [{ ...found(task, 'task'), active: false }], moment);
      removeWhere(draft.tasks, (one) => one.id === id);
    },
    describe: ({ id }, view) => `Delete ${titleOf(view, id)}`,
    subjects: ({ id }) => [id],
  },
});
