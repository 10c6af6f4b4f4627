import { z } from 'zod';
import { defineEndpoints } from '../common/endpoint';
import { done } from '../common/fields';
import {
  caregiver,
  child,
  childInput,
  childPatch,
  family,
  familyInput,
  familyPatch,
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
    access: 'account',
    body: familyInput,
    response: family,
  },
  updateFamily: {
    method: 'PATCH',
    path: '/family',
    summary: 'Rename the family or, as its owner, change its time zone',
    access: 'caregiver',
    body: familyPatch,
    response: family,
  },
  deleteFamily: {
    method: 'DELETE',
    // The id keeps a late repeat from deleting the sender's next family.
    path: '/families/:id',
    summary: 'Delete the family and all of its data',
    access: 'owner',
    whenExpired: true,
    // Nothing of the family may stay, not even this answer.
    secret: true,
    response: done,
  },
  listTimeZones: {
    method: 'GET',
    path: '/time-zones',
    summary: 'The time zones to choose from, west to east',
    access: 'account',
    response: z.object({ items: z.array(timeZoneChoice) }),
  },
  createChild: {
    method: 'POST',
    path: '/children',
    summary: 'Add a child',
    access: 'caregiver',
    body: childInput,
    response: child,
  },
  updateChild: {
    method: 'PATCH',
    path: '/children/:id',
    summary: 'Change a child',
    access: 'caregiver',
    body: childPatch,
    response: child,
  },
  deleteChild: {
    method: 'DELETE',
    path: '/children/:id',
    summary: 'Delete a child and all of their records',
    access: 'owner',
    whenExpired: true,
    response: done,
  },
  unpairChild: {
    method: 'POST',
    path: '/children/:id/unpair',
    summary: 'Sign out the device of a child, and cancel any code for a new one',
    access: 'caregiver',
    whenExpired: true,
    response: child,
  },
  createPairingCode: {
    method: 'POST',
    path: '/pairing-codes',
    summary: 'Make a one-time code that pairs a child or invites a caregiver',
    access: 'caregiver',
    secret: true,
    body: pairingCodeInput,
    response: pairingCode,
  },
  redeemPairingCode: {
    method: 'POST',
    path: '/pairing/redeem',
    summary: 'Use a code: a child without a token, or a caregiver with a token and a name',
    access: 'public',
    body: redeemInput,
    response: z.union([pairedChild, caregiver]),
  },
});
