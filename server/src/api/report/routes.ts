import * as core from '@chores/core';
import { sql } from 'drizzle-orm';
import { statement } from '../../db/prepared';
import { jsonArray, jsonObject, selectRecords } from '../../db/records';
import { badges, childDays, children, daysOff, instances, pointEntries } from '../../db/schema';
import type { Router } from '../../middleware/router';

/** A value that the planner cannot see, so that it keeps one plan instead of making one per call. */
const given = (name: string, type: 'date' | 'uuid') =>
  sql`(select ${sql.placeholder(name)}::${sql.raw(type)})`;

const childId = given('childId', 'uuid');
const familyId = given('familyId', 'uuid');
const weekStart = given('weekStart', 'date');
const historyStart = given('historyStart', 'date');
const changeableFrom = given('changeableFrom', 'date');

const ofChild = sql`"childId" = ${childId}`;
const inWeek = sql`${ofChild} and date between ${weekStart} and ${weekStart} + 6`;
const tally = sql.join(
  core.TALLY_FIELDS.map((field) => childDays[field]),
  sql`, `,
);

/**
 * One statement, so its parts agree with each other. Each part is a short range of an index, so
 * it costs the same however old the family is. There is no row for another family's child.
 */
const findReportSource = statement<Omit<core.ReportSource, 'childId' | 'weekStart' | 'today'>>(
  'report source',
  sql`select
    ${jsonObject(sql`(select "streakDays", closing from ${childDays}
      where ${ofChild} and date < ${historyStart} order by date desc limit 1)`)} as before,
    (select coalesce(json_object_agg(date, array[${tally}]), '{}') from ${childDays}
      where ${ofChild} and date between ${historyStart} and ${weekStart} + 6) as history,
    ${jsonArray(
      selectRecords(instances, core.reportWork, sql`where ${inWeek}`),
      // `is true` keeps the planner off the child's index, which reaches back for years.
      selectRecords(
        instances,
        core.reportWork,
        sql`where "familyId" = ${familyId} 
          and "currentUntil" between ${changeableFrom} and ${core.FOR_EVER}
          and (${ofChild} and date < least(${weekStart}, ${changeableFrom})) is true`,
      ),
    )} as work,
    ${jsonArray(
      selectRecords(
        pointEntries,
        core.reportEntry,
        sql`where ${inWeek} and reason not in ('task', 'undo') order by date, seq`,
      ),
    )} as entries,
    array_to_json(array(select date from ${daysOff} where ${inWeek} order by date)) as "daysOff",
    ${jsonArray(selectRecords(badges, core.badge, sql`where ${ofChild} order by "earnedAt"`))} as badges
  from ${children} where id = ${childId} and "familyId" = ${familyId}`,
);

export function reportRoutes(router: Router): void {
  router.read('getReport', async ({ db, family, today, offsets }, { id: childId, query }) => {
    const weekStart = core.weekStartOf(query.week ?? today);
    const [rows] = await findReportSource(db, {
      familyId: family.id,
      childId,
      weekStart,
      historyStart: core.historyStart(weekStart, today),
      changeableFrom: core.earliestChangeableDay(today),
    });
    const source = { childId, weekStart, today, ...core.found(rows, 'child') };
    return { ...core.weekFigures(source, offsets), source };
  });
}
