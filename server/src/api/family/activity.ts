import type { ActivityQuery } from '@chores/core';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { beforeCursor, PAGE_FETCH, toPage } from '../../db/records';
import { activities } from '../../db/schema';

/** Each has an index of its own, so a quiet child's page never reads the siblings' history. */
const linesAbout = (childId: string, inFamily: SQL) => [
  sql`cardinality(${activities.childIds}) = 1 and ${activities.childIds}[1] = ${childId}`,
  sql`cardinality(${activities.childIds}) > 1 and ${inFamily} and ${childId} = any(${activities.childIds})`,
];

/** The caller has checked that the query's child is the family's. */
export async function activityPage(
  db: Db,
  familyId: string,
  { caregiverId, childId, cursor }: ActivityQuery,
) {
  const inFamily = eq(activities.familyId, familyId);
  const newest = (lines: SQL) =>
    db
      .select()
      .from(activities)
      .where(
        and(
          lines,
          caregiverId ? eq(activities.actorId, caregiverId) : undefined,
          beforeCursor(activities.seq, cursor),
        ),
      )
      .orderBy(desc(activities.seq))
      .limit(PAGE_FETCH);
  const rows = await Promise.all(
    (childId ? linesAbout(childId, inFamily) : [inFamily]).map(newest),
  );
  return toPage(rows.flat().sort((a, b) => b.seq - a.seq));
}
