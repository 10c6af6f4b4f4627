import fs from 'node:fs';
import { copyFile, mkdir, readdir, readFile, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { tryLock, waitForLock } from 'fs-native-extensions';
import { FolderInUse, StartupError } from '../startupError';
import { diskFull, freeBytes, RESERVE } from './disk';
import { Engine, POSTGRES_VERSION } from './embeddedEngine';

const WAL = 'pg_wal';
const CONTROL_FILE = join('global', 'pg_control');

export const databaseIn = (dataDir: string) => join(dataDir, 'database');

/** Two processes on one folder would lose data. The system frees this lock after a crash. */
export function lockFolder(dataDir: string): number {
  let file: number;
  try {
    fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    file = fs.openSync(join(dataDir, 'lock'), 'a');
    fs.closeSync(openCheckpointLock(dataDir));
  } catch (cause) {
    throw new StartupError(`Cannot write to the data folder ${dataDir}. Set DATA_DIR to another.`, {
      cause,
    });
  }
  if (tryLock(file)) return file;
  fs.closeSync(file);
  throw new FolderInUse(
    `The data folder ${dataDir} is in use by another server. Stop it, or set DATA_DIR to another folder.`,
  );
}

/** Made aside, synced and then renamed, so a crash never leaves half a database. */
export async function createDatabase(dataDir: string): Promise<void> {
  const draft = `${databaseIn(dataDir)}.new`;
  fs.rmSync(draft, { recursive: true, force: true });
  const engine = new Engine(draft);
  await engine.start();
  await engine.close();
  for (const entry of fs.readdirSync(draft, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile()) continue;
    const file = fs.openSync(join(entry.parentPath, entry.name), 'r+');
    fs.fsyncSync(file);
    fs.closeSync(file);
  }
  fs.renameSync(draft, databaseIn(dataDir));
}

export function assertSameVersion(dataDir: string): void {
  const version = fs.readFileSync(join(databaseIn(dataDir), 'PG_VERSION'), 'utf8').trim();
  if (version === POSTGRES_VERSION) return;
  throw new StartupError(
    `The data folder ${dataDir} was written by PostgreSQL ${version}, and this release has PostgreSQL ${POSTGRES_VERSION}. Nothing was changed. Run "backup <file>" with the release that wrote it, or take its latest automatic backup. Then run "restore <file>" with this release and a new DATA_DIR.`,
  );
}

const openCheckpointLock = (dataDir: string) => fs.openSync(join(dataDir, 'checkpoint.lock'), 'a');

/** A checkpoint throws away the log that a copy under way still needs, so it is then left out. */
export async function unlessBeingCopied(dataDir: string, checkpoint: () => Promise<unknown>) {
  const lock = openCheckpointLock(dataDir);
  try {
    if (tryLock(lock)) await checkpoint();
  } finally {
    fs.closeSync(lock);
  }
}

/** A file that the database has removed meanwhile is one that its log does without. */
function unlessGone(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

async function copyTree(from: string, to: string, except?: string): Promise<void> {
  await mkdir(to, { mode: 0o700 });
  for (const entry of await readdir(from, { withFileTypes: true })) {
    if (entry.name === except) continue;
    const [source, target] = [join(from, entry.name), join(to, entry.name)];
    if (entry.isDirectory()) await copyTree(source, target);
    else await copyFile(source, target, fs.constants.COPYFILE_FICLONE).catch(unlessGone);
  }
}

async function sizeOf(folder: string): Promise<number> {
  const names = await readdir(folder, { recursive: true });
  const files = await Promise.all(names.map((name) => stat(join(folder, name)).catch(unlessGone)));
  return files.reduce((sum, file) => sum + (file?.size ?? 0), 0);
}

/**
 * Copies a database that a server is writing to, as PostgreSQL's base backups do: the tables in
 * whatever state, then the log since the last checkpoint. Opening the copy replays that log, which
 * brings every table to one instant.
 */
export async function copyWhileRunning(dataDir: string, toDir: string): Promise<void> {
  const [from, to] = [databaseIn(dataDir), databaseIn(toDir)];
  const needed = (await sizeOf(from)) + 2 * RESERVE;
  if (freeBytes(toDir) < needed) throw new Error(diskFull(dirname(toDir), needed));

  const lock = openCheckpointLock(dataDir);
  try {
    await waitForLock(lock);
    const checkpoint = await readFile(join(from, CONTROL_FILE));
    await copyTree(from, to, WAL);
    await copyTree(join(from, WAL), join(to, WAL));
    if (!checkpoint.equals(await readFile(join(from, CONTROL_FILE)))) {
      throw new Error('The server started or stopped meanwhile. Try again');
    }
  } finally {
    fs.closeSync(lock);
  }
}
