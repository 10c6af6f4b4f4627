import { sql } from 'drizzle-orm';
import { boolean, doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { count, instant, sequence } from './columns';
import { childRef } from './family';

export const zones = pgTable(
  'zones',
  {
    id: uuid().primaryKey(),
    seq: sequence(),
    childId: childRef(),
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    radiusM: count(),
    notifyEnter: boolean().notNull(),
    notifyExit: boolean().notNull(),
    inside: boolean(),
  },
  (table) => [index().on(table.childId)],
);

export const sosEvents = pgTable(
  'sos_events',
  {
    id: uuid().primaryKey(),
    seq: sequence(),
    familyId: uuid().notNull(),
    childId: childRef(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    positionAt: instant(),
    at: instant().notNull(),
    ackBy: uuid(),
    ackAt: instant(),
  },
  (table) => [
    index().on(table.familyId, table.seq),
    index()
      .on(table.familyId)
      .where(sql`${table.ackAt} is null`),
    index().on(table.childId),
  ],
);
