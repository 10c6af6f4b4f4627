import { randomUUID } from 'node:crypto';
import { conflict, Refusal, type Registration } from '@chores/core';
import { sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Call } from '../../middleware/router';
import { spendTry, throttled } from '../../middleware/throttle';
import { hashPassword } from './passwords';
import { hasAccounts, insertAccount, unusedInvitation } from './queries';
import { signedIn } from './service';

/** However many register at once, somebody who signs in waits behind one of them at most. */
const inTurn = pLimit(1);

const uninvited = (code: string, message: string) =>
  new Refusal(403, { code, message, fields: { code: message } });

const invitationNeeded = () =>
  uninvited(
    'invitation_needed',
    'This server takes new accounts only by invitation. Ask your family for an invitation code.',
  );

/** The account takes the id of its invitation, so one code makes one account and can still join. */
function invitedId(call: Call, code: string | undefined): Promise<string> {
  if (!code) throw invitationNeeded();
  return throttled(call, 'code', null, async () => {
    const id = await unusedInvitation(call.database.db, code, call.clock.now());
    if (id) return id;
    throw uninvited(
      'invitation_expired',
      'That invitation code is wrong, used or expired. Ask for a new one.',
    );
  });
}

async function createAccount(call: Call, { email, password, deviceName, code }: Registration) {
  const { config, database, clock } = call;
  await spendTry(call, 'registration', null);
  const byInvitation = config.registration === 'invite';
  const mustBeFirst = byInvitation && !(await hasAccounts(database.db));
  const account = {
    id: byInvitation && !mustBeFirst ? await invitedId(call, code) : randomUUID(),
    email,
    passwordHash: await hashPassword(password),
    createdAt: clock.now(),
  };
  const session = await database.transaction(async (db) => {
    if (mustBeFirst) {
      // Another server process may be making the first account too.
      await db.execute(sql`lock table accounts in exclusive mode`);
      if (await hasAccounts(db)) throw invitationNeeded();
    }
    const isNew = await insertAccount(db, account);
    return isNew ? signedIn(db, account.id, deviceName, account.createdAt) : undefined;
  });
  if (session) return session;

  // This answer tells that an address has an account, so it counts as a guess.
  const message = 'There is already an account with this e-mail address. Sign in instead.';
  return throttled(call, 'password', null, () =>
    Promise.reject(conflict('email_taken', message, { fields: { email: message } })),
  );
}

export const register = (call: Call, input: Registration) => inTurn(createAccount, call, input);
