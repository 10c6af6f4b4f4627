import fs from 'node:fs';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readConfig } from '../src/config';
import { openDatabase } from '../src/db/open';
import { startServer } from '../src/server';
import { freshDatabase } from './support';
import { serverForFile } from './support/vitest';

const server = await serverForFile();

test('a taken port gets one clear line', async () => {
  const { env, drop } = await freshDatabase();
  onTestFinished(drop);
  const { port } = new URL(server.url);
  await expect(startServer(readConfig({ ...env, PORT: port }))).rejects.toThrow(
    `Port ${port} is already in use`,
  );
});

test('an unreachable database gets one clear line', async () => {
  const stopped = await startServer(readConfig({ ...(await scratch()), PORT: '0' }));
  await stopped.close();
  const DATABASE_URL = `postgres://127.0.0.1:${new URL(stopped.url).port}/chores`;
  await expect(openDatabase(readConfig({ DATABASE_URL }))).rejects.toThrow(
    'Cannot reach the database',
  );
});

test('the embedded database syncs each commit and locks its folder', async () => {
  const config = readConfig(await scratch());
  const database = await openDatabase(config);
  const fsync = vi.spyOn(fs, 'fsyncSync');
  await database.pool.query(`insert into guesses values ('a', 1, '2027-01-04')`);
  expect(fsync).toHaveBeenCalled();
  fsync.mockRestore();
  await expect(openDatabase(config)).rejects.toThrow('is in use by another server');
  await database.close();
});

test('a database from a newer release is refused', async () => {
  const config = readConfig(await scratch());
  const database = await openDatabase(config);
  await database.pool.query('update drizzle.__drizzle_migrations set created_at = created_at + 1');
  await database.close();
  await expect(openDatabase(config)).rejects.toThrow('written by a newer release');
});

/** The settings of an embedded database that lasts for one test. */
async function scratch() {
  const { env, drop } = await freshDatabase('');
  onTestFinished(drop);
  return env;
}

test('the embedded database keeps none of its replies in memory', async () => {
  const { env, drop } = await freshDatabase('');
  const database = await openDatabase({ dataDir: env.DATA_DIR, databaseUrl: undefined });
  setFlagsFromString('--expose-gc');
  const collect = runInNewContext('gc');
  const heapMb = () => (collect(), process.memoryUsage().heapUsed / 2 ** 20);

  const before = heapMb();
  for (let n = 0; n < 1000; n++) await database.pool.query("select repeat('x', 100000)");
  const grown = heapMb() - before;
  await database.close();
  await drop();

  expect(grown).toBeLessThan(30);
});
