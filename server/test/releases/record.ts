// Run at each release: npx tsx server/test/releases/record.ts
// It adds a small backup that this release wrote, and what this release answered from it.
// releases.test.ts then holds every later release to both.
import assert from 'node:assert';
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { tableNames } from '../../src/backup/tables';
import { ROOT, version } from '../../src/installation';
import { startTestServer } from '../support';
import { liveChores } from './choreWeek';
import { useOtherFeatures } from './otherFeatures';

const folder = join(ROOT, 'server/test/releases', version);
const server = await startTestServer();
try {
  const { family, mia } = await liveChores(server);
  const careSecret = await useOtherFeatures(server, { family, mia });
  for (const table of tableNames()) {
    assert((await server.sql(`select from ${table}`)).length > 0, `Give ${table} a row first.`);
  }
  const known = {
    now: server.clock.now(),
    ownerToken: family.owner.token,
    childToken: mia.token,
    careSecret,
    ownerSnapshot: await family.snapshot(),
    childSnapshot: await mia.call('getSnapshot'),
    points: await mia.call('listPoints', { id: mia.id }),
  };

  // This fails for a version that is already recorded, which must never be written again.
  mkdirSync(folder);
  writeFileSync(join(folder, 'known.json.gz'), gzipSync(JSON.stringify(known)));
  const command = [join(ROOT, 'server/src/cli/main.ts'), 'backup', join(folder, 'backup.gz')];
  await server.restart(() =>
    execFileSync(process.execPath, ['--import', 'tsx', ...command], {
      env: { PATH: process.env.PATH, ...server.databaseEnv },
      stdio: 'inherit',
    }),
  );
} finally {
  await server.close();
}
