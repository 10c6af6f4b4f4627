import type { Lesson } from '@chores/core';
import { and, eq, inArray } from 'drizzle-orm';
import { lessons } from '../../db/schema';
import type { Change } from '../../write/change';

export const lessonsOf = ({ db }: Change, childId: string): Promise<Lesson[]> =>
  db.select().from(lessons).where(eq(lessons.childId, childId));

export async function findLesson(
  { db, children }: Change,
  id: string,
): Promise<Lesson | undefined> {
  const childIds = children.map((child) => child.id);
  const [lesson] = await db
    .select()
    .from(lessons)
    .where(and(eq(lessons.id, id), inArray(lessons.childId, childIds)));
  return lesson;
}
