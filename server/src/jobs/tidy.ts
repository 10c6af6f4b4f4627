import { lt, sql } from 'drizzle-orm';
import { guesses, pairingCodes } from '../db/schema';
import type { Services } from '../services';

export async function tidy({ database, clock }: Services): Promise<void> {
  const { db } = database;
  await db.delete(guesses).where(lt(guesses.resetAt, clock.now()));
  await db.delete(pairingCodes).where(lt(pairingCodes.expiresAt, clock.now()));
  // The embedded database has no autovacuum.
  if (database.kind === 'embedded') await db.execute(sql`vacuum analyze`);
}
