import fs from 'node:fs';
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
