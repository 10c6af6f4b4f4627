import { LIMITS, type Page } from '@chores/core';
import { type Column, getTableColumns, lt, type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

interface Shaped<Shape> {
  shape: Shape;
}

/** The columns that make up one of core's records, leaving out those for the server alone. */
export function columnsOf<Table extends PgTable, Shape extends object>(
  table: Table,
  record: Shaped<Shape>,
) {
  const columns = Object.entries(getTableColumns(table)).filter(([name]) => name in record.shape);
  return Object.fromEntries(columns) as Pick<
    Table['_']['columns'],
    keyof Shape & keyof Table['_']['columns']
  >;
}

/** Stands for a record that has every column of its table. */
export const wholeRow = (table: PgTable) => ({ shape: getTableColumns(table) });

/** A column as the API writes it in JSON. */
export const inJson = (column: Column): SQL =>
  column.getSQLType().startsWith('timestamp')
    ? sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : sql`${column}`;

/**
 * Selects a record's fields from its table. `rest` follows the table's name, and `computed` gives
 * the fields that are not columns.
 */
export function selectRecords(
  table: PgTable,
  record: Shaped<object>,
  rest: SQL,
  computed: Record<string, SQL> = {},
): SQL {
  const columns: Record<string, Column> = getTableColumns(table);
  const fields = Object.keys(record.shape).map((name) => {
    const value = computed[name] ?? (columns[name] && inJson(columns[name]));
    if (!value) throw new Error(`The field ${name} has no column.`);
    return sql`${value} as ${sql.identifier(name)}`;
  });
  return sql`(select ${sql.join(fields, sql`, `)} from ${table} ${rest})`;
}

/** The rows of one or more selects as one JSON array, built by the database. */
export const jsonArray = (...selects: SQL[]): SQL =>
  sql`array_to_json(array(select r from (${sql.join(selects, sql` union all `)}) r))`;

export const jsonObject = (select: SQL): SQL => sql`(select row_to_json(r) from ${select} r)`;

/** One more than a page is fetched, to learn whether there is another. */
export const PAGE_FETCH = LIMITS.pageSize + 1;

export const beforeCursor = (seq: Column, cursor: string | undefined): SQL | undefined =>
  cursor === undefined ? undefined : lt(seq, Number(cursor));

export function toPage<Row extends { seq: number }>(rows: Row[]): Page<Row> {
  const items = rows.slice(0, LIMITS.pageSize);
  return { items, next: rows.length > items.length ? String(items.at(-1)?.seq) : null };
}
