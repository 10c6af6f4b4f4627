import { z } from 'zod';
import { defineEndpoints } from '../common/endpoint';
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
