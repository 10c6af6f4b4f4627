import { randomUUID } from 'node:crypto';
import { newResetCode } from '../../../src/api/accounts/reset';
import { storeResetCode } from '../../../src/api/accounts/resetQueries';
import { createAccount, PASSWORD } from '../family';
import type { Samples } from './scene';

export const accountSamples = {
  register: {
    by: 'nobody',
    prepare: () => ({ body: { email: `${randomUUID()}@example.com`, password: PASSWORD } }),
  },
  signIn: {
    by: 'nobody',
    prepare: ({ caregiver }) => ({ body: { email: caregiver.email, password: PASSWORD } }),
  },
  signOut: { ends: true },
  changePassword: {
    ends: true,
    prepare: () => ({ body: { password: PASSWORD, newPassword: PASSWORD } }),
  },
  getResetMethod: { by: 'nobody' },
  requestResetCode: {
    by: 'nobody',
    // The stage has no mail server.
    status: 422,
    prepare: ({ owner }) => ({ body: { email: owner.email } }),
  },
  resetPassword: {
    by: 'nobody',
    async prepare({ stage }) {
      const { email } = await createAccount(stage);
      const { code, issued } = newResetCode(email, stage.now());
      await storeResetCode(stage.db, issued);
      return { body: { email, code, password: PASSWORD } };
    },
  },
  listDevices: {},
  signOutDevice: {
    async prepare({ nobody, owner }) {
      await nobody.call('signIn', { body: { email: owner.email, password: PASSWORD } });
      const { items } = await owner.call('listDevices');
      return { id: items.find(({ current }) => !current)!.id };
    },
  },
  deleteAccount: { by: 'caregiver', ends: true, prepare: () => ({ body: { password: PASSWORD } }) },
  exportFamily: {},
  getBackupStatus: {},
  registerPushToken: { prepare: () => ({ body: { pushToken: randomUUID() } }) },
  verifySubscription: { prepare: () => ({ body: { receipt: 'local:active' } }) },
} satisfies Samples;
