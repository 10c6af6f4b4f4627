import type {
  Attempt,
  Category,
  EarlierTask,
  ExcuseCause,
  InstanceStatus,
  Task,
} from '@chores/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  json,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { count, day, instant, sequence } from './columns';
import { childRef, familyRef } from './family';

export const tasks = pgTable(
  'tasks',
  {
    id: uuid().primaryKey(),
    seq: sequence(),
    familyId: familyRef(),
    title: text().notNull(),
    category: text().$type<Category>().notNull(),
    points: count(),
    type: text().$type<Task['type']>().notNull(),
    childIds: uuid().array().notNull(),
    dueDate: day(),
    weekdays: smallint().array().notNull(),
    dueTime: text(),
    reminderTime: text(),
    needsApproval: boolean().notNull(),
    takeTurns: boolean().notNull(),
    nextChildId: uuid(),
    passedOver: json().$type<Task['passedOver']>().notNull().default([]),
    doneBy: uuid().array().notNull().default([]),
    active: boolean().notNull(),
    archived: boolean().notNull(),
    createdBy: uuid().notNull(),
    createdAt: instant().notNull(),
    editedBy: uuid(),
    editedAt: instant(),
    /** What it was before each edit of the last week, for changes that arrive late. */
    earlier: json().$type<EarlierTask[]>().notNull().default([]),
  },
  (table) => [
    index().on(table.familyId, table.seq),
    index()
      .on(table.familyId, table.dueDate)
      .where(sql`not ${table.archived}`),
  ],
);

export const instances = pgTable(
  'instances',
  {
    id: uuid().primaryKey(),
    familyId: uuid().notNull(),
    taskId: uuid().notNull(),
    childId: childRef(),
    date: day().notNull(),
    status: text().$type<InstanceStatus>().notNull(),
    title: text().notNull(),
    category: text().$type<Category>().notNull(),
    points: count(),
    dueTime: text(),
    reminderTime: text(),
    needsApproval: boolean().notNull(),
    oneTime: boolean().notNull(),
    openUntil: day().notNull(),
    doneAt: instant(),
    approvedBy: uuid(),
    rejectReason: text(),
    excusedFor: text().$type<ExcuseCause>(),
    excusedBy: uuid(),
    excusedAt: instant(),
    decisionId: uuid(),
    attempts: json().$type<Attempt[]>().notNull(),
    /** One range of this finds all current work, however old the family is. */
    currentUntil: day().notNull(),
    /** Null once the reminder is sent, or needed no longer. */
    remindAt: instant(),
  },
  (table) => [
    index().on(table.familyId, table.currentUntil),
    index().on(table.childId, table.date),
    index()
      .on(table.taskId)
      .where(sql`${table.oneTime}`),
    index()
      .on(table.remindAt)
      .where(sql`${table.remindAt} is not null`),
  ],
);

export const daysOff = pgTable(
  'days_off',
  { childId: childRef(), date: day().notNull() },
  (table) => [primaryKey({ columns: [table.childId, table.date] })],
);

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
