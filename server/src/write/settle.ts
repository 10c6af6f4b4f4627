import { settleDays } from '../api/points/days';
import { families } from '../db/schema';
import type { Change } from './change';

/** Adds to the batch what follows from the change so far. */
export async function collect(change: Change): Promise<void> {
  await settleDays(change);
  if (change.familyChanged) change.batch.upsert(families, change.family);
  change.familyChanged = false;
}

/** Writes all of a change so far, so that queries see it. */
export async function settle(change: Change): Promise<void> {
  await collect(change);
  await change.batch.flush(change.db);
}
