// Runs the everyday parts, or with `--all` what CI runs, or the part named, passing on the rest.
import { buildServer } from './build/server';
import { buildWebApps } from './build/web';
import { ensureBrowser } from './lib/browser';
import { startPostgres } from './lib/postgres';
import { run, runAloud, script, step } from './lib/run';
import { runSuite } from './lib/suite';

const TYPED_PROJECTS = ['core', 'server', 'app', '.'];
/** TypeScript 7 checks types. The linter needs the API of 6, whose command has the same name. */
const NATIVE_TSC = 'node_modules/@typescript/native/bin/tsc';
/** The cache does not see that a change in one file breaks a rule in another, so CI goes without. */
const LINT_CACHE = process.env.CI
  ? []
  : ['--cache', '--cache-location=node_modules/.cache/eslint/'];
const typesCache = (project: string) =>
  process.env.CI
    ? []
    : ['--incremental', '--tsBuildInfoFile', `node_modules/.cache/tsc/${project}.json`];
/** The longest API tests. They race nothing, so a quick run leaves them to the embedded database. */
const WITHOUT_RACES = '--exclude=**/{access,embedded,histories,reportHistories,sync}.test.ts';
const testEnv = { NODE_ENV: 'test' };

const vitest = (projects: string[], args: string[], env = {}) =>
  runAloud('vitest', ['run', ...projects.map((name) => `--project=${name}`), ...args], {
    env: { ...testEnv, ...env },
  });

const PARTS = {
  lint: (files) => run('eslint', ['--max-warnings=0', ...LINT_CACHE, ...files]),
  format: (files) => run('prettier', ['--check', '--cache', ...(files.length ? files : ['.'])]),
  async types(projects) {
    for (const project of projects.length ? projects : TYPED_PROJECTS) {
      await run(process.execPath, [NATIVE_TSC, ...typesCache(project), '--project', project]);
    }
  },
  unit: (args) => vitest(['unit', 'api'], args),
  screens: (args) =>
    runAloud('jest', ['--config', 'app/jest.config.js', ...args], { env: testEnv }),
  async e2e(args) {
    await ensureBrowser();
    await buildWebApps();
    await runAloud('playwright', ['test', ...args], { env: testEnv });
  },
  async postgres(args) {
    const postgres = await startPostgres(['fsync=off', 'max_connections=300']);
    const chosen = args.map((arg) => (arg === '--quick' ? WITHOUT_RACES : arg));
    await vitest(['api'], chosen, { TEST_DATABASE_URL: postgres.url }).finally(postgres.remove);
  },
  async faults(args) {
    await buildServer();
    const rest = args.filter((arg) => arg !== '--quick');
    await vitest(['faults'], rest, rest.length < args.length ? { KILLS: '3' } : {});
  },
  async package(args) {
    await buildServer();
    await buildWebApps();
    await vitest(['package'], args);
  },
} satisfies Record<string, (args: string[]) => Promise<unknown>>;

type Part = keyof typeof PARTS;
const isPart = (name: string): name is Part => Object.hasOwn(PARTS, name);

const [name, ...args] = process.argv.slice(2);
if (name === undefined || name === '--all') await script(() => runSuite(name === '--all'));
else if (isPart(name)) await script(() => step<unknown>(`test:${name}`, () => PARTS[name](args)));
else {
  console.error(`There is no part "${name}". Choose from: ${Object.keys(PARTS).join(', ')}.`);
  process.exitCode = 2;
}
