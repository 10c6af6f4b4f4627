import { LIMITS } from '../common/limits';
import { MINUTE_MS, plusMs } from '../time/dates';
import type { LocationPoint, Place } from './schemas';

/** Where each care app posts. */
export const CARE_PATHS = { traccar: '/care/traccar', ownTracks: '/care/owntracks' };

/** OwnTracks needs a user name beside its password. The server ignores it. */
export const OWNTRACKS_USER = 'child';

const EARTH_RADIUS_M = 6_371_008.8;

export const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** The length of a degree of latitude, and of a degree of longitude at the equator. */
export const DEGREE_M = EARTH_RADIUS_M * radians(1);

export function metresBetween(a: Place, b: Place): number {
  const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;
  const narrowing = Math.cos(radians(a.lat)) * Math.cos(radians(b.lat));
  const share = haversine(b.lat - a.lat) + narrowing * haversine(b.lng - a.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(share)));
}

/** The same longitude, from -180 to 180. */
export const wrappedLng = (lng: number): number => lng - 360 * Math.round(lng / 360);

/** Accurate enough to move a zone. */
export const isGoodPoint = ({ accuracyM }: LocationPoint): boolean =>
  accuracyM !== null && accuracyM <= LIMITS.zoneAccuracy;

/** Such a point would stay the latest, and hide every true one until its time came. */
export const isTooFarAhead = ({ at }: LocationPoint, now: string): boolean =>
  at > plusMs(now, LIMITS.pointAheadMinutes * MINUTE_MS);

export const isStale = ({ at }: LocationPoint, now: string): boolean =>
  plusMs(at, LIMITS.positionFreshMinutes * MINUTE_MS) <= now;
