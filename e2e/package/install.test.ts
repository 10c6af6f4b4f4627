import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { run } from '../../scripts/lib/run';
import { ApiClient } from '../../server/src/client/apiClient';
import { ROOT, version } from '../../server/src/installation';
import { createFamily } from '../../server/test/support';
import { launch, launchServer } from '../support/command';

const SOURCES = {
  async tarball(dir) {
    await run('npm', ['pack', '--pack-destination', dir]);
    return join(dir, `parent-chore-tracker-${version}.tgz`);
  },
  git: async () => `git+${pathToFileURL(ROOT)}`,
};

describe.each(Object.keys(SOURCES))('installed from %s', (source) => {
  let dir, program;
  const command = (args, settings) => launch([program, ...args], settings, dir);

  beforeAll(async () => {
    dir = await mkdtemp(join(tmpdir(), 'chores-package-'));
    program = join(dir, 'node_modules/.bin/parent-chore-tracker');
    const spec = await SOURCES[source](dir);
    await run('npm', ['install', '--prefix', dir, '--prefer-offline', spec], { cwd: dir });
  });
  afterAll(() => rm(dir, { recursive: true }));

  test('no build tool or app library comes with it', async () => {
    const installed = await readdir(join(dir, 'node_modules'));
    expect(installed.filter((name) => /expo|react|typescript|tsx|@chores/.test(name))).toEqual([]);
  });

  test('it explains itself, and each mistake in one line', async () => {
    expect((await command(['--version'])).stdout).toBe(version);
    expect((await command(['--help'])).stdout).toMatch(/backup <file>[^]*DATABASE_URL/);

    const taken = createServer().listen(0, '127.0.0.1');
    onTestFinished(() => void taken.close());
    await new Promise((resolve) => taken.once('listening', resolve));
    const DATA_DIR = join(dir, 'mistakes');
    for (const [args, settings, message] of [
      [['bakup'], {}, 'no command "bakup"'],
      [['--port=80'], {}, 'no option "port"'],
      [['restore'], {}, 'restore <file>'],
      [['backup', 'saved.gz'], {}, 'There is no database in'],
      [[], { PORT: 'many' }, 'PORT must be a number'],
      [[], { PORT: String(taken.address().port) }, 'already in use'],
    ]) {
      const { exitCode, stderr } = await command(args, { DATA_DIR, ...settings });
      expect([exitCode, ...stderr.split('\n')]).toEqual([1, expect.stringContaining(message)]);
    }
  });

  test('it serves the API and both apps, stops cleanly, and its backup restores', async () => {
    const [old, fresh] = ['old', 'fresh'].map((name) => ({ DATA_DIR: join(dir, name) }));
    const server = await launchServer([program], old, dir);
    for (const path of ['/app', '/child']) {
      const html = await (await fetch(server.url + path)).text();
      const worker = await (await fetch(`${server.url}${path}/worker.js`)).text();
      const files = [...worker.matchAll(/url:"([^"]+)"/g)].map(([, file]) => `${path}/${file}`);
      expect(files).toContain(/src="([^"]+_expo[^"]+)"/.exec(html)[1]);
      for (const file of files) {
        expect((await fetch(server.url + file, { method: 'HEAD' })).status, file).toBe(200);
      }
    }
    const family = await createFamily(server);
    await family.addChild('Mia');
    expect((await command(['backup', 'saved.gz'], old)).stdout).toContain('Saved');
    expect((await server.process.killGroup('SIGTERM')).exitCode).toBe(0);

    expect((await command(['backup', 'stopped.gz'], old)).stdout).toContain('Saved');
    expect((await command(['restore', 'saved.gz'], fresh)).stdout).toContain('Restored');
    const { url } = await launchServer([program], fresh, dir);
    const { children } = await new ApiClient(url, family.owner.token).call('getSnapshot');
    expect(children).toMatchObject([{ name: 'Mia' }]);
  });
});
