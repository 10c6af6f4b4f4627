import { child } from '@chores/core';
import { and, eq, sql } from 'drizzle-orm';
import { prepared } from '../../db/prepared';
import { columnsOf } from '../../db/records';
import { children } from '../../db/schema';

export const findChild = prepared('find child', (db) =>
  db
    .select(columnsOf(children, child))
    .from(children)
    .where(
      and(
        eq(children.id, sql.placeholder('childId')),
        eq(children.familyId, sql.placeholder('familyId')),
      ),
    ),
);
