import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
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

/** What lets a care app post one child's position. */
export const careLinks = pgTable('care_links', {
  childId: childRef().primaryKey(),
  secretHash: text().notNull().unique(),
  /** The caregiver who saw the secret. Null where that was not recorded. */
  createdBy: uuid(),
  createdAt: instant().notNull(),
  firstPointAt: instant(),
  /** Raised by whatever changes the child's zones, so that a point judged before is judged again. */
  revision: count(),
});

export const locationPoints = pgTable(
  'location_points',
  {
    childId: childRef(),
    at: instant().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    accuracyM: doublePrecision(),
  },
  (table) => [primaryKey({ columns: [table.childId, table.at] })],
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
