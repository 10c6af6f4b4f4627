import type { Alert, AlertType, Push } from '@chores/core';
import { sql } from 'drizzle-orm';
import { boolean, index, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bigCount, count, instant, sequence } from './columns';
import { familyRef, optionalChildRef } from './family';

export const alerts = pgTable(
  'alerts',
  {
    id: uuid().primaryKey(),
    /** Counted by the family, so that a change knows it before it is stored. */
    seq: bigCount(),
    familyId: familyRef(),
    type: text().$type<AlertType>().notNull(),
    childId: optionalChildRef(),
    refId: text().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    what: json().$type<Alert['what']>(),
    at: instant().notNull(),
    undecided: boolean().notNull(),
    readBy: uuid().array().notNull(),
  },
  (table) => [
    index().on(table.familyId, table.undecided, table.seq),
    index()
      .on(table.childId)
      .where(sql`${table.childId} is not null`),
  ],
);

/** Pushes still to send, stored with the change that caused them. */
export const pushes = pgTable(
  'pushes',
  {
    id: uuid().primaryKey(),
    seq: sequence(),
    familyId: familyRef(),
    childId: optionalChildRef(),
    /** Withdrawing the alert withdraws its unsent pushes. */
    alertId: uuid().references(() => alerts.id, { onDelete: 'cascade' }),
    audience: text().$type<'caregivers' | 'child'>().notNull(),
    /** Nobody is notified of their own action. */
    actorId: uuid(),
    push: json().$type<Push>().notNull(),
    alarm: boolean().notNull(),
    sendAt: instant().notNull(),
    expiresAt: instant().notNull(),
    tries: count(),
  },
  // Expired ones wait for a steady clock to be deleted, and must not slow the search for due ones.
  (table) => [index().on(table.expiresAt), index().on(table.alertId)],
);
export type PushRow = typeof pushes.$inferSelect;
