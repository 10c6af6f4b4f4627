import { and, desc, eq, gt, isNull } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { pairingCodes } from '../../db/schema';

/** False when some family holds the same code. */
export async function insertCode(db: Db, row: typeof pairingCodes.$inferInsert): Promise<boolean> {
  const { rowCount } = await db.insert(pairingCodes).values(row).onConflictDoNothing();
  return rowCount === 1;
}

export async function findCode(db: Db, code: string, now: string) {
  const [row] = await db
    .select()
    .from(pairingCodes)
    .where(and(eq(pairingCodes.code, code), gt(pairingCodes.expiresAt, now)));
  return row;
}

/** False when somebody else took it first. */
export async function takeCode(db: Db, id: string): Promise<boolean> {
  const { rowCount } = await db.delete(pairingCodes).where(eq(pairingCodes.id, id));
  return rowCount === 1;
}

export const deleteChildCodes = (db: Db, familyId: string, childId: string) =>
  db
    .delete(pairingCodes)
    .where(and(eq(pairingCodes.familyId, familyId), eq(pairingCodes.childId, childId)));

export const deleteCodesMadeBy = (db: Db, familyId: string, caregiverId: string) =>
  db
    .delete(pairingCodes)
    .where(and(eq(pairingCodes.familyId, familyId), eq(pairingCodes.createdBy, caregiverId)));

const openInvitations = (familyId: string, now: string) =>
  and(
    eq(pairingCodes.familyId, familyId),
    isNull(pairingCodes.childId),
    gt(pairingCodes.expiresAt, now),
  );

export const countInvitations = (db: Db, familyId: string, now: string) =>
  db.$count(pairingCodes, openInvitations(familyId, now));

export const findInvitations = (db: Db, familyId: string, now: string) =>
  db
    .select()
    .from(pairingCodes)
    .where(openInvitations(familyId, now))
    .orderBy(desc(pairingCodes.expiresAt), pairingCodes.id);

/** False when it has been used, cancelled or has expired. */
export async function deleteInvitation(
  db: Db,
  familyId: string,
  now: string,
  id: string,
): Promise<boolean> {
  const { rowCount } = await db
    .delete(pairingCodes)
    .where(and(openInvitations(familyId, now), eq(pairingCodes.id, id)));
  return rowCount === 1;
}
