import { and, desc, eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { statement } from '../../db/prepared';
import { beforeCursor, jsonArray, PAGE_FETCH, toPage } from '../../db/records';
import { type ChildDay, childDays, pointEntries } from '../../db/schema';

const childDaysSince = statement<{ days: ChildDay[] }>(
  'days since',
  sql`select ${jsonArray(
    sql`(select * from ${childDays} where "childId" = ${sql.placeholder('childId')}
      and date < ${sql.placeholder('from')} order by date desc limit 1)`,
    sql`(select * from ${childDays} where "childId" = ${sql.placeholder('childId')}
      and date >= ${sql.placeholder('from')})`,
  )} as days`,
);

/** Each child's days from a date on, and the last one before it. */
export async function daysSince(
  db: Db,
  ranges: { childId: string; from: string }[],
): Promise<ChildDay[]> {
  const days: ChildDay[] = [];
  for (const range of ranges) days.push(...((await childDaysSince(db, range))[0]?.days ?? []));
  return days;
}

export const pointHistory = async (db: Db, childId: string, cursor: string | undefined) =>
  toPage(
    await db
      .select()
      .from(pointEntries)
      .where(and(eq(pointEntries.childId, childId), beforeCursor(pointEntries.seq, cursor)))
      .orderBy(desc(pointEntries.seq))
      .limit(PAGE_FETCH),
  );
