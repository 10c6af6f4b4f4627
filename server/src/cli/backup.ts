import { restoreBackup } from '../backup/restore';
import { writeBackup } from '../backup/write';
import type { Command } from './command';
import { assertDatabaseExists, withDatabase } from './withDatabase';

export const backup: Command = {
  args: ['file'],
  summary: 'Save all data to a new file',
  async run(config, file) {
    assertDatabaseExists(config);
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
