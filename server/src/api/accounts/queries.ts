import { and, desc, eq, gt, isNull, ne, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { cannotStore } from '../../db/errors';
import { prepared } from '../../db/prepared';
import { accounts, pairingCodes, sessions } from '../../db/schema';

const { placeholder } = sql;

/** False when the e-mail address is taken. */
export async function insertAccount(db: Db, account: typeof accounts.$inferInsert) {
  const { rowCount } = await db.insert(accounts).values(account).onConflictDoNothing();
  return rowCount === 1;
}

export const hasAccounts = async (db: Db): Promise<boolean> =>
  (await db.select({ id: accounts.id }).from(accounts).limit(1)).length > 0;

/** The id of an open invitation with which nobody has registered. */
export async function unusedInvitation(db: Db, code: string, now: string) {
  const [row] = await db
    .select({ id: pairingCodes.id })
    .from(pairingCodes)
    .leftJoin(accounts, eq(accounts.id, pairingCodes.id))
    .where(
      and(
        eq(pairingCodes.code, code),
        isNull(pairingCodes.childId),
        gt(pairingCodes.expiresAt, now),
        isNull(accounts.id),
      ),
    );
  return row?.id;
}

export async function findAccount(db: Db, email: string) {
  const [account] = await db.select().from(accounts).where(eq(accounts.email, email));
  return account;
}

export async function accountById(db: Db, id: string) {
  const [account] = await db.select().from(accounts).where(eq(accounts.id, id));
  return account;
}

/** Holds off sign-ins, joining and other changes to the account until the transaction ends. */
export async function lockAccount(db: Db, email: string) {
  const [account] = await db.select().from(accounts).where(eq(accounts.email, email)).for('update');
  return account;
}

export const setPasswordHash = (db: Db, id: string, passwordHash: string) =>
  db.update(accounts).set({ passwordHash }).where(eq(accounts.id, id));

export const deleteAccountRow = (db: Db, id: string) =>
  db.delete(accounts).where(eq(accounts.id, id));

const setLastSeen = prepared('touch session', (db) =>
  db
    .update(sessions)
    .set({ lastSeenAt: sql`${placeholder('now')}` })
    .where(eq(sessions.id, placeholder('sessionId'))),
);

/** A full disk must not turn a read into an error. */
export const touchSession = (db: Db, values: { sessionId: string; now: string }) =>
  setLastSeen(db, values).catch((error: unknown) => {
    if (!cannotStore(error)) throw error;
  });

export const insertSession = (db: Db, session: typeof sessions.$inferInsert) =>
  db.insert(sessions).values(session);

export const deleteSession = (db: Db, id: string) => db.delete(sessions).where(eq(sessions.id, id));

export const sessionsOf = (db: Db, accountId: string) =>
  db
    .select()
    .from(sessions)
    .where(eq(sessions.accountId, accountId))
    .orderBy(desc(sessions.lastSeenAt), desc(sessions.createdAt), sessions.id);

/** False when the account has no such session. */
export async function deleteSessionOf(db: Db, accountId: string, id: string): Promise<boolean> {
  const { rowCount } = await db
    .delete(sessions)
    .where(and(eq(sessions.accountId, accountId), eq(sessions.id, id)));
  return rowCount === 1;
}

export const deleteSessionsOf = (db: Db, accountId: string, exceptId?: string) =>
  db
    .delete(sessions)
    .where(
      and(eq(sessions.accountId, accountId), exceptId ? ne(sessions.id, exceptId) : undefined),
    );

export async function setPushToken(
  db: Db,
  sessionId: string,
  pushToken: string | null,
): Promise<void> {
  await db.update(sessions).set({ pushToken }).where(eq(sessions.id, sessionId));
}
