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

/** A child's token gets a position only by sounding a new alarm, so it cannot follow a child unseen. */
export const NO_POSITION = { lat: null, lng: null, positionAt: null };

export const isUnanswered = (sos: SosEvent): boolean => sos.ackAt === null;
