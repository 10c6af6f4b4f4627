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

/** Deletes a family that has one caregiver and no children. False if it has more. */
export async function deleteFamilyIfEmpty(db: Db, familyId: string): Promise<boolean> {
  await db
    .select({ id: families.id })
    .from(families)
    .where(eq(families.id, familyId))
    .for('update');
  const adults = await db.$count(
    caregivers,
    and(eq(caregivers.familyId, familyId), isNotNull(caregivers.accountId)),
  );
  if (adults > 1 || (await db.$count(children, eq(children.familyId, familyId))) > 0) return false;
  await db.delete(families).where(eq(families.id, familyId));
  return true;
}
