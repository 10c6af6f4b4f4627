import {
  ANSWER_ERASED,
  type Child,
  child,
  type Draft,
  found,
  keptTurn,
  planToday,
  record,
  restock,
} from '@chores/core';
import { and, arrayContains, desc, eq, ne, or, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import { beforeCursor, columnsOf, PAGE_FETCH, toPage } from '../../db/records';
import { activities, answers, children, pointEntries, tasks } from '../../db/schema';
import type { Read, Router } from '../../middleware/router';
import type { Write } from '../../write/request';

const findChild = prepared('find child', (db) =>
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

/** A child of this family. To a child, its siblings do not exist. */
export async function readChild({ db, family, actor }: Read, childId: string): Promise<Child> {
  const hidden = actor.role === 'child' && actor.id !== childId;
  const [row] = hidden ? [] : await findChild(db, { familyId: family.id, childId });
  return found(row, 'child');
}

/** A line that is also about a sibling stays, for the sibling. */
async function eraseFromActivity(db: Db, familyId: string, childId: string): Promise<void> {
  const inFamily = eq(activities.familyId, familyId);
  await db
    .delete(activities)
    .where(and(inFamily, or(eq(activities.actorId, childId), eq(activities.childIds, [childId]))));
  await db
    .update(activities)
    .set({ childIds: sql`array_remove(${activities.childIds}, ${childId}::uuid)` })
    .where(and(inFamily, arrayContains(activities.childIds, [childId])));
}

/**
 * Records name a child by id, and refusals by name. The keys stay known, so that a repeat of one
 * is still never applied.
 */
function eraseAnswersAbout(db: Db, familyId: string, { id, name }: Child) {
  const holds = (text: string) => sql`strpos(${answers.body}, ${text}) > 0`;
  const nameInJson = JSON.stringify(name).slice(1, -1);
  return db
    .update(answers)
    .set({ status: 404, body: JSON.stringify({ error: ANSWER_ERASED }) })
    .where(
      and(
        eq(answers.familyId, familyId),
        or(holds(id), and(ne(answers.status, 200), holds(nameInJson))),
      ),
    );
}

/** Takes the child off each task, which goes if no work is left in it. A turn of theirs passes on. */
async function takeOffTasks({ db, family, batch }: Write, childId: string): Promise<void> {
  const assigned = await db
    .select()
    .from(tasks)
    .where(and(eq(tasks.familyId, family.details.id), sql`strpos(${tasks}::text, ${childId}) > 0`));
  const others = (ids: string[]) => ids.filter((id) => id !== childId);
  const theirs = family.instances.where((one) => one.childId === childId);
  for (const { id } of theirs) family.instances.delete(id);

  for (const task of assigned) {
    const childIds = others(task.childIds);
    const finished =
      task.childIds.includes(childId) &&
      task.type === 'once' &&
      task.takeTurns &&
      task.doneBy.includes(childId);
    if (childIds.length === 0 || finished) {
      batch.delete(tasks, task);
      continue;
    }
    const nextChildId = keptTurn(task, { ...task, childIds });
    const earlier = task.earlier.map((one) => ({ ...one, childIds: others(one.childIds) }));
    const kept = family.tasks.put({
      ...task,
      childIds,
      nextChildId,
      earlier,
      passedOver: task.passedOver.filter((one) => one.childId !== childId),
      doneBy: others(task.doneBy),
    });
    const hadTurn = theirs.some(
      (one) => one.taskId === task.id && one.status === 'open' && one.date >= family.today,
    );
    if (task.takeTurns && hadTurn) planToday(family, [kept]);
  }
}

function unmute(family: Draft, childId: string): void {
  for (const { notifications, ...caregiver } of family.members()) {
    const mutedChildIds = notifications.mutedChildIds.filter((id) => id !== childId);
    family.caregivers.put({ ...caregiver, notifications: { ...notifications, mutedChildIds } });
  }
}

/** Foreign keys delete the child's own rows. The rest is where a row only mentions the child. */
async function deleteChild(write: Write, childId: string): Promise<void> {
  const { db, family } = write;
  const deleted = family.child(childId);
  family.children.delete(childId);
  // What they asked for and never got is still in the cupboard.
  for (const request of family.redemptions.where((one) => one.childId === childId)) {
    if (request.tookStock) restock(family, request.rewardId, 1);
  }
  await takeOffTasks(write, childId);
  unmute(family, childId);
  await eraseFromActivity(db, family.details.id, childId);
  await eraseAnswersAbout(db, family.details.id, deleted);
  record(family, { kind: 'child_deleted' });
  Object.assign(write, { revokes: true, resyncs: true });
}

export function childRoutes(router: Router): void {
  router.write('deleteChild', (write, { id }) => deleteChild(write, id), {
    plans: 'all',
    lists: ['rewards'],
    redemptions: [],
  });

  router.read('listPoints', async (read, { id, query }) => {
    await readChild(read, id);
    return toPage(
      await read.db
        .select()
        .from(pointEntries)
        .where(and(eq(pointEntries.childId, id), beforeCursor(pointEntries.seq, query.cursor)))
        .orderBy(desc(pointEntries.seq))
        .limit(PAGE_FETCH),
    );
  });
}
