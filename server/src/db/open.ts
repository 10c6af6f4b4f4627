import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Config } from '../config';
import { StartupError } from '../startupError';
import { Database, type Db } from './database';

const MIGRATION_LOCK = 7_201_001;

/** The migrations lie in `server/migrations`, above both this source file and its bundle. */
function findMigrations(from = dirname(fileURLToPath(import.meta.url))): string {
  const folder = join(from, 'server', 'migrations');
  return existsSync(folder) || dirname(from) === from ? folder : findMigrations(dirname(from));
}

async function openPostgres(connectionString: string): Promise<Database> {
  const pool = new pg.Pool({
    connectionString,
    max: 10,
    pipeline: true,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
  });
  const database = new Database('postgres', pool);
  try {
    await pool.query('select 1');
    return database;
  } catch (cause) {
    await database.close();
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new StartupError(`Cannot reach the database in DATABASE_URL: ${message || code}.`);
  }
}

async function migrateOnce(db: Db, migrationsFolder: string): Promise<void> {
  await db.execute(sql`select pg_advisory_lock(${MIGRATION_LOCK})`);
  try {
    await migrate(db, { migrationsFolder });
    const { rows } = await db.execute<{ latest: string }>(
      sql`select max(created_at) as latest from drizzle.__drizzle_migrations`,
    );
    const ours = readMigrationFiles({ migrationsFolder }).at(-1)?.folderMillis ?? 0;
    if (Number(rows[0]?.latest) > ours) {
      throw new StartupError(
        'This database was written by a newer release. Install that release or a later one.',
      );
    }
  } finally {
    await db.execute(sql`select pg_advisory_unlock(${MIGRATION_LOCK})`);
  }
}

export interface DatabaseOptions {
  migrationsDir?: string;
  /** False keeps the embedded database from syncing to disk, which only a test can afford. */
  durable?: boolean;
}

/** Opens the configured database and brings its tables up to date. */
export async function openDatabase(
  { databaseUrl, dataDir }: Pick<Config, 'databaseUrl' | 'dataDir'>,
  { migrationsDir = findMigrations(), durable }: DatabaseOptions = {},
): Promise<Database> {
  const database = databaseUrl
    ? await openPostgres(databaseUrl)
    : await (await import('./embedded')).openEmbedded(dataDir, durable);
  try {
    await database.withConnection((db) => migrateOnce(db, migrationsDir));
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
