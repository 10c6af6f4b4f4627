import { LIMITS } from '../common/limits';
import type { Moment } from '../common/moment';
import { applyPatch } from '../common/patch';
import { assertRoom } from '../common/refusal';
import { isGoodPoint, metresBetween } from './points';
import type { LocationPoint, Place, Zone, ZoneInput, ZonePatch } from './schemas';

/** A zone with `inside` taken from the child's last good point, if there is one. */
export const placedZone = (zone: Omit<Zone, 'inside'>, point: Place | null): Zone => ({
  ...zone,
  inside: point && metresBetween(zone, point) <= zone.radiusM,
});

export function newZone(
  input: ZoneInput,
  child: { zoneCount: number; lastGoodPoint: Place | null },
  moment: Moment,
): Zone {
  assertRoom(child.zoneCount, LIMITS.zonesPerChild, 'zones for a child');
  return placedZone({ ...input, id: input.id ?? moment.id }, child.lastGoodPoint);
}

/** Moving or resizing a zone is no arrival or departure: it is placed anew, like a new one. */
export function editedZone(zone: Zone, patch: ZonePatch, lastGoodPoint: Place | null): Zone {
  const edited = applyPatch(zone, patch);
  const moved = (['lat', 'lng', 'radiusM'] as const).some((field) => edited[field] !== zone[field]);
  return moved ? placedZone(edited, lastGoodPoint) : edited;
}

export interface ZoneMove {
  zone: Zone;
  alert: 'zone_enter' | 'zone_exit' | null;
}

/** What a point does to zones, given that it is newer than the child's last good one. */
export function zoneMoves(zones: readonly Zone[], point: LocationPoint): ZoneMove[] {
  if (!isGoodPoint(point)) return [];
  return zones.flatMap((before): ZoneMove[] => {
    const zone = placedZone(before, point);
    if (zone.inside === before.inside) return [];
    const wanted = before.inside !== null && (zone.inside ? zone.notifyEnter : zone.notifyExit);
    const crossing = zone.inside ? 'zone_enter' : 'zone_exit';
    return [{ zone, alert: wanted ? crossing : null }];
  });
}
