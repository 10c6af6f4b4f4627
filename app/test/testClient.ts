import { randomUUID } from 'node:crypto';
import { type EndpointName, endpoints, Refusal, type Snapshot } from '@chores/core';
import axios, { type InternalAxiosRequestConfig } from 'axios';
import type { ParsedOf } from '../src/api/types';
import { createDataClient } from '../src/offline/dataClient';
import type { Device, SocketListener } from '../src/offline/device';
import { encode } from '../src/offline/storage/rows';
import { memoryDisk } from './memoryDevice';
import { NOW, sampleFamily } from './sampleFamily';

export interface SeenRequest {
  name: EndpointName;
  id?: string;
  body?: unknown;
  query?: Record<string, string>;
  key?: string;
}

/** Returns the answer, or throws a Refusal. Anything else thrown is a lost connection. */
export type Answers = Partial<Record<EndpointName, (request: SeenRequest) => unknown>>;

export interface TestSetup {
  /** Null starts signed out. */
  snapshot?: Snapshot | null;
  /** By default the server gives `snapshot` and accepts nothing, so edits stay queued. */
  answers?: Answers;
  offline?: boolean;
  now?: string;
  app?: Device['app'];
  disk?: ReturnType<typeof memoryDisk>;
}

function requestFrom({ method, url, data, params, headers }: InternalAxiosRequestConfig) {
  const routes = Object.entries(endpoints)
    .filter(([, route]) => route.method === method?.toUpperCase())
    .map(([name, { path }]) => ({ name, match: url?.match(`^${path.replace(':id', '([^/]+)')}$`) }))
    .filter(({ match }) => match)
    .sort((a, b) => a.match!.length - b.match!.length);
  const { name, match } = routes[0];
  const key = headers['Idempotency-Key'];
  return { name, id: match![1], body: data && JSON.parse(data), query: params, key } as SeenRequest;
}

/** A real client on in-memory storage, with scripted answers and timers that never fire unasked. */
export async function testClient(setup: TestSetup = {}) {
  const { snapshot = sampleFamily(), disk = memoryDisk() } = setup;
  const server = {
    snapshot,
    answers: { ...setup.answers },
    offline: setup.offline ?? false,
    now: setup.now ?? NOW,
    requests: [] as SeenRequest[],
  };
  const timers = new Set<() => void>();
  let socket: SocketListener | undefined;

  async function resultOf(request: SeenRequest) {
    server.requests.push(request);
    const answer = server.answers[request.name];
    if (!answer && request.name === 'getSnapshot') return { status: 200, answer: server.snapshot };
    if (!answer) return { status: 503, error: { code: 'busy', message: 'The server is busy.' } };
    try {
      return { status: 200, answer: await answer(request) };
    } catch (error) {
      if (error instanceof Refusal) return { status: error.status, error: error.details };
      throw error;
    }
  }

  /** Each edit of a batch is seen, and answered, as a request of its own. */
  async function resultOfBatch({ body }: SeenRequest) {
    const results = [];
    for (const { key, name, input } of (body as ParsedOf<'sendEdits'>['body']).edits) {
      const result = await resultOf({ key, name, ...input } as SeenRequest);
      results.push(result);
      if (result.status === 503 || result.error?.code === 'edit_conflict') break;
    }
    return { status: 200, answer: { results }, error: undefined };
  }

  async function adapter(config: InternalAxiosRequestConfig) {
    if (server.offline) throw new Error('Offline');
    const request = requestFrom(config);
    const resolve = request.name === 'sendEdits' ? resultOfBatch : resultOf;
    const { status, answer, error } = await resolve(request);
    return { status, data: error ? { error } : answer, config, headers: {}, statusText: '' };
  }

  const client = createDataClient({
    app: setup.app ?? (snapshot?.me.role === 'child' ? 'child' : 'parent'),
    defaultAddress: 'http://chores.test',
    storage: disk.open(),
    vault: disk.vault,
    http: axios.create({ adapter }),
    connect: (_url, _hello, listener) => ((socket = listener), () => (socket = undefined)),
    now: () => Date.parse(server.now),
    newId: randomUUID,
    random: () => 0.5,
    after: (_ms, job) => (timers.add(job), () => void timers.delete(job)),
  });

  if (snapshot && !setup.disk) {
    const { id: ownerId, email } = snapshot.me;
    await disk.vault.write(encode({ token: 'sample', ownerId, email }));
    disk.rows.set(`${ownerId}/family/snapshot`, encode({ snapshot }));
  }
  await client.start();
  await client.refresh();

  return {
    client,
    server,
    disk,
    view: () => client.family.getState().view!,
    queued: () => client.family.getState().queued,
    refused: () => client.family.getState().refused,
    /** Sends a message over the live connection, such as `{ type: 'push', … }`. */
    sendLive: (message: object) => socket?.onMessage(JSON.stringify(message)),
    /** Runs the retries and the clock check that are waiting. */
    fireTimers: () => [...timers].forEach((job) => timers.delete(job) && job()),
  };
}
