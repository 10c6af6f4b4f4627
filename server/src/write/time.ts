import { randomUUID } from 'node:crypto';
import {
  DAY_MS,
  type Draft,
  dutyMoment,
  earlierOf,
  type Dated,
  laterOf,
  LIMITS,
  MINUTE_MS,
  type Moment,
  nextDuty,
  offsetAt,
  plusDays,
  plusMs,
  type Reads,
  takeBackDays,
  takeBackTheRest,
  trueDay,
  validFrom,
  wallClock,
} from '@chores/core';
import { and, eq, gt, inArray, lte, max, sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import type { Db } from '../db/database';
import {
  activities,
  alerts,
  answers,
  childDays,
  children,
  type FamilyRow,
  pointEntries,
} from '../db/schema';
import { offsetsOf } from '../timeZones';
import type { Change } from './store';

type Span = Pick<FamilyRow, 'validFrom' | 'nextWorkAt'>;

/** One transaction's worth of change. */
export interface Step<Result = unknown> {
  moment: Moment;
  reads?: Reads;
  apply(change: Change): Promise<Result> | Result;
}

/** A computer that has lost the time starts from a date before this. */
export const EARLIEST_CLOCK = '2020';

const DAYS_TAKEN_BACK_AT_A_TIME = 3;
const RECHECK_MS = 60 * MINUTE_MS;

export const isUpToDate = (family: Span, clock: string): boolean =>
  family.validFrom <= clock && clock < family.nextWorkAt;

/** Where `clock` is given and behind, the family stands still and looks at it again every hour. */
export function spanOf(family: Dated, clock: string | null = null): Span {
  const from = validFrom(family);
  if (clock === null || from <= clock) return { validFrom: from, nextWorkAt: nextDuty(family).at };
  return {
    validFrom: plusMs(clock, -MINUTE_MS),
    nextWorkAt: earlierOf(from, plusMs(clock, RECHECK_MS)),
  };
}

const ARRIVAL = sql`coalesce("arrivedAt", at)`;

/**
 * A clock that has gone back was ahead before, unless the family has really lived through the days
 * in between: people did things on two of the next 14, or on 30 of them all.
 */
async function isBehind(db: Db, { details, offsets }: Dated, clock: string): Promise<boolean> {
  if (clock < EARLIEST_CLOCK || plusMs(clock, MINUTE_MS) < details.createdAt) return true;
  const { day } = wallClock(offsets, clock);
  const local = sql`(${ARRIVAL} at time zone 'UTC') + make_interval(mins => ${offsetAt(offsets, clock)})`;
  const { rows } = await db.execute<{ ahead: number }>(sql`
    select distinct (${local})::date - ${day}::date as ahead from ${activities}
    where "familyId" = ${details.id} and ${ARRIVAL} > ${clock}`);
  const lived = rows.filter(({ ahead }) => ahead > 0);
  return lived.filter(({ ahead }) => ahead <= 14).length >= 2 || lived.length >= 30;
}

const momentAt = (now: string, day: string): Moment => ({
  id: randomUUID(),
  actor: null,
  now,
  day,
  arrivedAt: now,
  claimedAt: now,
});

async function redate({ db, family }: Change, isLast: boolean): Promise<void> {
  const { day, now } = family.moment;
  const childIds = family.children.where().map(({ id }) => id);
  await db
    .update(pointEntries)
    .set({ date: day, at: sql`least(${pointEntries.at}, ${now})` })
    .where(and(inArray(pointEntries.childId, childIds), gt(pointEntries.date, day)));
  if (!isLast) return;
  const inFamily = sql`"familyId" = ${family.details.id}`;
  await db
    .update(alerts)
    .set({ at: now })
    .where(and(inFamily, gt(alerts.at, now)));
  await db
    .update(activities)
    .set({ at: sql`least(at, ${now})`, arrivedAt: null })
    .where(and(inFamily, gt(ARRIVAL, now)));
  // Edits that the wrong clock made look too old can now be sent again.
  const outdated = sql`status = 422 and body ~ '"code":"(too_old|past_due_date|day_ended)"'`;
  await db.delete(answers).where(and(inFamily, outdated));
}

/** A few days at a time, so that a year of them holds up nobody else. */
async function takeBack(
  db: Db,
  dated: Dated,
  clock: string,
  log: FastifyBaseLogger,
): Promise<Step> {
  const { id: familyId, today } = dated.details;
  const target = trueDay(dated, clock);
  const [last] = await db
    .select({ date: max(childDays.date) })
    .from(childDays)
    .innerJoin(children, eq(children.id, childDays.childId))
    .where(and(eq(children.familyId, familyId), lte(childDays.date, today)));
  const day = laterOf(target, plusDays(last?.date ?? target, -DAYS_TAKEN_BACK_AT_A_TIME));
  return {
    moment: momentAt(clock, day),
    reads: { plans: 'all' },
    async apply(change) {
      takeBackDays(change.family);
      await redate(change, day === target);
      if (day !== target) return;
      takeBackTheRest(change.family);
      log.warn(
        { familyId, clock, today: day },
        'The clock had been ahead. The days, misses and alerts that it caused were taken back',
      );
    },
  };
}

/** A family that was made while the clock had lost the time begins now. */
function restart(family: Draft): void {
  const { now, day } = family.moment;
  const trialEndsAt = plusMs(now, LIMITS.trialDays * DAY_MS);
  family.update({
    createdAt: now,
    firstDay: day,
    today: day,
    trialEndsAt,
    reportAnnouncedOn: null,
  });
  family.offsets = offsetsOf(family.details.timeZone, day, day);
  takeBackTheRest(family);
}

/** What time has to do before anybody else may: a duty, or the repair of a wrong clock's work. */
export async function nextStepOfTime(
  db: Db,
  dated: Dated,
  clock: string,
  log: FastifyBaseLogger,
): Promise<Step | null> {
  const { id: familyId, createdAt, timeZone, today } = dated.details;
  if (createdAt < EARLIEST_CLOCK && clock >= EARLIEST_CLOCK) {
    log.warn({ familyId, createdAt }, 'A family was created under a wrong clock. It starts anew');
    const moment = momentAt(clock, wallClock(offsetsOf(timeZone, clock, clock), clock).day);
    return { moment, reads: { plans: 'all' }, apply: ({ family }) => restart(family) };
  }
  if (clock < validFrom(dated)) {
    if (!(await isBehind(db, dated, clock))) return takeBack(db, dated, clock, log);
    log.warn({ familyId, clock, today }, 'The clock is behind this family’s day. Set it right');
    return null;
  }
  const next = nextDuty(dated);
  if (next.at > clock) return null;
  if (next.name === 'turnDay' && plusMs(next.at, LIMITS.daysCaughtUp * DAY_MS) <= clock) {
    log.warn({ familyId, clock, today }, 'The server was off, or its clock has jumped ahead');
  }
  return {
    moment: dutyMoment(dated, next, clock),
    reads: next.duty.reads?.(today),
    apply: ({ family }) => next.duty.apply(family),
  };
}
