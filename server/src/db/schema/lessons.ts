import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { count } from './columns';
import { childRef } from './family';

export const lessons = pgTable(
  'lessons',
  {
    id: uuid().primaryKey(),
    childId: childRef(),
    weekday: count(),
    subject: text().notNull(),
    start: text().notNull(),
    end: text().notNull(),
  },
  (table) => [index().on(table.childId)],
);
