import { z } from 'zod';
import { id, instant } from '../common/fields';

export const sosEvent = z.object({
  id,
  childId: id,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  positionAt: instant.nullable().describe('When the position was taken.'),
  at: instant,
  ackBy: id.nullable(),
  ackAt: instant.nullable(),
});
export type SosEvent = z.infer<typeof sosEvent>;
