import {
  emptyTally,
  FIRST_STANDING,
  type Standing,
  standingAfter,
  type Tally,
  TALLY_FIELDS,
} from '../points/tally';
import type { WorkCounts } from '../points/schemas';
import { plusDays } from '../time/dates';
import type { ReportCounts, ReportSource } from './schemas';

export const weekEndOf = (weekStart: string): string => plusDays(weekStart, 6);

export function tallyOn({ history }: Pick<ReportSource, 'history'>, date: string): Tally {
  const tally = emptyTally();
  const numbers = history[date];
  if (numbers) TALLY_FIELDS.forEach((field, index) => (tally[field] = numbers[index] ?? 0));
  return tally;
}

export const packTally = (tally: Tally): number[] => TALLY_FIELDS.map((field) => tally[field]);

/** A day as it will be if all its waiting and open work is approved. */
export const atBest = (day: Tally): Tally => ({
  ...day,
  done: day.done + day.waiting + day.open,
  waiting: 0,
  open: 0,
});

/** The streak and the balance once every day that `counts` has passed. */
export const standingOver = (
  source: ReportSource,
  counts: (date: string) => boolean,
  seenAs = (day: Tally) => day,
): Standing =>
  Object.keys(source.history)
    .filter(counts)
    .sort()
    .reduce((standing, date) => standingAfter(standing, date, seenAs(tallyOn(source, date))), {
      ...FIRST_STANDING,
      ...source.before,
    });

export const countsOf = ({ done, waiting, missed, open, excused }: WorkCounts): ReportCounts => ({
  assigned: done + waiting + missed + open,
  done,
  waiting,
  missed,
  open,
  excused,
});

/** A whole percentage that reads 100 only when all was done, and 0 only when nothing was. */
export function rateOf({ done, assigned }: Pick<ReportCounts, 'done' | 'assigned'>): number | null {
  if (assigned === 0) return null;
  const rate = Math.round((100 * done) / assigned);
  return done > 0 && done < assigned ? Math.min(99, Math.max(1, rate)) : rate;
}
