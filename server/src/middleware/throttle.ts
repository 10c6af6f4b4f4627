import { MINUTE_MS, plusMs, Refusal } from '@chores/core';
import ipaddr from 'ipaddr.js';
import { addGuess, guessCount, refundGuess } from '../api/accounts/guessQueries';
import { digest } from '../secrets';
import type { Call } from './router';

const WINDOW_MINUTES = 15;

/** Wrong guesses allowed in a window. No count is per account alone, so nobody can lock one out. */
const ALLOWED = {
  password: { address: 50, account: 10 },
  code: { address: 20, account: 5 },
};

/** With this many wrong guesses from everywhere, each allowance shrinks to a fifth. */
export const UNDER_PRESSURE = 300;

/** One IPv6 customer has a whole /64 to guess from. */
function network(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.toByteArray().slice(0, 8).join('.');
}

/**
 * Runs a check of a password or a code. A refusal counts as a wrong guess. The guess is counted
 * before it is checked, so that many sent at once get no more tries than one after another.
 */
export async function throttled<Result>(
  { database: { db }, clock, request, reply }: Call,
  kind: keyof typeof ALLOWED,
  account: string | null,
  check: () => Promise<Result>,
): Promise<Result> {
  const now = clock.now();
  const resetAt = plusMs(now, WINDOW_MINUTES * MINUTE_MS);
  const address = `${kind} ${network(request.ip)}`;
  const allowances = new Map([[digest(address), ALLOWED[kind].address]]);
  if (account) allowances.set(digest(`${address} ${account}`), ALLOWED[kind].account);
  const keys = [...allowances.keys()];

  const share = (await guessCount(db, kind, now)) >= UNDER_PRESSURE ? 0.2 : 1;
  const counts = await addGuess(db, keys, now, resetAt);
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
  try {
    const result = await check();
    await refundGuess(db, keys);
    return result;
  } catch (error) {
    if (error instanceof Refusal) await addGuess(db, [kind], now, resetAt);
    throw error;
  }
}
