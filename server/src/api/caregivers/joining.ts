import { assertRoom, conflict, isEmptyFamily, LIMITS } from '@chores/core';
import type { Db } from '../../db/database';
import { isDuplicate } from '../../db/errors';
import type { AccountSession } from '../../middleware/session';
import type { Change } from '../../write/change';
import { raiseAlert } from '../alerts/raise';
import { recordActivity } from '../family/activity';
import { deleteFamilyRow, insertCaregiver, lockMembers } from '../family/queries';
import { alreadyInFamily, newCaregiver } from '../family/service';

export const assertRoomForCaregiver = ({ caregivers }: Change) =>
  assertRoom(caregivers.length, LIMITS.caregiversPerFamily, 'caregivers in a family');

async function giveUpEmptyFamily(db: Db, familyId: string, accountId: string): Promise<void> {
  const members = await lockMembers(db, familyId);
  // Removed since the session was read: that family is now somebody else's.
  if (!members.caregivers.some((one) => one.accountId === accountId)) return;
  if (!isEmptyFamily(members)) throw alreadyInFamily();
  await deleteFamilyRow(db, familyId);
}

export async function join(
  change: Change,
  { accountId, family: current }: AccountSession,
  displayName: string,
) {
  const { db, family, now } = change;
  assertRoomForCaregiver(change);
  if (current?.id === family.id)
    throw conflict('already_member', 'You are already in this family.');
  if (current) await giveUpEmptyFamily(db, current.id, accountId);
  const caregiver = newCaregiver({
    familyId: family.id,
    accountId,
    displayName,
    role: 'caregiver',
    joinedAt: now,
  });
  await insertCaregiver(db, caregiver).catch((error: unknown) => {
    throw isDuplicate(error) ? alreadyInFamily() : error;
  });
  change.everyCaregiver.push(caregiver);
  change.actor = caregiver;
  recordActivity(change, 'family', 'joined the family');
  raiseAlert(change, {
    type: 'caregiver_joined',
    refId: caregiver.id,
    title: `${displayName} joined the family`,
    body: 'They can now set and approve tasks.',
  });
  return caregiver;
}
