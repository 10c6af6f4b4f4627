import type {
  Activity,
  Caregiver,
  Changes,
  NotificationSettings,
  ReceiptStatus,
  SubStatus,
} from '@chores/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  json,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { bigCount, count, day, instant, sequence } from './columns';

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  createdAt: instant().notNull(),
});

/**
 * A family's versions start at random within this, and jump as far again on a restore, so a device
 * never mistakes the version of another family or another history for its own.
 */
export const VERSION_SPREAD = 2 ** 40;

export const families = pgTable(
  'families',
  {
    id: uuid().primaryKey(),
    name: text().notNull(),
    ownerId: uuid().notNull(),
    timeZone: text().notNull(),
    firstDay: day().notNull(),
    createdAt: instant().notNull(),
    trialEndsAt: instant().notNull(),
    subStatus: text().$type<SubStatus>().notNull(),
    version: bigCount(),
    lastAlertSeq: bigCount().default(0),
    today: day().notNull(),
    zoneChangedOn: day(),
    cutShortUntil: day(),
    trialWarned: boolean().notNull(),
    reportAnnouncedOn: day(),
    /** Between these two the family is up to date, and a read takes no lock. */
    validFrom: instant().notNull().default('1970-01-01T00:00:00.000Z'),
    nextWorkAt: instant().notNull(),
  },
  (table) => [index().on(table.nextWorkAt), index().on(table.validFrom)],
);
export type FamilyRow = typeof families.$inferSelect;

/** Deleting a family or a child deletes every row that belongs to it. */
export const familyRef = () =>
  uuid()
    .notNull()
    .references(() => families.id, { onDelete: 'cascade' });
export const optionalChildRef = () => uuid().references(() => children.id, { onDelete: 'cascade' });
export const childRef = () => optionalChildRef().notNull();

export const caregivers = pgTable(
  'caregivers',
  {
    id: uuid().primaryKey(),
    seq: sequence(),
    familyId: familyRef(),
    /** Null once they have left. The row stays, so that history keeps their name. */
    accountId: uuid()
      .unique()
      .references(() => accounts.id, { onDelete: 'set null' }),
    displayName: text().notNull(),
    role: text().$type<Caregiver['role']>().notNull(),
    joinedAt: instant().notNull(),
    notifications: jsonb().$type<NotificationSettings>().notNull(),
    receiptStatus: text().$type<ReceiptStatus>(),
  },
  (table) => [index().on(table.familyId)],
);
export type CaregiverRow = Omit<typeof caregivers.$inferSelect, 'seq'>;

export const children = pgTable(
  'children',
  {
    id: uuid().primaryKey(),
    seq: sequence(),
    familyId: familyRef(),
    name: text().notNull(),
    birthYear: count(),
    color: text().notNull(),
    /** The session of the child's device. */
    pairedDeviceId: uuid(),
    points: count(),
    streakDays: count(),
    lastFullDay: day(),
    approvedCount: count(),
    locationClearedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.familyId), check('balance_not_negative', sql`${table.points} >= 0`)],
);

/** One signed-in device, of an account or of a child. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    tokenHash: text().notNull().unique(),
    accountId: uuid().references(() => accounts.id, { onDelete: 'cascade' }),
    childId: optionalChildRef().unique(),
    deviceName: text(),
    pushToken: text(),
    createdAt: instant().notNull(),
    lastSeenAt: instant().notNull(),
  },
  (table) => [index().on(table.accountId)],
);

/** A code is deleted when it is used. One without a child invites a caregiver. */
export const pairingCodes = pgTable(
  'pairing_codes',
  {
    id: uuid().primaryKey(),
    code: text().notNull().unique(),
    familyId: familyRef(),
    childId: optionalChildRef(),
    createdBy: uuid().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.familyId)],
);

export const activities = pgTable(
  'activities',
  {
    familyId: familyRef(),
    seq: sequence(),
    id: uuid().notNull(),
    at: instant().notNull(),
    /** Null where it arrived as it was made. */
    arrivedAt: instant(),
    actorId: uuid(),
    childIds: uuid().array().notNull(),
    kind: text().$type<Activity['kind']>().notNull(),
    summary: text().notNull(),
    what: json().$type<Activity['what']>(),
  },
  (table) => [
    primaryKey({ columns: [table.familyId, table.seq] }),
    index().on(table.actorId, table.seq),
    index('activities_of_one_child_index')
      .on(sql`(${table.childIds}[1])`, table.seq)
      .where(sql`cardinality(${table.childIds}) = 1`),
    index('activities_of_several_children_index')
      .on(table.familyId, table.seq)
      .where(sql`cardinality(${table.childIds}) > 1`),
  ],
);

/** A family's latest changes, for devices that have missed a few. The slots are reused in turn. */
export const differences = pgTable(
  'differences',
  {
    familyId: familyRef(),
    slot: smallint().notNull(),
    version: bigCount(),
    changes: json().$type<Changes>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.familyId, table.slot] })],
);

/** The first answer to each idempotency key, under the `changeId` of its sender and key. */
export const answers = pgTable(
  'answers',
  {
    id: uuid().primaryKey(),
    familyId: familyRef(),
    requestHash: text().notNull(),
    status: smallint().notNull(),
    body: text().notNull(),
  },
  (table) => [index().on(table.familyId)],
);

/** Recent guesses at passwords and codes, counted here so that all server processes agree. */
export const guesses = pgTable('guesses', {
  key: text().primaryKey(),
  count: count(),
  resetAt: instant().notNull(),
});

/** Codes that let somebody who forgot their password set a new one. */
export const resetCodes = pgTable(
  'reset_codes',
  {
    codeHash: text().primaryKey(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.accountId)],
);
