import { ANSWER_ERASED, type Child, child } from '@chores/core';
import { and, arrayContains, eq, ne, or, sql } from 'drizzle-orm';
import { prepared } from '../../db/prepared';
import { columnsOf } from '../../db/records';
import { activities, answers, children, tasks } from '../../db/schema';
import type { Change } from '../../write/change';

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

/** Archived and finished ones too. */
export const tasksOfChild = ({ db, family }: Change, childId: string) =>
  db
    .select()
    .from(tasks)
    .where(and(eq(tasks.familyId, family.id), arrayContains(tasks.childIds, [childId])));

export const deleteChildRow = ({ db }: Change, childId: string) =>
  db.delete(children).where(eq(children.id, childId));

/** A line that is also about a sibling stays, for the sibling. */
export async function eraseFromActivity({ db, family }: Change, childId: string): Promise<void> {
  const inFamily = eq(activities.familyId, family.id);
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
export function eraseAnswersAbout({ db, family }: Change, { id, name }: Child) {
  const holds = (text: string) => sql`strpos(${answers.body}, ${text}) > 0`;
  const nameInJson = JSON.stringify(name).slice(1, -1);
  return db
    .update(answers)
    .set({ status: 404, body: JSON.stringify({ error: ANSWER_ERASED }) })
    .where(
      and(
        eq(answers.familyId, family.id),
        or(holds(id), and(ne(answers.status, 200), holds(nameInJson))),
      ),
    );
}
