import { z } from 'zod';
import { defineEndpoints } from '../common/endpoint';
import { family } from '../family/schemas';

export const subscriptionEndpoints = defineEndpoints({
  verifySubscription: {
    method: 'POST',
    path: '/subscription/verify',
    summary: 'Check a store receipt and update the subscription of the family',
    access: 'caregiver',
    whenExpired: true,
    body: z.object({ receipt: z.string('The receipt is needed, as text.') }),
    response: family,
  },
});
