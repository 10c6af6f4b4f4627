import helmet, { type FastifyHelmetOptions } from '@fastify/helmet';
import type {} from '@fastify/swagger';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { APP_NAMES, APP_PATHS, webAppDir, type AppName } from './apps';

/** Files in these folders have their content's hash in their name. */
const HASHED = /^\/\w+\/(_expo|assets)\//;

// Nothing here asks for HTTPS, which a home network seldom has. HSTS is the HTTPS proxy's to add.
const SECURITY_HEADERS: FastifyHelmetOptions = {
  strictTransportSecurity: false,
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  xFrameOptions: { action: 'deny' },
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // React Native for Web writes its styles into the page.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      mediaSrc: ["'self'", 'data:', 'blob:'],
      frameSrc: ["'self'", 'blob:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
};

async function singlePageApp(scope: FastifyInstance, { app }: { app: AppName }) {
  await scope.register(fastifyStatic, {
    root: webAppDir(app),
    serve: false,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
  });

  scope.addHook('onSend', async (request, reply) => {
    const forever = HASHED.test(request.url) && reply.statusCode < 400;
    reply.header('cache-control', forever ? 'public, max-age=31536000, immutable' : 'no-cache');
    reply.header('vary', 'accept-encoding');
    // By default a worker controls only /app/, and not /app itself.
    reply.header('service-worker-allowed', APP_PATHS[app]);
  });

  const send = (reply: FastifyReply, path: string) =>
    reply.sendFile(/\.\w+$/.test(path) ? path : 'index.html');
  const hidden = { schema: { hide: true } };
  scope.get('/', hidden, (_, reply) => send(reply, ''));
  scope.get<{ Params: { '*': string } }>('/*', hidden, (request, reply) =>
    send(reply, request.params['*']),
  );
}

/** Serves both web apps. Its hooks stay in its own scope, so they cost the API nothing. */
export async function webApps(scope: FastifyInstance) {
  await scope.register(helmet, SECURITY_HEADERS);
  scope.get('/', { schema: { hide: true } }, (_, reply) => reply.redirect(APP_PATHS.parent));
  for (const app of APP_NAMES) {
    await scope.register(singlePageApp, { prefix: APP_PATHS[app], app });
  }
}
