import { chown, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import getPort from 'get-port';
import { glob } from 'tinyglobby';
import { run, step } from './run';
import { aptInstall, canUseApt, isRoot, onPath } from './system';

async function findPrograms(): Promise<string | undefined> {
  const debian = await glob('*/bin/initdb', { cwd: '/usr/lib/postgresql', absolute: true });
  const initdb = onPath('initdb') ?? debian.sort().at(-1);
  return initdb && dirname(initdb);
}

export async function ensurePostgres(): Promise<string> {
  if (!(await findPrograms()) && canUseApt()) {
    await step('Installing PostgreSQL', () => aptInstall('postgresql'));
  }
  const programs = await findPrograms();
  if (!programs) throw new Error('Install PostgreSQL, and put its initdb on the PATH.');
  return programs;
}

/** PostgreSQL refuses to run as root. */
async function unprivilegedUser() {
  const idOf = async (flag: string) => Number((await run('id', [flag, 'nobody'])).stdout);
  return { uid: await idOf('-u'), gid: await idOf('-g') };
}

/** A throw-away PostgreSQL on a free loopback port. `settings` are lines like `fsync=off`. */
export async function startPostgres(settings: string[] = [], parentDir = tmpdir()) {
  const programs = await ensurePostgres();
  const dir = await mkdtemp(join(parentDir, 'chores-postgres-'));
  const user = isRoot ? await unprivilegedUser() : undefined;
  if (user) await chown(dir, user.uid, user.gid);
  const port = await getPort({ host: '127.0.0.1' });

  const exec = (program: string, ...args: string[]) =>
    run(join(programs, program), ['-D', dir, ...args], { cwd: dir, ...user });
  const options = [`port=${port}`, 'listen_addresses=127.0.0.1', 'unix_socket_directories=']
    .concat(settings)
    .map((setting) => `-c ${setting}`);
  const start = () => exec('pg_ctl', 'start', '-l', join(dir, 'log'), '-o', options.join(' '));
  const crash = () => exec('pg_ctl', 'stop', '--mode=immediate');

  await exec('initdb', '-U', 'postgres', '--auth=trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    /** Freezes all of its processes, and returns what lets them go on. */
    async pause() {
      const first = parseInt(await readFile(join(dir, 'postmaster.pid'), 'utf8'));
      process.kill(first, 'SIGSTOP');
      const others = String((await run('pgrep', ['-P', String(first)])).stdout)
        .split('\n')
        .map(Number);
      others.forEach((pid) => process.kill(pid, 'SIGSTOP'));
      return () => [first, ...others].forEach((pid) => process.kill(pid, 'SIGCONT'));
    },
    async remove() {
      await crash().finally(() => rm(dir, { recursive: true, force: true }));
    },
  };
}
