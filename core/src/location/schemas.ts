import { z } from 'zod';
import { id, instant } from '../common/fields';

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

export const locationPoint = z.object({
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number().nullable().describe('Null when the care app gave none.'),
  at: instant,
});
export type LocationPoint = z.infer<typeof locationPoint>;
