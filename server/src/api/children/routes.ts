import type { Router } from '../../middleware/router';
import { deleteChild } from './deletion';
import { createChild, updateChild } from './service';

export function childRoutes(router: Router): void {
  router.write('createChild', (write, { body }) => createChild(write, body));
  router.write('updateChild', (write, { id, body }) => updateChild(write, id, body));
  router.write('deleteChild', (write, { id }) => deleteChild(write, id));
}
