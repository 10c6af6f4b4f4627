import { randomUUID } from 'node:crypto';
import { chmodSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Services } from '../../services';
import { StartupError } from '../../startupError';
import { type IssuedCode, storeResetCode } from './resetQueries';

// Only the running server can open the embedded database, so the operator's command leaves a
// code's hash for it in the data folder. Whoever can write there already holds all the data.

const SUFFIX = '.reset-code';

/** The note appears whole, and is readable by a server that runs as another user. */
export function leaveResetNote(dataDir: string, issued: IssuedCode): void {
  const draft = join(dataDir, randomUUID());
  try {
    writeFileSync(draft, JSON.stringify(issued), { flush: true });
    chmodSync(draft, 0o644);
    renameSync(draft, draft + SUFFIX);
  } catch (cause) {
    throw new StartupError(`Cannot write to ${dataDir}. Run this as the server's user.`, { cause });
  }
}

export async function collectResetNotes({ config, database }: Services): Promise<void> {
  if (database.kind !== 'embedded') return;
  // Read and removed without yielding, so that two requests never both store one note.
  const notes = readdirSync(config.dataDir)
    .filter((name) => name.endsWith(SUFFIX))
    .map((name) => {
      const file = join(config.dataDir, name);
      const text = readFileSync(file, 'utf8');
      rmSync(file);
      return JSON.parse(text) as IssuedCode;
    });
  await Promise.all(notes.map((note) => storeResetCode(database.db, note)));
}
