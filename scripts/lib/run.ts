import { execa, ExecaError, type Options } from 'execa';
import { ROOT } from '../../server/src/installation';
import { StartupError } from '../../server/src/startupError';

/** Runs a program from the repository's root. Its output is shown only if it fails. */
export const run = (program: string, args: string[], options: Options = {}) =>
  execa(program, args, { cwd: ROOT, preferLocal: true, all: true, stdin: 'ignore', ...options });

/** Runs a program whose output the user watches. */
export const runAloud = (program: string, args: string[], options: Options = {}) =>
  run(program, args, { stdout: 'inherit', stderr: 'inherit', all: false, ...options });

/** Says what is going on and how long it took. Progress goes to stderr: `npm pack` owns stdout. */
export async function step<Result>(title: string, work: () => Promise<Result>): Promise<Result> {
  const started = performance.now();
  const seconds = () => `${Math.round((performance.now() - started) / 1000)} s`;
  console.error(`${title}…`);
  try {
    const result = await work();
    console.error(`✓ ${title} (${seconds()})`);
    return result;
  } catch (error) {
    console.error(error instanceof ExecaError ? error.message : error);
    console.error(`✗ ${title} failed (${seconds()})`);
    throw new StepFailed(title);
  }
}

/** A failure that has already been explained to the user. */
export class StepFailed extends Error {}

/** The body of a script, which ends without a stack trace when a step fails. */
export async function script(main: () => Promise<unknown>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (error instanceof StartupError) console.error(error.message);
    else if (!(error instanceof StepFailed)) throw error;
    process.exitCode = 1;
  }
}
