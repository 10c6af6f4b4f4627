import type { BadgeType, PointReason } from '@chores/core';
import { sql } from 'drizzle-orm';
import { check, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { count, day, instant, sequence } from './columns';
import { childRef } from './family';

/** The ledger. Rows are only ever added. */
export const pointEntries = pgTable(
  'point_entries',
  {
    id: uuid().primaryKey(),
    seq: sequence(),
    childId: childRef(),
    delta: count(),
    balance: count(),
    reason: text().$type<PointReason>().notNull(),
    refId: uuid().notNull(),
    label: text(),
    note: text(),
    authorId: uuid(),
    date: day().notNull(),
    at: instant().notNull(),
  },
  (table) => [
    index().on(table.childId, table.seq),
    index()
      .on(table.childId, table.date)
      .where(sql`${table.reason} not in ('task', 'undo')`),
    check('running_balance_not_negative', sql`${table.balance} >= 0`),
  ],
);

/** A child's tally and standing for each day on which anything was due or any points moved. */
export const childDays = pgTable(
  'child_days',
  {
    childId: childRef(),
    date: day().notNull(),
    done: count(),
    waiting: count(),
    missed: count(),
    open: count(),
    excused: count(),
    earned: count(),
    adjusted: count(),
    spent: count(),
    saved: count(),
    removed: count().default(0),
    streakDays: count(),
    lastFullDay: day(),
    closing: count(),
  },
  (table) => [primaryKey({ columns: [table.childId, table.date] })],
);

export const badges = pgTable(
  'badges',
  { childId: childRef(), type: text().$type<BadgeType>().notNull(), earnedAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.childId, table.type] })],
);
