import { and, desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { beforeCursor, PAGE_FETCH, toPage } from '../../db/records';
import { alerts, caregivers } from '../../db/schema';
import type { Router } from '../../middleware/router';

/** What was over before a caregiver joined is no news to them. */
export const isReadBy = (caregiverId: string | SQL) =>
  sql<boolean>`(${caregiverId} = any("readBy") or (not undecided
    and at < (select "joinedAt" from ${caregivers} viewer where viewer.id = ${caregiverId})))`;

async function alertPage(db: Db, familyId: string, viewerId: string, cursor?: string) {
  // The index holds decided and undecided alerts apart, and each half is read in its order.
  const newest = (undecided: boolean) =>
    db
      .select({ ...getTableColumns(alerts), read: isReadBy(viewerId) })
      .from(alerts)
      .where(
        and(
          eq(alerts.familyId, familyId),
          eq(alerts.undecided, undecided),
          beforeCursor(alerts.seq, cursor),
        ),
      )
      .orderBy(desc(alerts.seq))
      .limit(PAGE_FETCH);
  const rows = await newest(true).unionAll(newest(false));
  return toPage(rows.sort((a, b) => b.seq - a.seq));
}

export function alertRoutes(router: Router): void {
  router.read('listAlerts', ({ db, family, actor }, { query }) =>
    alertPage(db, family.id, actor.id, query.cursor),
  );
}
