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

/** An SOS as a child's device gets it: that token never reads a position. */
export const NO_POSITION = { lat: null, lng: null, positionAt: null };
