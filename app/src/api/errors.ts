import { Refusal } from '@chores/core';

/** No answer from our server: no network, a timeout, or somebody else's page in its place. */
export class NoConnection extends Error {
  constructor(message = 'No connection to the server. Check your network and try again.') {
    super(message);
  }
}

/** A write has had no answer, which does not mean that it never arrived. */
export class Unconfirmed extends NoConnection {
  constructor() {
    super(
      'No connection to the server, so this may or may not have worked. Check your network and try again.',
    );
  }
}

/** A proxy has answered that the server behind it is not there. */
export class ServerDown extends NoConnection {
  constructor() {
    super('The server is not working right now. Try again in a moment.');
  }
}

/** The server has answered with something that this release cannot do without, and cannot read. */
export class NeedsUpdate extends Error {
  constructor() {
    super('This app needs updating: it no longer understands the server.');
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

/** What keeps this device and the server apart. `failing` is a server that answers with errors. */
export type Trouble = 'offline' | 'failing' | 'outdated';

export function troubleOf(error: unknown): Trouble | null {
  if (error instanceof NeedsUpdate) return 'outdated';
  if (error instanceof NoConnection) return error instanceof ServerDown ? 'failing' : 'offline';
  return error instanceof Refusal && isTemporary(error) ? 'failing' : null;
}

/** A sentence fit to show for anything that the data layer throws. */
export const messageOf = (error: unknown): string =>
  [Refusal, NoConnection, NeedsUpdate, NotSaved].some((kind) => error instanceof kind)
    ? (error as Error).message
    : 'Something went wrong. Please try again.';

/** The messages that belong under a form's fields. */
export const fieldErrorsOf = (error: unknown): Record<string, string> =>
  (error instanceof Refusal && error.details.fields) || {};
