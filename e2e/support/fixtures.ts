import { test as base, expect, type Page } from '@playwright/test';
import { webApps } from '../../server/src/web/plugin';
import {
  createFamily,
  START,
  startTestServer,
  type TestFamily,
  type TestServer,
} from '../../server/test/support';
import { type DeviceOptions, Devices, type Person } from './devices';
import { obeyLinks } from './link';

/** Opens an app on a new device: signed in as `person`, or as on first use. */
type Open = (person?: Person | null, options?: DeviceOptions) => Promise<Page>;

interface Fixtures {
  /** Empty at the start of each test, with its clock standing at `START`. */
  server: TestServer;
  /** Subscribed, in Berlin, with only its owner. */
  family: TestFamily;
  devices: Devices;
  openParent: Open;
  openChild: Open;
  moveClock: Devices['moveClock'];
}

async function startServerWithApps(): Promise<TestServer> {
  const server: TestServer = await startTestServer({
    extend(app) {
      obeyLinks(app);
      // The apps correct their clocks by this header.
      app.addHook('onSend', async (_, reply) => {
        reply.header('date', new Date(server.clock.now()).toUTCString());
      });
      void app.register(webApps);
    },
  });
  return server;
}

export const test = base.extend<Fixtures, { workerServer: TestServer }>({
  workerServer: [
    async ({}, use) => {
      const server = await startServerWithApps();
      await use(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  async server({ workerServer: server }, use) {
    await server.sql('delete from families; delete from accounts; delete from guesses');
    server.clock.set(START);
    server.pushes.length = 0;
    await use(server);
  },
  family: async ({ server }, use) => use(await createFamily(server)),
  async devices({ browser, server }, use) {
    const devices = new Devices(browser, server);
    await use(devices);
    await devices.closeAll();
    expect(devices.errors, 'errors in the page').toEqual([]);
  },
  openParent: ({ devices }, use) => use((...args) => devices.open('parent', ...args)),
  openChild: ({ devices }, use) => use((...args) => devices.open('child', ...args)),
  moveClock: ({ devices }, use) => use((to) => devices.moveClock(to)),
});
