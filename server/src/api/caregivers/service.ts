import {
  assertRemovable,
  caregiver as caregiverRecord,
  type CaregiverPatch,
  EVERY_NOTIFICATION,
  refused,
  renamedCaregiver,
} from '@chores/core';
import type { CaregiverRow, FamilyRow } from '../../db/schema';
import type { Change, Write } from '../../write/change';
import { recordActivity } from '../family/activity';
import { endLinksMadeBy } from '../location/careLinks';
import { deleteCodesMadeBy } from '../pairing/queries';
import { refreshSubscription } from '../subscription/status';
import { caregiverIn, saveCaregiver } from './rows';

export function renameCaregiver(write: Write, id: string, patch: CaregiverPatch): CaregiverRow {
  const row = caregiverIn(write, id);
  const { displayName } = renamedCaregiver(caregiverRecord.parse(row), patch, write.actor);
  if (displayName !== row.displayName) {
    recordActivity(write, 'family', `changed their name from ${row.displayName}`);
    saveCaregiver(write, row, { displayName });
  }
  return row;
}

/**
 * Ends a caregiver's access. Their row stays, without its account, so that history keeps their
 * name. In a change without an actor, they leave of their own accord.
 */
export async function removeCaregiver(change: Change, caregiverId: string): Promise<void> {
  const row = caregiverIn(change, caregiverId);
  change.actor ??= row;
  assertRemovable(row, change.actor);
  const summary =
    change.actor.id === row.id ? 'left the family' : `removed ${row.displayName} from the family`;
  recordActivity(change, 'family', summary);
  saveCaregiver(change, row, {
    accountId: null,
    notifications: EVERY_NOTIFICATION,
    receiptStatus: null,
  });
  await deleteCodesMadeBy(change, row.id);
  await endLinksMadeBy(change, row);
  await refreshSubscription(change);
  change.revokesAccess = true;
}

export function handOverOwnership(write: Write, id: string): FamilyRow {
  const successor = caregiverIn(write, id);
  if (id === write.actor.id) throw refused('already_owner', 'You are already the owner.');
  saveCaregiver(write, caregiverIn(write, write.actor.id), { role: 'caregiver' });
  saveCaregiver(write, successor, { role: 'owner' });
  write.updateFamily({ ownerId: id });
  recordActivity(write, 'family', `made ${successor.displayName} the owner`);
  return write.family;
}
