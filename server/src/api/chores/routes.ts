import {
  type Page,
  type PastTask,
  type PastTasksQuery,
  type Task,
  taskInstance,
} from '@chores/core';
import { and, arrayContains, desc, eq, lt, not, type Placeholder, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { anyOf, prepared } from '../../db/prepared';
import { columnsOf, PAGE_FETCH, toPage } from '../../db/records';
import { type FamilyRow, instances, tasks } from '../../db/schema';
import type { Router } from '../../middleware/router';

export const isPastTask = (familyId: string | Placeholder, today: string | Placeholder) =>
  and(eq(tasks.familyId, familyId), not(tasks.archived), lt(tasks.dueDate, today));

const oneTimeInstances = prepared('instances of one-time tasks', (db) =>
  db
    .select(columnsOf(instances, taskInstance))
    .from(instances)
    .where(and(eq(instances.taskId, anyOf('taskIds')), sql`${instances.oneTime}`))
    .orderBy(instances.date),
);

async function pastTasks(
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

export function choreRoutes(router: Router): void {
  router.read('listPastTasks', ({ db, family }, { query }) => pastTasks(db, family, query));
}
