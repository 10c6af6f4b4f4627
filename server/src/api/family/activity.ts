import { randomUUID } from 'node:crypto';
import type { Activity, ActivityQuery } from '@chores/core';
import { and, arrayContains, desc, eq } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { beforeCursor, PAGE_FETCH, toPage } from '../../db/records';
import { activities } from '../../db/schema';
import type { Change } from '../../write/change';

/** Notes who did what. `summary` follows the actor's name, and leaves the children's names out. */
export function recordActivity(
  change: Change,
  kind: Activity['kind'],
  summary: string,
  childIds: string[] = [],
): void {
  change.batch.insert(activities, {
    id: randomUUID(),
    familyId: change.family.id,
    at: change.now,
    actorId: change.actor?.id ?? null,
    childIds,
    kind,
    summary,
  });
}

export const activityPage = async (
  db: Db,
  familyId: string,
  { caregiverId, childId, cursor }: ActivityQuery,
) =>
  toPage(
    await db
      .select()
      .from(activities)
      .where(
        and(
          eq(activities.familyId, familyId),
          caregiverId ? eq(activities.actorId, caregiverId) : undefined,
          childId ? arrayContains(activities.childIds, [childId]) : undefined,
          beforeCursor(activities.seq, cursor),
        ),
      )
      .orderBy(desc(activities.seq))
      .limit(PAGE_FETCH),
  );
