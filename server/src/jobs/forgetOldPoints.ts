import { setImmediate } from 'node:timers/promises';
import { DAY_MS, LIMITS, plusMs } from '@chores/core';
import { deletePointsBefore } from '../api/location/queries';
import type { Services } from '../services';

const POINTS_AT_A_TIME = 5000;

export async function forgetOldPoints({ database, clockWatch }: Services, signal: AbortSignal) {
  const now = clockWatch.steadyNow();
  if (!now) return;
  const before = plusMs(now, -LIMITS.locationDays * DAY_MS);
  while (!signal.aborted) {
    const deleted = await deletePointsBefore(database.db, before, POINTS_AT_A_TIME);
    if (deleted < POINTS_AT_A_TIME) return;
    // The embedded database runs on this thread, and requests must get their turn.
    await setImmediate();
  }
}
