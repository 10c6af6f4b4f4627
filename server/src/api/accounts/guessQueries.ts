import { and, eq, like, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { guesses } from '../../db/schema';

/** A count that ends later than a new one would was started under a clock that ran ahead. */
const isRunning = (now: string, resetAt: string) =>
  sql`${guesses.resetAt} > ${now} and ${guesses.resetAt} < ${resetAt}::timestamptz + interval '1 minute'`;

export async function guessCount(db: Db, key: string, now: string, resetAt: string) {
  const [row] = await db
    .select()
    .from(guesses)
    .where(and(eq(guesses.key, key), isRunning(now, resetAt)));
  return row?.count ?? 0;
}

export function addGuess(db: Db, keys: string[], now: string, resetAt: string) {
  const running = sql`${isRunning(now, resetAt)} and ${guesses.count} > 0`;
  return db
    .insert(guesses)
    .values(keys.map((key) => ({ key, count: 1, resetAt })))
    .onConflictDoUpdate({
      target: guesses.key,
      set: {
        count: sql`case when ${running} then ${guesses.count} + 1 else 1 end`,
        resetAt: sql`case when ${running} then ${guesses.resetAt} else ${resetAt} end`,
      },
    })
    .returning();
}

/** One row at a time, so that it cannot deadlock with `addGuess`. */
export async function refundGuess(db: Db, keys: string[]): Promise<void> {
  for (const key of keys) {
    await db
      .update(guesses)
      .set({ count: sql`${guesses.count} - 1` })
      .where(eq(guesses.key, key));
  }
}

export const forgetGuesses = (db: Db, keyStart: string) =>
  db.delete(guesses).where(like(guesses.key, `${keyStart.replaceAll('_', '\\_')}%`));
