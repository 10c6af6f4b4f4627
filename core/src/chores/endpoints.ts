import { defineEndpoints } from '../common/endpoint';
import { done, pageOf } from '../common/fields';
import {
  approveInput,
  approveManyAnswer,
  approveManyInput,
  dayRange,
  pastTask,
  pastTasksQuery,
  rejectInput,
  task,
  taskInput,
  taskInstance,
  taskPatch,
  tickInput,
  undoInput,
} from './schemas';

const decision = { method: 'POST', access: 'caregiver', response: taskInstance } as const;
const daysOff = { method: 'POST', access: 'caregiver', body: dayRange, response: done } as const;

export const choreEndpoints = defineEndpoints({
  createTask: {
    method: 'POST',
    path: '/tasks',
    summary: 'Create a task',
    access: 'caregiver',
    body: taskInput,
    response: task,
  },
  updateTask: {
    method: 'PATCH',
    path: '/tasks/:id',
    summary: 'Change, pause or resume a task',
    access: 'caregiver',
    body: taskPatch,
    response: task,
  },
  deleteTask: {
    method: 'DELETE',
    path: '/tasks/:id',
    summary: 'Delete a task, keeping its history and any work that is waiting',
    access: 'caregiver',
    response: done,
  },
  listPastTasks: {
    method: 'GET',
    path: '/tasks/past',
    summary: 'One-time tasks whose date has passed, the last due first',
    access: 'caregiver',
    query: pastTasksQuery,
    response: pageOf(pastTask),
  },
  tickInstance: {
    ...decision,
    path: '/instances/:id/done',
    summary: 'Tick work off as the child, or mark it done and approved as a caregiver',
    access: 'member',
    body: tickInput,
  },
  approveInstance: {
    ...decision,
    path: '/instances/:id/approve',
    summary: 'Approve waiting work and grant its points',
    body: approveInput,
  },
  approveInstances: {
    ...decision,
    path: '/instances/approve',
    summary: 'Approve several at once, and report those that somebody else decided first',
    body: approveManyInput,
    response: approveManyAnswer,
  },
  rejectInstance: {
    ...decision,
    path: '/instances/:id/reject',
    summary: 'Send waiting work back with a reason',
    body: rejectInput,
  },
  undoInstance: {
    ...decision,
    path: '/instances/:id/undo',
    summary: 'Reverse an approval or an excuse',
    body: undoInput,
  },
  excuseInstance: {
    ...decision,
    path: '/instances/:id/excuse',
    summary: 'Excuse open or missed work',
  },
  giveDaysOff: { ...daysOff, path: '/children/:id/days-off', summary: 'Give a child days off' },
  cancelDaysOff: {
    ...daysOff,
    path: '/children/:id/days-off/cancel',
    summary: 'Take days off back',
  },
});
