import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Config } from '../config';
import type { Database } from '../db/database';
import { openDatabase } from '../db/open';
import { FolderInUse, StartupError } from '../startupError';

/** For a command that is about the server's data, and would find nothing in a new database. */
export function assertDatabaseExists({ databaseUrl, dataDir }: Config): void {
  if (databaseUrl || existsSync(join(dataDir, 'database'))) return;
  throw new StartupError(
    `There is no database in ${dataDir}. Set DATA_DIR or DATABASE_URL as for the server.`,
  );
}

/** Opens the database for the length of one command. */
export async function withDatabase<Result>(
  config: Config,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await openDatabase(config).catch((error: unknown) => {
    if (!(error instanceof FolderInUse)) throw error;
    throw new StartupError(
      `The data folder ${config.dataDir} is in use. Stop the server, run this command, then start the server again.`,
    );
  });
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}
