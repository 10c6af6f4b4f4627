import type { Router } from '../../middleware/router';
import { findInvitations } from './queries';
import { cancelInvitation, createCode, redeemCode, unpairChild } from './service';

export function pairingRoutes(router: Router): void {
  router.write('createPairingCode', (write, { body }) => createCode(write, body));
  router.open('redeemPairingCode', (call, { body }) => redeemCode(call, body));
  router.write('unpairChild', (write, { id }) => unpairChild(write, id));
  router.read('listInvitations', async ({ db, family, now, actor }) => ({
    items: (await findInvitations(db, family.id, now)).map((row) =>
      row.createdBy === actor.id ? row : { ...row, code: null },
    ),
  }));
  router.write('cancelInvitation', (write, { id }) => cancelInvitation(write, id));
}
