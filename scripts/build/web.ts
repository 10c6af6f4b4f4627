import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { glob } from 'tinyglobby';
import { APP_NAMES, webAppDir, type AppName } from '../../server/src/web/apps';
import { expoOptions } from '../lib/expo';
import { run } from '../lib/run';
import { buildIfStale } from './stamp';

const filesIn = (dir: string, pattern: string) => glob(pattern, { cwd: dir, absolute: true });

/** The source maps tell which modules went into an app. They are not shipped. */
async function takeBundledSources(dir: string): Promise<Set<string>> {
  const bundled = new Set<string>();
  for (const file of await filesIn(dir, '**/*.map')) {
    const { sources }: { sources: string[] } = JSON.parse(await readFile(file, 'utf8'));
    for (const source of sources) bundled.add(source.replaceAll('\\', '/').replace(/^\//, ''));
    await rm(file);
  }
  for (const file of await filesIn(dir, '**/*.js')) {
    const code = await readFile(file, 'utf8');
    await writeFile(file, code.replace(/^\/\/# sourceMappingURL=.*$/m, ''));
  }
  if (!bundled.has('app/index.ts')) throw new Error('The source maps do not name app/index.ts.');
  return bundled;
}

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

async function exportWebApp(app: AppName, inputs: string[]): Promise<string[]> {
  const dir = webAppDir(app);
  const args = ['export', '--platform', 'web', '--source-maps', '--output-dir', dir];
  await run('expo', args, expoOptions(app));
  const bundled = await takeBundledSources(dir);
  await rm(join(dir, 'metadata.json'));
  // Workbox is slow to load, and most runs have nothing to build.
  await (await import('./homeScreen')).makeInstallable(app);
  await Promise.all((await filesIn(dir, '**/*.{js,css,ttf}')).map(precompress));
  return inputs.filter((file) => /^app\/src\/.*\.tsx?$/.test(file) && !bundled.has(file));
}

/** One after the other: NativeWind writes both apps' styles to the same file. */
export async function buildWebApps(): Promise<void> {
  for (const app of APP_NAMES) {
    await buildIfStale({
      title: `Building the ${app} web app`,
      outDir: webAppDir(app),
      inputs: ['app/*.*', 'app/{src,public}/**'],
      build: (inputs) => exportWebApp(app, inputs),
    });
  }
}
