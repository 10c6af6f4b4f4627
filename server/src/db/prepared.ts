import { fillPlaceholders, type SQL, sql } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Database, Db } from './database';
import { gathered } from './gathered';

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

/**
 * For `column = ${anyOf('ids')}`. The subquery hides the list's length from the planner, which
 * would otherwise plan the statement anew for every short list.
 */
export const anyOf = (name: string, type: 'uuid' | 'text' = 'uuid'): SQL =>
  sql`any(array(select unnest(${sql.placeholder(name)}::${sql.raw(type)}[])))`;

/**
 * Looks up one row by its key. Lookups that arrive together share a statement, which takes `keys`
 * and answers `key` and `row`. Nothing is cached, so each sees what was committed before it began.
 */
export function lookup<Row>(name: string, query: SQL) {
  const run = statement<{ key: string; row: Row }>(name, query);
  const finders = new WeakMap<Database, (key: string) => Promise<Row | undefined>>();
  const finderFor = (database: Database) =>
    gathered(database, async (keys: readonly string[]) => {
      const rows = new Map((await run(database.db, { keys })).map(({ key, row }) => [key, row]));
      return keys.map((key) => rows.get(key));
    });
  return (database: Database, key: string) => {
    const find = finders.get(database) ?? finderFor(database);
    finders.set(database, find);
    return find(key);
  };
}
