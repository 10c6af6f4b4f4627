import { instantAt, plusDays, type RouteQuery } from '@chores/core';
import { type Read, readChild } from '../../middleware/read';
import { offsetsOf } from '../../timeZones';
import type { Write } from '../../write/change';
import { saveChild } from '../children/service';
import { recordActivity } from '../family/activity';
import { holdPoints } from './linkQueries';
import { deleteHistory, lastPosition, routePoints } from './queries';
import { simplifyRoute } from './simplify';

export async function getPosition(read: Read, childId: string) {
  await readChild(read, childId);
  return { position: await lastPosition(read.db, childId) };
}

export async function getRoute(read: Read, childId: string, query: RouteQuery) {
  await readChild(read, childId);
  const { date = read.today, detail } = query;
  // A care app's backlog can be older than the family, whose own offsets would not reach it.
  const offsets = offsetsOf(read.family.timeZone, date, date);
  const points = await routePoints(read.db, {
    childId,
    from: instantAt(offsets, date),
    until: instantAt(offsets, plusDays(date, 1)),
  });
  return { points: detail === 'simplified' ? simplifyRoute(points) : points };
}

export async function clearLocationHistory(write: Write, childId: string): Promise<void> {
  saveChild(write, write.child(childId), { locationClearedAt: write.now });
  await holdPoints(write.db, childId);
  await deleteHistory(write.db, childId);
  recordActivity(write, 'zone', 'cleared the location history', [childId]);
}
