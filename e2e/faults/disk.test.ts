import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import getPort from 'get-port';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { startPostgres } from '../../scripts/lib/postgres';
import { onPath } from '../../scripts/lib/system';
import { freeBytes, MB } from '../../server/src/db/disk';
import { createFamily, freshDatabase } from '../../server/test/support';
import { BUILT_COMMAND, launch, launchServer } from '../support/command';

const SOON = { timeout: 60_000, interval: 100 };

async function serveFamily(settings, command = BUILT_COMMAND) {
  const server = await launchServer(command, settings);
  const family = await createFamily(server);
  const mia = await family.addChild();
  let saved = 0;
  async function write() {
    const body = { delta: 1, note: 'Tip' };
    const { status } = await family.owner.send('adjustPoints', { id: mia.id, body });
    if (status === 200) saved++;
    return status;
  }
  return {
    ...server,
    write,
    read: async () => (await family.owner.send('getSnapshot')).status,
    health: async () => (await fetch(`${server.url}/health`)).status,
    async expectNothingLost() {
      expect((await family.child(mia)).points).toBe(saved);
    },
  };
}

const disk = mkdtempSync(join(tmpdir(), 'chores-disk-'));
const mount = await execa({ reject: false })`mount -t tmpfs -o size=160m,mode=1777 tmpfs ${disk}`;
afterAll(async () => {
  if (!mount.failed) await execa`umount --lazy ${disk}`;
  rmSync(disk, { recursive: true });
});

const filler = join(disk, 'filler');
const fill = (leaveMb) =>
  writeFileSync(filler, Buffer.alloc(freeBytes(disk) - leaveMb * MB), { flag: 'a' });

describe.skipIf(mount.failed)('on a small disk, which needs the right to mount one', () => {
  test('the embedded database refuses writes while it is full, and then carries on', async () => {
    const DATA_DIR = join(disk, 'data');
    onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
    const server = await serveFamily({ DATA_DIR });

    for (const leaveMb of [13, 0]) {
      fill(leaveMb);
      expect([await server.health(), await server.write(), await server.read()]).toEqual([
        503, 503, 200,
      ]);
    }
    const elsewhere = `${disk}.gz`;
    const backup = await launch([...BUILT_COMMAND, 'backup', elsewhere], { DATA_DIR });
    expect(backup.stdout).toContain('Saved');
    rmSync(elsewhere);
    const beside = await launch([...BUILT_COMMAND, 'backup', join(disk, 'b.gz')], { DATA_DIR });
    expect(beside.stderr).toContain('is full');

    rmSync(filler);
    expect([await server.health(), await server.write()]).toEqual([200, 200]);
    await server.expectNothingLost();
    const { exitCode, stdout } = await server.process.killGroup('SIGTERM');
    expect(exitCode).toBe(0);
    expect(stdout).toContain(`The disk that holds ${DATA_DIR} is full`);

    fill(0);
    onTestFinished(() => rmSync(filler));
    const start = await launch(BUILT_COMMAND, { DATA_DIR });
    expect(start).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('is full') });
  });

  test('PostgreSQL’s full disk shows in /health', async () => {
    const postgres = await startPostgres([], disk);
    onTestFinished(postgres.remove);
    const server = await serveFamily({ DATABASE_URL: postgres.url });
    expect(await server.health()).toBe(200);
    fill(0);
    expect(await server.health()).toBe(503);
    rmSync(filler);
    await expect.poll(server.health, SOON).toBe(200);
  });
});

test.runIf(existsSync('/dev/full'))('a log that cannot be written stops nothing', async () => {
  const { env, drop } = await freshDatabase('');
  onTestFinished(drop);
  const PORT = String(await getPort({ host: '127.0.0.1' }));
  const redirected = ['sh', '-c', 'exec "$@" > /dev/full', 'sh', ...BUILT_COMMAND];
  const server = launch(redirected, { ...env, PORT, LOG_LEVEL: 'info' });
  await expect
    .poll(
      async () =>
        (await fetch(`http://127.0.0.1:${PORT}/health`, { signal: AbortSignal.timeout(10_000) }))
          .status,
      SOON,
    )
    .toBe(200);
  expect((await server.killGroup('SIGTERM')).exitCode).toBe(0);
});

test.runIf(onPath('prlimit'))(
  'a database that cannot be opened again ends the server with an error',
  async () => {
    const { env, drop } = await freshDatabase('');
    onTestFinished(drop);
    const server = await serveFamily(env);
    await execa`prlimit --pid ${server.process.pid} --fsize=0:`;
    expect(await server.health()).toBe(503);
    // Only the write-ahead log is longer than this.
    await execa`prlimit --pid ${server.process.pid} --fsize=${MB}:`;
    await expect.poll(server.write, SOON).toBe(503);
    expect(await server.process).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('Cannot open the database'),
    });

    await launchServer(BUILT_COMMAND, { ...env, PORT: new URL(server.url).port });
    expect(await server.write()).toBe(200);
    await server.expectNothingLost();
  },
);

test('a paused PostgreSQL gives 503, holds up no shutdown, and is used again', async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.remove);
  const server = await serveFamily({ DATABASE_URL: postgres.url });
  const other = await launchServer(BUILT_COMMAND, { DATABASE_URL: postgres.url });

  const resume = await postgres.pause();
  try {
    // More than the pool has connections.
    const requests = [server.health(), server.write(), ...Array.from({ length: 30 }, server.read)];
    expect(new Set(await Promise.all(requests))).toEqual(new Set([503]));
    expect(await server.write()).toBe(503);
    expect((await other.process.killGroup('SIGTERM')).exitCode).toBe(0);
  } finally {
    resume();
  }
  await expect.poll(server.write, SOON).toBe(200);
  await server.expectNothingLost();
});
