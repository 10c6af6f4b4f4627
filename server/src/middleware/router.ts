import {
  type Answer,
  assertAllowed,
  type Endpoint,
  type EndpointName,
  type Endpoints,
  endpoints,
  errorBody,
  id,
  invalid,
  LIMITS,
  notFound,
  type Parsed,
  parseInput,
  subscriptionExpired,
  worksWhenExpired,
} from '@chores/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { digest } from '../secrets';
import type { Services } from '../services';
import type { Write } from '../write/change';
import { familyWrite } from '../write/familyWrite';
import { type Read, startRead } from './read';
import {
  type AccountSession,
  asAccount,
  asMember,
  authenticate,
  bearerToken,
  upToDate,
} from './session';

export interface Call extends Services {
  request: FastifyRequest;
  reply: FastifyReply;
}

export type AccountCall = Call & { session: AccountSession };

/** A route whose answer is empty may return nothing. */
type Result<E extends Endpoint> = Answer<E> extends Record<string, never> ? void : Answer<E>;

type Handler<Context, Name extends EndpointName, Rest extends unknown[] = []> = (
  context: Context,
  input: Parsed<Endpoints[Name]>,
  ...rest: Rest
) => Promise<Result<Endpoints[Name]>> | Result<Endpoints[Name]>;

export function inputOf<Name extends EndpointName>(name: Name, request: FastifyRequest) {
  const endpoint: Endpoint = endpoints[name];
  const { id: given } = request.params as { id?: string };
  const path = given === undefined ? undefined : id.safeParse(given);
  if (path?.error) throw notFound('record');
  return {
    id: path?.data,
    body: endpoint.body && parseInput(endpoint.body, request.body ?? {}),
    query: endpoint.query && parseInput(endpoint.query, request.query),
  } as unknown as Parsed<Endpoints[Name]>;
}

export function idempotencyKey({ headers }: FastifyRequest): string | undefined {
  const key = headers['idempotency-key']?.toString();
  if (key && key.length > LIMITS.idempotencyKeyLength) {
    throw invalid({
      'Idempotency-Key': `An Idempotency-Key can have at most ${LIMITS.idempotencyKeyLength} characters.`,
    });
  }
  return key || undefined;
}

/** Parsing the answer drops every field that the API does not promise. */
const json = (endpoint: Endpoint, result: unknown) =>
  JSON.stringify(endpoint.response.parse(result ?? {}));

/** Serves core's endpoints: who may call, what input is valid and what is answered come from there. */
export class Router {
  constructor(
    readonly app: FastifyInstance,
    readonly services: Services,
  ) {}

  /** The handler does its own checks, and returns the JSON text of its answer. */
  raw(name: EndpointName, handle: (call: Call, endpoint: Endpoint) => Promise<string>): void {
    const endpoint: Endpoint = endpoints[name];
    const { method, path, summary, access, body, query, response } = endpoint;
    this.app.route({
      method,
      url: path,
      schema: {
        operationId: name,
        summary,
        description: `Access: ${access}.`,
        security: access === 'public' ? [] : [{ token: [] }],
        ...(path.includes(':id') && { params: z.object({ id }) }),
        ...(body && { body }),
        ...(query && { querystring: query }),
        response: { 200: response, default: errorBody },
      },
      handler: (request, reply) => {
        reply.headers({
          'content-type': 'application/json; charset=utf-8',
          // The apps correct a wrong device clock by this.
          date: new Date(this.services.clock.now()).toUTCString(),
          'cache-control': 'no-store',
          'x-content-type-options': 'nosniff',
        });
        return handle({ ...this.services, request, reply }, endpoint);
      },
    });
  }

  /** For anybody. */
  open<Name extends EndpointName>(name: Name, handle: Handler<Call, Name>): void {
    this.raw(name, async (call, endpoint) =>
      json(endpoint, await handle(call, inputOf(name, call.request))),
    );
  }

  /** For a signed-in adult, outside any family's lock. */
  account<Name extends EndpointName>(name: Name, handle: Handler<AccountCall, Name>): void {
    this.raw(name, async (call, endpoint) => {
      const session = asAccount(await authenticate(call, bearerToken(call.request)));
      if (endpoint.access !== 'account') assertAllowed(endpoint, asMember(session).actor);
      return json(endpoint, await handle({ ...call, session }, inputOf(name, call.request)));
    });
  }

  /** For a member who looks at their family, which is first brought up to date. */
  read<Name extends EndpointName>(name: Name, handle: Handler<Read, Name>): void {
    this.raw(name, async (call, endpoint) => {
      const member = asMember(await authenticate(call, bearerToken(call.request)));
      assertAllowed(endpoint, member.actor);
      const input = inputOf(name, call.request);
      const family = await upToDate(call, member.family);
      if (family.subStatus === 'expired' && !worksWhenExpired(endpoint))
        throw subscriptionExpired();
      return json(endpoint, await handle(startRead(call, { ...member, family }), input));
    });
  }

  /** For a member who changes their family. */
  write<Name extends EndpointName>(name: Name, handle: Handler<Write, Name, [Call]>): void {
    this.raw(name, async (call, endpoint) => {
      const { request, reply } = call;
      const member = asMember(await authenticate(call, bearerToken(request)));
      // The owner's role is checked under the lock, after a repeat has had its first answer.
      if (endpoint.access !== 'owner' || member.actor.role === 'child') {
        assertAllowed(endpoint, member.actor);
      }
      const input = inputOf(name, request);
      const key = idempotencyKey(request);
      const requestHash = digest(`${request.method} ${request.url} ${request.rawBody}`);
      const { status, body } = await familyWrite(
        call,
        { endpoint, member, key, requestHash },
        (write) => handle(write, input, call),
      );
      reply.code(status);
      return body;
    });
  }
}
