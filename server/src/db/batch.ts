import { getTableColumns } from 'drizzle-orm';
import { getTableConfig, type PgTable } from 'drizzle-orm/pg-core';
import { digest } from '../secrets';
import type { Db } from './database';

type Operation = 'insert' | 'upsert' | 'delete' | 'deleteByKey';
type Row<Table extends PgTable> = Omit<Table['$inferSelect'], 'seq'>;

const list = (names: string[], prefix = '') => names.map((name) => `${prefix}"${name}"`).join(', ');

const layouts = new Map<PgTable, { name: string; columns: string[]; key: string[] }>();

function layoutOf(table: PgTable) {
  let layout = layouts.get(table);
  if (!layout) {
    const { name, primaryKeys } = getTableConfig(table);
    const columns = Object.values(getTableColumns(table));
    const key = primaryKeys[0]?.columns ?? columns.filter((column) => column.primary);
    layout = {
      name,
      columns: columns.filter((column) => !column.generatedIdentity).map((column) => column.name),
      key: key.map((column) => column.name),
    };
    layouts.set(table, layout);
  }
  return layout;
}

function clause(table: PgTable, operation: Operation, parameter: string): string {
  const { name, columns, key } = layoutOf(table);
  const given = `json_populate_recordset(null::"${name}", ${parameter})`;
  if (operation === 'deleteByKey') {
    return `delete from "${name}" where (${list(key)}) in (select ${list(key)} from ${given})`;
  }
  if (operation === 'delete') {
    // Written as `anyOf` is, so that the statement is planned once.
    return `delete from "${name}" where id = any(array(select unnest(${parameter}::uuid[])))`;
  }
  const insert = `insert into "${name}" (${list(columns)}) select ${list(columns)} from ${given}`;
  if (operation === 'insert') return insert;
  const others = columns.filter((column) => !key.includes(column));
  if (others.length === 0) return `${insert} on conflict do nothing`;
  return `${insert} on conflict (${list(key)})
    do update set (${list(others)}) = row(${list(others, 'excluded.')})`;
}

const statements = new Map<string, { name: string; text: string }>();

/**
 * Collects rows for several tables and writes them in one statement, which is what keeps an
 * approval to a few round trips. The last operation on a row wins. Queries do not see collected
 * rows until `flush`.
 */
export class Batch {
  private readonly tables = new Map<PgTable, Map<string, [Operation, object]>>();

  /** For a record whose id a client chose: a taken id fails instead of replacing a row. */
  insert<Table extends PgTable>(table: Table, row: Row<Table>): void {
    this.add(table, 'insert', row);
  }

  upsert<Table extends PgTable>(table: Table, row: Row<Table>): void {
    this.add(table, 'upsert', row);
  }

  /** `row` needs only the columns of the table's key. */
  delete(table: PgTable, row: object): void {
    this.add(table, layoutOf(table).key.join() === 'id' ? 'delete' : 'deleteByKey', { ...row });
  }

  private add(table: PgTable, operation: Operation, row: Record<string, unknown>): void {
    const rows = this.tables.get(table) ?? new Map<string, [Operation, object]>();
    // A key column that the database generates has no value yet, and never repeats.
    const key = layoutOf(table).key.map((column) => row[column] ?? rows.size);
    this.tables.set(table, rows.set(key.join(), [operation, row]));
  }

  /** Not `async`: whatever it throws must stop a `commit` that would travel with it. */
  flush(db: Db): Promise<unknown> {
    const parts = new Map<string, { table: PgTable; operation: Operation; rows: object[] }>();
    for (const [table, entries] of this.tables) {
      for (const [operation, row] of entries.values()) {
        const label = `${operation} ${layoutOf(table).name}`;
        const part = parts.get(label) ?? { table, operation, rows: [] };
        part.rows.push(row);
        parts.set(label, part);
      }
    }
    this.tables.clear();
    if (parts.size === 0) return Promise.resolve();

    const labels = [...parts.keys()].sort();
    const ordered = labels.flatMap((label) => parts.get(label) ?? []);
    const shape = labels.join();
    const query = statements.get(shape) ?? {
      name: `batch ${digest(shape)}`,
      text: `with ${ordered
        .map(({ table, operation }, at) => `w${at} as (${clause(table, operation, `$${at + 1}`)})`)
        .join(', ')} select`,
    };
    statements.set(shape, query);
    const values = ordered.map(({ operation, rows }) =>
      operation === 'delete' ? rows.map((row) => (row as { id: string }).id) : JSON.stringify(rows),
    );
    return db.$client.query({ ...query, values });
  }
}
