import { buildServer } from './build/server';
import { buildWebApps } from './build/web';
import { script } from './lib/run';

await script(async () => {
  await buildServer();
  await buildWebApps();
});
