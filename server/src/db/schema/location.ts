import { boolean, doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { count, sequence } from './columns';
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
