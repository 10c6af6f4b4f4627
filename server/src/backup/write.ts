import { randomUUID } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import pg from 'pg';
import type { Database, Db } from '../db/database';
import { StartupError } from '../startupError';
import { batchLine, FORMAT, type Header } from './format';
import { tableNames } from './tables';

const ROWS_AT_A_TIME = 1000;

async function readHeader({ $client }: Db): Promise<Header> {
  const { rows: sequences } = await $client.query<Header['sequences'][number]>(
    `select sequencename as name, last_value::text as value from pg_sequences
     where schemaname = current_schema() and last_value is not null`,
  );
  const { rows } = await $client.query<{ latest: string }>(
    'select max(created_at) as latest from drizzle.__drizzle_migrations',
  );
  return { format: FORMAT, migration: Number(rows[0]?.latest), sequences };
}

async function* batchesOf({ $client }: Db, table: string): AsyncGenerator<string[]> {
  await $client.query(
    `declare backup no scroll cursor for
     select to_json(t.*)::text as json from ${pg.escapeIdentifier(table)} t`,
  );
  for (;;) {
    const { rows } = await $client.query<{ json: string }>(`fetch ${ROWS_AT_A_TIME} from backup`);
    if (rows.length === 0) break;
    yield rows.map(({ json }) => json);
  }
  await $client.query('close backup');
}

/** Saves the data as of one instant, and returns the number of rows. The file is whole or absent. */
export async function writeBackup(database: Database, file: string): Promise<number> {
  if (existsSync(file)) throw new StartupError(`${file} already exists. Choose another name.`);
  const draft = `${file}.${randomUUID()}.partial`;
  let count = 0;

  async function* lines(db: Db) {
    yield `${JSON.stringify(await readHeader(db))}\n`;
    for (const table of tableNames()) {
      for await (const rows of batchesOf(db, table)) {
        count += rows.length;
        yield batchLine(table, rows);
      }
    }
  }

  try {
    await database.transaction(async (db) => {
      await db.$client.query('set transaction isolation level repeatable read, read only');
      const output = createWriteStream(draft, { mode: 0o600, flush: true });
      await pipeline(lines(db), createGzip(), output);
    });
    await rename(draft, file);
    return count;
  } catch (cause) {
    if (existsSync(draft)) await rm(draft);
    const reason = (cause as Error).message.replace(draft, file);
    throw new StartupError(`No backup was made: ${reason}.`, { cause });
  }
}
