import { DrizzleQueryError } from 'drizzle-orm';

/** Drizzle's wrapper quotes a query's parameters, which must never reach a log. */
export const rootCause = (error: unknown): unknown =>
  error instanceof DrizzleQueryError ? error.cause : error;

const codeOf = (error: unknown) => String((rootCause(error) as { code?: unknown } | null)?.code);

export const isDuplicate = (error: unknown): boolean => codeOf(error) === '23505';

/** A value that its column's type cannot hold. */
export const isBadValue = (error: unknown): boolean => codeOf(error).startsWith('22');

/** A lost or refused connection, a restart or a deadlock: trying again later can work. */
export function isTemporary(error: unknown): boolean {
  const cause = rootCause(error);
  return (
    /^(08|40|53|57|ECONN|EPIPE|ETIMEDOUT)/.test(codeOf(error)) ||
    (cause instanceof Error && /connection|timeout exceeded/i.test(cause.message))
  );
}
