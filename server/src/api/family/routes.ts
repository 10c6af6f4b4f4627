import { notFound } from '@chores/core';
import { idempotencyKey, type Router } from '../../middleware/router';
import { createFamily, deleteFamily, updateFamily } from './service';
import { timeZoneChoices } from './timeZoneChoices';

export function familyRoutes(router: Router): void {
  router.account('createFamily', (call, { body }) =>
    createFamily(call, body, idempotencyKey(call.request)),
  );
  router.write('updateFamily', (write, { body }) => updateFamily(write, body));
  router.write('deleteFamily', (write, { id }) => {
    if (id !== write.family.id) throw notFound('family');
    return deleteFamily(write);
  });
  router.account('listTimeZones', ({ clock }) => ({ items: timeZoneChoices(clock.now()) }));
}
