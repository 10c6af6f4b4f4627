import { endpoints } from '@chores/core';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { EXPORTED } from '../src/api/accounts/exportTables';
import { statement } from '../src/db/prepared';
import { createFamily } from './support';
import { createScene, sampleOf } from './support/routes';
import { serverForFile } from './support/vitest';

const server = await serverForFile();
const stage = { url: server.url, db: server.services.database.db, now: () => server.clock.now() };

const CALLERS = ['nobody', 'owner', 'caregiver', 'removed', 'child', 'sibling', 'stranger'];

// The status that each caller gets, in the order above. The stranger owns another family.
const ANYBODY = [200, 200, 200, 200, 200, 200, 200];
const ADULTS = [401, 200, 200, 200, 403, 403, 200];
const MEMBERS = [401, 200, 200, 403, 200, 200, 200];
const CAREGIVERS = [401, 200, 200, 403, 403, 403, 200];
const CHILDREN = [401, 403, 403, 403, 200, 200, 403];
// These name one of the family's records.
const ITS_CAREGIVERS = [401, 200, 200, 403, 403, 403, 404];
const ITS_CAREGIVERS_AND_CHILD = [401, 200, 200, 403, 200, 404, 404];
const ITS_OWNER = [401, 200, 403, 403, 403, 403, 404];

const ACCESS = {
  register: ANYBODY,
  signIn: ANYBODY,
  signOut: ADULTS,
  changePassword: ADULTS,
  getResetMethod: ANYBODY,
  requestResetCode: [422, 422, 422, 422, 422, 422, 422],
  resetPassword: ANYBODY,
  listDevices: ADULTS,
  signOutDevice: [401, 200, 404, 404, 403, 403, 404],
  deleteAccount: [401, 422, 200, 200, 403, 403, 422],
  exportFamily: CAREGIVERS,
  getBackupStatus: [401, 200, 403, 403, 403, 403, 200],
  registerPushToken: MEMBERS,
  verifySubscription: CAREGIVERS,

  getSnapshot: MEMBERS,
  // Each edit is allowed or refused by itself.
  sendEdits: MEMBERS,
  createFamily: [401, 409, 409, 200, 403, 403, 409],
  updateFamily: CAREGIVERS,
  deleteFamily: ITS_OWNER,
  listTimeZones: ADULTS,
  createChild: CAREGIVERS,
  updateChild: ITS_CAREGIVERS,
  deleteChild: ITS_OWNER,
  unpairChild: ITS_CAREGIVERS,
  createPairingCode: ITS_CAREGIVERS,
  redeemPairingCode: ANYBODY,

  listCaregivers: CAREGIVERS,
  updateCaregiver: ITS_OWNER,
  removeCaregiver: ITS_OWNER,
  handOverOwnership: ITS_OWNER,
  listInvitations: CAREGIVERS,
  cancelInvitation: ITS_CAREGIVERS,
  listActivity: ITS_CAREGIVERS,
  listAlerts: CAREGIVERS,
  markAlertsRead: CAREGIVERS,
  changeNotifications: ITS_CAREGIVERS,

  createTask: ITS_CAREGIVERS,
  updateTask: ITS_CAREGIVERS,
  deleteTask: ITS_CAREGIVERS,
  listPastTasks: CAREGIVERS,
  tickInstance: ITS_CAREGIVERS_AND_CHILD,
  approveInstance: ITS_CAREGIVERS,
  // Another family's items come back as lost.
  approveInstances: CAREGIVERS,
  rejectInstance: ITS_CAREGIVERS,
  undoInstance: ITS_CAREGIVERS,
  excuseInstance: ITS_CAREGIVERS,
  giveDaysOff: ITS_CAREGIVERS,
  cancelDaysOff: ITS_CAREGIVERS,
  listPoints: ITS_CAREGIVERS_AND_CHILD,
  adjustPoints: ITS_CAREGIVERS,
  getReport: ITS_CAREGIVERS,

  createReward: ITS_CAREGIVERS,
  updateReward: ITS_CAREGIVERS,
  deleteReward: ITS_CAREGIVERS,
  redeemReward: ITS_CAREGIVERS_AND_CHILD,
  handOverRedemption: ITS_CAREGIVERS,
  declineRedemption: ITS_CAREGIVERS,
  listRedemptions: MEMBERS,
  createProposal: CHILDREN,
  declineProposal: ITS_CAREGIVERS,
  listProposals: MEMBERS,
  setGoal: ITS_CAREGIVERS,
  clearGoal: ITS_CAREGIVERS,
  depositPoints: ITS_CAREGIVERS_AND_CHILD,
  buyGoal: ITS_CAREGIVERS,
  createLesson: ITS_CAREGIVERS,
  updateLesson: ITS_CAREGIVERS,
  deleteLesson: ITS_CAREGIVERS,

  getCareLink: ITS_CAREGIVERS,
  createCareLink: ITS_CAREGIVERS,
  revokeCareLink: ITS_CAREGIVERS,
  getPosition: ITS_CAREGIVERS,
  getRoute: ITS_CAREGIVERS,
  clearLocationHistory: ITS_CAREGIVERS,
  createZone: ITS_CAREGIVERS,
  updateZone: ITS_CAREGIVERS,
  deleteZone: ITS_CAREGIVERS,
  sendSos: CHILDREN,
  acknowledgeSos: ITS_CAREGIVERS,
};

