// Takes the README's pictures, of the demo family.
import { buildWebApps } from './build/web';
import { ensureBrowser } from './lib/browser';
import { runAloud, script } from './lib/run';

await script(async () => {
  await ensureBrowser();
  await buildWebApps();
  await runAloud('playwright', ['test', 'e2e/demo.spec.ts'], { env: { README_PICTURES: '1' } });
});
