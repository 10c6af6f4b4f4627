import { dateIn, dayAfter } from './history/calendar';
import type { TestServer } from './server';

const STATUSES = { done: 'approved', waiting: 'done_pending', missed: 'missed', open: 'open' };

/** A child's weeks counted from instances and ledger entries alone, with none of core's code. */
export async function recountOf(server: TestServer, childId: string, today: string, zone: string) {
  const rows = (columns: string, table: string) =>
    server.sql(`select ${columns} from ${table} where "childId" = $1`, [childId]);
  const work = await rows('date::text, status, "taskId", category, "approvedBy"', 'instances');
  const ledger = await rows('date::text, reason, delta', 'point_entries');
  const badges = await rows('type, "earnedAt"', 'badges');

  const due = (from: string, to: string) =>
    work.filter(({ date }) => date >= from && date <= to && date <= today);

  function counts(some: typeof work) {
    const having = (status: string) => some.filter((one) => one.status === status).length;
    return {
      ...Object.fromEntries(Object.entries(STATUSES).map(([name, one]) => [name, having(one)])),
      assigned: some.length - having('excused'),
      excused: having('excused'),
    };
  }

  const sum = (from: string, to: string, reasons?: string[], sign = 1) =>
    ledger
      .filter(
        ({ date, reason }) => date >= from && date <= to && (reasons?.includes(reason) ?? true),
      )
      .reduce((total, { delta }) => total + sign * delta, 0);

  /** Whole days since the last miss. */
  function streak(until: string) {
    const counted = due('', until).filter(({ status }) => status !== 'excused');
    const datesOf = (some: typeof work) => [...new Set(some.map(({ date }) => date))].sort();
    const lastMiss = datesOf(counted.filter(({ status }) => status === 'missed')).at(-1) ?? '';
    const unfinished = datesOf(counted.filter(({ status }) => status !== 'approved'));
    return datesOf(counted).filter((date) => date > lastMiss && !unfinished.includes(date)).length;
  }

  function figures(from: string, to = dayAfter(from, 6)) {
    const all = due(from, to);
    const counted = all.filter(({ status }) => status !== 'excused');
    const done = counted.filter(({ status }) => status === 'approved');
    const dates = [0, 1, 2, 3, 4, 5, 6].map((days) => dayAfter(from, days));
    return {
      weekStart: from,
      ...counts(all),
      rate: counted.length > 0 ? Math.round((100 * done.length) / counted.length) : null,
      final: to < today && counted.every(({ status }) => ['approved', 'missed'].includes(status)),
      streakDays: streak(to),
      newBadges: badges
        .filter(({ earnedAt }) => {
          const date = dateIn(zone, new Date(earnedAt).getTime());
          return date >= from && date <= to;
        })
        .map(({ type }) => type)
        .sort(),
      points: {
        opening: sum('', dayAfter(from, -1)),
        earned: sum(from, to, ['task', 'undo']),
        adjusted: sum(from, to, ['adjust']),
        spent: sum(from, to, ['redeem', 'refund'], -1),
        saved: sum(from, to, ['deposit', 'withdraw'], -1),
        closing: sum('', to),
      },
      days: dates
        .filter((date) => date <= to)
        .map((date) => ({
          date,
          ...counts(due(date, date)),
          earned: sum(date, date, ['task', 'undo']),
        })),
    };
  }

  /** The week's counts for each value of a column. */
  function countsBy(column: string, from: string) {
    const all = due(from, dayAfter(from, 6));
    return (value: unknown) => counts(all.filter((one) => one[column] === value));
  }

  return { figures, countsBy };
}
