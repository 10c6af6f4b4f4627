import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import type { FastifyInstance } from 'fastify';
import { APP_PATHS } from '../../server/src/web/apps';

const COOKIE = 'test-link';
const links = new Map<string, Link>();

/** One browser's connection to the API, which a test can break. A cookie says whose it is. */
export class Link {
  readonly cookie = { name: COOKIE, value: randomUUID() };
  readonly webSockets = new Set<Duplex>();
  isCut = false;

  constructor() {
    links.set(this.cookie.value, this);
  }

  cut(): void {
    this.isCut = true;
    for (const socket of this.webSockets) socket.destroy();
    this.webSockets.clear();
  }

  mend(): void {
    this.isCut = false;
  }
}

function linkOf({ url = '', headers }: IncomingMessage): Link | undefined {
  const isForWebApp = Object.values(APP_PATHS).includes(`/${url.split(/[/?]/)[1]}`);
  return isForWebApp ? undefined : links.get(headers.cookie?.split(`${COOKIE}=`)[1] ?? '');
}

/** Makes the server obey the links. The faults happen on real sockets, unseen by the app's code. */
export function obeyLinks(fastify: FastifyInstance): void {
  fastify.server.prependListener('upgrade', (request, socket) =>
    linkOf(request)?.webSockets.add(socket),
  );
  fastify.addHook('onRequest', async ({ raw }, reply) => {
    if (!linkOf(raw)?.isCut) return;
    reply.hijack();
    raw.socket.destroy();
  });
}
