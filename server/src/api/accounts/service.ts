import { randomUUID } from 'node:crypto';
import { conflict, Refusal, type signInInput } from '@chores/core';
import { hash, verify } from '@node-rs/argon2';
import type { z } from 'zod';
import type { Db } from '../../db/database';
import type { AccountCall, Call } from '../../middleware/router';
import { throttled } from '../../middleware/throttle';
import { digest, newToken } from '../../secrets';
import { deleteSession, findAccount, insertAccount, insertSession } from './queries';

type Credentials = z.infer<typeof signInInput>;

/** Argon2id with 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> =>
  hash(password, { memoryCost: 19_456, timeCost: 2, parallelism: 1 });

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

async function signedIn({ database, clock }: Call, accountId: string, deviceName?: string) {
  const { token } = await startSession(database.db, { accountId }, deviceName, clock.now());
  return { token, accountId };
}

export async function register(call: Call, { email, password, deviceName }: Credentials) {
  const account = {
    id: randomUUID(),
    email,
    passwordHash: await hashPassword(password),
    createdAt: call.clock.now(),
  };
  if (await insertAccount(call.database.db, account)) return signedIn(call, account.id, deviceName);

  // This answer tells that an address has an account, so it counts as a guess.
  const message = 'There is already an account with this e-mail address. Sign in instead.';
  return throttled(call, 'password', null, () =>
    Promise.reject(conflict('email_taken', message, { fields: { email: message } })),
  );
}

export async function signIn(call: Call, { email, password, deviceName }: Credentials) {
  const accountId = await throttled(call, 'password', email, async () => {
    const account = await findAccount(call.database.db, email);
    // An unknown address takes as long as a wrong password.
    if (!account) await hashPassword(password);
    else if (await verify(account.passwordHash, password)) return account.id;
    throw new Refusal(401, {
      code: 'wrong_credentials',
      message: 'That e-mail address or password is wrong.',
    });
  });
  return signedIn(call, accountId, deviceName);
}

export async function signOut({ database, bus, session }: AccountCall): Promise<void> {
  await deleteSession(database.db, session.sessionId);
  if (session.family) bus.publish({ type: 'revoked', familyId: session.family.id });
}
