import { byApprover, childView, type ReportSource, weeklyReport, withView } from '@chores/core';
import { expect, test } from 'vitest';
import { START } from './support';
import { liveHistories, type World } from './support/history';
import { dayAfter, weekday } from './support/history/calendar';
import { recountOf } from './support/recount';
import { serverForFile } from './support/vitest';

const server = await serverForFile();

const total = (items, of) => items.reduce((sum, item) => sum + item[of], 0);
const mondayOf = (date: string) => dayAfter(date, 1 - weekday(date));
const reportOf = ({ family }: World, id: string, week: string) =>
  family.owner.call('getReport', { id, query: { week } });

/** Only the figures, with badges by name. */
const figuresOf = (week, like) => ({
  ...Object.fromEntries(Object.keys(like).map((name) => [name, week[name]])),
  newBadges: week.newBadges.map(({ type }) => type).sort(),
});

async function checkEveryWeek(world: World) {
  const { today, offsets, family, children } = await world.family.snapshot();
  for (const child of children) {
    const recount = await recountOf(server, child.id, today, family.timeZone);
    const expectFigures = (week, from: string, to?: string) => {
      const expected = recount.figures(from, to);
      expect(figuresOf(week, expected)).toEqual(expected);
    };
    let carried = 0;
    // One week before the family began, to two ahead.
    const last = dayAfter(mondayOf(today), 14);
    for (
      let monday = dayAfter(START.slice(0, 10), -7);
      monday <= last;
      monday = dayAfter(monday, 7)
    ) {
      const answer = await reportOf(world, child.id, dayAfter(monday, 4));
      expectFigures(answer, monday);
      const { opening, earned, adjusted, spent, saved, closing } = answer.points;
      expect(opening + earned + adjusted - spent - saved).toBe(closing);
      expect(opening).toBe(carried);
      expect(closing).toBeGreaterThanOrEqual(0);
      if (dayAfter(monday, 6) >= today) expect(closing).toBe(child.points);
      carried = closing;
      if (monday > today) continue;

      const report = weeklyReport(answer.source, offsets);
      report.trend.forEach((week, index) => expectFigures(week, dayAfter(monday, 7 * (index - 7))));
      const sameDay = dayAfter([today, report.weekEnd].sort()[0]!, -7);
      if (report.previous) expectFigures(report.previous, dayAfter(monday, -7), sameDay);
      expect(report.streaks.at(-1)).toBe(answer.streakDays);
      expect(total(report.entries, 'delta')).toBe(adjusted - spent - saved || 0);

      for (const [rows, by] of [
        [report.tasks, 'taskId'],
        [report.categories, 'category'],
      ] as const) {
        for (const row of rows) expect(row).toMatchObject(recount.countsBy(by, monday)(row[by]));
        expect(total(rows, 'assigned')).toBe(answer.assigned);
      }
      const approvers = byApprover(report.work, today);
      for (const [id, work] of approvers) {
        expect(recount.countsBy('approvedBy', monday)(id)).toMatchObject({ done: work.length });
      }
      expect(total([...approvers.values()], 'length')).toBe(answer.done);
    }
    expect(carried).toBe(child.points);
  }
}

test(
  'every figure equals a recount from raw rows, and each closing is the next opening',
  () => liveHistories(server, { seed: 5, runs: 2, steps: 160, atTheEnd: checkEveryWeek }),
  600_000,
);

test('a stored report under a newer view reads as the server’s newer report does', async () => {
  /** The answers of one step ago, as a device would still hold them. */
  const stored = new Map<string, ReportSource>();

  async function compare(world: World) {
    const snapshot = await world.family.snapshot();
    const view = childView(snapshot, world.children[0]!.id);
    for (const week of [0, -7].map((days) => dayAfter(mondayOf(snapshot.today), days))) {
      const { source } = await reportOf(world, view.childId, week);
      const old = stored.get(view.childId + week);
      stored.set(view.childId + week, source);
      if (!old) continue;
      const shown = (one: ReportSource) => {
        const { work, tasks, categories, entries, ...figures } = weeklyReport(
          one,
          snapshot.offsets,
        );
        const statuses = work.map(({ taskId, date, status }) => taskId + date + status).sort();
        const badges = (some) => some && figuresOf(some, some);
        const { previous, trend } = figures;
        return {
          ...badges(figures),
          previous: badges(previous),
          trend: trend.map(badges),
          categories,
          entries: entries.map(({ date, delta, reason }) => [date, delta, reason]),
          statuses,
          tasks: tasks.length,
        };
      };
      expect(shown(withView(old, view))).toEqual(shown(source));
    }
  }

  await liveHistories(server, {
    seed: 6,
    runs: 1,
    steps: 150,
    afterEachStep: compare,
    atTheEnd: compare,
  });
}, 600_000);
