import { randomInt, randomUUID } from 'node:crypto';
import {
  type Caregiver,
  changeId,
  conflict,
  DAY_MS,
  EVERY_NOTIFICATION,
  type FamilyInput,
  idTaken,
  LIMITS,
  notFound,
  plusMs,
  Refusal,
  wallClock,
} from '@chores/core';
import { eq } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { isDuplicate } from '../../db/errors';
import {
  type CaregiverRow,
  caregivers,
  families,
  type FamilyRow,
  VERSION_SPREAD,
} from '../../db/schema';
import { type AccountCall, headersOf, type Router } from '../../middleware/router';
import { offsetsOf, realTimeZone, timeZoneChoices } from '../../timeZones';
import type { Change } from '../../write/store';
import { EARLIEST_CLOCK, spanOf } from '../../write/time';

export const alreadyInFamily = () =>
  conflict('already_in_family', 'You already belong to a family. Leave it first.');

export const newCaregiver = (
  fields: Omit<Caregiver, 'id' | 'receiptStatus'> & { accountId: string },
): CaregiverRow => ({
  id: randomUUID(),
  notifications: EVERY_NOTIFICATION,
  receiptStatus: null,
  ...fields,
});

export async function familyOfAccount(db: Db, accountId: string): Promise<FamilyRow | undefined> {
  const [row] = await db
    .select({ family: families })
    .from(caregivers)
    .innerJoin(families, eq(families.id, caregivers.familyId))
    .where(eq(caregivers.accountId, accountId));
  return row?.family;
}

async function createFamily(call: AccountCall, input: FamilyInput): Promise<FamilyRow> {
  const { database, clock, log, session } = call;
  const { accountId } = session;
  const { key } = headersOf(call.request);
  const id = input.id ?? (key ? changeId(accountId, key) : randomUUID());
  const now = clock.now();
  if (now < EARLIEST_CLOCK) {
    log.error({ clock: now }, 'The clock is wrong, so no family can be created. Set it right');
    const message = `The server’s clock says that it is ${now.slice(0, 4)}. Set it right, then try again.`;
    throw new Refusal(503, { code: 'clock_wrong', message });
  }

  const timeZone = realTimeZone(input.timeZone);
  const offsets = offsetsOf(timeZone, now, now);
  const today = wallClock(offsets, now).day;
  const { displayName, name } = input;
  const owner = newCaregiver({
    familyId: id,
    accountId,
    displayName,
    role: 'owner',
    joinedAt: now,
  });
  const details = {
    id,
    name,
    ownerId: owner.id,
    timeZone,
    firstDay: today,
    createdAt: now,
    trialEndsAt: plusMs(now, LIMITS.trialDays * DAY_MS),
    subStatus: 'trial' as const,
    today,
    zoneChangedOn: null,
    cutShortUntil: null,
    trialWarned: false,
    reportAnnouncedOn: null,
  };
  const family = {
    ...details,
    ...spanOf({ details, offsets }),
    version: randomInt(1, VERSION_SPREAD),
    lastAlertSeq: 0,
  };
  try {
    await database.transaction(async (db) => {
      await db.insert(families).values(family);
      await db.insert(caregivers).values(owner);
    });
    return family;
  } catch (error) {
    if (!isDuplicate(error)) throw error;
    const existing = await familyOfAccount(database.db, accountId);
    if (existing?.id === id) return existing;
    throw existing ? alreadyInFamily() : idTaken();
  }
}

/** Deletes every row of the family. Its caregivers keep their accounts. */
export async function deleteFamily(change: Change): Promise<void> {
  await change.db.delete(families).where(eq(families.id, change.family.details.id));
  Object.assign(change, { erased: true, revokes: true });
}

export function familyRoutes(router: Router): void {
  router.account('createFamily', (call, { body }) => createFamily(call, body));
  router.write('deleteFamily', (write, { id }) => {
    if (id !== write.family.details.id) throw notFound('family');
    return deleteFamily(write);
  });
  router.account('listTimeZones', ({ clock }) => ({ items: timeZoneChoices(clock.now()) }));
}
