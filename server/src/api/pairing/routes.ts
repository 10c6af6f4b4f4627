import type { Router } from '../../middleware/router';
import { createCode, redeemCode } from './service';

export function pairingRoutes(router: Router): void {
  router.write('createPairingCode', (write, { body }) => createCode(write, body));
  router.open('redeemPairingCode', (call, { body }) => redeemCode(call, body));
}
