import * as core from '@chores/core';
import { type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { statement } from '../../db/prepared';
import { jsonArray, jsonObject, selectRecords } from '../../db/records';
import * as tables from '../../db/schema';
import { isReadBy } from '../alerts/queries';
import { isCurrentTask, isPastTask } from '../chores/taskQueries';

type Parts = Record<keyof core.Snapshot, SQL>;
type RecordSchema = Parameters<typeof selectRecords>[1];

const { placeholder } = sql;
const familyId = sql`${placeholder('familyId')}::uuid`;
const viewerId = sql`${placeholder('viewerId')}::uuid`;
const since = sql`${placeholder('since')}::date`;
const onePage = sql`limit ${sql.raw(String(core.LIMITS.pageSize))}`;
const latest = sql`order by seq desc ${onePage}`;
const NONE = sql`'[]'::json`;
const HIDDEN_POSITION = Object.fromEntries(
  Object.keys(core.NO_POSITION).map((field) => [field, sql`null`]),
);

const list = (table: PgTable, record: RecordSchema, rest: SQL) =>
  jsonArray(selectRecords(table, record, sql`where ${rest}`));

/** Everything undecided and the latest of the rest, so the size does not grow with the years. */
const recent = (
  table: PgTable,
  record: RecordSchema,
  scope: SQL,
  undecided: SQL,
  computed?: Record<string, SQL>,
) =>
  jsonArray(
    selectRecords(table, record, sql`where ${scope} and ${undecided} order by seq desc`, computed),
    selectRecords(table, record, sql`where ${scope} and not (${undecided}) ${latest}`, computed),
  );

function parts(forChild: boolean): Parts {
  const inFamily = sql`"familyId" = ${familyId}`;
  const ofChildren = forChild
    ? sql`"childId" = ${viewerId}`
    : sql`"childId" = any(scope."childIds")`;
  const visible = forChild ? sql`${inFamily} and ${ofChildren}` : inFamily;
  const assigned = forChild ? sql`${viewerId} = any("childIds")` : sql`true`;
  const day = [placeholder('familyId'), placeholder('today')] as const;

  return {
    version: sql`scope.version`,
    today: sql`scope.today`,
    offsets: sql`${placeholder('offsets')}::json`,
    capabilities: sql`${placeholder('capabilities')}::json`,
    appliedKeys: sql`array(select key
      from unnest(${placeholder('keys')}::text[], ${placeholder('changeIds')}::uuid[]) asked (key, id)
      where (select status from ${tables.answers} where id = asked.id) = 200)`,
    family: jsonObject(selectRecords(tables.families, core.family, sql`where id = ${familyId}`)),
    me: sql`scope.me`,
    caregivers: list(
      tables.caregivers,
      core.caregiver,
      sql`${inFamily} and "accountId" is not null order by seq`,
    ),
    formerCaregivers: list(
      tables.caregivers,
      core.formerCaregiver,
      sql`${inFamily} and "accountId" is null`,
    ),
    children: list(tables.children, core.child, sql`id = any(scope."childIds") order by seq`),
    tasks: jsonArray(
      selectRecords(
        tables.tasks,
        core.task,
        sql`where ${isCurrentTask(...day)} and ${assigned} order by seq`,
      ),
      selectRecords(
        tables.tasks,
        core.task,
        sql`where ${isPastTask(...day)} and ${assigned} order by "dueDate" desc, seq desc ${onePage}`,
      ),
    ),
    instances: list(
      tables.instances,
      core.taskInstance,
      sql`${visible} and "currentUntil" >= ${since} order by date, id`,
    ),
    daysOff: list(
      tables.daysOff,
      core.dayOff,
      sql`${ofChildren} and date >= ${since} order by date`,
    ),
    streakSeeds: jsonArray(sql`select seed.* from unnest(scope."childIds") child (id), lateral (
      select "childId", ${since} - 1 as until, "streakDays", "lastFullDay" from ${tables.childDays}
      where "childId" = child.id and date < ${since} order by date desc limit 1) seed`),
    badges: list(tables.badges, core.badge, ofChildren),
    rewards: list(tables.rewards, core.reward, sql`${inFamily} and active order by seq`),
    redemptions: recent(tables.redemptions, core.redemption, visible, sql`status = 'requested'`),
    proposals: recent(tables.proposals, core.proposal, visible, sql`status = 'new'`),
    piggyBanks: list(tables.piggyBanks, core.piggyBank, ofChildren),
    lessons: list(tables.lessons, core.lesson, sql`${ofChildren} order by weekday, start`),
    zones: forChild ? NONE : list(tables.zones, core.zone, sql`${ofChildren} order by seq`),
    sosEvents: recent(
      tables.sosEvents,
      core.sosEvent,
      visible,
      sql`"ackAt" is null`,
      forChild ? HIDDEN_POSITION : {},
    ),
    alerts: forChild
      ? NONE
      : recent(tables.alerts, core.alert, inFamily, sql`undecided`, {
          read: isReadBy(viewerId),
        }),
  };
}

function snapshotStatement(forChild: boolean) {
  const me = forChild
    ? sql`(select id, 'child' as role, name as "displayName", null as email, null as notifications
        from ${tables.children} where id = ${viewerId})`
    : sql`(select c.id, role, "displayName", email, notifications
        from ${tables.caregivers} c join ${tables.accounts} a on a.id = c."accountId"
        where c.id = ${viewerId})`;
  const childIds = forChild
    ? sql`array[${viewerId}]`
    : sql`array(select id from ${tables.children} where "familyId" = ${familyId})`;
  const fields = Object.entries(parts(forChild)).map(
    ([name, value]) => sql`${value} as ${sql.identifier(name)}`,
  );

  return statement<{ version: number; json: string }>(
    forChild ? 'child snapshot' : 'caregiver snapshot',
    sql`with scope as materialized (
        select version, today, ${childIds} as "childIds", ${jsonObject(me)} as me from ${tables.families}
        where id = ${familyId} and today = ${placeholder('today')} and "timeZone" = ${placeholder('timeZone')})
      select version, ${jsonObject(sql`(select ${sql.join(fields, sql`, `)})`)}::text as json
      from scope where me is not null`,
  );
}

export const caregiverSnapshot = snapshotStatement(false);
export const childSnapshot = snapshotStatement(true);
