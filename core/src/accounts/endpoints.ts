import { z } from 'zod';
import { defineEndpoints } from '../common/endpoint';
import { done, requiredText } from '../common/fields';
import { registerInput, signedIn, signInInput } from './schemas';

export const accountEndpoints = defineEndpoints({
  register: {
    method: 'POST',
    path: '/auth/register',
    summary: 'Create an account and sign in',
    access: 'public',
    body: registerInput,
    response: signedIn,
  },
  signIn: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'public',
    body: signInInput,
    response: signedIn,
  },
  signOut: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'Sign this device out',
    access: 'account',
    response: done,
  },
  registerPushToken: {
    method: 'POST',
    path: '/push-token',
    summary: 'Store or clear the push token of this device',
    access: 'member',
    whenExpired: true,
    body: z.object({ pushToken: requiredText('The push token', 4096).nullable() }),
    response: done,
  },
});
