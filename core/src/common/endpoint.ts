import type { z } from 'zod';
import type { Actor } from './moment';
import { forbidden } from './refusal';

/**
 * Who may call. `account` is any signed-in adult, in a family or not; `member` is a caregiver or
 * a child; `caregiver` includes the owner.
 */
export type Access = 'public' | 'account' | 'member' | 'caregiver' | 'owner' | 'child';

/** One route of the API. The server, its OpenAPI document and the apps are all built from these. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  /** The only parameter a path may have is `:id`. */
  path: string;
  summary: string;
  access: Access;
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

export function assertAllowed({ access }: Endpoint, { role }: Actor): void {
  if (access === 'child' && role !== 'child') throw forbidden('Only the child app can do this.');
  if (access === 'owner' && role !== 'owner') {
    throw forbidden('Only the owner of the family can do this.');
  }
  if ((access === 'caregiver' || access === 'account') && role === 'child') {
    throw forbidden('Only a caregiver can do this.');
  }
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
