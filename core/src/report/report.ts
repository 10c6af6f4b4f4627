import { alphabetically } from '../common/text';
import { earlierOf, plusDays, weekStartOf } from '../time/dates';
import type { Offset } from '../time/wallClock';
import { byCategory, byTask, type CategoryWeek, type TaskWeek } from './breakdown';
import { weekFigures } from './figures';
import { atBest, standingOver, weekEndOf } from './history';
import {
  type ReportEntry,
  type ReportSource,
  type ReportWork,
  TREND_WEEKS,
  type WeekFigures,
} from './schemas';

export interface WeeklyReport extends WeekFigures {
  childId: string;
  weekEnd: string;
  today: string;
  inProgress: boolean;
  /** The week before or, for a week in progress, its same days. Null if the child had none. */
  previous: WeekFigures | null;
  /** Oldest first, ending with this week. */
  trend: WeekFigures[];
  /** Whether the trend reaches back to the child's first task. */
  trendIsWhole: boolean;
  /** The streak going into the week, then after each of its days up to today. */
  streaks: number[];
  /** What the streak becomes if all waiting and open work is approved. */
  streakAtBest: number;
  work: ReportWork[];
  tasks: TaskWeek[];
  categories: CategoryWeek[];
  entries: ReportEntry[];
  daysOff: string[];
}

/** The first day of history that the report of a week needs. */
export const historyStart = (weekStart: string, today: string): string =>
  plusDays(earlierOf(weekStart, weekStartOf(today)), -7 * (TREND_WEEKS - 1));

/** Everything that a report shows. */
export function weeklyReport(source: ReportSource, offsets: readonly Offset[]): WeeklyReport {
  const { childId, weekStart, today, before, history, entries, daysOff } = source;
  const weekEnd = weekEndOf(weekStart);
  const figures = weekFigures(source, offsets);
  const dates = figures.days.map(({ date }) => date);
  const weeksBack = (count: number) => plusDays(weekStart, -7 * count);
  const beganBefore = (day: string) =>
    before !== null || Object.keys(history).some((date) => date < day);
  const work = source.work
    .filter(({ date }) => date >= weekStart && date <= weekEnd)
    .sort((a, b) => a.date.localeCompare(b.date) || alphabetically(a.title, b.title));

  return {
    ...figures,
    childId,
    weekEnd,
    today,
    inProgress: today <= weekEnd,
    previous: beganBefore(weekStart)
      ? weekFigures(source, offsets, weeksBack(1), plusDays(earlierOf(weekEnd, today), -7))
      : null,
    trend: Array.from({ length: TREND_WEEKS }, (_, index) =>
      weekFigures(source, offsets, weeksBack(TREND_WEEKS - 1 - index)),
    ),
    trendIsWhole: !beganBefore(weeksBack(TREND_WEEKS - 1)),
    streaks: [plusDays(weekStart, -1), ...dates]
      .filter((day) => day <= today)
      .map((day) => standingOver(source, (date) => date <= day).streakDays),
    streakAtBest: standingOver(source, (date) => date <= earlierOf(weekEnd, today), atBest)
      .streakDays,
    work,
    tasks: byTask(work, dates, today),
    categories: byCategory(work, today),
    entries,
    daysOff,
  };
}
