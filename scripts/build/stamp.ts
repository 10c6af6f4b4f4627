import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { glob } from 'tinyglobby';
import { ROOT } from '../../server/src/installation';
import { step } from '../lib/run';

export interface Target {
  title: string;
  outDir: string;
  /** Globs of every file that could affect the output. */
  inputs: string[];
  /** May return the inputs that turned out not to matter, whose edits then cause no rebuild. */
  build(inputs: string[]): Promise<string[] | void>;
}

interface Stamp {
  hashes: Record<string, string>;
  unused: string[];
}

const SHARED_INPUTS = ['package.json', 'package-lock.json', 'core/src/**', 'scripts/build/**'];
const NEVER_INPUTS = ['**/node_modules/**', '**/*.test.*'];

async function hashInputs({ inputs }: Target): Promise<Stamp['hashes']> {
  const files = await glob([...SHARED_INPUTS, ...inputs], { cwd: ROOT, ignore: NEVER_INPUTS });
  const hashes: Stamp['hashes'] = {};
  for (const file of files) {
    hashes[file] = createHash('sha1')
      .update(await readFile(join(ROOT, file)))
      .digest('hex');
  }
  return hashes;
}

function matches(stamp: Stamp, hashes: Stamp['hashes']): boolean {
  const unused = new Set(stamp.unused);
  return Object.keys({ ...stamp.hashes, ...hashes }).every(
    (file) => unused.has(file) || stamp.hashes[file] === hashes[file],
  );
}

/** The stamp is written last, so a build that was cut short is done again. */
export async function buildIfStale(target: Target): Promise<void> {
  const file = join(target.outDir, '.stamp.json');
  const hashes = await hashInputs(target);
  if (existsSync(file) && matches(JSON.parse(await readFile(file, 'utf8')), hashes)) return;

  await step(target.title, async () => {
    await rm(target.outDir, { recursive: true, force: true });
    const unused = (await target.build(Object.keys(hashes))) ?? [];
    await writeFile(file, JSON.stringify({ hashes, unused } satisfies Stamp));
  });
}
