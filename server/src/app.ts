import { LIMITS } from '@chores/core';
import compress, { type FastifyCompressOptions } from '@fastify/compress';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { ROUTES } from './api/routes';
import type { Config } from './config';
import { Hub } from './live/hub';
import { readJsonBodies } from './middleware/body';
import { loggable, noSuchRoute, sendError } from './middleware/errors';
import { Router } from './middleware/router';
import type { Services } from './services';
import { StartupError } from './startupError';
import { version } from './installation';

const LIVE_MESSAGE_BYTES = 1024;

/** The quickest level already shrinks a snapshot to an eighth. Requests are never inflated. */
const COMPRESSION: FastifyCompressOptions = {
  encodings: ['gzip'],
  threshold: 8192,
  syncThreshold: 128 * 1024,
  zlibOptions: { level: 1 },
  globalDecompression: false,
};

export function createApp({ logLevel, trustProxy }: Config): FastifyInstance {
  try {
    return Fastify({
      // The logger's own stream freezes the process when the log's disk is full.
      logger: { level: logLevel, stream: process.stdout, serializers: { err: loggable } },
      // Requests are never logged, so nothing that a URL carries can reach a log.
      logController: new LogController({ disableRequestLogging: true }),
      bodyLimit: LIMITS.requestBytes,
      requestTimeout: 30_000,
      trustProxy,
      frameworkErrors: sendError,
    });
  } catch (cause) {
    throw new StartupError('TRUST_PROXY must list addresses or ranges, such as 127.0.0.1.', {
      cause,
    });
  }
}

export async function serveApi(app: FastifyInstance, services: Services): Promise<void> {
  readJsonBodies(app);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => Promise.reject(noSuchRoute()));
  // Route schemas are here for OpenAPI. The router validates, once it knows who is asking.
  app.setValidatorCompiler(() => () => true);
  app.setSerializerCompiler(() => (answer) => JSON.stringify(answer));

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Parent Chore Tracker', version },
      components: {
        securitySchemes: {
          token: { type: 'http', scheme: 'bearer' },
          careSecret: { type: 'http', scheme: 'basic' },
        },
      },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  app.get(
    '/health',
    { schema: { summary: 'Answers 200 while the server can save changes, and otherwise 503' } },
    async () => {
      await services.database.assertWritable();
      return { ok: true };
    },
  );

  // In a scope of its own, so that the plugin's hooks stay off every other route.
  await app.register(async (scope) => {
    const hub = new Hub(services);
    await scope.register(websocket, { options: { maxPayload: LIVE_MESSAGE_BYTES } });
    // With `websocket: true` the route would be left out of OpenAPI.
    scope.route({
      method: 'GET',
      url: '/live',
      schema: { summary: 'WebSocket. Send { token }, then receive changes and pushes' },
      handler: () => Promise.reject(noSuchRoute()),
      wsHandler: (socket) => hub.accept(socket),
    });
    scope.addHook('onClose', () => hub.close());
  });

  await app.register(async (scope) => {
    await scope.register(compress, COMPRESSION);
    const router = new Router(scope, services);
    for (const addRoutes of ROUTES) addRoutes(router);
  });
}
