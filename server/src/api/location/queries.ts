import { type LocationPoint, locationPoint } from '@chores/core';
import { desc, eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import { columnsOf } from '../../db/records';
import { locationPoints } from '../../db/schema';

const latestPoint = prepared('latest point', (db) =>
  db
    .select(columnsOf(locationPoints, locationPoint))
    .from(locationPoints)
    .where(eq(locationPoints.childId, sql.placeholder('childId')))
    .orderBy(desc(locationPoints.at))
    .limit(1),
);

export const lastPosition = async (db: Db, childId: string): Promise<LocationPoint | null> =>
  (await latestPoint(db, { childId }))[0] ?? null;
