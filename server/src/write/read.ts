import * as core from '@chores/core';
import { type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { holdPoints } from '../api/location/linkQueries';
import { isWithinKeeping } from '../api/location/queries';
import type { Db } from '../db/database';
import { anyOf, statement } from '../db/prepared';
import { jsonArray, jsonObject, selectRecords, wholeRow } from '../db/records';
import * as tables from '../db/schema';
import { digest } from '../secrets';

// Loads what a command's `reads` name. Each part is a short range of an index, so the cost does not
// grow with the family's age.

const { placeholder } = sql;
const familyId = sql`${placeholder('familyId')}::uuid`;
/** Hidden from the planner, as `anyOf` hides a list, so that it keeps one plan. */
const since = sql`(select ${placeholder('since')}::date)`;
const inFamily = sql`"familyId" = ${familyId}`;
const ofChildren = sql`"childId" = ${anyOf('childIds')}`;

const rows = (table: PgTable, record: { shape: object }, where: SQL) =>
  jsonArray(selectRecords(table, record, sql`where ${where}`));

/** Compared as text, which keeps the planner on the id and off the family's whole history. */
const byId = (name: string) =>
  sql`id = ${anyOf(name)} and "familyId"::text = ${placeholder('familyId')}`;

/** Takes the family's lock and raises its version. A rollback gives both back. */
export const lockFamily = statement<{ family: tables.FamilyRow | null }>(
  'lock family',
  sql`with ${tables.families} as (
      update ${tables.families} set version = version + 1 where id = ${familyId} returning *)
    select ${jsonObject(selectRecords(tables.families, wholeRow(tables.families), sql``))} as family`,
);

export type StoredAnswer = typeof tables.answers.$inferSelect;

export interface Members {
  children: core.Child[];
  /** Former ones too. */
  caregivers: tables.CaregiverRow[];
  instances: core.TaskInstance[];
  signedIn: boolean;
  answer: StoredAnswer | null;
}

/** Must follow the lock as a statement of its own, to see what the lock's last holder wrote. */
export const loadMembers = statement<Members>(
  'load members',
  sql`select
    ${rows(tables.children, core.child, sql`${inFamily} order by seq`)} as children,
    ${rows(tables.caregivers, wholeRow(tables.caregivers), sql`${inFamily} order by seq`)} as caregivers,
    ${rows(tables.instances, core.taskInstance, byId('instanceIds'))} as instances,
    exists (select from ${tables.sessions} where id = ${placeholder('sessionId')}) as "signedIn",
    ${jsonObject(selectRecords(tables.answers, wholeRow(tables.answers), sql`where id = ${placeholder('changeId')}`))} as answer`,
);

/** Recurring, or one-time and due on `day` or later. */
export const isCurrentTask = (family: SQL, day: SQL) =>
  sql`"familyId" = ${family} and not archived and ("dueDate" is null or "dueDate" >= ${day})`;

const isCurrentWork = sql`${inFamily} and "currentUntil" >= ${since}`;

const tasksAmong = (...more: SQL[]) =>
  rows(
    tables.tasks,
    wholeRow(tables.tasks),
    sql`"familyId"::text = ${placeholder('familyId')} and id = any(array(${sql.join(
      [sql`select unnest(${placeholder('taskIds')}::uuid[])`, ...more],
      sql` union `,
    )})) order by seq`,
  );
const currentTasks = sql`select id from ${tables.tasks} where ${isCurrentTask(familyId, since)}`;
const tasksWithWork = sql`select "taskId" from ${tables.instances} where ${isCurrentWork}`;
const tasksJustEdited = sql`select id from ${tables.tasks} where ${inFamily} and "editedAt" >= ${since} - 1`;

/** Those that are named, and all that wait. */
const requests = (table: PgTable, record: { shape: object }, name: string, waiting: SQL) =>
  jsonArray(
    selectRecords(table, record, sql`where ${inFamily} and ${waiting}`),
    selectRecords(table, record, sql`where ${byId(name)} and not (${waiting})`),
  );

const latestPoint = (condition: SQL) =>
  jsonObject(
    selectRecords(
      tables.locationPoints,
      core.locationPoint,
      sql`where "childId" = child.id and ${isWithinKeeping} and ${condition}
        order by ${tables.locationPoints.at} desc limit 1`,
    ),
  );

const eachChild = sql`unnest(array(select unnest(${placeholder('childIds')}::uuid[]))) child (id)`;

/** Each child's streak before a day, which may depend on `child`. */
export const streakSeedsBefore = (children: SQL, day: SQL) =>
  jsonArray(sql`select seed.* from ${children}, lateral (
    select "childId", ${day} - 1 as until, "streakDays", "lastFullDay" from ${tables.childDays}
    where "childId" = child.id and date < ${day} order by date desc limit 1) seed`);

/** A part's name begins with the list that it gives. */
const PARTS = {
  tasks: tasksAmong(),
  'tasks current': tasksAmong(currentTasks),
  'tasks all': tasksAmong(currentTasks, tasksWithWork),
  'tasks lately': tasksAmong(currentTasks, tasksWithWork, tasksJustEdited),
  instances: rows(
    tables.instances,
    core.taskInstance,
    sql`${isCurrentWork} and "taskId" = ${anyOf('taskIds')}`,
  ),
  'instances all': rows(tables.instances, core.taskInstance, isCurrentWork),
  daysOff: rows(tables.daysOff, core.dayOff, sql`${ofChildren} and date >= ${since} - 7`),
  days: rows(tables.childDays, wholeRow(tables.childDays), sql`${ofChildren} and date >= ${since}`),
  streakSeeds: streakSeedsBefore(eachChild, since),
  badges: rows(tables.badges, core.badge, ofChildren),
  rewards: rows(tables.rewards, core.reward, sql`${inFamily} and active`),
  piggyBanks: rows(tables.piggyBanks, core.piggyBank, ofChildren),
  lessons: rows(tables.lessons, core.lesson, ofChildren),
  zones: rows(tables.zones, core.zone, sql`${ofChildren} order by seq`),
  redemptions: requests(
    tables.redemptions,
    core.redemption,
    'redemptions',
    sql`status = 'requested'`,
  ),
  proposals: requests(tables.proposals, core.proposal, 'proposals', sql`status = 'new'`),
  sosEvents: rows(tables.sosEvents, core.sosEvent, byId('sosEvents')),
  alerts: rows(tables.alerts, wholeRow(tables.alerts), byId('alerts')),
  'alerts unread': rows(
    tables.alerts,
    wholeRow(tables.alerts),
    sql`${inFamily} and ${placeholder('actorId')} <> all("readBy")`,
  ),
  positions: jsonArray(sql`select id as "childId", ${latestPoint(sql`true`)} as last,
    ${latestPoint(sql`"accuracyM" <= ${core.LIMITS.zoneAccuracy}`)} as "lastGood" from ${eachChild}`),
};
type Part = keyof typeof PARTS;
type Loaded = Partial<core.FamilyData>;

const statements = new Map<string, ReturnType<typeof statement<Loaded>>>();

async function load(db: Db, parts: Part[], values: Record<string, unknown>): Promise<Loaded> {
  if (parts.length === 0) return {};
  const shape = parts.join();
  const columns = () =>
    parts.map((part) => sql`${PARTS[part]} as ${sql.identifier(part.split(' ')[0] ?? part)}`);
  const run =
    statements.get(shape) ??
    statement<Loaded>(`read ${digest(shape)}`, sql`select ${sql.join(columns(), sql`, `)}`);
  statements.set(shape, run);
  return (await run(db, values))[0] ?? {};
}

const NAMED = ['redemptions', 'proposals', 'sosEvents'] as const;

function partsFor(reads: core.Reads, isWorkMissing: boolean): Part[] {
  const { plans, lists = [], alerts } = reads;
  const parts: Part[] = [
    ...lists.filter((list) => list !== 'tasks'),
    ...NAMED.filter((one) => reads[one]),
  ];
  if (plans === 'ofInstances' && isWorkMissing) parts.push('tasks lately', 'instances all');
  else if (plans === 'all') parts.push('tasks all', 'instances all');
  else if (plans) parts.push(lists.includes('tasks') ? 'tasks current' : 'tasks', 'instances');
  if (plans) parts.push('daysOff');
  if (alerts) parts.push(alerts === 'unread' ? 'alerts unread' : 'alerts');
  if (reads.positions) parts.push('positions');
  return parts;
}

/** The earliest day whose tally a change to this work can alter. */
function firstDayOf({ date, attempts }: core.TaskInstance, offsets: readonly core.Offset[]) {
  const decidedAt = attempts.at(-1)?.decidedAt;
  return decidedAt ? core.earlierOf(date, core.wallClock(offsets, decidedAt).day) : date;
}

export async function readFamily(
  db: Db,
  { details, offsets }: core.Dated,
  members: Members,
  reads: core.Reads,
  moment: core.Moment,
): Promise<Loaded> {
  const named = reads.instances ? members.instances : [];
  const { plans } = reads;
  const childIds = members.children.map(({ id }) => id);
  // Older days than this are refused by the command, and need not be loaded first.
  const asked = core.laterOf(reads.since ?? moment.day, core.plusDays(moment.day, -14));
  const from = core.earlierOf(asked, moment.day);
  if (reads.positions && reads.lists?.includes('zones')) await holdPoints(db, childIds);

  const loaded = await load(db, partsFor(reads, named.length < (reads.instances?.length ?? 0)), {
    ...Object.fromEntries(NAMED.map((list) => [list, reads[list]?.filter(Boolean)])),
    familyId: details.id,
    childIds,
    since: from,
    now: moment.arrivedAt,
    actorId: moment.actor?.id,
    alerts: reads.alerts,
    taskIds: Array.isArray(plans) ? plans : named.map(({ taskId }) => taskId),
  });
  if (!plans && !reads.points && !reads.instances) return loaded;

  const others = (loaded.instances ?? []).filter(({ id }) => !named.some((one) => one.id === id));
  const changeable = [...named, ...others.filter(({ openUntil }) => openUntil >= from)];
  const progress = await load(db, ['days', 'streakSeeds', 'badges'], {
    childIds: plans || reads.points ? childIds : [...new Set(named.map(({ childId }) => childId))],
    since: changeable.map((one) => firstDayOf(one, offsets)).reduce(core.earlierOf, from),
  });
  return { ...loaded, ...progress, instances: [...named, ...others] };
}
