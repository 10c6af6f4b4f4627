import { settleDays } from '../api/points/days';
import { families } from '../db/schema';
import type { Change } from './change';

/** Writes all that a change has collected so far, so that queries see it. */
export async function settle(change: Change): Promise<void> {
  await settleDays(change);
  if (change.familyChanged) change.batch.upsert(families, change.family);
  change.familyChanged = false;
  await change.batch.flush(change.db);
}
