import type { Router } from '../../middleware/router';
import { deleteAccount } from './deletion';
import { listDevices, signOutDevice } from './devices';
import { exportFamily } from './export';
import { setPushToken } from './queries';
import { register } from './register';
import { requestResetCode, resetPassword } from './reset';
import { changePassword, signIn } from './service';

export function accountRoutes(router: Router): void {
  router.open('register', (call, { body }) => register(call, body));
  router.open('signIn', (call, { body }) => signIn(call, body));
  router.account('signOut', (call) => signOutDevice(call, call.session.sessionId));
  router.account('changePassword', (call, { body }) => changePassword(call, body));
  router.open('getResetMethod', ({ config }) => ({ byMail: config.mail !== undefined }));
  router.open('requestResetCode', (call, { body }) => requestResetCode(call, body.email));
  router.open('resetPassword', (call, { body }) => resetPassword(call, body));
  router.account('listDevices', listDevices);
  router.account('signOutDevice', (call, { id }) => signOutDevice(call, id));
  router.account('deleteAccount', (call, { body }) => deleteAccount(call, body));
  router.account('getBackupStatus', ({ dailyBackup }) => dailyBackup.status());
  router.read('exportFamily', ({ db, family }, { query }) =>
    exportFamily(db, family.id, query.cursor),
  );
  router.read('registerPushToken', ({ db, sessionId }, { body }) =>
    setPushToken(db, sessionId, body.pushToken),
  );
}
