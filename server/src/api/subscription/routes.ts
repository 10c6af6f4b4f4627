import type { Router } from '../../middleware/router';
import { verifyReceipt } from './service';

export function subscriptionRoutes(router: Router): void {
  router.write('verifySubscription', (write, { body }) =>
    verifyReceipt(write, router.services.config, body.receipt),
  );
}
