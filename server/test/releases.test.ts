import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { DAY_MS, plusMs } from '@chores/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { restoreBackup } from '../src/backup/restore';
import { ApiClient } from '../src/client/apiClient';
import { ROOT } from '../src/installation';
import { GIFT, KEPT_KEY } from './releases/choreWeek';
import { PASSWORD, startTestServer } from './support';
import { careApp, HOME } from './support/careApp';
import { recountOf } from './support/recount';

const server = await startTestServer();
afterAll(() => server.close());

const FOLDER = join(ROOT, 'server/test/releases');
const releases = readdirSync(FOLDER, { withFileTypes: true }).filter((one) => one.isDirectory());

const unzipped = (file: string) => gunzipSync(readFileSync(file)).toString();

/** Bookkeeping, which a restore starts afresh. */
const RENEWED = ['version', 'nextWorkAt'];

/** Sorts the lists that come in no promised order. */
function sorted({ version: _version, ...snapshot }) {
  const keyOf = (row) => [row.id, row.childId, row.type, row.date].join();
  const lists = [
    'formerCaregivers',
    'daysOff',
    'streakSeeds',
    'badges',
    'piggyBanks',
    'alerts',
    'redemptions',
    'proposals',
    'sosEvents',
  ];
  for (const list of lists) snapshot[list].sort((a, b) => keyOf(a).localeCompare(keyOf(b)));
  return snapshot;
}

describe.each(releases.map(({ name }) => name))('the data of %s', (name) => {
  const backup = join(FOLDER, name, 'backup.gz');
  const known = JSON.parse(unzipped(join(FOLDER, name, 'known.json.gz')));
  const owner = new ApiClient(server.url, known.ownerToken);
  const child = new ApiClient(server.url, known.childToken);
  const { id } = known.childSnapshot.me;

  beforeAll(async () => {
    await server.sql('delete from families; delete from accounts');
    await restoreBackup(server.services.database, backup);
    server.clock.set(known.now);
  });

  test('keeps every value of every row', async () => {
    const [, ...batches] = unzipped(backup).trim().split('\n');
    for (const { table, rows } of batches.map((line) => JSON.parse(line))) {
      // The database reads the old values, so that timestamps compare in any session's zone.
      const columns = Object.keys(rows[0])
        .filter((column) => !RENEWED.includes(column))
        .map((column) => `"${column}"`);
      const from = (source: string, values?: unknown[]) =>
        server.sql(
          `select to_jsonb(t.*) r from (select ${columns} from ${source}) t order by 1`,
          values,
        );
      expect(await from(table), table).toEqual(
        await from(`json_populate_recordset(null::${table}, $1)`, [JSON.stringify(rows)]),
      );
    }
  });

  test('gives the devices that were signed in what they had', async () => {
    const snapshot = await owner.call('getSnapshot');
    // An alert that its release did not have is raised as soon as it is due.
    const alerts = snapshot.alerts.filter(({ what }) => what?.kind !== 'report_ready');
    expect(sorted({ ...snapshot, alerts })).toMatchObject(sorted(known.ownerSnapshot));
    expect(sorted(await child.call('getSnapshot'))).toMatchObject(sorted(known.childSnapshot));
    expect(await child.call('listPoints', { id })).toMatchObject(known.points);
    const body = { email: known.ownerSnapshot.me.email, password: PASSWORD };
    expect((await server.nobody.send('signIn', { body })).status).toBe(200);
  });

  test('repeats nothing, carries on into the next week and reports it right', async () => {
    const { instances, children, family } = known.ownerSnapshot;
    await owner.call('adjustPoints', { id, body: GIFT }, KEPT_KEY);
    const waiting = instances.filter(({ status }) => status === 'done_pending');
    await owner.call('approveInstances', { body: { items: waiting.map(({ id }) => ({ id })) } });
    expect((await child.call('getSnapshot')).children).toMatchObject([
      { points: children[0].points + 20 },
    ]);
    if (known.careSecret) {
      expect(await careApp(server.url, known.careSecret).report(HOME, known.now)).toBe(200);
    }

    server.clock.set(plusMs(known.now, 7 * DAY_MS));
    const { today } = await owner.call('getSnapshot');
    const recount = await recountOf(server, id, today, family.timeZone);
    for (const week of ['2027-01-04', '2027-01-11', '2027-01-18']) {
      const report = await owner.call('getReport', { id, query: { week } });
      const newBadges = report.newBadges.map(({ type }) => type).sort();
      expect({ ...report, newBadges }).toMatchObject(recount.figures(week));
    }
  });
});
