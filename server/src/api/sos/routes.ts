import { NO_POSITION } from '@chores/core';
import type { Router } from '../../middleware/router';
import { acknowledgeSos, raiseSos } from './service';

export function sosRoutes(router: Router): void {
  router.write('sendSos', async (write, { body: { id = write.id, at = write.now } }) => ({
    ...(await raiseSos(write, { id, at, childId: write.actor.id, position: null })),
    ...NO_POSITION,
  }));
  router.write('acknowledgeSos', (write, { id }) => acknowledgeSos(write, id));
}
