import { packTally, standingOver, weekEndOf } from './history';
import { historyStart } from './report';
import type { Snapshot } from '../sync/snapshot';
import { LIMITS } from '../common/limits';
import { plusDays, weekStartOf } from '../time/dates';
import type { ReportSource } from './schemas';

/** What a device knows of one child, its own unsent edits included. */
export function childView(view: Snapshot, childId: string) {
  const own = (record: { childId: string }) => record.childId === childId;
  const days = view.days.filter(own);
  const seed = view.streakSeeds.find(own);
  const isWhole = !seed && days.every(({ date }) => date >= view.workFrom);
  return {
    childId,
    today: view.today,
    balance: view.children.find(({ id }) => id === childId)?.points ?? 0,
    /** The lists hold all that came after this day or, when it is null, all there ever was. */
    partialUntil: isWhole ? null : plusDays(view.workFrom, -1),
    days,
    instances: view.instances.filter(own),
    entries: view.entries.filter(own),
    daysOff: view.daysOff.filter(own).map(({ date }) => date),
    badges: view.badges.filter(own),
  };
}
export type ChildView = ReturnType<typeof childView>;

/** The week in which the device last heard from the server, if older work is out of its view. */
export const lastSyncedWeek = ({ partialUntil }: ChildView): string | null =>
  partialUntil && weekStartOf(plusDays(partialUntil, LIMITS.daysBack + 1));

/**
 * The current week closes at the balance. The view holds all its days, so whatever is missing moved
 * before `history`, as the points of work do that has waited for months.
 */
function atBalance(balance: number, source: ReportSource): ReportSource {
  const { before, today, weekStart } = source;
  if (!before || weekStart !== weekStartOf(today)) return source;
  const missing = balance - standingOver(source, () => true).closing;
  return { ...source, before: { ...before, closing: before.closing + missing } };
}

/**
 * Brings a source in line with the device's view. It replaces what it knows rather than adding
 * to it, so an approval counts once whether or not the server's answer already had it.
 */
export function withView(source: ReportSource, view: ChildView): ReportSource {
  const { weekStart } = source;
  const weekEnd = weekEndOf(weekStart);
  const inView = (date: string) => view.partialUntil === null || date > view.partialUntil;
  const inWeek = (date: string) => date >= weekStart && date <= weekEnd;
  const since = source.before ? historyStart(weekStart, source.today) : '';
  const days = view.days.filter(({ date }) => date >= since && date <= weekEnd);

  return atBalance(view.balance, {
    ...source,
    today: view.today,
    history: Object.fromEntries([
      ...Object.entries(source.history).filter(([date]) => !inView(date)),
      ...days.map((day) => [day.date, packTally(day)] as const),
    ]),
    work: [
      ...view.instances.filter(({ date }) => inView(date) && date <= weekEnd),
      ...source.work
        .filter(({ date }) => !inView(date))
        .map(
          (known) =>
            view.instances.find((one) => one.taskId === known.taskId && one.date === known.date) ??
            known,
        ),
    ],
    entries: [
      ...source.entries.filter(({ date }) => !inView(date)),
      ...view.entries.filter(({ date }) => inView(date) && inWeek(date)),
    ].sort((a, b) => a.date.localeCompare(b.date)),
    daysOff: [
      ...source.daysOff.filter((date) => !inView(date)),
      ...view.daysOff.filter(inView),
    ].filter(inWeek),
    badges: view.badges,
  });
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
