import type { Router } from '../../middleware/router';
import { careLinkStatus, createCareLink, revokeCareLink } from './careLinks';
import { careRoutes } from './careRoutes';
import { clearLocationHistory, getPosition, getRoute } from './history';
import { serverUrlOf } from './setUpLinks';
import { createZone, deleteZone, updateZone } from './zones';

export function locationRoutes(router: Router): void {
  router.read('getCareLink', (read, { id }) => careLinkStatus(read, id));
  router.write('createCareLink', (write, { id }, call) =>
    createCareLink(write, id, serverUrlOf(call)),
  );
  router.write('revokeCareLink', (write, { id }) => revokeCareLink(write, id));

  router.read('getPosition', (read, { id }) => getPosition(read, id));
  router.read('getRoute', (read, { id, query }) => getRoute(read, id, query));
  router.write('clearLocationHistory', (write, { id }) => clearLocationHistory(write, id));

  router.write('createZone', (write, { body }) => createZone(write, body));
  router.write('updateZone', (write, { id, body }) => updateZone(write, id, body));
  router.write('deleteZone', (write, { id }) => deleteZone(write, id));

  void router.app.register((scope) => careRoutes(scope, router.services));
}
