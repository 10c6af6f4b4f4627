import { z } from 'zod';
import { defineEndpoints } from '../common/endpoint';
import { id, instantInput } from '../common/fields';
import { sosEvent } from './schemas';

export const sosEndpoints = defineEndpoints({
  sendSos: {
    method: 'POST',
    path: '/sos',
    summary: 'Sound the alarm on the phones of all caregivers',
    access: 'child',
    body: z.object({
      id: id.optional(),
      at: instantInput.optional().describe('When it was pressed, if it had to wait. Default: now.'),
    }),
    response: sosEvent,
  },
  acknowledgeSos: {
    method: 'POST',
    path: '/sos/:id/acknowledge',
    summary: 'Stop the alarm for everyone, and tell the child who is responding',
    access: 'caregiver',
    whenExpired: true,
    response: sosEvent,
  },
});
