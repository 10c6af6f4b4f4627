import {
  derivedId,
  earlierOf,
  editedZone,
  found,
  type LocationPoint,
  newZone,
  quoted,
  wallClock,
  type Zone,
  type ZoneInput,
  zoneMoves,
  type ZonePatch,
} from '@chores/core';
import { zones } from '../../db/schema';
import type { Change, Write } from '../../write/change';
import { raiseAlert } from '../alerts/raise';
import { recordActivity } from '../family/activity';
import { holdPoints } from './linkQueries';
import { findZone, insertPoint, lastGoodPoint, zonesOf } from './queries';

export async function createZone(write: Write, input: ZoneInput): Promise<Zone> {
  const { db } = write;
  const childId = write.child(input.childId).id;
  await holdPoints(db, childId);
  const zoneCount = (await zonesOf(db, childId)).length;
  const zone = newZone(
    input,
    { zoneCount, lastGoodPoint: await lastGoodPoint(db, childId) },
    write,
  );
  write.batch.insert(zones, zone);
  recordActivity(write, 'zone', `added the zone ${quoted(zone.name)}`, [childId]);
  return zone;
}

export async function updateZone(write: Write, id: string, patch: ZonePatch): Promise<Zone> {
  const before = found(await findZone(write, id), 'zone');
  await holdPoints(write.db, before.childId);
  const zone = editedZone(before, patch, await lastGoodPoint(write.db, before.childId));
  write.batch.upsert(zones, zone);
  recordActivity(write, 'zone', `edited the zone ${quoted(zone.name)}`, [zone.childId]);
  return zone;
}

export async function deleteZone(write: Write, id: string): Promise<void> {
  const zone = found(await findZone(write, id), 'zone');
  write.batch.delete(zones, id);
  recordActivity(write, 'zone', `deleted the zone ${quoted(zone.name)}`, [zone.childId]);
}

/** A point can arrive long after it was taken, and its alert is read later still. */
function crossingTime({ offsets, today }: Change, at: string): string {
  const { day, time } = wallClock(offsets, at);
  return `Seen by the care app at ${time}${day === today ? '' : ` on ${day}`}.`;
}

/** Stores a point and applies the zone rules. The caller holds the child's points. */
export async function recordPoint(change: Change, childId: string, point: LocationPoint) {
  const last = await lastGoodPoint(change.db, childId);
  const isNew = await insertPoint(change.db, childId, point);
  if (!isNew || (last && point.at < last.at)) return;

  const moves = zoneMoves(await zonesOf(change.db, childId), point);
  // Departures first: that is the order in which they happened.
  moves.sort((a, b) => Number(a.zone.inside) - Number(b.zone.inside));
  const at = earlierOf(point.at, change.now);
  for (const { zone, alert } of moves) {
    change.batch.upsert(zones, zone);
    if (!alert) continue;
    raiseAlert(change, {
      id: derivedId('alert', alert, zone.id, point.at),
      type: alert,
      refId: zone.id,
      childId,
      title: `${change.nameOf(childId)} ${zone.inside ? 'arrived at' : 'left'} ${zone.name}`,
      body: crossingTime(change, at),
      at,
    });
  }
}
