import { finished } from 'node:stream';
import { invalid, LIMITS, Refusal } from '@chores/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { cannotStore, isTemporary, rootCause } from '../db/errors';

/** What a log may say of an error: never a query's parameters or a row's values. */
export function loggable(error: unknown) {
  const cause = rootCause(error);
  const { name, message, stack = '' } = cause instanceof Error ? cause : new Error(String(cause));
  return { type: name, message, stack };
}

const failure = (status: number, code: string, message: string) =>
  new Refusal(status, { code, message });

export const noSuchRoute = () => failure(404, 'not_found', 'There is no such route.');

function asRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    return failure(413, 'too_large', `A request can be at most ${LIMITS.requestBytes / 1024} KB.`);
  }
  if (error.code?.startsWith('FST_ERR_CTP')) {
    return invalid({ body: 'The body must be valid JSON, sent as application/json.' });
  }
  if (statusCode < 500) return failure(statusCode, 'bad_request', 'That request cannot be read.');

  request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  if (cannotStore(error)) {
    return failure(503, 'unavailable', 'The server cannot save anything. Its disk may be full.');
  }
  return isTemporary(error)
    ? failure(503, 'unavailable', 'The server is busy or restarting. Please try again.')
    : failure(500, 'server_error', 'Something went wrong on the server. Please try again.');
}

/**
 * Closing a connection on which a body still arrives resets it, and the caller never reads the
 * answer. So it is sent at once, and ended when the rest has been thrown away or has timed out.
 */
function answerWhileReceiving(
  { raw: incoming }: FastifyRequest,
  reply: FastifyReply,
  body: string,
) {
  const { raw: outgoing, statusCode } = reply.hijack();
  outgoing.writeHead(statusCode, {
    'content-type': 'application/json; charset=utf-8',
    'content-length': Buffer.byteLength(body),
    connection: 'close',
  });
  outgoing.write(body);
  finished(incoming.resume(), () => outgoing.end());
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, details } = asRefusal(error, request);
  const body = JSON.stringify({ error: details });
  void reply.code(status);
  if (status === 413 && !request.raw.complete) answerWhileReceiving(request, reply, body);
  else void reply.type('application/json').send(body);
}
