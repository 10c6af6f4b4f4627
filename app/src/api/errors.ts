import { Refusal } from '@chores/core';

/** No answer from our server: no network, a timeout, or somebody else's page in its place. */
export class NoConnection extends Error {
  constructor(message = 'No connection to the server. Check your network and try again.') {
    super(message);
  }
}

export class NotSaved extends Error {
  constructor(cause: unknown) {
    super('This could not be saved on this device. Free up some space and try again.', { cause });
  }
}

export const hasCode = (error: unknown, code: string): boolean =>
  error instanceof Refusal && error.details.code === code;

/** Whether the same request may succeed later. */
export const isTemporary = (error: unknown): boolean =>
  !(error instanceof Refusal) || error.status >= 500 || [408, 429].includes(error.status);

/** A sentence fit to show for anything that the data layer throws. */
export const messageOf = (error: unknown): string =>
  error instanceof Refusal || error instanceof NoConnection || error instanceof NotSaved
    ? error.message
    : 'Something went wrong. Please try again.';

/** The messages that belong under a form's fields. */
export const fieldErrorsOf = (error: unknown): Record<string, string> =>
  (error instanceof Refusal && error.details.fields) || {};
