import type { Router } from '../../middleware/router';
import { createLesson, deleteLesson, updateLesson } from './service';

export function lessonRoutes(router: Router): void {
  router.write('createLesson', (write, { body }) => createLesson(write, body));
  router.write('updateLesson', (write, { id, body }) => updateLesson(write, id, body));
  router.write('deleteLesson', (write, { id }) => deleteLesson(write, id));
}
