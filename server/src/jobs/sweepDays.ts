import { and, gt, lte, or } from 'drizzle-orm';
import { families } from '../db/schema';
import type { Services } from '../services';
import { updatedFamily } from '../write/changeFamily';

const FAMILIES_AT_A_TIME = 100;
const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

/** Brings every family up to date. One that fails does not hold up the others. */
export async function sweepDays(services: Services, signal: AbortSignal): Promise<void> {
  const { database, clock, log } = services;
  let after = LOWEST_ID;
  for (;;) {
    const now = clock.now();
    const due = await database.db
      .select({ id: families.id })
      .from(families)
      .where(
        and(or(lte(families.nextWorkAt, now), gt(families.validFrom, now)), gt(families.id, after)),
      )
      .orderBy(families.id)
      .limit(FAMILIES_AT_A_TIME);
    for (const { id } of due) {
      if (signal.aborted) return;
      await updatedFamily(services, id).catch((err: unknown) =>
        log.error({ err, familyId: id }, 'Could not bring a family up to date'),
      );
      after = id;
    }
    if (due.length < FAMILIES_AT_A_TIME) return;
  }
}
