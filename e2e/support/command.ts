import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { execa } from 'execa';
import { onTestFinished } from 'vitest';
import { ROOT } from '../../server/src/installation';

export const BUILT_COMMAND = [process.execPath, join(ROOT, 'dist/server/main.js')];

type Settings = Record<string, string>;

/** Runs the command with these settings and none of the developer's, until the test ends. */
export function launch([program = '', ...args]: string[], settings: Settings = {}, cwd = ROOT) {
  const child = execa(program, args, {
    cwd,
    extendEnv: false,
    env: { PATH: process.env.PATH, PORT: '0', BILLING: 'local', ...settings },
    reject: false,
    detached: true,
  });
  /** Signals the process and all that it started. */
  const killGroup = async (signal: NodeJS.Signals = 'SIGKILL') => {
    if (child.exitCode === null && child.signalCode === null) process.kill(-child.pid!, signal);
    return child;
  };
  onTestFinished(async () => void (await killGroup()));
  return Object.assign(child, { killGroup });
}

/** Launches a server and waits until it says where it is. */
export async function launchServer(...args: Parameters<typeof launch>) {
  const child = launch(...args);
  const url = await new Promise<string>((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      const address = /Parent app +(\S+)\/app/.exec(line)?.[1];
      if (address) resolve(address);
    });
    void child.then(({ stderr }) => reject(new Error(`The server did not start: ${stderr}`)));
  });
  return { url, process: child };
}
