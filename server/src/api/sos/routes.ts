import type { Router } from '../../middleware/router';
import { acknowledgeSos, raiseSos } from './service';

export function sosRoutes(router: Router): void {
  router.write('sendSos', (write, { body: { id = write.id, at = write.now } }) =>
    raiseSos(write, { id, at, childId: write.actor.id, position: null }),
  );
  router.write('acknowledgeSos', (write, { id }) => acknowledgeSos(write, id));
}
