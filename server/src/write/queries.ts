import { type Child, child } from '@chores/core';
import { and, asc, eq, getTableColumns, lte, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { prepared, statement } from '../db/prepared';
import { jsonArray, jsonObject, selectRecords } from '../db/records';
import { answers, type CaregiverRow, caregivers, children, families, sessions } from '../db/schema';

const { placeholder } = sql;

/** Takes the family's lock and raises its version. A rollback gives both back. */
export const lockFamily = prepared('lock family', (db) =>
  db
    .update(families)
    .set({ version: sql`${families.version} + 1` })
    .where(eq(families.id, placeholder('familyId')))
    .returning(),
);

export type StoredAnswer = typeof answers.$inferSelect;

const wholeRow = (table: typeof answers | typeof caregivers) => ({ shape: getTableColumns(table) });

/** Must follow the lock as a statement of its own, to see what the lock's last holder wrote. */
export const loadMembers = statement<{
  children: Child[];
  caregivers: CaregiverRow[];
  signedIn: boolean;
  answer: StoredAnswer | null;
}>(
  'load members',
  sql`select
    ${jsonArray(selectRecords(children, child, sql`where ${children.familyId} = ${placeholder('familyId')} order by seq`))} as children,
    ${jsonArray(selectRecords(caregivers, wholeRow(caregivers), sql`where ${caregivers.familyId} = ${placeholder('familyId')} order by seq`))} as caregivers,
    exists (select from ${sessions} where id = ${placeholder('sessionId')}) as "signedIn",
    ${jsonObject(selectRecords(answers, wholeRow(answers), sql`where id = ${placeholder('changeId')}`))} as answer`,
);

/** Stores an answer unless its key already has one, and returns whichever was first. */
export async function keepFirstAnswer(db: Db, answer: StoredAnswer): Promise<StoredAnswer> {
  const [first] = await db
    .insert(answers)
    .values(answer)
    .onConflictDoUpdate({ target: answers.id, set: { id: answer.id } })
    .returning();
  return first ?? answer;
}

export const familiesWithWork = (db: Db, now: string, after: string, limit: number) =>
  db
    .select({ id: families.id })
    .from(families)
    .where(and(lte(families.nextWorkAt, now), sql`${families.id} > ${after}`))
    .orderBy(asc(families.id))
    .limit(limit);
