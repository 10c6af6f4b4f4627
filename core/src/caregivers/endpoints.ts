import { z } from 'zod';
import { defineEndpoints } from '../common/endpoint';
import { done, pageOf } from '../common/fields';
import { activity, family } from '../family/schemas';
import { activeCaregiver, activityQuery, invitation } from './schemas';

export const caregiverEndpoints = defineEndpoints({
  listCaregivers: {
    method: 'GET',
    path: '/caregivers',
    summary: 'The caregivers, and when each was last active',
    needs: 'readActivity',
    response: z.object({ items: z.array(activeCaregiver) }),
  },
  removeCaregiver: {
    method: 'DELETE',
    path: '/caregivers/:id',
    summary: 'Leave the family or, as its owner, remove another caregiver',
    needs: 'manageSelf',
    whenExpired: true,
    response: done,
  },
  handOverOwnership: {
    method: 'POST',
    path: '/caregivers/:id/make-owner',
    summary: 'Make another caregiver the owner in your place',
    needs: 'own',
    // An owner must do this before leaving, which always works.
    whenExpired: true,
    response: family,
  },
  listInvitations: {
    method: 'GET',
    path: '/invitations',
    summary: 'The caregiver codes that can still be used, newest first',
    needs: 'invite',
    response: z.object({ items: z.array(invitation) }),
  },
  cancelInvitation: {
    method: 'DELETE',
    path: '/invitations/:id',
    summary: 'Cancel a caregiver code',
    needs: 'invite',
    whenExpired: true,
    response: done,
  },
  listActivity: {
    method: 'GET',
    path: '/activity',
    summary: 'Who did what in the family',
    needs: 'readActivity',
    query: activityQuery,
    response: pageOf(activity),
  },
});
