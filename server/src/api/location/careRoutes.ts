import { CARE_PATHS, errorBody } from '@chores/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Services } from '../../services';
import { readOwnTracks, readTraccar } from './formats';
import { Receiver } from './receiver';

// These schemas only describe the routes in OpenAPI.

const traccarFields = z
  .object({
    id: z.string().describe('The secret. Also read from `deviceid`.'),
    lat: z.number(),
    lon: z.number(),
    location: z.string().describe('`lat,lon`, in place of those two.'),
    timestamp: z.string().describe('Epoch seconds or milliseconds, or ISO 8601. Now by default.'),
    accuracy: z.number().describe('In metres.'),
    alarm: z.string().describe('`sos` raises an SOS.'),
  })
  .partial();

const traccarJson = z.object({
  device_id: z.string().describe('The secret.'),
  location: z.object({
    timestamp: z.string(),
    coords: z.object({ latitude: z.number(), longitude: z.number(), accuracy: z.number() }),
    extras: traccarFields.pick({ alarm: true }).optional(),
  }),
});

const ownTracksJson = z.object({
  _type: z.string().describe('Any but `location` is ignored.'),
  lat: z.number(),
  lon: z.number(),
  tst: z.number().describe('Epoch seconds.'),
  acc: z.number().optional().describe('In metres.'),
});

const description = 'With a known secret the answer is 200, also when nothing could be used.';
const traccar = {
  summary: 'A position or an SOS from Traccar Client',
  description: `The fields come in the query, as a form or as JSON. ${description}`,
  security: [],
  querystring: traccarFields,
  response: { 200: z.undefined().describe('Empty.'), default: errorBody },
};

/** The routes that care apps post to. They answer with nothing about a family. */
export async function careRoutes(scope: FastifyInstance, services: Services): Promise<void> {
  const receiver = new Receiver(services);
  // The apps label their bodies loosely, so every body is read as text.
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', { parseAs: 'string' }, (_, text, done) => done(null, text));
  const textOf = ({ body }: FastifyRequest) => (typeof body === 'string' ? body : '');

  async function fromTraccar(request: FastifyRequest) {
    const now = services.clock.now();
    await receiver.receive(readTraccar(request.query as object, textOf(request), now));
    return '';
  }
  scope.get(CARE_PATHS.traccar, { schema: traccar }, fromTraccar);
  scope.post(CARE_PATHS.traccar, { schema: { ...traccar, body: traccarJson } }, fromTraccar);

  const ownTracks = {
    summary: 'A position from OwnTracks',
    description: `The secret is the Basic password. ${description}`,
    security: [{ careSecret: [] }],
    body: ownTracksJson,
    response: { 200: z.array(z.never()), default: errorBody },
  };
  scope.post(CARE_PATHS.ownTracks, { schema: ownTracks }, async (request) => {
    await receiver.receive(readOwnTracks(request.headers.authorization, textOf(request)));
    return [];
  });
}
