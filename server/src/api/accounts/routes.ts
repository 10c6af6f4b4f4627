import type { Router } from '../../middleware/router';
import { setPushToken } from './queries';
import { register, signIn, signOut } from './service';

export function accountRoutes(router: Router): void {
  router.open('register', (call, { body }) => register(call, body));
  router.open('signIn', (call, { body }) => signIn(call, body));
  router.account('signOut', signOut);
  router.read('registerPushToken', ({ db, sessionId }, { body }) =>
    setPushToken(db, sessionId, body.pushToken),
  );
}
