import { MINUTE_MS, plusMs, reminderFor } from '@chores/core';
import { inArray, lte } from 'drizzle-orm';
import { Batch } from '../db/batch';
import type { Db } from '../db/database';
import { instances, pushes } from '../db/schema';
import type { Services } from '../services';
import { pushRow } from '../write/store';

const AT_A_TIME = 200;
/** A reminder that the server slept through for longer than this is not sent at all. */
const STALE_MS = 60 * MINUTE_MS;

async function takeDueReminders(db: Db, now: string, limit: number) {
  const { id, familyId, childId, title, points, remindAt } = instances;
  const due = await db
    .select({ id, familyId, childId, title, points, remindAt })
    .from(instances)
    .where(lte(remindAt, now))
    .limit(limit)
    .for('update', { skipLocked: true });
  if (due.length > 0) {
    await db
      .update(instances)
      .set({ remindAt: null })
      .where(
        inArray(
          id,
          due.map((one) => one.id),
        ),
      );
  }
  return due;
}

/** Turns reminders that are due into pushes. Each is taken by one process, once. */
export async function sendReminders(services: Services): Promise<void> {
  const now = services.clock.now();
  let taken: number;
  do {
    taken = await services.database.transaction(async (db) => {
      const due = await takeDueReminders(db, now, AT_A_TIME);
      const batch = new Batch();
      for (const instance of due) {
        const row = pushRow(instance.familyId, now, {
          audience: 'child',
          push: reminderFor(instance),
        });
        const expiresAt = plusMs(instance.remindAt ?? now, STALE_MS);
        // Stored under the reminder's own id, so that a tick can withdraw it.
        batch.upsert(pushes, { ...row, id: row.push.id, expiresAt });
      }
      await batch.flush(db);
      return due.length;
    });
    if (taken > 0) services.wakePushes();
  } while (taken === AT_A_TIME);
}
