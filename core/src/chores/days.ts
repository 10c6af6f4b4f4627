import { command, type Duty, type Reads } from '../change/command';
import { dayKey, type Draft } from '../change/draft';
import { done } from '../common/fields';
import { LIMITS } from '../common/limits';
import { refused } from '../common/refusal';
import { record } from '../family/activity';
import { memberName } from '../sync/snapshot';
import { daysFrom, earliestChangeableDay, plusDays } from '../time/dates';
import { instantAt, wallClock } from '../time/wallClock';
import { planAround, planTask, planToday } from './planning';
import { type DayOff, type DayRange, dayRange, type TaskInstance } from './schemas';
import { afterItsTime, excused, excusedAtItsEnd, hasDayOff, isNotDone, reopened } from './work';

/** At the family's midnight, open work is closed and the new day's work is created. */
export const turnDay: Duty = {
  dueAt: ({ details, offsets }) => instantAt(offsets, plusDays(details.today, 1)),
  reads: () => ({ plans: 'all' }),

  apply(family) {
    const { instances, offsets, today: ended } = family;
    const lastLost = plusDays(
      wallClock(offsets, family.moment.arrivedAt).day,
      -LIMITS.daysCaughtUp,
    );
    const isOutage = ended < lastLost;
    family.update({ today: isOutage ? lastLost : plusDays(ended, 1) });

    const closing = instances.where((one) => one.status === 'open' && one.openUntil < family.today);
    for (const one of closing) {
      const lost = one.openUntil > ended;
      instances.put(lost ? excusedAtItsEnd(one, 'outage', offsets) : afterItsTime(family, one));
    }
    if (family.details.subStatus === 'expired') return;
    // A one-time task has its work from the start, unless work that was sent back was in the way.
    const freed = new Set(closing.map(({ taskId }) => taskId));
    planToday(
      family,
      family.tasks.where(({ id, type }) => (type === 'once' ? freed.has(id) : !isOutage)),
    );
  },
};

/** A range of days off, day by day, if it is within reach. */
function daysOffIn(family: Draft, id: string, { from, to }: DayRange): DayOff[] {
  const { day } = family.moment;
  const childId = family.child(id).id;
  if (from < earliestChangeableDay(day)) {
    throw refused('too_old', `Days off can start at most ${LIMITS.daysBack} days ago.`, 'from');
  }
  if (to > plusDays(day, LIMITS.daysOffAhead)) {
    throw refused('too_far', `Days off can end at most ${LIMITS.daysOffAhead} days ahead.`, 'to');
  }
  return daysFrom(from, to).map((date) => ({ childId, date }));
}

const within =
  (childId: string, { from, to }: DayRange) =>
  (one: TaskInstance) =>
    one.childId === childId && [one.date, one.openUntil].some((day) => day >= from && day <= to);

/** Turns that were given out while a change to days off was on its way did not know of it. */
function retakeTurns(family: Draft, childId: string): void {
  if (family.moment.day === family.today) return;
  const shared = family.tasks.where(
    ({ type, takeTurns, childIds }) =>
      type === 'recurring' && takeTurns && childIds.includes(childId),
  );
  for (const task of shared) planTask(family, task, task);
}

const daysOff = { method: 'POST', needs: 'edit', body: dayRange, response: done } as const;
const reads = ({ body }: { body: DayRange }): Reads => ({ plans: 'all', since: body.from });

export const dayCommands = {
  giveDaysOff: command(
    { ...daysOff, path: '/children/:id/days-off', summary: 'Give a child days off' },
    {
      reads,
      apply(family, { id, body }, moment) {
        const days = daysOffIn(family, id, body);
        for (const day of days) if (!family.daysOff.get(dayKey(day))) family.daysOff.put(day);
        retakeTurns(family, id);
        for (const one of family.instances.where(within(id, body)).filter(isNotDone)) {
          family.instances.put(excused(one, 'day_off', moment));
        }
        record(family, { kind: 'days_off_given', days: days.length }, [id]);
      },
      label: ({ id }, view) => `Days off for ${memberName(view, id)}`,
    },
  ),

  cancelDaysOff: command(
    { ...daysOff, path: '/children/:id/days-off/cancel', summary: 'Take days off back' },
    {
      reads,
      apply(family, { id, body }) {
        const days = daysOffIn(family, id, body);
        for (const day of days) family.daysOff.delete(dayKey(day));
        const freed = family.instances
          .where(within(id, body))
          .filter((one) => one.excusedFor === 'day_off' && !hasDayOff(family, one))
          .map((one) => family.instances.put(reopened(one)));
        for (const one of freed) if (family.instances.get(one.id)) planAround(family, one);
        retakeTurns(family, id);
        record(family, { kind: 'days_off_cancelled', days: days.length }, [id]);
      },
      label: ({ id }, view) => `Take back days off for ${memberName(view, id)}`,
    },
  ),
};
