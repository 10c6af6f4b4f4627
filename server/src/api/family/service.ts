import { randomUUID } from 'node:crypto';
import {
  applyPatch,
  type Caregiver,
  changeId,
  conflict,
  DAY_MS,
  EVERY_NOTIFICATION,
  family as familyRecord,
  type FamilyInput,
  type FamilyPatch,
  forbidden,
  instantAt,
  laterOf,
  LIMITS,
  plusDays,
  plusMs,
  quoted,
  todayAt,
  wallClock,
} from '@chores/core';
import { isDuplicate } from '../../db/errors';
import type { CaregiverRow, FamilyRow } from '../../db/schema';
import type { AccountCall } from '../../middleware/router';
import { offsetsOf, realTimeZone } from '../../timeZones';
import { nextDuty } from '../../write/catchUp';
import type { Change, Write } from '../../write/change';
import { settle } from '../../write/settle';
import { moveReminders } from '../chores/instances';
import { recordActivity } from './activity';
import { deleteFamilyRow, familyOfAccount, insertFamily } from './queries';

export const alreadyInFamily = () =>
  conflict('already_in_family', 'You already belong to a family. Leave it first.');

export const newCaregiver = (
  fields: Omit<Caregiver, 'id'> & { accountId: string },
): CaregiverRow => ({
  id: randomUUID(),
  notifications: EVERY_NOTIFICATION,
  receiptStatus: null,
  ...fields,
});

export async function createFamily(
  { database, clock, session: { accountId } }: AccountCall,
  input: FamilyInput,
  key: string | undefined,
): Promise<FamilyRow> {
  const id = input.id ?? (key ? changeId(accountId, key) : randomUUID());
  const now = clock.now();
  const timeZone = realTimeZone(input.timeZone);
  const today = wallClock(offsetsOf(timeZone, now, now), now).day;
  const owner = newCaregiver({
    familyId: id,
    accountId,
    displayName: input.displayName,
    role: 'owner',
    joinedAt: now,
  });
  const fields = {
    id,
    name: input.name,
    ownerId: owner.id,
    timeZone,
    firstDay: today,
    createdAt: now,
    trialEndsAt: plusMs(now, LIMITS.trialDays * DAY_MS),
    subStatus: 'trial' as const,
    version: 1,
    today,
    cutShortUntil: null,
    trialWarned: false,
    reportAnnouncedOn: null,
  };
  const family = { ...fields, nextWorkAt: nextDuty(fields).at };
  try {
    await database.transaction((db) => insertFamily(db, family, owner));
    return family;
  } catch (error) {
    if (!isDuplicate(error)) throw error;
    const existing = await familyOfAccount(database.db, accountId);
    if (existing?.id === id) return existing;
    throw existing ? alreadyInFamily() : conflict('id_taken', 'That id is already in use.');
  }
}

async function changeTimeZone(write: Write, timeZone: string): Promise<void> {
  if (write.actor.role !== 'owner') throw forbidden('Only the owner can change the time zone.');
  const dayEnd = () => instantAt(write.offsets, plusDays(write.today, 1));
  const endBefore = dayEnd();
  write.updateFamily({ timeZone });
  if (dayEnd() < endBefore) {
    const yesterday = plusDays(todayAt(write.offsets, write.now, write.today), -1);
    write.updateFamily({ cutShortUntil: laterOf(write.today, yesterday) });
  }
  await moveReminders(write);
  recordActivity(write, 'family', `changed the time zone to ${timeZone}`);
}

export async function updateFamily(write: Write, patch: FamilyPatch): Promise<FamilyRow> {
  const { name, timeZone } = applyPatch(familyRecord.parse(write.family), patch);
  if (timeZone !== write.family.timeZone) await changeTimeZone(write, realTimeZone(timeZone));
  if (name !== write.family.name) {
    write.updateFamily({ name });
    recordActivity(write, 'family', `renamed the family to ${quoted(name)}`);
  }
  return write.family;
}

/** Deletes every row of the family. Its caregivers keep their accounts. Nothing may follow it. */
export async function deleteFamily(change: Change): Promise<void> {
  // Anything still collected would otherwise be written after the family has gone.
  await settle(change);
  await deleteFamilyRow(change.db, change.family.id);
  change.revokesAccess = true;
}
