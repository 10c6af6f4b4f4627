import { derivedId, earlierOf, type LocationPoint, zoneMoves } from '@chores/core';
import { zones } from '../../db/schema';
import type { Change } from '../../write/change';
import { raiseAlert } from '../alerts/raise';
import { arrivedLate, atClockTime } from '../alerts/wording';
import { insertPoint, lastGoodPoint, zonesOf } from './queries';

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
      body: arrivedLate(change, at) ? `Seen by the care app ${atClockTime(change, at)}.` : '',
      at,
    });
  }
}
