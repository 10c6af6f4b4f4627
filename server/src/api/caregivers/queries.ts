import { caregiver } from '@chores/core';
import { and, desc, eq, isNotNull, max, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import { columnsOf } from '../../db/records';
import { activities, caregivers, sessions } from '../../db/schema';

export const activeCaregivers = prepared('active caregivers', (db) => {
  const lastSeen = db
    .select({ at: max(sessions.lastSeenAt) })
    .from(sessions)
    .where(eq(sessions.accountId, caregivers.accountId));
  const lastChange = db
    .select({ at: activities.at })
    .from(activities)
    .where(eq(activities.actorId, caregivers.id))
    .orderBy(desc(activities.seq))
    .limit(1);
  return db
    .select({
      ...columnsOf(caregivers, caregiver),
      lastActiveAt: sql`greatest(${caregivers.joinedAt}, ${lastSeen}, ${lastChange})`.mapWith(
        caregivers.joinedAt,
      ),
    })
    .from(caregivers)
    .where(
      and(eq(caregivers.familyId, sql.placeholder('familyId')), isNotNull(caregivers.accountId)),
    )
    .orderBy(caregivers.seq);
});

export const wasEverCaregiver = async (db: Db, familyId: string, id: string): Promise<boolean> =>
  (await db.$count(caregivers, and(eq(caregivers.id, id), eq(caregivers.familyId, familyId)))) > 0;
