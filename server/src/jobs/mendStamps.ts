import { LIMITS, MINUTE_MS, plusMs } from '@chores/core';
import { and, gt, isNotNull, isNull, sql } from 'drizzle-orm';
import { pairingCodes, pushes, resetCodes, sessions } from '../db/schema';
import type { Services } from '../services';

/** Servers on one database may disagree by this much. */
const SKEW_MS = MINUTE_MS;
/** No push is stored, or put off, for longer. */
const PUSH_AHEAD_MS = 15 * MINUTE_MS;

/** Brings back what was stamped while the clock ran ahead, as if it had been stamped now. */
export async function mendStamps({ database: { db }, clockWatch }: Services): Promise<void> {
  const now = clockWatch.look();
  if (!now) return;

  await db
    .update(sessions)
    .set({ lastSeenAt: now, createdAt: sql`least(${sessions.createdAt}, ${now})` })
    .where(gt(sessions.lastSeenAt, plusMs(now, SKEW_MS)));

  const codes = [
    [resetCodes, undefined, LIMITS.resetCodeMinutes],
    [pairingCodes, isNotNull(pairingCodes.childId), LIMITS.childCodeMinutes],
    [pairingCodes, isNull(pairingCodes.childId), LIMITS.caregiverCodeMinutes],
  ] as const;
  for (const [table, ofKind, minutes] of codes) {
    const expiresAt = plusMs(now, minutes * MINUTE_MS);
    await db
      .update(table)
      .set({ expiresAt })
      .where(and(ofKind, gt(table.expiresAt, plusMs(expiresAt, SKEW_MS))));
  }

  // The pushes of one alert move together, so an alarm keeps its pace.
  await db.execute(sql`
    update ${pushes} set "sendAt" = "sendAt" - early."by", "expiresAt" = "expiresAt" - early."by"
    from (
      select id, make_interval(secs => extract(epoch from
        min("sendAt") over (partition by coalesce("alertId", id)) - ${now}::timestamptz)) as "by"
      from ${pushes} where "sendAt" > ${plusMs(now, PUSH_AHEAD_MS)}) early
    where ${pushes.id} = early.id`);
}
