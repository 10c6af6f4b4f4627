import {
  type Page,
  type PastTask,
  type PastTasksQuery,
  type Task,
  taskInstance,
} from '@chores/core';
import {
  and,
  arrayContains,
  count,
  desc,
  eq,
  exists,
  gte,
  inArray,
  isNull,
  lt,
  ne,
  not,
  or,
  type Placeholder,
  sql,
} from 'drizzle-orm';
import type { Db } from '../../db/database';
import { anyOf, prepared } from '../../db/prepared';
import { columnsOf, PAGE_FETCH, toPage } from '../../db/records';
import { type FamilyRow, instances, tasks } from '../../db/schema';
import type { Change } from '../../write/change';

const { placeholder } = sql;

export type StoredTask = Task & { archived: boolean };

type Value = string | Placeholder;

const kept = (familyId: Value) => and(eq(tasks.familyId, familyId), not(tasks.archived));

/** Recurring, or one-time and not yet past. */
export const isCurrentTask = (familyId: Value, today: Value) =>
  and(kept(familyId), or(isNull(tasks.dueDate), gte(tasks.dueDate, today)));

export const isPastTask = (familyId: Value, today: Value) =>
  and(kept(familyId), lt(tasks.dueDate, today));

const isCurrent = isCurrentTask(placeholder('familyId'), placeholder('today'));

const byIds = prepared('tasks by id', (db) =>
  db
    .select()
    .from(tasks)
    .where(and(eq(tasks.id, anyOf('ids')), eq(tasks.familyId, placeholder('familyId')))),
);
const current = prepared('current tasks', (db) => db.select().from(tasks).where(isCurrent));

const countActive = prepared('count active tasks', (db) => {
  const unfinished = db
    .select({ id: instances.id })
    .from(instances)
    .where(
      and(
        eq(instances.taskId, tasks.id),
        sql`${instances.oneTime}`,
        inArray(instances.status, ['open', 'done_pending']),
      ),
    );
  return db
    .select({ count: count() })
    .from(tasks)
    .where(
      and(
        isCurrent,
        ne(tasks.id, placeholder('exceptId')),
        or(isNull(tasks.dueDate), not(tasks.active), exists(unfinished)),
      ),
    );
});

export const findTasks = ({ db, family }: Change, ids: string[]): Promise<StoredTask[]> =>
  byIds(db, { familyId: family.id, ids });

export const currentTasks = ({ db, family, today }: Change): Promise<StoredTask[]> =>
  current(db, { familyId: family.id, today });

export async function countActiveTasks(
  { db, family, today }: Change,
  exceptId: string,
): Promise<number> {
  const [row] = await countActive(db, { familyId: family.id, today, exceptId });
  return row?.count ?? 0;
}

const oneTimeInstances = prepared('instances of one-time tasks', (db) =>
  db
    .select(columnsOf(instances, taskInstance))
    .from(instances)
    .where(and(eq(instances.taskId, anyOf('taskIds')), sql`${instances.oneTime}`))
    .orderBy(instances.date),
);

export async function pastTasks(
  db: Db,
  family: FamilyRow,
  { childId, cursor }: PastTasksQuery,
): Promise<Page<PastTask>> {
  const ofChild = childId ? arrayContains(tasks.childIds, [childId]) : undefined;
  // The cursor names the last task of the page before, and pages run by due date.
  const last = sql`select "dueDate", seq from ${tasks} where "familyId" = ${family.id} and seq = ${cursor}`;
  const after = cursor ? sql`(${tasks.dueDate}, ${tasks.seq}) < (${last})` : undefined;
  const { items, next } = toPage(
    await db
      .select()
      .from(tasks)
      .where(and(isPastTask(family.id, family.today), ofChild, after))
      .orderBy(desc(tasks.dueDate), desc(tasks.seq))
      .limit(PAGE_FETCH),
  );
  const work = await oneTimeInstances(db, { taskIds: items.map(({ id }) => id) });
  const withWork = (task: Task) => ({
    ...task,
    instances: work.filter(({ taskId }) => taskId === task.id),
  });
  return { items: items.map(withWork), next };
}
