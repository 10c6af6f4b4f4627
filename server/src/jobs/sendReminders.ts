import { MINUTE_MS, plusMs, reminderFor } from '@chores/core';
import { pushRow } from '../api/alerts/raise';
import { takeDueReminders } from '../api/chores/queries';
import { Batch } from '../db/batch';
import { pushes } from '../db/schema';
import type { Services } from '../services';

const AT_A_TIME = 200;
/** A reminder that the server slept through for longer than this is not sent at all. */
const STALE_MS = 60 * MINUTE_MS;

/** Turns reminders that are due into pushes. Each is taken by one process, once. */
export async function sendReminders(services: Services): Promise<void> {
  const now = services.clock.now();
  let taken: number;
  do {
    taken = await services.database.transaction(async (db) => {
      const due = await takeDueReminders(db, now, AT_A_TIME);
      const batch = new Batch();
      for (const instance of due) {
        const row = pushRow(instance.familyId, 'child', reminderFor(instance), now);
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
