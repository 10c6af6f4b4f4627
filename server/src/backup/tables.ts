import { getTableName, is } from 'drizzle-orm';
import { getTableConfig, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from '../db/database';
import * as schema from '../db/schema';

/** Takes each table with those that it refers to, and puts it after them. */
function inOrder(references: Map<string, string[]>): string[] {
  const visited = new Set<string>();
  const ordered: string[] = [];
  const visit = (table: string) => {
    if (visited.has(table)) return;
    visited.add(table);
    references.get(table)?.forEach(visit);
    ordered.push(table);
  };
  for (const table of references.keys()) visit(table);
  return ordered;
}

/** The name of every table in the schema, each after the tables that it refers to. */
export function tableNames(): string[] {
  const tables = Object.values<unknown>(schema).filter((value) => is(value, PgTable));
  const referredBy = (table: PgTable) =>
    getTableConfig(table).foreignKeys.map((key) => getTableName(key.reference().foreignTable));
  return inOrder(new Map(tables.map((table) => [getTableName(table), referredBy(table)])));
}

/** The same for the tables that a database has, which an older release may have made. */
export async function storedTableNames({ $client }: Db): Promise<string[]> {
  const { rows } = await $client.query<{ name: string; refers: string[] }>(
    `select relname as name, array(
       select other.relname::text from pg_constraint join pg_class other on other.oid = confrelid
       where conrelid = own.oid) as refers
     from pg_class own
     where relkind = 'r' and relnamespace = to_regnamespace(quote_ident(current_schema()))
       and not exists (select from pg_depend where objid = own.oid and deptype = 'e')
     order by relname`,
  );
  return inOrder(new Map(rows.map(({ name, refers }) => [name, refers])));
}

/** The time stamp of the last migration that a database has been through, or 0. */
export async function lastMigration({ $client }: Db): Promise<number> {
  const log = 'drizzle.__drizzle_migrations';
  const { rowCount } = await $client.query('select where to_regclass($1) is not null', [log]);
  if (!rowCount) return 0;
  const { rows } = await $client.query<{ at: string }>(`select max(created_at) as at from ${log}`);
  return Number(rows[0]?.at);
}
