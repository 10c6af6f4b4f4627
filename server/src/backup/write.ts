import { randomUUID } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import pg from 'pg';
import type { Database, Db } from '../db/database';
import { StartupError } from '../startupError';
import { batchLine, FORMAT, type Header } from './format';
import { lastMigration, storedTableNames } from './tables';

const ROWS_AT_A_TIME = 1000;

async function readHeader(db: Db): Promise<Header> {
  const { rows: sequences } = await db.$client.query<Header['sequences'][number]>(
    `select sequencename as name, last_value::text as value from pg_sequences
     where schemaname = current_schema() and last_value is not null`,
  );
  const migration = await lastMigration(db);
  if (!migration) throw new Error('The database is empty');
  return { format: FORMAT, migration, sequences };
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

/** What a backup that is still being made, or was cut short, is called. */
export const DRAFT_SUFFIX = '.partial';
export const draftOf = (file: string) => `${file}.${randomUUID()}${DRAFT_SUFFIX}`;

export function assertIsNew(file: string): void {
  if (existsSync(file)) throw new StartupError(`${file} already exists. Choose another name.`);
}

export function noBackup(cause: unknown, draft: string, file: string): StartupError {
  if (cause instanceof StartupError) return cause;
  const reason = (cause as Error).message.replace(draft, file);
  return new StartupError(`No backup was made: ${reason}.`, { cause });
}

/** Saves the data as of one instant, and returns the number of rows. The file is whole or absent. */
export async function writeBackupOn(connection: Db, file: string): Promise<number> {
  assertIsNew(file);
  const draft = draftOf(file);
  let count = 0;

  async function* lines() {
    yield `${JSON.stringify(await readHeader(connection))}\n`;
    for (const table of await storedTableNames(connection)) {
      for await (const rows of batchesOf(connection, table)) {
        count += rows.length;
        yield batchLine(table, rows);
      }
    }
  }

  try {
    await connection.transaction(
      () => pipeline(lines(), createGzip(), createWriteStream(draft, { mode: 0o600, flush: true })),
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
    await rename(draft, file);
    return count;
  } catch (cause) {
    if (existsSync(draft)) await rm(draft);
    throw noBackup(cause, draft, file);
  }
}

export const writeBackup = (database: Database, file: string): Promise<number> =>
  database.withConnection((connection) => writeBackupOn(connection, file));
