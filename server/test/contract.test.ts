// Other programs are written against these paths, fields and statuses. They are spelled out here,
// not read from core's table, so that renaming one fails.
import { expect, test } from 'vitest';
import { PASSWORD, START } from './support';
import { serverForFile } from './support/vitest';

const server = await serverForFile();
const TODAY = '2027-01-04';

/** Sends the least that a route needs, expects `status` and returns the answer. */
const as =
  (token?: string) =>
  async (route: string, body?: object, status = 200) => {
    const [method, path] = route.split(' ');
    const response = await fetch(server.url + path, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const answer = await response.json();
    expect(response.status, `${route}: ${answer.error?.message}`).toBe(status);
    return answer;
  };

const nobody = as();
const expectFields = (record: object, names: string) =>
  expect(Object.keys(record)).toEqual(expect.arrayContaining(names.split(/\s+/)));

async function signUp(email: string) {
  await nobody('POST /auth/register', { email, password: PASSWORD });
  return as((await nobody('POST /auth/login', { email, password: PASSWORD })).token);
}

const sam = await signUp('sam@example.com');
await sam('POST /families', { name: 'The Parkers', displayName: 'Sam', timeZone: 'Europe/Berlin' });
const { id: childId } = await sam('POST /children', {
  name: 'Mia',
  birthYear: 2018,
  color: '#1CB0F6',
});
const pairing = await sam('POST /pairing-codes', { kind: 'child', childId });
const paired = await nobody('POST /pairing/redeem', { code: pairing.code });
const mia = as(paired.token);
const child = `/children/${childId}`;

test('pairing, joining, editing and leaving', async () => {
  expect([pairing.expiresAt, paired.childId]).toEqual(['2027-01-04T09:15:00.000Z', childId]);
  await nobody('POST /pairing/redeem', { code: pairing.code }, 410);
  const alex = await signUp('alex@example.com');
  const { code } = await sam('POST /pairing-codes', { kind: 'caregiver' });
  const joined = await alex('POST /pairing/redeem', { code, displayName: 'Alex' });
  expectFields(joined, 'id familyId displayName role joinedAt');
  expectFields(
    await alex(`PATCH ${child}`, { name: 'Mila', was: { name: 'Mia' } }),
    'id familyId name birthYear color pairedDeviceId points streakDays lastFullDay',
  );
  const { error } = await sam(`PATCH ${child}`, { name: 'Mimi', was: { name: 'Mia' } }, 409);
  expect(error.current.name).toBe('Mila');
  await alex(`DELETE ${child}`, undefined, 403);
  await sam(`DELETE /caregivers/${joined.id}`);
  await alex('POST /auth/logout');
  await alex('GET /snapshot', undefined, 401);
});

test('chores, points and the report', async () => {
  const fields = { title: 'Make bed', category: 'chore', points: 10, childIds: [childId] };
  const later = await sam('POST /tasks', { ...fields, type: 'once', dueDate: '2027-02-01' });
  await sam(`PATCH /tasks/${later.id}`, { points: 5 });
  await sam(`DELETE /tasks/${later.id}`);
  expectFields(
    await sam('POST /tasks', { ...fields, type: 'recurring', weekdays: [1] }),
    `id familyId childIds title category points type dueDate weekdays dueTime reminderTime active
     createdBy needsApproval takeTurns`,
  );
  const snapshot = await sam('GET /snapshot');
  expectFields(
    snapshot,
    `version today family me caregivers children tasks instances rewards redemptions proposals
     piggyBanks badges lessons zones alerts`,
  );
  const work = `POST /instances/${snapshot.instances[0].id}`;
  await sam(`${work}/excuse`);
  await sam(`${work}/undo`);
  await mia(`${work}/done`);
  await sam(`${work}/reject`, { reason: 'The pillow' });
  await mia(`${work}/done`, { note: 'Now', doneAt: START });
  expectFields(
    await sam(`${work}/approve`),
    'id taskId childId date status doneAt approvedBy rejectReason',
  );
  expect((await sam(`${work}/approve`, { attempt: 2 }, 409)).error.code).toBe('already_approved');
  await sam(`POST ${child}/days-off`, { from: '2027-01-05', to: '2027-01-06' });
  await sam(`POST ${child}/points`, { delta: 10, note: 'Kind' });
  const { items, next } = await sam(`GET ${child}/points`);
  expect([items.map(({ reason }) => reason), next]).toEqual([['adjust', 'task'], null]);
  expectFields(items[0], 'id childId delta reason refId at');

  const report = await sam(`GET ${child}/report?week=2027-01-06`);
  expectFields(report, 'weekStart assigned done waiting missed open excused streakDays newBadges');
  expectFields(report.points, 'opening earned adjusted spent saved closing');
  expectFields(report.days[6], 'date assigned done waiting missed open excused earned');
});

test('rewards and lessons', async () => {
  await sam(`POST ${child}/points`, { delta: 10, note: 'Kind' });
  const reward = await sam('POST /rewards', { name: 'Sticker', cost: 5, stock: 2 });
  expectFields(reward, 'id familyId name cost stock active');
  const rewardId = reward.id;
  expectFields(await mia('POST /redemptions', { rewardId }), 'id rewardId childId cost status at');
  await sam('POST /redemptions', { rewardId, childId });
  await mia('POST /redemptions', { rewardId }, 422);
  const lesson = { childId, weekday: 1, subject: 'Maths', start: '08:00', end: '08:45' };
  expect(await sam('POST /lessons', lesson)).toMatchObject(lesson);
});

test('location, SOS and the subscription', async () => {
  const place = { lat: 52.52, lng: 13.405 };
  const zone = {
    childId,
    name: 'Home',
    ...place,
    radiusM: 100,
    notifyEnter: true,
    notifyExit: true,
  };
  expect(await sam('POST /zones', zone)).toMatchObject(zone);
  const link = await sam(`POST ${child}/care-link`);
  expectFields(link, 'secret traccarUrl ownTracksUrl');
  await fetch(`${server.url}/care/traccar?id=${link.secret}&lat=52.52&lon=13.405&accuracy=5`);
  expect(await sam(`GET ${child}/route?date=${TODAY}`)).toEqual({
    points: [{ ...place, accuracyM: 5, at: START }],
  });
  const sos = await mia('POST /sos');
  expect(sos).toMatchObject({ childId, ...place, at: START, ackBy: null });
  const { ackBy } = await sam(`POST /sos/${sos.id}/acknowledge`);
  const family = await sam('POST /subscription/verify', { receipt: 'local:grace' });
  expect(family).toMatchObject({ ownerId: ackBy, subStatus: 'grace' });
  expectFields(family, 'id name createdAt trialEndsAt timeZone');
});
