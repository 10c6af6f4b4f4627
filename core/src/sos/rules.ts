import { earlierOf, MINUTE_MS } from '../time/dates';
import type { SosEvent } from './schemas';

/** A notification cannot loop, so the alarm is sent again as each playing of its sound ends. */
export const ALARM_REPEAT_MS = 20_000;
export const ALARM_DURATION_MS = 2 * MINUTE_MS;

export interface SosReport {
  id: string;
  childId: string;
  /** When the button was pressed, by the clock of the child's phone. */
  at: string;
  position: { lat: number; lng: number; at: string } | null;
}

/** A phone's wrong clock never loses an SOS: one dated in the future happened now. */
export const newSos = ({ id, childId, at, position }: SosReport, now: string): SosEvent => ({
  id,
  childId,
  lat: position?.lat ?? null,
  lng: position?.lng ?? null,
  positionAt: position && earlierOf(position.at, now),
  at: earlierOf(at, now),
  ackBy: null,
  ackAt: null,
});

export const isUnanswered = (sos: SosEvent): boolean => sos.ackAt === null;

/** The first answer stands. A later one is no error, since it must still silence its own phone. */
export const acknowledged = (sos: SosEvent, caregiverId: string, now: string): SosEvent =>
  isUnanswered(sos) ? { ...sos, ackBy: caregiverId, ackAt: now } : sos;
