import { randomUUID } from 'node:crypto';
import { cpSync, mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { restoreBackup } from '../src/backup/restore';
import { writeBackup } from '../src/backup/write';
import { ApiClient } from '../src/client/apiClient';
import { readConfig } from '../src/config';
import { openDatabase } from '../src/db/open';
import { ROOT } from '../src/installation';
import { createFamily, freshDatabase, startTestServer } from './support';

const dir = mkdtempSync(join(tmpdir(), 'chores-backup-'));
const newFile = () => join(dir, randomUUID());
const [source, target] = await Promise.all([startTestServer(), startTestServer()]);
afterAll(async () => {
  await Promise.all([source.close(), target.close()]);
  rmSync(dir, { recursive: true });
});
beforeEach(() => target.sql('delete from families; delete from accounts'));

const family = await createFamily(source);
const mia = await family.addChild('Mia "美亜" 🦊');
const id = (await family.addTask(mia)).on('2027-01-04');
await mia.call('tickInstance', { id, body: { note: "It's\ndone \\ a\u2028b" } });
await family.owner.call('approveInstance', { id, body: {} }, { 'idempotency-key': 'approval' });
await source.sql(`insert into guesses select n::text, 1, now() from generate_series(1, 2500) n`);
await source.sweep();
const saved = newFile();
await writeBackup(source.services.database, saved);

const restore = (file, migrations?) => restoreBackup(target.services.database, file, migrations);

/** Asks the database which tables exist, so that one missing from a backup is noticed. */
async function contents({ pool }) {
  const tables = await pool.query(`select tablename from pg_tables where schemaname = 'public'`);
  const all = {};
  for (const { tablename } of tables.rows) {
    const { rows } = await pool.query(
      `select to_jsonb(t.*) - 'version' r from "${tablename}" t order by 1`,
    );
    all[tablename] = rows;
  }
  // A restore gives each family new versions, to which no kept difference leads.
  delete all.differences;
  return all;
}

function fileWith(bytes) {
  const file = newFile();
  writeFileSync(file, bytes);
  return file;
}

test('a backup passes through the embedded database and back with every row', async () => {
  const folder = await freshDatabase('');
  const embedded = await openDatabase(readConfig(folder.env));
  onTestFinished(() => embedded.close().then(folder.drop));
  const second = newFile();
  await restoreBackup(embedded, saved);
  await writeBackup(embedded, second);
  await restore(second);
  expect(await contents(target.services.database)).toEqual(
    await contents(source.services.database),
  );
});

test('a restored family stays signed in, repeats nothing and carries on', async () => {
  await restore(saved);
  const owner = new ApiClient(target.url, family.owner.token);
  await owner.call('approveInstance', { id, body: {} }, { 'idempotency-key': 'approval' });
  await owner.call('adjustPoints', { id: mia.id, body: { delta: 5, note: 'Helped' } });
  const { items } = await owner.call('listPoints', { id: mia.id });
  expect(items.map(({ delta }) => delta)).toEqual([5, 10]);
});

test('a device whose version is the restored one, or any other, takes the whole restored state', async () => {
  const before = await family.owner.send('getSnapshot');
  const versions = new Set([before.body.version]);
  for (let restores = 0; restores < 2; restores++) {
    await target.sql('delete from families; delete from accounts');
    await restore(saved);
    const owner = new ApiClient(target.url, family.owner.token);
    const query = { since: String(before.body.version) };
    const after = await owner.send(
      'getSnapshot',
      { query },
      { 'if-none-match': before.headers.get('etag') },
    );
    expect(after).toMatchObject({ status: 200, body: { children: [{ points: 10 }] } });
    versions.add(after.body.version);
  }
  expect(versions.size).toBe(3);
});

test('a backup is private, and never replaces a file', async () => {
  expect(statSync(saved).mode & 0o077).toBe(0);
  const write = (file) => writeBackup(source.services.database, file);
  await expect(write(saved)).rejects.toThrow('already exists');
  await expect(write(join(newFile(), 'below'))).rejects.toThrow('no such file or directory');
});

test('a database that holds an account is left alone', async () => {
  const other = await createFamily(target);
  await expect(restore(saved)).rejects.toThrow('already holds data');
  expect((await other.snapshot()).family.id).toBe(other.id);
});

const bytes = readFileSync(saved);
const flipped = (at) => bytes.map((byte, index) => (index === at ? byte ^ 1 : byte));
const newer = gunzipSync(bytes).toString().replace('"migration":', '"migration":9');

test.each([
  ['missing', newFile(), 'there is no file'],
  ['empty', fileWith(''), 'is damaged'],
  ['plain text', fileWith('hello'), 'is not a backup'],
  ['some other gzip', fileWith(gzipSync('{}')), 'is not a backup'],
  ['cut in half', fileWith(bytes.subarray(0, bytes.length / 2)), 'is damaged'],
  ['cut at the very end', fileWith(bytes.subarray(0, -1)), 'is damaged'],
  ['wrong in one bit of its checksum', fileWith(flipped(bytes.length - 6)), 'is damaged'],
  ['from a newer release', fileWith(gzipSync(newer)), 'newer release'],
])('a file that is %s is refused, and nothing of it is kept', async (_, file, message) => {
  await expect(restore(file)).rejects.toThrow(message);
  expect(await target.sql('select from accounts')).toEqual([]);
});

test('a later release migrates the rows of an older backup', async () => {
  const migrations = newFile();
  cpSync(join(ROOT, 'server/migrations'), migrations, { recursive: true });
  const journalFile = join(migrations, 'meta/_journal.json');
  const journal = JSON.parse(readFileSync(journalFile, 'utf8'));
  journal.entries.push({ tag: 'later', when: journal.entries.at(-1).when + 1 });
  writeFileSync(journalFile, JSON.stringify(journal));
  writeFileSync(join(migrations, 'later.sql'), 'alter table families rename name to title');
  await target.sql('alter table families rename name to title');
  onTestFinished(async () => void (await target.sql('alter table families rename title to name')));

  await restore(saved, migrations);
  expect(await target.sql('select title from families')).toEqual([{ title: 'The Parkers' }]);
});
