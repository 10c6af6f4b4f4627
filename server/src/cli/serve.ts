import type { Config } from '../config';
import { startServer } from '../server';
import { webApps } from '../web/plugin';
import { banner } from './banner';
import type { Command } from './command';
import { stopSignal } from './stopSignal';

/** How long requests that are under way may hold up a shutdown. */
const GRACE_MS = 5000;

export async function serveUntilStopped(config: Config, notes: string[] = []): Promise<void> {
  // A log on a full disk loses its lines, which is no reason to stop serving.
  process.stdout.on('error', () => {});
  const stopped = stopSignal();
  let onLost!: (error: Error) => void;
  const lost = new Promise<Error>((resolve) => (onLost = resolve));
  const server = await startServer(config, {
    onLost,
    extend(app) {
      void app.register(webApps);
      app.addHook('preClose', async () => {
        setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
      });
    },
  });
  console.log([banner(config, server.url), ...notes].join('\n'));
  const failure = await Promise.race([stopped, lost]);
  await server.close();
  if (failure) throw failure;
  console.log('Stopped.');
}

export const serve: Command = {
  args: [],
  summary: 'Serve the API and both web apps (the default)',
  run: (config) => serveUntilStopped(config),
};
