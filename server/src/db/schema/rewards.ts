import type { Proposal, Redemption } from '@chores/core';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { count, instant, sequence } from './columns';
import { childRef, familyRef } from './family';

export const rewards = pgTable(
  'rewards',
  {
    id: uuid().primaryKey(),
    seq: sequence(),
    familyId: familyRef(),
    name: text().notNull(),
    cost: count(),
    stock: integer(),
    active: boolean().notNull(),
  },
  (table) => [index().on(table.familyId), check('stock_not_negative', sql`${table.stock} >= 0`)],
);

const childRequest = () => ({
  id: uuid().primaryKey(),
  seq: sequence(),
  familyId: uuid().notNull(),
  childId: childRef(),
  at: instant().notNull(),
  decidedBy: uuid(),
  decidedAt: instant(),
});

export const redemptions = pgTable(
  'redemptions',
  {
    ...childRequest(),
    rewardId: uuid(),
    name: text().notNull(),
    cost: count(),
    tookStock: boolean().notNull().default(false),
    status: text().$type<Redemption['status']>().notNull(),
  },
  (table) => [
    index().on(table.familyId, table.seq),
    index()
      .on(table.familyId)
      .where(sql`${table.status} = 'requested'`),
    index().on(table.childId),
  ],
);

export const proposals = pgTable(
  'proposals',
  {
    ...childRequest(),
    text: text().notNull(),
    status: text().$type<Proposal['status']>().notNull(),
  },
  (table) => [
    index().on(table.familyId, table.seq),
    index()
      .on(table.familyId)
      .where(sql`${table.status} = 'new'`),
    index().on(table.childId),
  ],
);

export const piggyBanks = pgTable(
  'piggy_banks',
  { childId: childRef().primaryKey(), goalName: text(), target: integer(), saved: count() },
  (table) => [
    check('saved_within_target', sql`${table.saved} between 0 and coalesce(${table.target}, 0)`),
  ],
);
