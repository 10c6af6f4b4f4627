import {
  COUNTED_AS,
  type PointSums,
  type ReportCounts,
  type ReportEntry,
  type ReportWork,
  SUMMED_AS,
  weekEndOf,
  type WeeklyReport,
  type WorkCounts,
} from '@chores/core';
import { STATUS_LOOKS } from '@/components/chores/statusLooks';
import { formatDateRange } from '@/utils/dates';

// The words and looks that the screen, the printed page and the spreadsheet share.

/** `later` is work whose date has not come, and which counts nowhere yet. */
export type Outcome = keyof WorkCounts | 'later';

export const OUTCOMES = {
  ...STATUS_LOOKS,
  later: { label: 'Due later', tone: 'neutral', icon: 'arrow-forward' },
} as const;

/** What `assigned` is made of, from the foot of a bar up. */
export const ASSIGNED = ['done', 'waiting', 'missed', 'open'] as const;

export const outcomeOf = ({ status, date }: ReportWork, today: string): Outcome =>
  date > today ? 'later' : COUNTED_AS[status];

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
