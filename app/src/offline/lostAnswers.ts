import { type Endpoint, type EndpointName, endpoints } from '@chores/core';
import { hasCode, troubleOf, Unconfirmed } from '../api/errors';

/** These end the sender's own access, so that a repeat is refused in just this way. */
const REFUSED_ONCE_DONE: Partial<Record<EndpointName, string>> = {
  removeCaregiver: 'no_family',
  deleteFamily: 'no_family',
  deleteAccount: 'not_signed_in',
};

export const isUnanswered = (error: unknown): boolean => troubleOf(error) === 'offline';

/** Whether the server makes the change only once, and answers a repeat as it did the first. */
export function isRepeatable(name: EndpointName): boolean {
  const { method, needs, secret }: Endpoint = endpoints[name];
  return method !== 'GET' && needs !== 'nothing' && !secret;
}

/** Sends a write, and once more if no answer comes, since only the answer may have been lost. */
export async function sendTwice(name: EndpointName, send: () => Promise<unknown>) {
  const doneCode = REFUSED_ONCE_DONE[name];
  try {
    return await send();
  } catch (error) {
    // A browser may have made the repeat by itself.
    if (doneCode === 'no_family' && hasCode(error, doneCode)) return {};
    if (!isUnanswered(error)) throw error;
  }
  try {
    return await send();
  } catch (error) {
    if (doneCode && hasCode(error, doneCode)) return {};
    throw isUnanswered(error) ? new Unconfirmed() : error;
  }
}
