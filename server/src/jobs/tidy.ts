import { lt, lte } from 'drizzle-orm';
import { collectResetNotes } from '../api/accounts/resetNotes';
import { deleteOldBackups } from '../backup/automatic';
import { guesses, pairingCodes, pushes, resetCodes } from '../db/schema';
import type { Services } from '../services';

export async function tidy(services: Services): Promise<void> {
  const { config, database, clockWatch } = services;
  const { db } = database;
  await collectResetNotes(services);
  const now = clockWatch.steadyNow();
  if (!now) return;
  await deleteOldBackups(config, now);
  await db.delete(guesses).where(lt(guesses.resetAt, now));
  await db.delete(pairingCodes).where(lt(pairingCodes.expiresAt, now));
  await db.delete(resetCodes).where(lt(resetCodes.expiresAt, now));
  await db.delete(pushes).where(lte(pushes.expiresAt, now));
}
