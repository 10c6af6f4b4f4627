import { z } from 'zod';
import { defineEndpoints } from '../common/endpoint';
import { done } from '../common/fields';
import {
  caregiver,
  child,
  family,
  familyInput,
  pairedChild,
  pairingCode,
  pairingCodeInput,
  redeemInput,
  timeZoneChoice,
} from './schemas';

export const familyEndpoints = defineEndpoints({
  createFamily: {
    method: 'POST',
    path: '/families',
    summary: 'Create a family and start its trial',
    needs: 'account',
    body: familyInput,
    response: family,
  },
  deleteFamily: {
    method: 'DELETE',
    // The id keeps a late repeat from deleting the sender's next family.
    path: '/families/:id',
    summary: 'Delete the family and all of its data',
    needs: 'own',
    whenExpired: true,
    // Nothing of the family may stay, not even this answer.
    secret: true,
    response: done,
  },
  listTimeZones: {
    method: 'GET',
    path: '/time-zones',
    summary: 'The time zones to choose from, west to east',
    needs: 'account',
    response: z.object({ items: z.array(timeZoneChoice) }),
  },
  deleteChild: {
    method: 'DELETE',
    path: '/children/:id',
    summary: 'Delete a child and all of their records',
    needs: 'own',
    whenExpired: true,
    response: done,
  },
  unpairChild: {
    method: 'POST',
    path: '/children/:id/unpair',
    summary: 'Sign out the device of a child, and cancel any code for a new one',
    needs: 'invite',
    whenExpired: true,
    response: child,
  },
  createPairingCode: {
    method: 'POST',
    path: '/pairing-codes',
    summary: 'Make a one-time code that pairs a child or invites a caregiver',
    needs: 'invite',
    secret: true,
    body: pairingCodeInput,
    response: pairingCode,
  },
  redeemPairingCode: {
    method: 'POST',
    path: '/pairing/redeem',
    summary: 'Use a code: a child without a token, or a caregiver with a token and a name',
    needs: 'nothing',
    body: redeemInput,
    response: z.union([pairedChild, caregiver]),
  },
});
