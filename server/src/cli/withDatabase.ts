import type { Config } from '../config';
import type { Database } from '../db/database';
import { openDatabase } from '../db/open';
import { FolderInUse, StartupError } from '../startupError';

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