/** Routes that take no member's token, with the status that any such token gets. */
const OTHER_ROUTES = {
  'GET /health': 200,
  'GET /live': 404,
  'GET /care/traccar': 401,
  'POST /care/traccar': 401,
  'POST /care/owntracks': 401,
};

const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}(?!@)/g;
const idsIn = (value) => JSON.stringify(value).match(UUID) ?? [];

const familyRows = statement(
  'family rows',
  sql`select json_build_array(${sql.join(
    EXPORTED.map(
      ({ table, ofFamily, order }) =>
        sql`array(select to_json(${table}.*) from ${table}
          where ${ofFamily(sql.placeholder('id'))} order by ${sql.join(order, sql`, `)})`,
    ),
    sql`, `,
  )})::text as json`,
);

/** All that is stored about a family, in the tables that its export reads. */
const recordsOf = async ({ family }) => (await familyRows(stage.db, { id: family.id }))[0].json;

/** Makes each client's call, and checks that none changes or shows anything of the family's. */
async function expectNoReach(scene, clients, name, input) {
  const before = await recordsOf(scene);
  const answers = [];
  for (const client of clients) answers.push(await client.send(name, input));
  expect(await recordsOf(scene)).toBe(before);
  const given = idsIn(input);
  const shown = idsIn(answers.map(({ body }) => body)).filter((id) => !given.includes(id));
  expect(shown.filter((id) => before.includes(id))).toEqual([]);
  return answers.map(({ status }) => status);
}

const shared = { ours: await createScene(stage), theirs: await createScene(stage) };

test('the table holds every route that the server has', async () => {
  expect(Object.keys(ACCESS).sort()).toEqual(Object.keys(endpoints).sort());
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  const others = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods)
      .filter(([, { operationId }]) => !(operationId in ACCESS))
      .map(([method]) => `${method.toUpperCase()} ${path}`),
  );
  expect(others.sort()).toEqual(Object.keys(OTHER_ROUTES).sort());
});

test.each(Object.entries(OTHER_ROUTES))('%s ignores members’ tokens', async (route, status) => {
  const [method, path] = route.split(' ');
  for (const caller of CALLERS) {
    const { token } = shared.ours[caller] ?? shared.theirs.owner;
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    expect((await fetch(server.url + path, { method, headers })).status).toBe(status);
  }
});

test.each(Object.entries(ACCESS))('who may call %s', async (name, expected) => {
  const sample = sampleOf(name);
  const ours = sample.ends ? await createScene(stage) : shared.ours;
  const { owner: stranger } = sample.ends ? await createFamily(stage) : shared.theirs;
  const clientOf = (caller) => ours[caller] ?? stranger;
  const allowed = CALLERS.filter((_, at) => expected[at] === 200);
  const refused = CALLERS.filter((caller) => !allowed.includes(caller));

  // Refusals come first. They use nothing up, so one input and one scene serve them all.
  let input = await sample.input(ours);
  const statuses = await expectNoReach(ours, refused.map(clientOf), name, input);
  expect(statuses).toEqual(expected.filter((status) => status !== 200));
  for (const caller of allowed) {
    input ??= await sample.input(ours);
    const [status] =
      caller === 'stranger' && endpoints[name].needs !== 'nothing'
        ? await expectNoReach(ours, [stranger], name, input)
        : [(await clientOf(caller).send(name, input)).status];
    expect(status, caller).toBe(200);
    input = undefined;
  }
});

test.each(Object.keys(ACCESS))('%s reaches no other family’s record by id', async (name) => {
  const sample = sampleOf(name);
  const { ours, theirs } = shared;
  const input = await sample.input(ours);
  // A create is made first, so that its id names a record too.
  if (input.body?.id && !sample.ends) await ours[sample.by].call(name, input);
  const foreignIds = name === 'createFamily' ? [ours.family.id] : idsIn(input);
  for (const [at, foreignId] of foreignIds.entries()) {
    const own = await sample.input(theirs);
    const mixed = JSON.parse(JSON.stringify(own).replace(idsIn(own)[at], foreignId));
    const [status] = await expectNoReach(ours, [theirs[sample.by]], name, mixed);
    expect(status).toBeLessThan(500);
  }
});

test('nothing that a child can read names a sibling', async () => {
  const { ours } = shared;
  for (const name of Object.keys(ACCESS).filter((one) => endpoints[one].method === 'GET')) {
    const input = await sampleOf(name).input(ours);
    const { body } = await ours.sibling.send(name, input);
    const shown = name === 'getSnapshot' ? { ...body, tasks: [] } : body;
    expect(idsIn(shown), name).not.toContain(ours.child.id);
  }
});
