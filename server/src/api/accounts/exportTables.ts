import { eq, getTableColumns, is, type SQL, sql } from 'drizzle-orm';
import { getTableConfig, type PgColumn, PgTable } from 'drizzle-orm/pg-core';
import * as schema from '../../db/schema';

const { children, families } = schema;

/** The tables that an export leaves out, each with the reason. */
export const LEFT_OUT: Record<string, string> = {
  accounts: 'An account belongs to its holder, not to the family.',
  answers: 'Repeats of records that are exported.',
  differences: 'Repeats of records that are exported.',
  guesses: 'About addresses, not families.',
  pairing_codes: 'They let their holder in.',
  pushes: 'Repeats of alerts, waiting to be sent.',
  reset_codes: 'They let their holder in.',
  sessions: 'They let their holder in.',
};

const SECRET = /hash|secret|token|password/i;
/** Each caregiver's own affair. */
const PRIVATE = ['accountId', 'notifications', 'readBy'];

export interface ExportedTable {
  name: string;
  table: PgTable;
  columns: Record<string, PgColumn>;
  /** Unique, so that a part can begin where the last one ended. */
  order: PgColumn[];
  ofFamily(familyId: string): SQL;
}

function scopeOf(table: PgTable): ExportedTable['ofFamily'] | undefined {
  const { familyId: family, childId } = getTableColumns(table);
  const column = table === families ? families.id : family;
  if (column) return (familyId) => eq(column, familyId);
  if (!childId) return undefined;
  return (familyId) =>
    sql`${childId} = any(array(select id from ${children} where "familyId" = ${familyId}))`;
}

function exported(table: PgTable): ExportedTable[] {
  const { name, columns: every, primaryKeys } = getTableConfig(table);
  const ofFamily = scopeOf(table);
  if (!ofFamily || name in LEFT_OUT) return [];
  const shown = every.filter((one) => !SECRET.test(one.name) && !PRIVATE.includes(one.name));
  const columns = Object.fromEntries(shown.map((one) => [one.name, one]));
  const key = primaryKeys[0]?.columns ?? every.filter((one) => one.primary);
  return [{ name, table, columns, order: columns.seq ? [columns.seq] : key, ofFamily }];
}

/** Every table about a family or a child, so a new one is exported without being listed. */
export const EXPORTED: ExportedTable[] = Object.values<unknown>(schema)
  .filter((value) => is(value, PgTable))
  .flatMap(exported)
  .sort((a, b) => a.name.localeCompare(b.name, 'en'));
