import { type Child, child } from '@chores/core';
import { and, asc, lte, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { statement } from '../db/prepared';
import { jsonArray, jsonObject, selectRecords, wholeRow } from '../db/records';
import {
  answers,
  type CaregiverRow,
  caregivers,
  children,
  families,
  type FamilyRow,
  sessions,
} from '../db/schema';

const { placeholder } = sql;

/** Takes the family's lock and raises its version. A rollback gives both back. */
export const lockFamily = statement<{ family: FamilyRow | null }>(
  'lock family',
  sql`with ${families} as (
      update ${families} set version = version + 1 where id = ${placeholder('familyId')} returning *)
    select ${jsonObject(selectRecords(families, wholeRow(families), sql``))} as family`,
);

export type StoredAnswer = typeof answers.$inferSelect;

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
