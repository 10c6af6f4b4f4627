import {
  COUNTED_AS,
  type PointSums,
  rateOf,
  type ReportCounts,
  type ReportEntry,
  type ReportWork,
  SUMMED_AS,
  weekEndOf,
  type WeekFigures,
  type WeeklyReport,
  type WorkCounts,
} from '@chores/core';
import { STATUS_LOOKS } from '@/constants/looks';
import { formatDate, formatDateRange } from './dates';
import { formatNumber } from './text';
import { pointsIn } from './work';

/** What a tapped figure is made of. It names a selection, so an open sheet follows each change. */
export type Detail =
  | { of: 'work'; title: string; matches: (work: ReportWork) => boolean; taskId?: string }
  | { of: 'day'; date: string }
  | { of: keyof PointSums | 'streak' | 'badges' };

type ShowDetail = (detail: Detail) => void;

/** What each part of the report is given. */
export interface PartProps {
  report: WeeklyReport;
  show: ShowDetail;
}

// The words and looks that the screen, the printed page and the spreadsheet share.

/** `early` and `later` are approved and open work whose date has not come, so it counts nowhere yet. */
export type Outcome = keyof WorkCounts | 'early' | 'later';

export const OUTCOMES = {
  ...STATUS_LOOKS,
  early: { label: 'Approved early', tone: 'brand', icon: 'play-forward' },
  later: { label: 'Due later', tone: 'neutral', icon: 'arrow-forward' },
} as const;

/** What `assigned` is made of, from the foot of a bar up. */
export const ASSIGNED = ['done', 'waiting', 'missed', 'open'] as const;

const AHEAD: Partial<Record<ReportWork['status'], Outcome>> = { approved: 'early', open: 'later' };

export const outcomeOf = ({ status, date }: ReportWork, today: string): Outcome =>
  (date > today && AHEAD[status]) || COUNTED_AS[status];

/** The work behind `assigned`, so that "25 of 31" opens 31 rows. */
export const isAssigned = ({ status, date }: ReportWork, today: string): boolean =>
  date <= today && status !== 'excused';

export const isUndecidedWork = ({ status }: ReportWork): boolean =>
  status === 'done_pending' || status === 'open';

/** "2 approved, 1 excused, 1 due later". */
export const workInWords = (work: readonly ReportWork[], today: string): string =>
  Object.entries(OUTCOMES)
    .flatMap(([outcome, { label }]) => {
      const count = work.filter((one) => outcomeOf(one, today) === outcome).length;
      return count > 0 ? `${count} ${label.toLowerCase()}` : [];
    })
    .join(', ');

/** What work adds on its own date. Work that is approved ahead of it is paid on the day of approval. */
export const paidOnItsDay = (work: ReportWork, today: string): number =>
  outcomeOf(work, today) === 'done' ? work.points : 0;

/** Each day's earnings less those of its own work: early approvals, and undos dated later. */
export const earnedForOtherDays = ({ days, work, today }: WeeklyReport) =>
  days
    .map(({ date, earned }) => ({
      date,
      points: work.reduce(
        (rest, one) => rest - (one.date === date ? paidOnItsDay(one, today) : 0),
        earned,
      ),
    }))
    .filter(({ points }) => points !== 0);

export const doneOf = ({ done, assigned }: Pick<ReportCounts, 'done' | 'assigned'>) =>
  `${done} of ${assigned}`;

export const percent = (rate: number | null) => (rate === null ? '–' : `${rate}%`);

/** "2 approved, 1 missed". */
export const countsInWords = (counts: ReportCounts): string =>
  [...ASSIGNED, 'excused' as const]
    .filter((outcome) => counts[outcome] > 0)
    .map((outcome) => `${counts[outcome]} ${OUTCOMES[outcome].label.toLowerCase()}`)
    .join(', ') || 'nothing due';

/** "4 – 10 Jan", with the year unless the week ends in that of `near`. */
export function weekDates(weekStart: string, near = ''): string {
  const end = weekEndOf(weekStart);
  const year = end.slice(0, 4);
  return formatDateRange(weekStart, end) + (near.startsWith(year) ? '' : ` ${year}`);
}

const SUM_LABELS: Record<keyof PointSums, string> = {
  earned: 'Earned from tasks',
  adjusted: 'Given or taken by hand',
  spent: 'Spent on rewards',
  saved: 'Put in the piggy bank',
};

const RETURN_LABELS = {
  ...SUM_LABELS,
  spent: 'Refunded for rewards',
  saved: 'Taken from the piggy bank',
};

/** Spending and saving have other names when they add to the balance. */
export const sumLabel = (sum: keyof PointSums, change: number): string =>
  (change > 0 ? RETURN_LABELS : SUM_LABELS)[sum];

export const entryKind = ({ reason, delta }: ReportEntry): string =>
  sumLabel(SUMMED_AS[reason], delta);

/** What a sum does to the balance. */
export const changeBy = (sum: keyof PointSums, points: PointSums): number =>
  sum === 'spent' || sum === 'saved' ? 0 - points[sum] : points[sum];

const ENTRY_WORDS: Partial<Record<ReportEntry['reason'], string>> = {
  refund: 'Refund: ',
  deposit: 'Saved for ',
  withdraw: 'Taken out: ',
};

export const entryTitle = (entry: ReportEntry): string =>
  entry.label === null
    ? (entry.note ?? entryKind(entry))
    : (ENTRY_WORDS[entry.reason] ?? '') + entry.label;

/** The lines between the opening and the closing balance, each as it changes the balance. */
export const statementLines = ({ points, entries }: WeeklyReport) =>
  (['earned', 'adjusted', 'spent', 'saved'] as const)
    .map((sum) => ({
      sum,
      label: sumLabel(sum, changeBy(sum, points)),
      change: changeBy(sum, points),
      entries: entries.filter(({ reason }) => SUMMED_AS[reason] === sum),
    }))
    .filter(({ sum, entries }) => sum === 'earned' || sum === 'spent' || entries.length > 0);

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

const undecidedSoFar = ({ work, today }: WeeklyReport) =>
  work.filter((one) => ['waiting', 'open'].includes(outcomeOf(one, today)));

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
  const reachable: Partial<Record<HeadlineName, number>> = {
    earned: now + pointsIn(undecidedSoFar(report)),
    streak: report.streakAtBest,
  };
  const atBest = reachable[name] ?? now;
  const change = report.previous && { now, before: Math.max(0, of(report.previous)), atBest };
  // A report cannot tell which badges undecided work will bring, so it makes no claim yet.
  const isOpen = name === 'badges' && undecidedSoFar(report).length > 0;
  return { label, now, change: isOpen && change && now < change.before ? null : change };
}
