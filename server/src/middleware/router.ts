import {
  acceptInput,
  assertAllowed,
  type Endpoint,
  type EndpointName,
  type Endpoints,
  endpoints,
  errorBody,
  familyTime,
  holdersOf,
  id,
  idempotencyKey,
  isCommandName,
  madeAt,
  type Offset,
  type Parsed,
  parseInput,
  type Reads,
  type Result,
  subscriptionExpired,
  worksWhenExpired,
} from '@chores/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Db } from '../db/database';
import { digest } from '../secrets';
import type { Services } from '../services';
import { familyOffsets } from '../timeZones';
import { runWrite, type Write, type WriteRequest } from '../write/request';
import {
  type AccountSession,
  asAccount,
  asMember,
  authenticate,
  bearerToken,
  type Member,
  upToDate,
} from './session';

export interface Call extends Services {
  request: FastifyRequest;
  reply: FastifyReply;
}

export type AccountCall = Call & { session: AccountSession };

/** A member's look at their family. */
export interface Read extends Call, Member {
  db: Db;
  now: string;
  today: string;
  offsets: Offset[];
}

type Handler<Context, Name extends EndpointName, Rest extends unknown[] = []> = (
  context: Context,
  input: Parsed<Endpoints[Name]>,
  ...rest: Rest
) => Promise<Result<Endpoints[Name]>> | Result<Endpoints[Name]>;

export const inputOf = <Name extends EndpointName>(name: Name, request: FastifyRequest) =>
  acceptInput(endpoints[name], {
    id: (request.params as { id?: string }).id,
    body: request.body,
    query: request.query,
  });

const writeHeaders = z.object({
  'Idempotency-Key': idempotencyKey.optional(),
  'Made-At': madeAt.optional(),
});

export function headersOf({ headers }: FastifyRequest) {
  const { 'Idempotency-Key': key, 'Made-At': at } = parseInput(writeHeaders, {
    'Idempotency-Key': headers['idempotency-key'] || undefined,
    'Made-At': headers['made-at'] || undefined,
  });
  return { key, madeAt: at };
}

/** Parsing the answer drops every field that the API does not promise. */
const json = (endpoint: Endpoint, result: unknown) =>
  JSON.stringify(endpoint.response.parse(result ?? {}));

const whoMay = ({ needs }: Endpoint) =>
  needs === 'nothing'
    ? 'anybody'
    : needs === 'account'
      ? 'any account'
      : holdersOf(needs).join(', ');

/** Serves core's endpoints: who may call, what input is valid and what is answered come from there. */
export class Router {
  constructor(
    readonly app: FastifyInstance,
    readonly services: Services,
  ) {}

  /** The handler does its own checks, and returns the JSON text of its answer. */
  raw(
    name: EndpointName,
    handle: (call: Call, endpoint: Endpoint) => Promise<string>,
    response: z.ZodType = endpoints[name].response,
  ): void {
    const endpoint: Endpoint = endpoints[name];
    const { method, path, summary, needs, body, query } = endpoint;
    this.app.route({
      method,
      url: path,
      schema: {
        operationId: name,
        summary,
        description: `Access: ${whoMay(endpoint)}.`,
        security: needs === 'nothing' ? [] : [{ token: [] }],
        ...(path.includes(':id') && { params: z.object({ id }) }),
        ...(isCommandName(name) && { headers: writeHeaders }),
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
      if (endpoint.needs !== 'account') assertAllowed(endpoint, asMember(session).actor);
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
      const offsets = familyOffsets(family);
      const now = familyTime(family, offsets, call.clock.now());
      const read = {
        ...call,
        ...member,
        family,
        db: call.database.db,
        today: family.today,
        offsets,
        now,
      };
      return json(endpoint, await handle(read, input));
    });
  }

  /** For a change to a family that only the server can make. It counts from its arrival. */
  write<Name extends EndpointName>(
    name: Name,
    handle: Handler<Write, Name, [Call]>,
    reads?: Reads,
  ) {
    this.changing(name, (input, call) => ({
      reads,
      madeAt: undefined,
      apply: (write) => handle(write, input, call),
    }));
  }

  changing<Name extends EndpointName>(
    name: Name,
    plan: (input: Parsed<Endpoints[Name]>, call: Call) => Pick<WriteRequest, 'reads' | 'apply'>,
  ): void {
    this.raw(name, async (call, endpoint) => {
      const { request, reply } = call;
      const member = asMember(await authenticate(call, bearerToken(request)));
      // The owner's role is checked under the lock, after a repeat has had its first answer.
      if (endpoint.needs !== 'own' || member.actor.role === 'child') {
        assertAllowed(endpoint, member.actor);
      }
      const input = inputOf(name, request);
      const { status, body } = await runWrite(call, {
        endpoint,
        member,
        input,
        requestHash: digest(`${request.method} ${request.url} ${request.rawBody}`),
        ...headersOf(request),
        ...plan(input, call),
      });
      reply.code(status);
      return body;
    });
  }
}
