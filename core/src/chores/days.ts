import { LIMITS } from '../common/limits';
import type { Moment } from '../common/moment';
import { refused } from '../common/refusal';
import { daysFrom, plusDays } from '../time/dates';
import { excuse, isNotDone, reopened } from './decisions';
import { type InstanceChange, isDayOff } from './schedule';
import type { DayOff, DayRange, TaskInstance } from './schemas';
import { earliestChangeableDay } from './ticks';

// Rules that change many instances at once. Each picks its own from those that it is given.

type Instances = readonly TaskInstance[];

const changeEach = (
  instances: Instances,
  applies: (instance: TaskInstance) => boolean,
  change: (instance: TaskInstance) => TaskInstance,
): InstanceChange[] =>
  instances.filter(applies).map((before) => ({ before, after: change(before) }));

/** Ends the day before `moment.today`. A day cut short by a change of zone is nobody's fault. */
export const closeDay = (instances: Instances, moment: Moment, cutShort = false) =>
  changeEach(
    instances,
    ({ status, openUntil }) => status === 'open' && openUntil < moment.today,
    (one) => (cutShort ? excuse(one, moment, 'zone_change') : { ...one, status: 'missed' }),
  );

/** A range of days off, day by day, if it is within reach. */
export function daysOffIn(childId: string, { from, to }: DayRange, { today }: Moment): DayOff[] {
  if (from < earliestChangeableDay(today)) {
    throw refused('too_old', `Days off can start at most ${LIMITS.daysBack} days ago.`, 'from');
  }
  if (to > plusDays(today, LIMITS.daysOffAhead)) {
    throw refused('too_far', `Days off can end at most ${LIMITS.daysOffAhead} days ahead.`, 'to');
  }
  return daysFrom(from, to).map((date) => ({ childId, date }));
}

export const excuseDaysOff = (instances: Instances, daysOff: readonly DayOff[], moment: Moment) =>
  changeEach(
    instances,
    (one) => isNotDone(one) && isDayOff(daysOff, one.childId, one.date),
    (one) => excuse(one, moment, 'day_off'),
  );

export const takeBackDaysOff = (instances: Instances, daysOff: readonly DayOff[], moment: Moment) =>
  changeEach(
    instances,
    (one) => one.excusedFor === 'day_off' && isDayOff(daysOff, one.childId, one.date),
    (one) => reopened(one, moment),
  );

/** Nothing can be ticked once the subscription has expired, so a streak must not depend on it. */
export const excuseOnExpiry = (instances: Instances, moment: Moment) =>
  changeEach(
    instances,
    ({ status }) => status === 'open',
    (one) => excuse(one, moment, 'expired'),
  );

export const reopenOnRenewal = (instances: Instances, moment: Moment) =>
  changeEach(
    instances,
    ({ excusedFor, date }) => excusedFor === 'expired' && date >= moment.today,
    (one) => reopened(one, moment),
  );
