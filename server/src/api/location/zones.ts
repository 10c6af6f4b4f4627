import {
  editedZone,
  found,
  newZone,
  quoted,
  type Zone,
  type ZoneInput,
  type ZonePatch,
} from '@chores/core';
import { zones } from '../../db/schema';
import type { Write } from '../../write/change';
import { recordActivity } from '../family/activity';
import { holdPoints } from './linkQueries';
import { findZone, lastGoodPoint, zonesOf } from './queries';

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
