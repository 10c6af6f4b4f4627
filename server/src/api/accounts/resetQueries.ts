import { and, eq, gt } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { resetCodes } from '../../db/schema';
import { findAccount } from './queries';

export interface IssuedCode {
  email: string;
  codeHash: string;
  expiresAt: string;
}

/** False when the address has no account. */
export async function storeResetCode(db: Db, { email, ...code }: IssuedCode): Promise<boolean> {
  const account = await findAccount(db, email);
  if (account) await db.insert(resetCodes).values({ ...code, accountId: account.id });
  return account !== undefined;
}

/** Uses a code up, and returns its account. Of two who try at once, one gets nothing. */
export async function takeResetCode(db: Db, codeHash: string, now: string) {
  const [row] = await db
    .delete(resetCodes)
    .where(and(eq(resetCodes.codeHash, codeHash), gt(resetCodes.expiresAt, now)))
    .returning();
  return row?.accountId;
}

export const deleteResetCodes = (db: Db, accountId: string) =>
  db.delete(resetCodes).where(eq(resetCodes.accountId, accountId));
