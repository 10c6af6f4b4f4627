import type { FastifyInstance } from 'fastify';

declare module 'fastify' {
  interface FastifyRequest {
    rawBody: string;
  }
}

/** Parses JSON as Fastify does, but keeps the text and takes an empty body as none. */
export function readJsonBodies(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.decorateRequest('rawBody', '');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, text, done) => {
    request.rawBody = text;
    if (text === '') done(null, undefined);
    else void parse(request, text, done);
  });
}
