import {
  isAlwaysSent,
  isMuted,
  isQuietAt,
  type NotificationSettings,
  type Push,
  wallClock,
} from '@chores/core';
import { claimDuePushes, deletePushes, pushRecipients } from '../api/alerts/pushQueries';
import type { PushRow } from '../db/schema';
import type { Services } from '../services';
import { offsetsOf } from '../timeZones';

const AT_A_TIME = 200;

function wants(settings: NotificationSettings, push: Push, now: string): boolean {
  if (isAlwaysSent(push.kind)) return true;
  if (isMuted(settings, push)) return false;
  const quiet = settings.quietHours;
  return !quiet || !isQuietAt(quiet, wallClock(offsetsOf(quiet.timeZone, now, now), now).time);
}

/** Sends the stored pushes that are due. One that fails stays stored, and is tried again later. */
export async function sendPushes({
  database: { db },
  clock,
  pushGateway,
  log,
}: Services): Promise<void> {
  let due: PushRow[];
  do {
    const now = clock.now();
    due = (await claimDuePushes(db, { now, limit: AT_A_TIME })).sort((a, b) => a.seq - b.seq);
    if (due.length === 0) return;
    // Looked up now, not when the push was stored, so that a removal takes effect at once.
    const familyIds = due.filter((row) => row.audience === 'caregivers').map((row) => row.familyId);
    const caregivers = familyIds.length > 0 ? await pushRecipients(db, { familyIds }) : [];

    const recipientsOf = ({ audience, familyId, actorId, childId, push }: PushRow) =>
      audience === 'child'
        ? [childId].filter((id) => id !== null)
        : caregivers
            .filter((one) => one.familyId === familyId && one.id !== actorId)
            .filter((one) => wants(one.notifications, push, now))
            .map((one) => one.id);

    const finished: string[] = [];
    await Promise.all(
      due.map(async (row) => {
        const recipientIds = recipientsOf(row);
        try {
          if (recipientIds.length > 0) {
            await pushGateway.send(row.familyId, row.push, { alarm: row.alarm, recipientIds });
          }
          finished.push(row.id);
        } catch (err) {
          log.warn({ err, tries: row.tries }, 'A push failed and will be tried again');
        }
      }),
    );
    await deletePushes(db, { ids: finished });
  } while (due.length === AT_A_TIME);
}
