import { and, desc, eq } from 'drizzle-orm';
import { beforeCursor, PAGE_FETCH, toPage } from '../../db/records';
import { proposals, redemptions } from '../../db/schema';
import type { Read, Router } from '../../middleware/router';

const pageOf = (table: typeof redemptions | typeof proposals, read: Read, cursor?: string) =>
  and(
    eq(table.familyId, read.family.id),
    read.actor.role === 'child' ? eq(table.childId, read.actor.id) : undefined,
    beforeCursor(table.seq, cursor),
  );

export function rewardRoutes(router: Router): void {
  router.read('listRedemptions', async (read, { query }) => {
    const rows = read.db
      .select()
      .from(redemptions)
      .where(pageOf(redemptions, read, query.cursor));
    return toPage(await rows.orderBy(desc(redemptions.seq)).limit(PAGE_FETCH));
  });
  router.read('listProposals', async (read, { query }) => {
    const rows = read.db
      .select()
      .from(proposals)
      .where(pageOf(proposals, read, query.cursor));
    return toPage(await rows.orderBy(desc(proposals.seq)).limit(PAGE_FETCH));
  });
}
