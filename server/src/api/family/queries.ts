import { and, eq, isNotNull } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { type CaregiverRow, caregivers, children, families, type FamilyRow } from '../../db/schema';

export const insertCaregiver = (db: Db, caregiver: CaregiverRow) =>
  db.insert(caregivers).values(caregiver);

export async function insertFamily(db: Db, family: FamilyRow, owner: CaregiverRow): Promise<void> {
  await db.insert(families).values(family);
  await insertCaregiver(db, owner);
}

export async function familyOfAccount(db: Db, accountId: string): Promise<FamilyRow | undefined> {
  const [row] = await db
    .select({ family: families })
    .from(caregivers)
    .innerJoin(families, eq(families.id, caregivers.familyId))
    .where(eq(caregivers.accountId, accountId));
  return row?.family;
}

export const deleteFamilyRow = (db: Db, familyId: string) =>
  db.delete(families).where(eq(families.id, familyId));

/** Locks a family other than the one being changed, and says who is in it. */
export async function lockMembers(db: Db, familyId: string) {
  await db
    .select({ id: families.id })
    .from(families)
    .where(eq(families.id, familyId))
    .for('update');
  return {
    caregivers: await db
      .select({ accountId: caregivers.accountId })
      .from(caregivers)
      .where(and(eq(caregivers.familyId, familyId), isNotNull(caregivers.accountId))),
    children: await db
      .select({ id: children.id })
      .from(children)
      .where(eq(children.familyId, familyId)),
  };
}
