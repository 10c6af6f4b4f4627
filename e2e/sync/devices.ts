import { randomUUID } from 'node:crypto';
import axios, { type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { expect, onTestFinished, vi } from 'vitest';
import WebSocket from 'ws';
import { createDataClient } from '../../app/src/offline/dataClient';
import { connectWith, realTimers } from '../../app/src/offline/device';
import { memoryDisk } from '../../app/test/memoryDevice';
import { PASSWORD, type TestFamily, type TestServer } from '../../server/test/support';

type Send = () => Promise<AxiosResponse>;

/** What the network does to a request. It may send it any number of times, delay it or throw. */
export type Network = (request: InternalAxiosRequestConfig, send: Send) => Promise<AxiosResponse>;

export const working: Network = (_request, send) => send();
export const down: Network = () => Promise.reject(new Error('No network'));
export const isWrite = ({ method }: InternalAxiosRequestConfig) => method !== 'get';

/** Answers in the server's place, as a proxy or a portal does. */
export const answering =
  (status: number, data: unknown = '<h1>Oops</h1>'): Network =>
  async (config) => ({ status, statusText: '', headers: {}, config, data });

/** Rewrites the text of the server's answers, as a later release would have written them. */
export const rewriting =
  (rewrite: (text: string) => string): Network =>
  async (_request, send) => {
    const response = await send();
    return { ...response, data: rewrite(response.data) };
  };

/** Passes on a live message, changes it, or with null loses it. `refused` opens no socket at all. */
export type Sockets = ((text: string) => string | null) | 'refused';

export const eventually = (check: () => unknown) =>
  vi.waitFor(check, { timeout: 90_000, interval: 5 });

const overHttp = axios.getAdapter('http');
const SPEED_UP = 25;

/** The app's real data client, on a disk that outlives it and a network that a test controls. */
export async function openDevice(
  server: TestServer,
  {
    app = 'parent',
    disk = memoryDisk(),
    network = working,
    sockets = ((text) => text) as Sockets,
  } = {},
) {
  const makeClient = () =>
    createDataClient({
      app,
      defaultAddress: server.url,
      storage: disk.open(),
      vault: disk.vault,
      http: axios.create({
        proxy: false,
        adapter(request) {
          device.requests.push(`${request.method.toUpperCase()} ${request.url}`);
          return device.network(request, () => overHttp(request));
        },
      }),
      connect(url, hello, { onMessage, onClose }) {
        device.socketsOpened++;
        if (device.sockets === 'refused') return realTimers.after(0, () => onClose(1006));
        return connectWith(WebSocket)(url, hello, {
          onClose,
          onMessage(sent) {
            const text = device.sockets === 'refused' ? null : device.sockets(sent);
            if (text === null) return;
            device.heard++;
            onMessage(text);
          },
        });
      },
      now: () => Date.parse(server.clock.now()) + device.clockErrorMs,
      newId: randomUUID,
      random: realTimers.random,
      after: (ms, job) => realTimers.after(ms / SPEED_UP, job),
    });

  const device = {
    disk,
    network,
    sockets,
    requests: [] as string[],
    socketsOpened: 0,
    heard: 0,
    clockErrorMs: 0,
    client: makeClient(),
    state: () => device.client.family.getState(),
    session: () => device.client.session.getState(),
    view: () => device.state().view,
    points: () => device.view().children[0].points,
    edit: (name, input) => device.client.edit(name, input),
    outboxKeys: () => [...disk.rows.keys()].filter((key) => key.includes('/edit/')),

    async restart() {
      device.client.stop();
      device.client = makeClient();
      await device.client.start();
    },

    /** Mends the network, and waits until the outbox holds nothing but refusals. */
    async sync() {
      device.network = working;
      device.client.wake();
      await eventually(() =>
        expect(device.outboxKeys()).toHaveLength(device.state().refused.length),
      );
      await device.client.refresh();
    },

    /** Waits until the live connection has spoken, and nothing is under way. */
    async listen() {
      await eventually(() => expect(device.heard).toBeGreaterThan(0));
      await device.client.refresh();
      device.requests.length = 0;
    },

    /** Each balance of the first child that shows from now on. */
    watchPoints() {
      const shown = [device.points()];
      device.client.family.subscribe(() => {
        if (device.points() !== shown.at(-1)) shown.push(device.points());
      });
      return shown;
    },
  };
  onTestFinished(() => device.client.stop());
  await device.client.start();
  return device;
}

export type TestDevice = Awaited<ReturnType<typeof openDevice>>;

export async function caregiverDevice(
  server: TestServer,
  { email }: { email: string },
  options?: Parameters<typeof openDevice>[1],
) {
  const device = await openDevice(server, options);
  await device.client.signIn({ email, password: PASSWORD });
  return device;
}

export async function childDevice(server: TestServer, family: TestFamily, childId: string) {
  const { code } = await family.owner.call('createPairingCode', {
    body: { kind: 'child', childId },
  });
  const device = await openDevice(server, { app: 'child' });
  await device.client.pair(code);
  return device;
}
