import { sql } from 'drizzle-orm';
import { doublePrecision, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant, sequence } from './columns';
import { childRef } from './family';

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
