import {
  assertRoom,
  conflict,
  type Draft,
  isEmptyFamily,
  LIMITS,
  raiseAlert,
  record,
} from '@chores/core';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { isDuplicate } from '../../db/errors';
import { caregivers, children, families } from '../../db/schema';
import type { AccountSession } from '../../middleware/session';
import type { Change } from '../../write/store';
import { alreadyInFamily, newCaregiver } from '../family/routes';

export const assertRoomForCaregiver = (family: Draft) =>
  assertRoom(family.members().length, LIMITS.caregiversPerFamily, 'caregivers in a family');

async function giveUpEmptyFamily(db: Db, familyId: string, accountId: string): Promise<void> {
  await db
    .select({ id: families.id })
    .from(families)
    .where(eq(families.id, familyId))
    .for('update');
  const members = {
    caregivers: await db
      .select({ accountId: caregivers.accountId })
      .from(caregivers)
      .where(and(eq(caregivers.familyId, familyId), isNotNull(caregivers.accountId))),
    children: await db
      .select({ id: children.id })
      .from(children)
      .where(eq(children.familyId, familyId)),
  };
  // Removed since the session was read: that family is now somebody else's.
  if (!members.caregivers.some((one) => one.accountId === accountId)) return;
  if (!isEmptyFamily(members)) throw alreadyInFamily();
  await db.delete(families).where(eq(families.id, familyId));
}

export async function join(change: Change, session: AccountSession, displayName: string) {
  const { db, family } = change;
  const { accountId, family: current } = session;
  const familyId = family.details.id;
  assertRoomForCaregiver(family);
  if (current?.id === familyId) throw conflict('already_member', 'You are already in this family.');
  if (current) await giveUpEmptyFamily(db, current.id, accountId);

  const joinedAt = family.moment.now;
  const caregiver = newCaregiver({ familyId, accountId, displayName, role: 'caregiver', joinedAt });
  await db
    .insert(caregivers)
    .values(caregiver)
    .catch((error: unknown) => {
      throw isDuplicate(error) ? alreadyInFamily() : error;
    });
  family.moment.actor = family.caregivers.put(caregiver);
  record(family, { kind: 'joined' });
  raiseAlert(family, { kind: 'joined', name: displayName }, { refId: caregiver.id });
  return caregiver;
}
