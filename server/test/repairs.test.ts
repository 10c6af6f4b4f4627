// wronged/ holds a backup that 0.1.0 wrote, of families whose points or days it had got wrong.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { restoreBackup } from '../src/backup/restore';
import { ApiClient } from '../src/client/apiClient';
import { ROOT } from '../src/installation';
import { startTestServer } from './support';
import { recountOf } from './support/recount';

const FOLDER = join(ROOT, 'server/test/wronged');
const known = JSON.parse(readFileSync(join(FOLDER, 'known.json'), 'utf8'));
const server = await startTestServer();
afterAll(() => server.close());
await restoreBackup(server.services.database, join(FOLDER, 'backup.gz'));

function open(name: string, now: string) {
  server.clock.set(now);
  const owner = new ApiClient(server.url, known[name].token);
  const id = known[name].childId;
  return { owner, id, week: (week: string) => owner.call('getReport', { id, query: { week } }) };
}

test.each([
  ['paidEarly', [0, 22, 22]],
  ['undoneLate', [0, 0, 0]],
])('the weeks of %s close at %j', async (name, closings) => {
  const { owner, id, week } = open(name, '2027-01-11T10:00:00Z');
  const { today, family } = await owner.call('getSnapshot');
  const recount = await recountOf(server, id, today, family.timeZone);
  for (const [index, monday] of ['2027-01-04', '2027-01-11', '2027-01-18'].entries()) {
    const { points, days } = await week(monday);
    expect(points.closing).toBe(closings[index]);
    expect(recount.figures(monday)).toMatchObject({ points, days });
  }
});

test.each([
  ['stuck', 'active'],
  ['stuckInTrial', 'trial'],
])('a family that a wrong clock left %s in next year carries on', async (name, subStatus) => {
  const { owner, week } = open(name, '2027-01-05T10:00:00Z');
  expect(await owner.call('getSnapshot')).toMatchObject({
    today: '2027-01-05',
    family: { subStatus },
    children: [{ points: 10, streakDays: 1 }],
    instances: [{ status: 'approved' }, { status: 'open' }],
    days: [{ done: 1 }, { open: 1, missed: 0, excused: 0 }],
    alerts: [],
  });
  expect(await week('2027-06-01')).toMatchObject({ assigned: 0, points: { closing: 10 } });
});

test.each(['born1970', 'born1970AndCaughtUp'])('the family %s begins anew', async (name) => {
  const { owner } = open(name, '2027-01-05T10:00:00Z');
  expect(await owner.call('getSnapshot')).toMatchObject({
    today: '2027-01-05',
    family: { firstDay: '2027-01-05', subStatus: 'trial', trialEndsAt: '2027-01-12T10:00:00.000Z' },
    alerts: [],
  });
});
