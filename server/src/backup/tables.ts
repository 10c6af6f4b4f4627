import { getTableName, is } from 'drizzle-orm';
import { getTableConfig, PgTable } from 'drizzle-orm/pg-core';
import * as schema from '../db/schema';

/** The name of every table in the schema, each after the tables that it refers to. */
export function tableNames(): string[] {
  const visited = new Set<PgTable>();
  const ordered: string[] = [];
  const visit = (table: PgTable) => {
    if (visited.has(table)) return;
    visited.add(table);
    for (const key of getTableConfig(table).foreignKeys) visit(key.reference().foreignTable);
    ordered.push(getTableName(table));
  };
  for (const value of Object.values<unknown>(schema)) if (is(value, PgTable)) visit(value);
  return ordered;
}
