import { rateOf, type WeekFigures, type WeeklyReport } from '@chores/core';
import { pointsIn } from '@/components/chores/work';
import { formatDate } from '@/utils/dates';
import { formatNumber } from '@/utils/text';
import { outcomeOf } from './wording';

/** A figure against the week before. */
export interface Comparison {
  now: number;
  before: number;
  /** What `now` becomes if all waiting and open work is approved. */
  atBest: number;
}

/** A fall that undecided work can still make up is not one yet, or every morning would show one. */
export function directionOf({ now, before, atBest }: Comparison) {
  if (now > before) return 'up';
  return atBest < before ? 'down' : null;
}

export function changeInWords(comparison: Comparison, unit = ''): string {
  const before = formatNumber(comparison.before) + unit;
  if (comparison.now === comparison.before) return unit ? `Level with ${before}` : 'No change';
  const direction = directionOf(comparison);
  if (!direction) return `Can still match ${before}`;
  return `${direction === 'up' ? 'Up' : 'Down'} from ${before}`;
}

/** What the figures are held against: "Mon–Wed last week" or "the week before". */
export function comparedWith({ inProgress, today, weekStart, weekEnd }: WeeklyReport): string {
  if (!inProgress) return 'the week before';
  if (today === weekEnd) return 'last week';
  return today === weekStart ? 'last Monday' : `Mon–${formatDate(today, 'EEE')} last week`;
}

export function rateChange({ rate, assigned, missed, previous }: WeeklyReport): Comparison | null {
  const before = previous?.rate ?? null;
  if (rate === null || before === null) return null;
  return { now: rate, before, atBest: rateOf({ assigned, done: assigned - missed }) ?? rate };
}

const undecidedPoints = ({ work, today }: WeeklyReport): number =>
  pointsIn(work.filter((one) => ['waiting', 'open'].includes(outcomeOf(one, today))));

const HEADLINES = {
  earned: { label: 'Points earned', of: (week) => week.points.earned },
  spent: { label: 'Points spent', of: (week) => week.points.spent },
  streak: { label: 'Day streak', of: (week) => week.streakDays },
  badges: { label: 'New badges', of: (week) => week.newBadges.length },
} satisfies Record<string, { label: string; of: (week: WeekFigures) => number }>;

export type HeadlineName = keyof typeof HEADLINES;
export const HEADLINE_NAMES = Object.keys(HEADLINES) as HeadlineName[];

/** A figure for the top of the page. Refunds of earlier weeks' rewards can outweigh the spending. */
export function headlineOf(name: HeadlineName, report: WeeklyReport) {
  const { label, of } = HEADLINES[name];
  const now = of(report);
  if (name === 'spent' && now < 0) return { label: 'Points refunded', now: -now, change: null };
  const atBest = name === 'earned' ? now + undecidedPoints(report) : now;
  const change = report.previous && { now, before: Math.max(0, of(report.previous)), atBest };
  return { label, now, change };
}
