import type { Router } from '../../middleware/router';
import { cancelDaysOff, giveDaysOff } from './daysOff';
import {
  approveInstance,
  approveInstances,
  excuseInstance,
  rejectInstance,
  tickInstance,
  undoInstance,
} from './decisions';
import { pastTasks } from './taskQueries';
import { createTask, deleteTask, updateTask } from './tasks';

export function choreRoutes(router: Router): void {
  router.write('createTask', (write, { body }) => createTask(write, body));
  router.write('updateTask', (write, { id, body }) => updateTask(write, id, body));
  router.write('deleteTask', (write, { id }) => deleteTask(write, id));
  router.read('listPastTasks', ({ db, family }, { query }) => pastTasks(db, family, query));

  router.write('tickInstance', (write, { id, body }) => tickInstance(write, id, body));
  router.write('approveInstance', (write, { id, body }) => approveInstance(write, id, body));
  router.write('approveInstances', (write, { body }) => approveInstances(write, body));
  router.write('rejectInstance', (write, { id, body }) => rejectInstance(write, id, body));
  router.write('undoInstance', (write, { id, body }) => undoInstance(write, id, body));
  router.write('excuseInstance', (write, { id }) => excuseInstance(write, id));

  router.write('giveDaysOff', (write, { id, body }) => giveDaysOff(write, id, body));
  router.write('cancelDaysOff', (write, { id, body }) => cancelDaysOff(write, id, body));
}
