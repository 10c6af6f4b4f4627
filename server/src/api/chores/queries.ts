import { type DayOff, dayOff, type DayRange, type TaskInstance, taskInstance } from '@chores/core';
import { and, between, eq, gte, inArray, lte, or, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { anyOf, prepared } from '../../db/prepared';
import { columnsOf } from '../../db/records';
import { daysOff, instances } from '../../db/schema';
import type { Change } from '../../write/change';

const { placeholder } = sql;

function instanceQuery(name: string, condition: SQL | undefined) {
  return prepared(name, (db) =>
    db
      .select(columnsOf(instances, taskInstance))
      .from(instances)
      .where(and(eq(instances.familyId, placeholder('familyId')), condition)),
  );
}

/** Compared as text, which keeps the planner on the id and off the family's whole history. */
const byIds = prepared('instances by id', (db) =>
  db
    .select(columnsOf(instances, taskInstance))
    .from(instances)
    .where(
      and(
        eq(instances.id, anyOf('ids')),
        eq(sql`${instances.familyId}::text`, placeholder('familyId')),
      ),
    ),
);
const current = instanceQuery(
  'current instances',
  gte(instances.currentUntil, placeholder('from')),
);
const toPlan = instanceQuery(
  'instances to plan',
  and(
    eq(instances.taskId, anyOf('taskIds')),
    or(gte(instances.currentUntil, placeholder('today')), sql`${instances.oneTime}`),
  ),
);

export const findInstances = ({ db, family }: Change, ids: string[]): Promise<TaskInstance[]> =>
  byIds(db, { familyId: family.id, ids });

/** Holds every instance that is dated, or can be ticked, on `from` or later, and all that wait. */
export const currentInstances = ({ db, family }: Change, from: string): Promise<TaskInstance[]> =>
  current(db, { familyId: family.id, from });

/** What `planTask` needs to see of some tasks. */
export const instancesToPlan = (
  { db, family, today }: Change,
  taskIds: string[],
): Promise<TaskInstance[]> => toPlan(db, { familyId: family.id, taskIds, today });

const daysOffSince = prepared('days off', (db) =>
  db
    .select(columnsOf(daysOff, dayOff))
    .from(daysOff)
    .where(and(eq(daysOff.childId, anyOf('childIds')), gte(daysOff.date, placeholder('from')))),
);

export const daysOffFrom = ({ db, children }: Change, from: string): Promise<DayOff[]> =>
  daysOffSince(db, { childIds: children.map(({ id }) => id), from });

export const deleteDaysOff = (db: Db, childId: string, { from, to }: DayRange) =>
  db.delete(daysOff).where(and(eq(daysOff.childId, childId), between(daysOff.date, from, to)));

export async function takeDueReminders(db: Db, now: string, limit: number) {
  const { id, familyId, childId, title, points, remindAt } = instances;
  const due = await db
    .select({ id, familyId, childId, title, points, remindAt })
    .from(instances)
    .where(lte(remindAt, now))
    .limit(limit)
    .for('update', { skipLocked: true });
  if (due.length > 0) {
    await db
      .update(instances)
      .set({ remindAt: null })
      .where(
        inArray(
          id,
          due.map((one) => one.id),
        ),
      );
  }
  return due;
}
