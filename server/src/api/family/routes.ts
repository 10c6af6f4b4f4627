import { idempotencyKey, type Router } from '../../middleware/router';
import { createFamily, updateFamily } from './service';

export function familyRoutes(router: Router): void {
  router.account('createFamily', (call, { body }) =>
    createFamily(call, body, idempotencyKey(call.request)),
  );
  router.write('updateFamily', (write, { body }) => updateFamily(write, body));
}
