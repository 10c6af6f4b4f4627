import type { WeeklyReport } from '@chores/core';
import { unparse } from 'papaparse';
import { CATEGORY_LOOKS } from '@/constants/looks';
import {
  earnedForOtherDays,
  entryKind,
  entryTitle,
  outcomeOf,
  OUTCOMES,
  paidOnItsDay,
} from './report';

const FIELDS = [
  'Date',
  'Child',
  'Type',
  'Name',
  'Category',
  'Status',
  'By',
  'Worth',
  'Points',
  'Balance',
];

/** Without it, Excel reads UTF-8 as the system's old code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** The library's own pattern lets a formula through when the cell has a second line. */
const FORMULA = /^[=+\-@\t\r＝＋－＠]/;

/** One row for each task and each other movement of points, with a running balance. */
export function reportCsv(report: WeeklyReport, nameOf: (memberId: string) => string): string {
  const { weekStart, weekEnd, today, points } = report;
  const tasks = report.work.map((work) => ({
    Date: work.date,
    Type: 'Task',
    Name: work.title,
    Category: CATEGORY_LOOKS[work.category].label,
    Status: OUTCOMES[outcomeOf(work, today)].label,
    By: work.approvedBy && nameOf(work.approvedBy),
    Worth: work.points,
    Points: paidOnItsDay(work, today),
  }));
  const shifted = earnedForOtherDays(report).map(({ date, points }) => ({
    Date: date,
    Type: 'Task points of another day',
    Name: points > 0 ? 'Paid for another day’s work' : 'Paid early, or taken back later',
    Points: points,
  }));
  const entries = report.entries.map((entry) => ({
    Date: entry.date,
    Type: entryKind(entry),
    Name: entryTitle(entry),
    By: entry.authorId && nameOf(entry.authorId),
    Points: entry.delta,
  }));

  let balance = points.opening;
  const rows = [
    { Date: weekStart, Type: 'Opening balance', Balance: points.opening },
    ...[...tasks, ...shifted, ...entries]
      .sort((a, b) => a.Date.localeCompare(b.Date))
      .map((row) => ({ ...row, Balance: (balance += row.Points) })),
    { Date: weekEnd, Type: 'Closing balance', Balance: points.closing },
  ].map((row) => ({ ...row, Child: nameOf(report.childId) }));
  return BYTE_ORDER_MARK + unparse(rows, { columns: FIELDS, escapeFormulae: FORMULA });
}
