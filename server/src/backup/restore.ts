import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { type MigrationMeta, readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import type { Database, Db } from '../db/database';
import { accounts, differences, families, VERSION_SPREAD } from '../db/schema';
import { ROOT } from '../installation';
import { StartupError } from '../startupError';
import { batch, header } from './format';
import { tableNames } from './tables';

async function* linesOf(file: string): AsyncGenerator<string, undefined> {
  // A failure to read reaches the loop below through the last stream.
  const input = pipeline(createReadStream(file), createGunzip(), () => {});
  try {
    yield* createInterface({ input });
  } finally {
    input.destroy();
  }
}

async function apply({ $client }: Db, migrations: MigrationMeta[]): Promise<void> {
  for (const statement of migrations.flatMap((migration) => migration.sql))
    await $client.query(statement);
}

async function load(db: Db, lines: ReturnType<typeof linesOf>, migrationsFolder: string) {
  const { migration, sequences } = header.parse(JSON.parse((await lines.next()).value ?? ''));
  const migrations = readMigrationFiles({ migrationsFolder });
  const applied = migrations.filter(({ folderMillis }) => folderMillis <= migration);
  const later = migrations.slice(applied.length);
  if (applied.at(-1)?.folderMillis !== migration) {
    throw new StartupError(
      'This backup was made by a newer release. Install that release or a later one.',
    );
  }

  const tables = tableNames().map(pg.escapeIdentifier).join();
  await db.$client.query(`lock table ${tables}`);
  if ((await db.$count(accounts)) + (await db.$count(families)) > 0) {
    throw new StartupError(
      'This database already holds data. Restore into a new DATA_DIR or an empty PostgreSQL database.',
    );
  }
  // An older backup goes into the tables of its day, which are then migrated like any others.
  await db.$client.query(later.length > 0 ? `drop table ${tables}` : `truncate ${tables}`);
  if (later.length > 0) await apply(db, applied);

  let count = 0;
  for await (const line of lines) {
    const { table, rows } = batch.parse(JSON.parse(line));
    const name = pg.escapeIdentifier(table);
    await db.$client.query(
      `insert into ${name} overriding system value
       select * from json_populate_recordset(null::${name}, $1::json -> 'rows')`,
      [line],
    );
    count += rows.length;
  }
  for (const { name, value } of sequences) {
    await db.$client.query('select setval(to_regclass(quote_ident($1)), $2)', [name, value]);
  }
  await apply(db, later);
  await db.delete(differences);
  await db
    .update(families)
    .set({ version: sql`version + 1 + floor(random() * ${VERSION_SPREAD})::bigint` });
  await db.$client.query('analyze');
  return count;
}

function reasonFor(error: NodeJS.ErrnoException, file: string): string {
  if (error.code === 'ENOENT') return `there is no file ${file}`;
  const unreadable =
    error.code?.startsWith('Z_') || ['SyntaxError', 'ZodError'].includes(error.name);
  return unreadable ? `${file} is damaged, or is not a backup` : error.message;
}

/** Loads all of a backup or none of it, and returns the number of rows. */
export async function restoreBackup(
  database: Database,
  file: string,
  migrationsFolder = join(ROOT, 'server/migrations'),
): Promise<number> {
  const lines = linesOf(file);
  try {
    return await database.transaction((db) => load(db, lines, migrationsFolder));
  } catch (cause) {
    if (cause instanceof StartupError) throw cause;
    throw new StartupError(`Nothing was restored: ${reasonFor(cause as Error, file)}.`, { cause });
  } finally {
    await lines.return(undefined);
  }
}
