import { randomUUID } from 'node:crypto';
import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, MINUTE_MS } from '@chores/core';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { restoreBackup } from '../src/backup/restore';
import { MovableClock } from '../src/clock';
import { readConfig } from '../src/config';
import { openDatabase } from '../src/db/open';
import { ROOT } from '../src/installation';
import { createFamily, freshDatabase, START, startTestServer } from './support';

// A backup starts a second process, from the sources.
vi.setConfig({ testTimeout: 180_000 });

const dir = mkdtempSync(join(tmpdir(), 'chores-backups-'));
afterAll(() => rmSync(dir, { recursive: true }));
const newPath = () => join(dir, randomUUID());

async function serverWith(BACKUP_DIR) {
  const server = await startTestServer({ env: { BACKUP_DIR, LOG_LEVEL: 'silent' } });
  onTestFinished(server.close);
  return server;
}

async function restored(file) {
  const { env, drop } = await freshDatabase();
  const database = await openDatabase(readConfig(env), { durable: false });
  onTestFinished(() => database.close().then(drop));
  await restoreBackup(database, file);
  return async (text) => (await database.pool.query(text)).rows;
}

test('backups go into the data folder, and with PostgreSQL only where BACKUP_DIR says', () => {
  const DATABASE_URL = 'postgres://localhost/chores';
  expect(readConfig({ DATA_DIR: dir }).backupDir).toBe(join(dir, 'backups'));
  expect(readConfig({ DATABASE_URL }).backupDir).toBeUndefined();
  expect(readConfig({ DATABASE_URL, BACKUP_DIR: dir }).backupDir).toBe(dir);
});

test('the daily backup holds one instant of a server that goes on writing', async () => {
  const folder = newPath();
  const server = await serverWith(folder);
  const backUp = () => server.services.dailyBackup.makeIfDue(new AbortController().signal);
  await backUp();
  const family = await createFamily(server);
  const { id } = await family.addChild();
  const give = () => family.owner.call('adjustPoints', { id, body: { delta: 1, note: 'Tip' } });
  await give();
  expect(await family.owner.call('getBackupStatus')).toEqual({
    automatic: true,
    lastOn: null,
    failure: null,
  });

  let made = false;
  const making = backUp().then(() => (made = true));
  while (!made) await Promise.all([give(), sleep(50)]);
  await making;

  expect(readdirSync(folder)).toEqual(['auto-2027-01-04.gz']);
  expect((await family.owner.call('getBackupStatus')).lastOn).toBe('2027-01-04');
  const query = await restored(join(folder, 'auto-2027-01-04.gz'));
  const [{ points }] = await query('select points from children');
  expect(points).toBeGreaterThan(0);
  expect(await query('select sum(delta)::int as points from point_entries')).toEqual([{ points }]);
});

test('a failure is shown until a later try works, and seven are kept once the clock is steady', async () => {
  const folder = newPath();
  writeFileSync(folder, 'in the way');
  const server = await serverWith(folder);
  const { owner } = await createFamily(server);
  await server.tidy();
  expect(await owner.call('getBackupStatus')).toMatchObject({ lastOn: null, failure: 'other' });

  rmSync(folder);
  mkdirSync(join(folder, 'auto-2027-01-03.gz.cut-short.partial'), { recursive: true });
  const recent = [25, 26, 27, 28, 29, 30].map((day) => `auto-2026-12-${day}.gz`);
  const surplus = [
    'auto-1970-01-01.gz',
    'auto-2026-12-24-before-migration-3.gz',
    'auto-2028-01-04.gz',
  ];
  for (const name of [...recent, ...surplus, 'mine.gz']) writeFileSync(join(folder, name), '');
  server.run(10 * MINUTE_MS);
  await server.tidy();
  expect(await owner.call('getBackupStatus')).toMatchObject({
    lastOn: '2027-01-04',
    failure: null,
  });
  expect(readdirSync(folder)).toHaveLength(11);

  server.run(DAY_MS / 24);
  await server.tidy();
  expect(readdirSync(folder).sort()).toEqual([...recent, 'auto-2027-01-04.gz', 'mine.gz']);
});

test('a migration waits for a backup of the tables as they were', async () => {
  const migrationsDir = newPath();
  cpSync(join(ROOT, 'server/migrations'), migrationsDir, { recursive: true });
  const journalFile = join(migrationsDir, 'meta/_journal.json');
  const journal = JSON.parse(readFileSync(journalFile, 'utf8'));
  const next = journal.entries.push({ tag: 'later', when: journal.entries.at(-1).when + 1 }) - 1;
  writeFileSync(journalFile, JSON.stringify(journal));
  writeFileSync(join(migrationsDir, 'later.sql'), 'alter table guesses rename to tries');

  const { env, drop } = await freshDatabase();
  onTestFinished(drop);
  const folder = newPath();
  const config = readConfig({ ...env, BACKUP_DIR: folder });
  const before = await openDatabase(config, { durable: false });
  await before.pool.query(`insert into guesses values ('kept', 1, now())`);
  await before.close();

  const upgrade = () =>
    openDatabase(config, { migrationsDir, clock: new MovableClock(START), durable: false });
  writeFileSync(folder, 'in the way');
  await expect(upgrade()).rejects.toThrow('must be backed up first');
  rmSync(folder);
  await (await upgrade()).close();
  const query = await restored(join(folder, `auto-2027-01-04-before-migration-${next}.gz`));
  expect(await query('select key from guesses')).toEqual([{ key: 'kept' }]);
});
