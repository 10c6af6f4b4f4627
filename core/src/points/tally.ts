import type { InstanceStatus } from '../chores/schemas';
import type { PointEntry, PointReason, PointSums, WorkCounts } from './schemas';

/** What happened on one of a child's days. */
export type Tally = WorkCounts & PointSums;

/** What each day carries forward to the next. */
export interface Standing {
  streakDays: number;
  lastFullDay: string | null;
  closing: number;
}

export const emptyTally = (): Tally => ({
  done: 0,
  waiting: 0,
  missed: 0,
  open: 0,
  excused: 0,
  earned: 0,
  adjusted: 0,
  spent: 0,
  saved: 0,
});

export const FIRST_STANDING: Standing = { streakDays: 0, lastFullDay: null, closing: 0 };

export const COUNTED_AS: Record<InstanceStatus, keyof WorkCounts> = {
  approved: 'done',
  done_pending: 'waiting',
  missed: 'missed',
  open: 'open',
  excused: 'excused',
};

export const SUMMED_AS: Record<PointReason, keyof PointSums> = {
  task: 'earned',
  undo: 'earned',
  adjust: 'adjusted',
  redeem: 'spent',
  refund: 'spent',
  deposit: 'saved',
  withdraw: 'saved',
};

export function addEntry(sums: PointSums, entry: Pick<PointEntry, 'reason' | 'delta'>): void {
  const sum = SUMMED_AS[entry.reason];
  sums[sum] += sum === 'spent' || sum === 'saved' ? -entry.delta : entry.delta;
}

/** Also the order of a day's numbers in a report's `history`. */
export const TALLY_FIELDS = Object.keys(emptyTally()) as (keyof Tally)[];

export function addTally(target: Tally, more: Tally): void {
  for (const field of TALLY_FIELDS) target[field] += more[field];
}

export const isEmpty = (tally: Tally): boolean => TALLY_FIELDS.every((field) => tally[field] === 0);

export const netPoints = ({ earned, adjusted, spent, saved }: PointSums): number =>
  earned + adjusted - spent - saved;

/** A miss ends a streak and a day with everything approved extends it. Other days leave it be. */
export function standingAfter(before: Standing, date: string, tally: Tally): Standing {
  const full = tally.done > 0 && tally.missed + tally.waiting + tally.open === 0;
  return {
    streakDays: tally.missed > 0 ? 0 : before.streakDays + Number(full),
    lastFullDay: full ? date : before.lastFullDay,
    closing: before.closing + netPoints(tally),
  };
}
