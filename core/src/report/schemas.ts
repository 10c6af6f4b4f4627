import { z } from 'zod';
import { taskInstance } from '../chores/schemas';
import { day, id } from '../common/fields';
import { badge, pointEntry } from '../points/schemas';
import { TALLY_FIELDS } from '../points/tally';

/** The weeks of a trend, the report's own being the last. */
export const TREND_WEEKS = 8;

/** The week of the first or last date that can be asked for reaches beyond it. */
const anyDay = z.iso.date();

export const reportQuery = z.object({
  week: day.optional().describe('Any date in the week. By default, today.'),
});

export const reportWork = taskInstance.pick({
  taskId: true,
  date: true,
  status: true,
  title: true,
  category: true,
  points: true,
  approvedBy: true,
});
export type ReportWork = z.infer<typeof reportWork>;

export const reportEntry = pointEntry.pick({
  date: true,
  reason: true,
  delta: true,
  label: true,
  note: true,
  authorId: true,
});
export type ReportEntry = z.infer<typeof reportEntry>;

/** All that a report is worked out from, so that an app can work it out again after a change. */
export const reportSource = z.object({
  childId: id,
  weekStart: anyDay,
  today: day,
  before: z
    .object({ streakDays: z.int(), closing: z.int() })
    .nullable()
    .describe('Where the child stood before `history`. Null if nothing came before.'),
  history: z
    .record(z.string(), z.array(z.number()))
    .describe(`${TREND_WEEKS} weeks of days by date, each as ${TALLY_FIELDS.join(', ')}.`),
  work: z.array(reportWork).describe('The week’s tasks, and older ones that can still change.'),
  entries: z.array(reportEntry).describe('The week’s points that did not come from tasks.'),
  daysOff: z.array(day),
  badges: z.array(badge),
});
export type ReportSource = z.infer<typeof reportSource>;

const counts = z.object({
  assigned: z.int().describe('Done, waiting, missed and open, over dates up to today.'),
  done: z.int(),
  waiting: z.int(),
  missed: z.int(),
  open: z.int(),
  excused: z.int(),
});
export type ReportCounts = z.infer<typeof counts>;

const reportDay = z.object({ date: anyDay, ...counts.shape, earned: z.int() });
export type ReportDay = z.infer<typeof reportDay>;

const figures = z.object({
  weekStart: anyDay,
  ...counts.shape,
  rate: z
    .int()
    .nullable()
    .describe('Done as a percentage of assigned, or null with none assigned.'),
  final: z.boolean().describe('The week is over, and none of its work is waiting or open.'),
  streakDays: z.int().describe('At the end of the week, or today.'),
  newBadges: z.array(badge),
  points: z.object({
    opening: z.int(),
    earned: z.int(),
    adjusted: z.int(),
    spent: z.int(),
    saved: z.int(),
    closing: z.int(),
  }),
  days: z.array(reportDay),
});
export type WeekFigures = z.infer<typeof figures>;

export const reportAnswer = figures.extend({ source: reportSource });
