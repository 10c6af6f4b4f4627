import { lt, sql } from 'drizzle-orm';
import { collectResetNotes } from '../api/accounts/resetNotes';
import { guesses, pairingCodes, resetCodes } from '../db/schema';
import type { Services } from '../services';

export async function tidy(services: Services): Promise<void> {
  const { database, clock } = services;
  const { db } = database;
  await db.delete(guesses).where(lt(guesses.resetAt, clock.now()));
  await db.delete(pairingCodes).where(lt(pairingCodes.expiresAt, clock.now()));
  await collectResetNotes(services);
  await db.delete(resetCodes).where(lt(resetCodes.expiresAt, clock.now()));
  // The embedded database has no autovacuum.
  if (database.kind === 'embedded') await db.execute(sql`vacuum analyze`);
}
