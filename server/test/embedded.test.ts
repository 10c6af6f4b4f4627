import fs from 'node:fs';
import { join } from 'node:path';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { readConfig } from '../src/config';
import { MB } from '../src/db/disk';
import { openDatabase } from '../src/db/open';
import { createFamily, freshDatabase, startTestServer } from './support';

afterEach(() => void vi.restoreAllMocks());

async function scratch() {
  const { env, drop } = await freshDatabase('');
  onTestFinished(drop);
  return readConfig(env);
}

const noRoom = () => vi.spyOn(fs, 'statfsSync').mockReturnValue({ bavail: 0, bsize: 4096 });

test.skipIf(process.env.TEST_DATABASE_URL)(
  'a disk that fills in the middle of a commit gives 503 until there is room, and loses nothing',
  async () => {
    const server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
    onTestFinished(server.close);
    const family = await createFamily(server);
    const { id } = await family.addChild();
    const give = async (delta) =>
      (await family.owner.send('adjustPoints', { id, body: { delta, note: 'Tip' } })).status;
    const health = async () => (await fetch(`${server.url}/health`)).status;
    await give(1);

    vi.spyOn(fs, 'writeSync').mockImplementation(() => {
      noRoom();
      throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    });
    expect([await give(10), await give(10), await health()]).toEqual([503, 503, 503]);
    vi.restoreAllMocks();
    expect([await health(), await give(100)]).toEqual([200, 200]);
    expect((await family.child({ id })).points).toBe(101);

    noRoom();
    // Long enough for the device's last use to be due for saving.
    server.run(10 * 60_000);
    expect([await health(), await give(10)]).toEqual([503, 503]);
    expect((await family.child({ id })).points).toBe(101);
  },
);

test('the write-ahead log stays small however much is written', async () => {
  const config = await scratch();
  const database = await openDatabase(config, { durable: false });
  for (let round = 0; round < 12; round++) {
    await database.pool.query(`select pg_logical_emit_message(true, '', repeat('x', ${10 * MB}))`);
    await database.assertWritable();
  }
  const { rows } = await database.pool.query('select sum(size)::int as bytes from pg_ls_waldir()');
  await database.close();
  expect(rows[0].bytes).toBeLessThanOrEqual(64 * MB);
});

test('a folder of another PostgreSQL is left alone, with the way out', async () => {
  const config = await scratch();
  const file = join(config.dataDir, 'database/PG_VERSION');
  const ours = fs.readFileSync(file);
  fs.writeFileSync(file, '17\n');
  await expect(openDatabase(config)).rejects.toThrow(/written by PostgreSQL 17.*"restore <file>"/);
  fs.writeFileSync(file, ours);
  await (await openDatabase(config)).close();
});

test('a damaged folder gets one clear line', async () => {
  const config = await scratch();
  fs.writeFileSync(join(config.dataDir, 'database/global/pg_control'), Buffer.alloc(8192));
  await expect(openDatabase(config)).rejects.toThrow(
    /^Cannot open the database in .*: database files are incompatible/,
  );
});
