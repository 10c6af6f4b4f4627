import { randomUUID } from 'node:crypto';
import {
  conflict,
  notSignedIn,
  type PasswordChange,
  Refusal,
  refused,
  type signInInput,
} from '@chores/core';
import type { z } from 'zod';
import type { Db } from '../../db/database';
import { type AccountCall, type Call, headersOf } from '../../middleware/router';
import { throttled } from '../../middleware/throttle';
import { digest, newToken } from '../../secrets';
import { hangUpSignedOut } from './devices';
import { hashPassword, isPassword } from './passwords';
import {
  accountById,
  deleteSessionsOf,
  findAccount,
  insertSession,
  lockAccount,
  setPasswordHash,
} from './queries';
import { deleteResetCodes } from './resetQueries';

type Credentials = z.infer<typeof signInInput>;

export async function startSession(
  db: Db,
  owner: { accountId: string } | { childId: string },
  deviceName: string | undefined,
  now: string,
) {
  const session = { id: randomUUID(), token: newToken() };
  await insertSession(db, {
    id: session.id,
    ...owner,
    tokenHash: digest(session.token),
    deviceName,
    createdAt: now,
    lastSeenAt: now,
  });
  return session;
}

export async function signedIn(
  db: Db,
  accountId: string,
  deviceName: string | undefined,
  now: string,
) {
  const { token } = await startSession(db, { accountId }, deviceName, now);
  return { token, accountId };
}

const wrongCredentials = () =>
  new Refusal(401, {
    code: 'wrong_credentials',
    message: 'That e-mail address or password is wrong.',
  });

export async function signIn(call: Call, { email, password, deviceName }: Credentials) {
  const { id, passwordHash } = await throttled(call, 'password', email, async () => {
    const account = await findAccount(call.database.db, email);
    // An unknown address takes as long as a wrong password.
    if (!account) await hashPassword(password);
    else if (await isPassword(account.passwordHash, password)) return account;
    throw wrongCredentials();
  });
  return call.database.transaction(async (db) => {
    // A reset during the check must not leave a session that the old password opened.
    if ((await lockAccount(db, email))?.passwordHash !== passwordHash) throw wrongCredentials();
    return signedIn(db, id, deviceName, call.clock.now());
  });
}

/** Asks a signed-in person to prove who they are. Wrong answers count with those at sign-in. */
export async function confirmPassword(call: AccountCall, ...passwords: string[]) {
  const account = await accountById(call.database.db, call.session.accountId);
  if (!account) throw notSignedIn();
  await throttled(call, 'password', account.email, async () => {
    for (const one of passwords) if (await isPassword(account.passwordHash, one)) return;
    throw refused('wrong_password', 'That password is wrong.', 'password');
  });
  return account;
}

/** Nothing that the old password gave outlives it, except the session that is kept. */
export async function replacePassword(
  db: Db,
  accountId: string,
  passwordHash: string,
  keptSessionId?: string,
): Promise<void> {
  await setPasswordHash(db, accountId, passwordHash);
  await deleteSessionsOf(db, accountId, keptSessionId);
  await deleteResetCodes(db, accountId);
}

export async function changePassword(call: AccountCall, input: PasswordChange): Promise<void> {
  // A repeat, sent because the answer was lost, finds the new password in place.
  const repeated = headersOf(call.request).key ? [input.newPassword] : [];
  const { id, email, passwordHash } = await confirmPassword(call, input.password, ...repeated);
  const newHash = await hashPassword(input.newPassword);
  await call.database.transaction(async (db) => {
    if ((await lockAccount(db, email))?.passwordHash !== passwordHash) {
      throw conflict('password_changed', 'Your password has just been changed. Try again.');
    }
    await replacePassword(db, id, newHash, call.session.sessionId);
  });
  hangUpSignedOut(call, call.session.family);
}
