import { z } from 'zod';
import { defineEndpoints } from '../common/endpoint';
import { done, pageOf } from '../common/fields';
import { activity, caregiver, family } from '../family/schemas';
import { activeCaregiver, activityQuery, caregiverPatch, invitation } from './schemas';

export const caregiverEndpoints = defineEndpoints({
  listCaregivers: {
    method: 'GET',
    path: '/caregivers',
    summary: 'The caregivers, and when each was last active',
    access: 'caregiver',
    response: z.object({ items: z.array(activeCaregiver) }),
  },
  updateCaregiver: {
    method: 'PATCH',
    path: '/caregivers/:id',
    summary: 'Change your own name',
    access: 'caregiver',
    body: caregiverPatch,
    response: caregiver,
  },
  removeCaregiver: {
    method: 'DELETE',
    path: '/caregivers/:id',
    summary: 'Leave the family or, as its owner, remove another caregiver',
    access: 'caregiver',
    whenExpired: true,
    response: done,
  },
  handOverOwnership: {
    method: 'POST',
    path: '/caregivers/:id/make-owner',
    summary: 'Make another caregiver the owner in your place',
    access: 'owner',
    // An owner must do this before leaving, which always works.
    whenExpired: true,
    response: family,
  },
  listInvitations: {
    method: 'GET',
    path: '/invitations',
    summary: 'The caregiver codes that can still be used, newest first',
    access: 'caregiver',
    response: z.object({ items: z.array(invitation) }),
  },
  cancelInvitation: {
    method: 'DELETE',
    path: '/invitations/:id',
    summary: 'Cancel a caregiver code',
    access: 'caregiver',
    whenExpired: true,
    response: done,
  },
  listActivity: {
    method: 'GET',
    path: '/activity',
    summary: 'Who did what in the family',
    access: 'caregiver',
    query: activityQuery,
    response: pageOf(activity),
  },
});
