import { LIMITS, type LocationPoint, locationPoint } from '@chores/core';
import { and, desc, eq, inArray, lte, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { prepared, statement } from '../../db/prepared';
import { columnsOf, jsonArray, selectRecords } from '../../db/records';
import { alerts, children, locationPoints, zones } from '../../db/schema';

const { placeholder } = sql;

/** Older points are hidden at once, but deleted only once the clock has proved steady. */
export const isWithinKeeping = sql`${locationPoints.at} >= ${placeholder('now')}::timestamptz - interval '${sql.raw(String(LIMITS.locationDays * 24))} hours'`;

function latestPoint(name: string, condition?: SQL) {
  const query = prepared(name, (db) =>
    db
      .select(columnsOf(locationPoints, locationPoint))
      .from(locationPoints)
      .where(and(eq(locationPoints.childId, placeholder('childId')), isWithinKeeping, condition))
      .orderBy(desc(locationPoints.at))
      .limit(1),
  );
  return async (db: Db, childId: string, now: string): Promise<LocationPoint | null> =>
    (await query(db, { childId, now }))[0] ?? null;
}

export const lastPosition = latestPoint('last position');
export const lastGoodPoint = latestPoint(
  'last good point',
  lte(locationPoints.accuracyM, LIMITS.zoneAccuracy),
);

const routeBetween = statement<{ points: LocationPoint[] }>(
  'route',
  sql`select ${jsonArray(
    selectRecords(
      locationPoints,
      locationPoint,
      sql`where "childId" = ${placeholder('childId')}
        and at >= ${placeholder('from')} and at < ${placeholder('until')} and ${isWithinKeeping}
        and ("accuracyM" is null or "accuracyM" <= ${LIMITS.routeAccuracy})
        order by ${locationPoints.at}`,
    ),
  )} as points`,
);

export const routePoints = async (
  db: Db,
  span: Record<'childId' | 'from' | 'until' | 'now', string>,
) => (await routeBetween(db, span))[0]?.points ?? [];

/** False when the child already has a point at that time. */
export async function insertPoint(db: Db, childId: string, point: LocationPoint): Promise<boolean> {
  const row = { ...point, childId };
  const { rowCount } = await db.insert(locationPoints).values(row).onConflictDoNothing();
  return rowCount === 1;
}

export async function deleteHistory(db: Db, childId: string): Promise<void> {
  await db.delete(locationPoints).where(eq(locationPoints.childId, childId));
  await db
    .delete(alerts)
    .where(and(eq(alerts.childId, childId), inArray(alerts.type, ['zone_enter', 'zone_exit'])));
  await db.update(zones).set({ inside: null }).where(eq(zones.childId, childId));
}

/** Goes child by child, so that the primary key finds the old points. Returns how many went. */
export async function deletePointsBefore(db: Db, before: string, most: number): Promise<number> {
  const { rowCount } = await db.execute(sql`delete from ${locationPoints} where ctid = any(array(
    select expired.ctid from ${children} child, lateral (
      select ctid from ${locationPoints} where "childId" = child.id and at < ${before}
      order by at limit ${most}) expired
    limit ${most}))`);
  return rowCount ?? 0;
}
