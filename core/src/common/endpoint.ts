import type { z } from 'zod';
import { id as recordId } from './fields';
import { invalid, notFound, parseInput } from './refusal';
import { type Actor, assertMay, type Right } from './rights';

/** One route of the API. The server, its OpenAPI document and the apps are all built from these. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  /** The only parameter a path may have is `:id`. */
  path: string;
  summary: string;
  /** A right in the family. `account` is any signed-in adult, in a family or not. */
  needs: Right | 'account' | 'nothing';
  body?: z.ZodType;
  query?: z.ZodObject;
  response: z.ZodType;
  /** Whether it works once the subscription has expired. By default only reads do. */
  whenExpired?: boolean;
  /** Its answer holds a code or a secret, so it is never stored for a repeat. */
  secret?: true;
}

export const defineEndpoints = <const Group extends Record<string, Endpoint>>(group: Group) =>
  group;

export const worksWhenExpired = (endpoint: Endpoint): boolean =>
  endpoint.whenExpired ?? endpoint.method === 'GET';

export function assertAllowed({ needs }: Endpoint, actor: Actor): void {
  if (needs !== 'nothing') assertMay(actor, needs === 'account' ? 'manageSelf' : needs);
}

type IdOf<E extends Endpoint> = E['path'] extends `${string}:id${string}`
  ? { id: string }
  : unknown;

/** What a client sends to an endpoint. */
export type Input<E extends Endpoint> = IdOf<E> &
  (E extends { body: z.ZodType } ? { body: z.input<E['body']> } : unknown) &
  (E extends { query: z.ZodType } ? { query?: z.input<E['query']> } : unknown);

/** The same, once validated. */
export type Parsed<E extends Endpoint> = IdOf<E> &
  (E extends { body: z.ZodType } ? { body: z.output<E['body']> } : unknown) &
  (E extends { query: z.ZodType } ? { query: z.output<E['query']> } : unknown);

export type Answer<E extends Endpoint> = z.output<E['response']>;

/** A route whose answer is empty may return nothing. */
export type Result<E extends Endpoint> = Answer<E> extends Record<string, never> ? void : Answer<E>;

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** The paths of whatever parsing left out, at any depth. */
const droppedFrom = (given: unknown, parsed: unknown): string[] =>
  isObject(given) && isObject(parsed)
    ? Object.entries(given).flatMap(([name, value]) =>
        Object.hasOwn(parsed, name) || Array.isArray(parsed)
          ? droppedFrom(value, parsed[name]).map((path) => `${name}.${path}`)
          : [name],
      )
    : [];

const isDeeperThan = (levels: number, value: unknown): boolean =>
  isObject(value) &&
  (levels === 0 || Object.values(value).some((one) => isDeeperThan(levels - 1, one)));

const MOST_LEVELS = 12;
const MOST_UNKNOWN_NAMED = 5;

function parseWhole(schema: z.ZodType | undefined, given: unknown): unknown {
  if (isDeeperThan(MOST_LEVELS, given)) throw invalid({ body: 'The body is nested too deeply.' });
  const parsed = schema && parseInput(schema, given ?? {});
  const unknown = droppedFrom(given, parsed ?? {}).slice(0, MOST_UNKNOWN_NAMED);
  if (unknown.length === 0) return parsed;
  const names = unknown.map((path) => path.slice(0, 60));
  throw invalid(
    Object.fromEntries(names.map((name) => [name, `This server knows no field “${name}” here.`])),
  );
}

/** Validates a request. A field that the route does not know is refused, never dropped. */
export function acceptInput<E extends Endpoint>(
  endpoint: E,
  given: { id?: unknown; body?: unknown; query?: unknown },
): Parsed<E> {
  const path = endpoint.path.includes(':id') ? recordId.safeParse(given.id) : undefined;
  if (path?.error) throw notFound('record');
  return {
    id: path?.data,
    body: parseWhole(endpoint.body, given.body),
    query: parseWhole(endpoint.query, given.query),
  } as unknown as Parsed<E>;
}
