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
