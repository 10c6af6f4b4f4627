import { bigint, customType, date, integer } from 'drizzle-orm/pg-core';

// Columns are named exactly as the API's fields, so the database can read and write their JSON.

export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const day = () => date({ mode: 'string' });

export const count = () => integer().notNull();

export const bigCount = () => bigint({ mode: 'number' }).notNull();

/** The order of insertion. Lists are paged by it. */
export const sequence = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity();
