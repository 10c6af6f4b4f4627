import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { backUpBeforeMigration } from '../backup/automatic';
import { lastMigration } from '../backup/tables';
import { type Clock, systemClock } from '../clock';
import type { Config } from '../config';
import { StartupError } from '../startupError';
import type { Database, Db, Supervision } from './database';
import { openPostgres } from './postgres';

const MIGRATION_LOCK = 7_201_001;

/** The migrations lie in `server/migrations`, above both this source file and its bundle. */
function findMigrations(from = dirname(fileURLToPath(import.meta.url))): string {
  const folder = join(from, 'server', 'migrations');
  return existsSync(folder) || dirname(from) === from ? folder : findMigrations(dirname(from));
}

export interface DatabaseOptions extends Supervision {
  migrationsDir?: string;
  /** False keeps the embedded database from syncing to disk, which only a test can afford. */
  durable?: boolean;
  clock?: Clock;
}

type Place = Pick<Config, 'databaseUrl' | 'dataDir'> & Partial<Pick<Config, 'backupDir'>>;

/** Opens the configured database, and leaves its tables as they are. */
export const connect = async ({ databaseUrl, dataDir }: Place, options: DatabaseOptions = {}) =>
  databaseUrl
    ? openPostgres(databaseUrl, options)
    : (await import('./embedded')).openEmbedded(dataDir, options);

async function bringUpToDate(
  db: Db,
  { backupDir }: Place,
  { migrationsDir: migrationsFolder = findMigrations(), clock = systemClock }: DatabaseOptions,
): Promise<void> {
  const migrations = readMigrationFiles({ migrationsFolder });
  const ours = migrations.at(-1)?.folderMillis ?? 0;
  const theirs = await lastMigration(db);
  if (theirs === ours) return;
  if (theirs > ours) {
    throw new StartupError(
      'This database was written by a newer release. Install that release or a later one.',
    );
  }
  if (theirs > 0 && backupDir) {
    const next = migrations.findIndex(({ folderMillis }) => folderMillis > theirs);
    await backUpBeforeMigration(db, backupDir, next, clock.now());
  }
  await migrate(db, { migrationsFolder });
}

/** Opens the configured database and brings its tables up to date, after a backup. */
export async function openDatabase(place: Place, options: DatabaseOptions = {}): Promise<Database> {
  const database = await connect(place, options);
  try {
    await database.withConnection(async (db) => {
      await db.execute(sql`select pg_advisory_lock(${MIGRATION_LOCK})`);
      try {
        await bringUpToDate(db, place, options);
      } finally {
        await db.execute(sql`select pg_advisory_unlock(${MIGRATION_LOCK})`);
      }
    });
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
