import { MINUTE_MS, plusMs, Refusal } from '@chores/core';
import ipaddr from 'ipaddr.js';
import { addGuess, forgetGuesses, guessCount, refundGuess } from '../api/accounts/guessQueries';
import type { Db } from '../db/database';
import { digest } from '../secrets';
import type { Call } from './router';

const WINDOW_MINUTES = 15;

/**
 * Wrong guesses, mails or registrations allowed in a window. No count is per account alone, so
 * nobody can lock one out.
 */
const ALLOWED = {
  password: { address: 50, account: 10 },
  code: { address: 20, account: 5 },
  mail: { address: 10, account: 5 },
  registration: { address: 100, account: 0 },
};
type Kind = keyof typeof ALLOWED;

/** With this many wrong guesses from everywhere, each allowance shrinks to a fifth. */
export const UNDER_PRESSURE = 300;

/** One IPv6 customer has a whole /64 to guess from. */
function network(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.toByteArray().slice(0, 8).join('.');
}

const windowFrom = (now: string) => plusMs(now, WINDOW_MINUTES * MINUTE_MS);

const accountKey = (kind: Kind, account: string) => digest(`${kind} ${account}`);

/** Forgets the wrong passwords tried on an account, from every address. */
export const liftLockouts = (db: Db, account: string) =>
  forgetGuesses(db, accountKey('password', account));

/** Uses up one of the caller's tries, or refuses. Returns the keys under which it was counted. */
export async function spendTry(
  { database: { db }, clock, request, reply }: Call,
  kind: Kind,
  account: string | null,
): Promise<string[]> {
  const now = clock.now();
  const address = digest(`${kind} ${network(request.ip)}`);
  const allowances = new Map([[address, ALLOWED[kind].address]]);
  if (account) allowances.set(accountKey(kind, account) + address, ALLOWED[kind].account);
  const keys = [...allowances.keys()];

  const share = (await guessCount(db, kind, now, windowFrom(now))) >= UNDER_PRESSURE ? 0.2 : 1;
  const counts = await addGuess(db, keys, now, windowFrom(now));
  const spent = counts.find(
    ({ key, count }) => count > Math.ceil((allowances.get(key) ?? 0) * share),
  );
  if (spent) {
    await refundGuess(db, keys);
    const seconds = Math.ceil((Date.parse(spent.resetAt) - Date.parse(now)) / 1000);
    reply.header('retry-after', seconds);
    throw new Refusal(429, {
      code: 'too_many_tries',
      message: `Too many tries. Please wait ${Math.ceil(seconds / 60)} min and try again.`,
    });
  }
  return keys;
}

/**
 * Runs a check of a password or a code. A refusal counts as a wrong guess. The guess is counted
 * before it is checked, so that many sent at once get no more tries than one after another.
 */
export async function throttled<Result>(
  call: Call,
  kind: Kind,
  account: string | null,
  check: () => Promise<Result>,
): Promise<Result> {
  const { db } = call.database;
  const now = call.clock.now();
  const keys = await spendTry(call, kind, account);
  try {
    const result = await check();
    await refundGuess(db, keys);
    return result;
  } catch (error) {
    if (error instanceof Refusal) await addGuess(db, [kind], now, windowFrom(now));
    throw error;
  }
}
