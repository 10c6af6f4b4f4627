import { command, type Reads } from '../change/command';
import type { Draft } from '../change/draft';
import { done } from '../common/fields';
import { LIMITS } from '../common/limits';
import { applyPatch } from '../common/patch';
import { assertRoom, found } from '../common/refusal';
import { quoted } from '../common/text';
import { record } from '../family/activity';
import type { Snapshot } from '../sync/snapshot';
import { isGoodPoint, metresBetween } from './points';
import { type LocationPoint, type Place, type Zone, zone, zoneInput, zonePatch } from './schemas';

/** A zone with `inside` taken from the child's last good point, if there is one. */
export const placedZone = (one: Omit<Zone, 'inside'>, point: Place | null): Zone => ({
  ...one,
  inside: point && metresBetween(one, point) <= one.radiusM,
});

export interface ZoneMove {
  zone: Zone;
  alert: 'zone_enter' | 'zone_exit' | null;
}

/** What a point does to zones, given that it is newer than the child's last good one. */
export function zoneMoves(zones: readonly Zone[], point: LocationPoint): ZoneMove[] {
  if (!isGoodPoint(point)) return [];
  return zones.flatMap((before): ZoneMove[] => {
    const after = placedZone(before, point);
    if (after.inside === before.inside) return [];
    const wanted = before.inside !== null && (after.inside ? after.notifyEnter : after.notifyExit);
    const crossing = after.inside ? 'zone_enter' : 'zone_exit';
    return [{ zone: after, alert: wanted ? crossing : null }];
  });
}

export const positionsOf = (family: Draft, childId: string) =>
  family.data.positions?.find((one) => one.childId === childId);

const placed = (family: Draft, one: Omit<Zone, 'inside'>) =>
  placedZone(one, positionsOf(family, one.childId)?.lastGood ?? null);

const reads = (): Reads => ({ lists: ['zones'], positions: true });

const nameOf = (view: Snapshot, id: string) =>
  quoted(view.zones.find((one) => one.id === id)?.name ?? '');

export const zoneCommands = {
  createZone: command(
    {
      method: 'POST',
      path: '/zones',
      summary: 'Add a zone for a child',
      needs: 'editLocation',
      body: zoneInput,
      response: zone,
    },
    {
      reads,
      apply(family, { body }, moment) {
        const { id: childId } = family.child(body.childId);
        const own = family.zones.where((one) => one.childId === childId);
        assertRoom(own.length, LIMITS.zonesPerChild, 'zones for a child');
        record(family, { kind: 'zone_added', title: body.name }, [childId]);
        return family.zones.add(placed(family, { ...body, id: body.id ?? moment.id }));
      },
      label: ({ body }) => `Add the zone ${quoted(body.name)}`,
    },
  ),

  updateZone: command(
    {
      method: 'PATCH',
      path: '/zones/:id',
      summary: 'Edit a zone',
      needs: 'editLocation',
      body: zonePatch,
      response: zone,
    },
    {
      reads,
      /** Moving or resizing a zone is no arrival or departure: it is placed anew, like a new one. */
      apply(family, { id, body }) {
        const before = found(family.zones.get(id), 'zone');
        const edited = applyPatch(before, body);
        const moved = (['lat', 'lng', 'radiusM'] as const).some(
          (one) => edited[one] !== before[one],
        );
        record(family, { kind: 'zone_edited', title: edited.name }, [edited.childId]);
        return family.zones.put(moved ? placed(family, edited) : edited);
      },
      label: ({ id }, view) => `Edit the zone ${nameOf(view, id)}`,
    },
  ),

  deleteZone: command(
    {
      method: 'DELETE',
      path: '/zones/:id',
      summary: 'Delete a zone',
      needs: 'editLocation',
      response: done,
    },
    {
      reads: () => ({ lists: ['zones'] }),
      apply(family, { id }) {
        const { name, childId } = found(family.zones.get(id), 'zone');
        record(family, { kind: 'zone_deleted', title: name }, [childId]);
        family.zones.delete(id);
      },
      label: ({ id }, view) => `Delete the zone ${nameOf(view, id)}`,
    },
  ),
};
