// Checks both apps' manifests and exports their JavaScript for Android and iOS, with no native SDK.
import { APP_NAMES } from '../server/src/web/apps';
import { expoOptions } from './lib/expo';
import { checkManifests } from './lib/manifests';
import { run, script, step } from './lib/run';

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
/** `--quick` still resolves and transforms every module, in half the time. */
const finish = process.argv.includes('--quick') ? ['--no-bytecode', '--no-minify'] : bytecode;

await script(async () => {
  for (const app of APP_NAMES) {
    await step(`Checking the manifests of the ${app} app`, () => checkManifests(app));
    const args = [
      '--platform',
      'android',
      '--platform',
      'ios',
      '--output-dir',
      `dist/phones/${app}`,
    ];
    await step(`Exporting the ${app} app for Android and iOS`, () =>
      run('expo', ['export', ...args, ...finish], expoOptions(app)),
    );
  }
});
