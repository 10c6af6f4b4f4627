import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { restoreBackup } from '../backup/restore';
import { writeBackup } from '../backup/write';
import { StartupError } from '../startupError';
import type { Command } from './command';
import { withDatabase } from './withDatabase';

export const backup: Command = {
  args: ['file'],
  summary: 'Save all data to a new file',
  async run(config, file) {
    if (!config.databaseUrl && !existsSync(join(config.dataDir, 'database'))) {
      throw new StartupError(
        `There is no database in ${config.dataDir}. Set DATA_DIR or DATABASE_URL as for the server.`,
      );
    }
    const rows = await withDatabase(config, (database) => writeBackup(database, file));
    console.log(`Saved ${rows} rows to ${file}.`);
  },
};

export const restore: Command = {
  args: ['file'],
  summary: 'Load a backup into an empty database of either kind',
  async run(config, file) {
    const rows = await withDatabase(config, (database) => restoreBackup(database, file));
    console.log(`Restored ${rows} rows from ${file}.`);
  },
};
