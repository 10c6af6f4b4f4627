import { z } from 'zod';
import { id } from '../common/fields';

export const zone = z.object({
  id,
  childId: id,
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  radiusM: z.int(),
  notifyEnter: z.boolean(),
  notifyExit: z.boolean(),
  inside: z.boolean().nullable().describe('Null until the first good point.'),
});
export type Zone = z.infer<typeof zone>;
