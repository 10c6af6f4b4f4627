import { z } from 'zod';
import { defineEndpoints } from '../common/endpoint';
import { done, requiredText } from '../common/fields';
import { registerInput } from './register';
import { passwordReset, resetRequest } from './reset';
import {
  accountDeletion,
  backupStatus,
  device,
  exportPart,
  passwordChange,
  signedIn,
  signInInput,
} from './schemas';

export const accountEndpoints = defineEndpoints({
  register: {
    method: 'POST',
    path: '/auth/register',
    summary: 'Create an account and sign in',
    needs: 'nothing',
    body: registerInput,
    response: signedIn,
  },
  signIn: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    needs: 'nothing',
    body: signInInput,
    response: signedIn,
  },
  signOut: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'Sign this device out',
    needs: 'account',
    response: done,
  },
  changePassword: {
    method: 'POST',
    path: '/auth/password',
    summary: 'Change the password, and sign out every other device',
    needs: 'account',
    body: passwordChange,
    response: done,
  },
  getResetMethod: {
    method: 'GET',
    path: '/auth/reset-code',
    summary: 'Whether this server mails password reset codes, or its operator issues them',
    needs: 'nothing',
    response: z.object({ byMail: z.boolean() }),
  },
  requestResetCode: {
    method: 'POST',
    path: '/auth/reset-code',
    summary: 'Mail a password reset code. The answer is the same for an address without an account',
    needs: 'nothing',
    body: resetRequest,
    response: done,
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset',
    summary: 'Set a password with a reset code, sign out every device and sign this one in',
    needs: 'nothing',
    body: passwordReset,
    response: signedIn,
  },
  listDevices: {
    method: 'GET',
    path: '/devices',
    summary: 'The devices on which this account is signed in',
    needs: 'account',
    response: z.object({ items: z.array(device) }),
  },
  signOutDevice: {
    method: 'DELETE',
    path: '/devices/:id',
    summary: 'Sign out one of this account’s devices',
    needs: 'account',
    response: done,
  },
  deleteAccount: {
    method: 'POST',
    path: '/account/delete',
    summary: 'Delete this account. An owner with other caregivers hands over first',
    needs: 'account',
    body: accountDeletion,
    response: done,
  },
  exportFamily: {
    method: 'GET',
    path: '/family/export',
    summary: 'All of the family’s data, in parts. Pass `next` as `cursor` until it is null',
    needs: 'export',
    query: z.object({ cursor: z.string().optional() }),
    response: exportPart,
  },
  getBackupStatus: {
    method: 'GET',
    path: '/backup-status',
    summary: 'Whether the server backs itself up, when it last did, and whether that fails',
    needs: 'own',
    response: backupStatus,
  },
  registerPushToken: {
    method: 'POST',
    path: '/push-token',
    summary: 'Store or clear the push token of this device',
    needs: 'look',
    whenExpired: true,
    body: z.object({ pushToken: requiredText('The push token', 4096).nullable() }),
    response: done,
  },
});
