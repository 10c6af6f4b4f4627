import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { minify } from 'rolldown/utils';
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
  if (!bundled.has('app/index.ts')) throw new Error('The source maps do not name app/index.ts.');
  return bundled;
}

/** Metro would minify module by module, which takes as long as the rest of the build. */
async function minifyFile(file: string): Promise<void> {
  const source = await readFile(file, 'utf8');
  const { code, errors } = await minify(file, source, { compress: { target: 'es2020' } });
  if (errors.length) throw new Error(errors.map(({ message }) => message).join('\n'));
  await writeFile(file, code);
}

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

async function exportWebApp(app: AppName, inputs: string[]): Promise<string[]> {
  const dir = webAppDir(app);
  const args = ['--platform', 'web', '--source-maps', '--no-minify', '--output-dir', dir];
  await run('expo', ['export', ...args], expoOptions(app));
  const bundled = await takeBundledSources(dir);
  await Promise.all((await filesIn(dir, '_expo/**/*.js')).map(minifyFile));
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
