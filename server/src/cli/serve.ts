import type { Config } from '../config';
import { startServer } from '../server';
import { webApps } from '../web/plugin';
import { banner } from './banner';
import type { Command } from './command';
import { stopSignal } from './stopSignal';

/** How long requests that are under way may hold up a shutdown. */
const GRACE_MS = 5000;

export async function serveUntilStopped(config: Config, notes: string[] = []): Promise<void> {
  const stopped = stopSignal();
  const server = await startServer(config, {
    extend(app) {
      void app.register(webApps);
      app.addHook('preClose', async () => {
        setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
      });
    },
  });
  console.log([banner(config, server.url), ...notes].join('\n'));
  await stopped;
  await server.close();
  console.log('Stopped.');
}

export const serve: Command = {
  args: [],
  summary: 'Serve the API and both web apps (the default)',
  run: (config) => serveUntilStopped(config),
};
