import { DrizzleQueryError } from 'drizzle-orm';

/** Drizzle's wrapper quotes a query's parameters, which must never reach a log. */
export const rootCause = (error: unknown): unknown =>
  error instanceof DrizzleQueryError ? error.cause : error;

const codeOf = (error: unknown) => String((rootCause(error) as { code?: unknown } | null)?.code);

export const isDuplicate = (error: unknown): boolean => codeOf(error) === '23505';

/** A value that its column's type cannot hold. */
export const isBadValue = (error: unknown): boolean => codeOf(error).startsWith('22');

/** The database has stopped or gone silent, and is expected back. */
export class Unavailable extends Error {}

/** A full disk, or a database that takes no writes, as the embedded one does on a full disk. */
export const cannotStore = (error: unknown): boolean =>
  /^(53100|25006)$/.test(codeOf(error)) ||
  // A quota or a limit on file size has no code of its own.
  (codeOf(error) === 'XX000' && /could not (extend|write)/.test(String(rootCause(error))));

/** A lost or refused connection, a restart, a deadlock or a disk: trying again later can work. */
export function isTemporary(error: unknown): boolean {
  const cause = rootCause(error);
  return (
    cause instanceof Unavailable ||
    cannotStore(error) ||
    /^(08|40|53|57|58|ECONN|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)/.test(
      codeOf(error),
    ) ||
    (cause instanceof Error && /connection|timeout exceeded/i.test(cause.message))
  );
}
