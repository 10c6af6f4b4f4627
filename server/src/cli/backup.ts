import { existsSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { restoreBackup } from '../backup/restore';
import { assertIsNew, draftOf, noBackup, writeBackup } from '../backup/write';
import type { Config } from '../config';
import { connect, type DatabaseOptions } from '../db/open';
import { FolderInUse } from '../startupError';
import type { Command } from './command';
import { assertDatabaseExists, withDatabase } from './withDatabase';

async function save(config: Config, file: string, options?: DatabaseOptions): Promise<number> {
  const database = await connect(config, options);
  return writeBackup(database, file).finally(() => database.close());
}

/** The copy lies beside the file, so a server whose own disk is full can be saved to another. */
async function saveFromCopy(config: Config, file: string): Promise<number> {
  const { copyWhileRunning } = await import('../db/embeddedFolder');
  const copy = draftOf(file);
  try {
    await mkdir(copy, { mode: 0o700 });
    await copyWhileRunning(config.dataDir, copy);
    return await save({ ...config, dataDir: copy }, file, { durable: false });
  } catch (cause) {
    throw noBackup(cause, copy, file);
  } finally {
    if (existsSync(copy)) await rm(copy, { recursive: true });
  }
}

export const backup: Command = {
  args: ['file'],
  summary: 'Save all data to a new file, also while the server runs',
  async run(config, file) {
    assertDatabaseExists(config);
    assertIsNew(file);
    const rows = await save(config, file).catch((error: unknown) => {
      if (error instanceof FolderInUse) return saveFromCopy(config, file);
      throw error;
    });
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
