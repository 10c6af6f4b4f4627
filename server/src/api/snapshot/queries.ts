import * as core from '@chores/core';
import { type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { statement } from '../../db/prepared';
import { jsonArray, jsonObject, selectRecords } from '../../db/records';
import * as tables from '../../db/schema';
import { isCurrentTask, streakSeedsBefore } from '../../write/read';
import { isReadBy } from '../alerts/routes';
import { isPastTask } from '../chores/routes';

// Each list has the order and the length that `applyDifference` keeps it in.

const { placeholder } = sql;
const familyId = sql`${placeholder('familyId')}::uuid`;
const viewerId = sql`${placeholder('viewerId')}::uuid`;
const today = sql`${placeholder('today')}::date`;
const since = sql`${placeholder('since')}::date`;
const onePage = sql`limit ${sql.raw(String(core.LIMITS.pageSize))}`;
const inFamily = sql`"familyId" = ${familyId}`;
const NONE = sql`'[]'::json`;

/** Each child that the viewer sees, with the first of their days that a change can still reach. */
const EACH_CHILD = sql`first_days child`;

function listFor(role: core.Role, name: core.List): SQL {
  const sight = core.sightOf(role, name);
  if (!sight) return NONE;
  const own = sight.of === 'own';
  const ofChildren = own ? sql`"childId" = ${viewerId}` : sql`"childId" = any(scope."childIds")`;
  const visible = own ? sql`${inFamily} and ${ofChildren}` : inFamily;
  const assigned = own ? sql`${viewerId} = any("childIds")` : sql`true`;
  const computed = {
    ...Object.fromEntries(Object.keys(sight.masked ?? {}).map((field) => [field, sql`null`])),
    read: isReadBy(viewerId),
  };
  const select = (table: PgTable, rest: SQL) =>
    selectRecords(table, core.snapshot.shape[name].element, rest, computed);
  const list = (table: PgTable, where: SQL) => jsonArray(select(table, sql`where ${where}`));

  /** Everything undecided and the latest of the rest, so the size does not grow with the years. */
  const recent = (table: PgTable, undecided: SQL) =>
    jsonArray(sql`(with ${table} as (
        select * from ${table} where ${visible} and ${undecided} union all
        (select * from ${table} where ${visible} and not (${undecided}) order by seq desc ${onePage}))
      ${select(table, sql`order by seq desc`)})`);

  const lists: Record<core.List, () => SQL> = {
    caregivers: () =>
      list(tables.caregivers, sql`${inFamily} and "accountId" is not null order by seq`),
    children: () => list(tables.children, sql`id = any(scope."childIds") order by seq`),
    tasks: () =>
      jsonArray(
        select(
          tables.tasks,
          sql`where ${isCurrentTask(familyId, today)} and ${assigned} order by seq`,
        ),
        select(
          tables.tasks,
          sql`where ${isPastTask(placeholder('familyId'), placeholder('today'))} and ${assigned}
            order by "dueDate" desc, seq desc ${onePage}`,
        ),
      ),
    instances: () =>
      list(tables.instances, sql`${visible} and "currentUntil" >= ${since} order by date, id`),
    daysOff: () =>
      list(tables.daysOff, sql`${ofChildren} and date >= ${since} order by date, "childId"`),
    days: () =>
      jsonArray(sql`(select day.* from ${EACH_CHILD},
        lateral ${select(tables.childDays, sql`where "childId" = child.id and date >= child.day offset 0`)} day
        order by date, "childId")`),
    entries: () =>
      list(
        tables.pointEntries,
        sql`${ofChildren} and date >= ${since} and reason not in ('task', 'undo') order by seq`,
      ),
    badges: () => list(tables.badges, sql`${ofChildren} order by "childId", type collate "C"`),
    rewards: () => list(tables.rewards, sql`${inFamily} and active order by seq`),
    redemptions: () => recent(tables.redemptions, sql`status = 'requested'`),
    proposals: () => recent(tables.proposals, sql`status = 'new'`),
    piggyBanks: () => list(tables.piggyBanks, sql`${ofChildren} order by "childId"`),
    lessons: () => list(tables.lessons, sql`${ofChildren} order by weekday, start, id`),
    zones: () => list(tables.zones, sql`${ofChildren} order by seq`),
    sosEvents: () => recent(tables.sosEvents, sql`"ackAt" is null`),
    alerts: () => recent(tables.alerts, sql`undecided`),
  };
  return lists[name]();
}

/** A child's device needs these to work out whose turn it is while offline. */
const TURN_SKIPS = jsonArray(
  selectRecords(
    tables.daysOff,
    core.dayOff,
    sql`where date >= ${today} and "childId" <> ${viewerId} and "childId" = any(array(
      select unnest("childIds") from ${tables.tasks}
      where ${inFamily} and not archived and "dueDate" is null and active and "takeTurns"
        and ${viewerId} = any("childIds")))
      order by date, "childId"`,
  ),
);

function snapshotStatement(role: core.Role) {
  const forChild = role === 'child';
  const ofFamily = (record: { shape: object }) =>
    jsonObject(selectRecords(tables.families, record, sql`where id = ${familyId}`));
  const parts: Record<Exclude<keyof core.Snapshot, core.List>, SQL> = {
    version: sql`scope.version`,
    today: sql`scope.today`,
    workFrom: since,
    offsets: sql`${placeholder('offsets')}::json`,
    capabilities: sql`${placeholder('capabilities')}::json`,
    appliedKeys: sql`array(select key
      from unnest(${placeholder('keys')}::text[], ${placeholder('changeIds')}::uuid[]) asked (key, id)
      where (select status from ${tables.answers} where id = asked.id) = 200)`,
    family: ofFamily(core.family),
    calendar: ofFamily(core.calendar),
    me: sql`scope.me`,
    formerCaregivers: jsonArray(
      selectRecords(
        tables.caregivers,
        core.formerCaregiver,
        sql`where ${inFamily} and "accountId" is null order by seq`,
      ),
    ),
    streakSeeds: streakSeedsBefore(EACH_CHILD, sql`child.day`),
    turnSkips: forChild ? TURN_SKIPS : NONE,
  };
  const fields = [
    ...Object.entries(parts),
    ...core.LISTS.map((name) => [name, listFor(role, name)] as const),
  ].map(([name, value]) => sql`${value} as ${sql.identifier(name)}`);

  const me = forChild
    ? sql`(select id, 'child' as role, name as "displayName", null as email, null as notifications
        from ${tables.children} where id = ${viewerId})`
    : sql`(select c.id, role, "displayName", email, notifications
        from ${tables.caregivers} c join ${tables.accounts} a on a.id = c."accountId"
        where c.id = ${viewerId})`;
  const childIds =
    core.sightOf(role, 'children')?.of === 'all'
      ? sql`array(select id from ${tables.children} where ${inFamily})`
      : sql`array[${viewerId}]`;

  return statement<{ version: string; json: string }>(
    `${role} snapshot`,
    sql`with scope as materialized (
        select version, today, ${childIds} as "childIds", ${jsonObject(me)} as me from ${tables.families}
        where id = ${familyId} and today = ${today} and "timeZone" = ${placeholder('timeZone')}),
      first_days as materialized (
        select child.id, least(${since}, min(old.date)) as day
        from (select unnest("childIds") as id from scope) child
        left join (select "childId", date from ${tables.instances}
          where ${inFamily} and "currentUntil" >= ${since} and (date < ${since}) is true offset 0) old
          on old."childId" = child.id
        group by child.id order by child.id)
      select version, ${jsonObject(sql`(select ${sql.join(fields, sql`, `)})`)}::text as json
      from scope where me is not null`,
  );
}

export const SNAPSHOTS = Object.fromEntries(
  core.role.options.map((role) => [role, snapshotStatement(role)]),
) as Record<core.Role, ReturnType<typeof snapshotStatement>>;
