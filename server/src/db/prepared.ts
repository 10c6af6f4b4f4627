import { fillPlaceholders, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Db } from './database';

type Values = Record<string, unknown>;

/** A Drizzle query with placeholders that is built and planned once per connection. */
export function prepared<Result>(
  name: string,
  build: (db: Db) => { prepare(name: string): { execute(values: Values): Promise<Result> } },
): (db: Db, values: Values) => Promise<Result> {
  const built = new WeakMap<Db, { execute(values: Values): Promise<Result> }>();
  return (db, values) => {
    const query = built.get(db) ?? build(db).prepare(name);
    built.set(db, query);
    return query.execute(values);
  };
}

/** The same for SQL that Drizzle's builder cannot express. */
export function statement<Row extends object>(name: string, query: SQL) {
  const { sql: text, params } = new PgDialect().sqlToQuery(query);
  const run = async (db: Db, values: Values): Promise<Row[]> =>
    (await db.$client.query<Row>({ name, text, values: fillPlaceholders(params, values) })).rows;
  return Object.assign(run, { text });
}
