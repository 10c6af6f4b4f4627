// Serves a made-up family from a folder that is deleted afterwards.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { serveUntilStopped } from '../server/src/cli/serve';
import { stopSignal } from '../server/src/cli/stopSignal';
import { MovableClock, systemClock } from '../server/src/clock';
import { type Config, readConfig } from '../server/src/config';
import { seedDemo } from '../server/src/demo/seedDemo';
import { startServer } from '../server/src/server';
import { buildWebApps } from './build/web';
import { script, step } from './lib/run';

async function seed(config: Config): Promise<string[]> {
  const clock = new MovableClock(systemClock.now());
  const server = await startServer(
    { ...config, host: '127.0.0.1', port: 0 },
    { clock, timers: false },
  );
  return seedDemo(server.url, clock).finally(server.close);
}

await script(async () => {
  await buildWebApps();
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'chores-demo-'));
  let stopped = false;
  void stopSignal().then(() => (stopped = true));
  try {
    const config = readConfig({
      ...process.env,
      DATA_DIR,
      DATABASE_URL: '',
      BILLING: 'local',
    });
    const signIn = await step('Making a family with eight weeks of history', () => seed(config));
    if (!stopped) await serveUntilStopped(config, ['', ...signIn]);
  } finally {
    await rm(DATA_DIR, { recursive: true });
  }
});
