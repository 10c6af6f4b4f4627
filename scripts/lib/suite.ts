import { availableParallelism } from 'node:os';
import { ensureBrowser } from './browser';
import { ensurePostgres } from './postgres';
import { run, StepFailed } from './run';

/**
 * Parts run side by side with few workers each, since every further worker loads and compiles the
 * same code again, and since most parts leave a core idle at times.
 */
const LANES = 3;
const WORKERS = `--maxWorkers=${Math.min(Math.ceil(availableParallelism() / 2), 4)}`;

/** Runs an npm script, and shows its output in one piece. Tells whether it passed. */
async function passes([name = '', ...args]: string[]): Promise<boolean> {
  console.error(`Started ${name}`);
  const { all, failed } = await run('npm', ['run', '--silent', name, '--', ...args], {
    reject: false,
  });
  console.log(`\n${all}\n`);
  return !failed;
}

/** The everyday tests. `all` adds the phone bundles, PostgreSQL, the faults and the package. */
export async function runSuite(all: boolean): Promise<void> {
  const failed: string[] = [];
  async function part(...command: string[]): Promise<void> {
    if (!(await passes(command))) failed.push(command[0]!);
  }

  const built = part('build');
  // A part whose program could not be installed tries again, and fails with the reason.
  const installed = ensureBrowser()
    .then(() => (all ? ensurePostgres() : undefined))
    .catch(() => undefined);
  const ready = Promise.all([built, installed]);
  const whenReady = (...command: string[]) => ready.then(() => part(...command));
  const ifAll = (...jobs: (() => Promise<void>)[]) => (all ? jobs : []);

  // The longest go first, except the journeys: they fill every core, and mind being slowed most.
  const queue = [
    () => built,
    () => part('test:screens', WORKERS),
    () => part('test:unit', WORKERS),
    // Two exports at once would overwrite each other's NativeWind styles.
    ...ifAll(() => built.then(() => part('build:phones', '--quick'))),
    () => part('test:lint'),
    ...ifAll(
      () => whenReady('test:postgres', '--quick', WORKERS),
      () => whenReady('test:faults', '--quick', WORKERS),
      () => whenReady('test:package', '--testNamePattern', 'tarball'),
    ),
    () => part('test:types'),
    () => part('test:format'),
    () => whenReady('test:e2e'),
  ].values();
  const lanes = Array.from({ length: LANES }, async () => {
    for (const job of queue) await job();
  });
  await Promise.all(lanes);

  console.error(failed.length ? `Failed: ${failed.join(', ')}` : 'Everything passed.');
  if (failed.length) throw new StepFailed();
}
