import { type Category, category } from '../chores/schemas';
import { alphabetically } from '../common/text';
import { COUNTED_AS, emptyTally } from '../points/tally';
import { countsOf, rateOf } from './history';
import type { ReportCounts, ReportWork } from './schemas';

export type Share = ReportCounts & { rate: number | null };

/** One line of the chart on the fridge. */
export interface TaskWeek extends Share {
  taskId: string;
  /** As the task was called on its last day in this week. */
  title: string;
  category: Category;
  /** Monday to Sunday, null where it was not due. */
  cells: (ReportWork | null)[];
}

export type CategoryWeek = Share & { category: Category };

function shareOf(work: readonly ReportWork[], today: string): Share {
  const tally = emptyTally();
  for (const { status, date } of work) if (date <= today) tally[COUNTED_AS[status]] += 1;
  const counts = countsOf(tally);
  return { ...counts, rate: rateOf(counts) };
}

function groupBy<Work, Key>(work: readonly Work[], keyOf: (one: Work) => Key) {
  const groups = new Map<Key, Work[]>();
  for (const one of work) groups.set(keyOf(one), [...(groups.get(keyOf(one)) ?? []), one]);
  return groups;
}

/** The most frequent tasks come first, so that one-time tasks gather at the bottom. */
export function byTask(work: readonly ReportWork[], dates: string[], today: string): TaskWeek[] {
  return [...groupBy(work, ({ taskId }) => taskId)]
    .map(([taskId, own]) => {
      const { title, category } = own.reduce((a, b) => (b.date > a.date ? b : a));
      const cells = dates.map((date) => own.find((one) => one.date === date) ?? null);
      return { days: own.length, row: { taskId, title, category, cells, ...shareOf(own, today) } };
    })
    .sort((a, b) => b.days - a.days || alphabetically(a.row.title, b.row.title))
    .map(({ row }) => row);
}

export function byCategory(work: readonly ReportWork[], today: string): CategoryWeek[] {
  const groups = groupBy(work, (one) => one.category);
  return category.options
    .map((one) => ({ category: one, ...shareOf(groups.get(one) ?? [], today) }))
    .filter(({ assigned }) => assigned > 0);
}

/** The work that counts as done, by who approved it. Null holds what needed no approval. */
export const byApprover = <Work extends ReportWork>(work: readonly Work[], today: string) =>
  groupBy(
    work.filter(({ status, date }) => status === 'approved' && date <= today),
    ({ approvedBy }) => approvedBy,
  );
