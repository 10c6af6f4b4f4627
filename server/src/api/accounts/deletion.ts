import { type AccountDeletion, conflict, refused } from '@chores/core';
import type { Db } from '../../db/database';
import type { AccountCall } from '../../middleware/router';
import type { Change } from '../../write/store';
import { changeFamily } from '../../write/changeFamily';
import { removeCaregiver } from '../caregivers/routes';
import { deleteFamily, familyOfAccount } from '../family/routes';
import { deleteAccountRow, lockAccount } from './queries';
import { confirmPassword } from './service';

/** The family's last caregiver takes it with them, but only knowingly: the others may just have left. */
async function leaveFamily(change: Change, accountId: string, withFamily: boolean): Promise<void> {
  const members = change.family.members();
  const caregiver = members.find((one) => one.accountId === accountId);
  if (!caregiver) return;
  if (members.length > 1) return removeCaregiver(change, caregiver.id);
  if (!withFamily) {
    throw refused(
      'last_caregiver',
      'You are the only caregiver, so the family would be deleted too. Confirm that first.',
    );
  }
  await deleteFamily(change);
}

async function erase(db: Db, { id, email }: { id: string; email: string }, leftId?: string) {
  await lockAccount(db, email);
  const family = await familyOfAccount(db, id);
  if (family && family.id !== leftId) {
    throw conflict('family_changed', 'You have just joined a family on another device. Try again.');
  }
  await deleteAccountRow(db, id);
}

export async function deleteAccount(call: AccountCall, input: AccountDeletion): Promise<void> {
  const account = await confirmPassword(call, input.password);
  const { family } = call.session;
  if (!family) return call.database.transaction((db) => erase(db, account));
  await changeFamily(call, family.id, {
    reads: { plans: 'all' },
    async apply(change) {
      await leaveFamily(change, account.id, input.withFamily);
      await erase(change.db, account, family.id);
    },
  });
}
