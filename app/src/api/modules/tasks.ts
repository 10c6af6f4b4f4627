import {
  editedTask,
  found,
  LIMITS,
  newTask,
  quoted,
  type Snapshot,
  type TaskSetting,
} from '@chores/core';
import { replan } from '../../offline/view/instances';
import { plain, put, removeWhere } from '../../offline/view/records';
import { defineEdits } from '../edits';

function settingFor(draft: Snapshot, taskId: string | null): TaskSetting {
  const unfinished = plain(draft.tasks).filter(
    ({ id, dueDate }) => id !== taskId && (dueDate === null || dueDate >= draft.today),
  );
  return {
    familyId: draft.family.id,
    childIds: draft.children.map(({ id }) => id),
    activeTasks: unfinished.length,
  };
}

/** Past a page of them, old one-time tasks are not in the view, so the server alone can judge. */
const mayBeOutOfView = (view: Snapshot) =>
  plain(view.tasks).filter(({ type }) => type === 'once').length >= LIMITS.pageSize;

const taskIn = (view: Snapshot, id: string) => plain(view.tasks).find((task) => task.id === id);

function titleOf(view: Snapshot, id: string): string {
  const task = taskIn(view, id);
  return task ? quoted(task.title) : 'a task';
}

export const taskEdits = defineEdits({
  createTask: {
    replay(draft, { body }, moment) {
      const task = newTask(body, settingFor(draft, null), moment);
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
      const task = editedTask(found(before, 'task'), body, settingFor(draft, id), moment);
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
