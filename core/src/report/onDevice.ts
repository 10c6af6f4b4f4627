import { earliestChangeableDay } from '../chores/ticks';
import { LIMITS } from '../common/limits';
import { COUNTED_AS, emptyTally, type Tally } from '../points/tally';
import type { Snapshot } from '../sync/snapshot';
import { plusDays, weekStartOf } from '../time/dates';
import { packTally, standingOver, tallyOn, weekEndOf } from './history';
import type { ReportSource, ReportWork } from './schemas';

/** What a device knows of one child, its own unsent edits included. */
export function childView(view: Snapshot, childId: string) {
  const own = (record: { childId: string }) => record.childId === childId;
  return {
    childId,
    today: view.today,
    balance: view.children.find(({ id }) => id === childId)?.points ?? 0,
    /** `instances` holds all work after this day or, when it is null, all there ever was. */
    partialUntil: view.streakSeeds.find(own)?.until ?? null,
    instances: view.instances.filter(own),
    daysOff: view.daysOff.filter(own).map(({ date }) => date),
    badges: view.badges.filter(own),
  };
}
export type ChildView = ReturnType<typeof childView>;

/** The week in which the device last heard from the server, if older work is out of its view. */
export const lastSyncedWeek = ({ partialUntil }: ChildView): string | null =>
  partialUntil && weekStartOf(plusDays(partialUntil, LIMITS.daysBack + 1));

const paidFor = ({ status, points }: ReportWork) => (status === 'approved' ? points : 0);

/**
 * Brings a source in line with the device's view. It replaces what it knows rather than adding
 * to it, so an approval counts once whether or not the server's answer already had it.
 */
export function withView(source: ReportSource, view: ChildView): ReportSource {
  const { weekStart } = source;
  const weekEnd = weekEndOf(weekStart);
  const inView = (date: string) => view.partialUntil === null || date > view.partialUntil;
  const tallies = new Map<string, Tally>();
  for (const date of Object.keys(source.history)) {
    const tally = tallyOn(source, date);
    const { adjusted, spent, saved } = tally;
    tallies.set(date, inView(date) ? { ...emptyTally(), adjusted, spent, saved } : tally);
  }
  function count(work: ReportWork, sign: 1 | -1) {
    const tally = tallies.get(work.date) ?? emptyTally();
    tally[COUNTED_AS[work.status]] += sign;
    tally.earned += sign * paidFor(work);
    tallies.set(work.date, tally);
  }

  const work: ReportWork[] = view.instances.filter(({ date }) => inView(date) && date <= weekEnd);
  for (const one of work) count(one, 1);
  for (const known of source.work.filter(({ date }) => !inView(date))) {
    const current =
      view.instances.find((one) => one.taskId === known.taskId && one.date === known.date) ?? known;
    count(known, -1);
    count(current, 1);
    work.push(current);
  }

  const changeableFrom = earliestChangeableDay(view.today);
  return {
    ...source,
    today: view.today,
    history: Object.fromEntries([...tallies].map(([date, tally]) => [date, packTally(tally)])),
    work,
    daysOff: [
      ...source.daysOff.filter((date) => date < changeableFrom),
      ...view.daysOff.filter((date) => date >= changeableFrom),
    ].filter((date) => date >= weekStart && date <= weekEnd),
    badges: view.badges,
  };
}

/**
 * A source for a week that the server has not given, ready for `withView`: a week that began
 * offline goes on from the last one fetched, and a new child needs nothing but the view.
 */
export function standInSource(
  view: ChildView,
  weekStart: string,
  lastSynced: ReportSource | undefined,
): ReportSource | undefined {
  const { childId, today, partialUntil } = view;
  const week = { childId, weekStart, today, entries: [], daysOff: [], badges: [] };
  if (lastSynced && lastSynced.weekStart < weekStart) return { ...lastSynced, ...week };
  return partialUntil === null ? { ...week, before: null, history: {}, work: [] } : undefined;
}

/**
 * How far the balance is from the statement of the current week, after `withView`. It is not 0
 * when points were spent, saved or adjusted since the source was fetched.
 */
export function unlistedPoints(source: ReportSource, view: ChildView): number {
  const weekEnd = weekEndOf(source.weekStart);
  if (view.today > weekEnd) return 0;
  const paidEarly = view.instances
    .filter(({ date }) => date > weekEnd)
    .reduce((sum, one) => sum + paidFor(one), 0);
  return view.balance - paidEarly - standingOver(source, () => true).closing;
}
