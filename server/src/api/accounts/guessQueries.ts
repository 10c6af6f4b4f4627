import { and, eq, gt, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { guesses } from '../../db/schema';

export async function guessCount(db: Db, key: string, now: string): Promise<number> {
  const [row] = await db
    .select()
    .from(guesses)
    .where(and(eq(guesses.key, key), gt(guesses.resetAt, now)));
  return row?.count ?? 0;
}

export function addGuess(db: Db, keys: string[], now: string, resetAt: string) {
  const running = sql`${guesses.resetAt} > ${now} and ${guesses.count} > 0`;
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
