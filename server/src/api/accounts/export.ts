import { type ExportPart, invalid } from '@chores/core';
import { and, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { isBadValue } from '../../db/errors';
import { EXPORTED, type ExportedTable } from './exportTables';

/** Small enough that years of history never hold the database, or a phone's memory, for long. */
export const ROWS_PER_PART = 2000;

/** A cursor is a table's name and the key of its last exported row. */
const SEPARATOR = ',';

const badCursor = () => invalid({ cursor: 'The cursor must be the `next` of an earlier part.' });

async function rowsAfter(
  db: Db,
  { table, columns, order, ofFamily }: ExportedTable,
  familyId: string,
  key: string[],
  limit: number,
): Promise<Record<string, unknown>[]> {
  const after = key.length > 0 ? sql`${order} > ${key}` : undefined;
  try {
    return await db
      .select(columns)
      .from(table)
      .where(and(ofFamily(familyId), after))
      .orderBy(...order)
      .limit(limit);
  } catch (error) {
    throw isBadValue(error) ? badCursor() : error;
  }
}

export async function exportFamily(db: Db, familyId: string, cursor?: string): Promise<ExportPart> {
  const [name, ...key] = cursor?.split(SEPARATOR) ?? [];
  const start = name === undefined ? 0 : EXPORTED.findIndex((one) => one.name === name);
  if (name !== undefined && EXPORTED[start]?.order.length !== key.length) throw badCursor();

  const tables: ExportPart['tables'] = {};
  let room = ROWS_PER_PART;
  for (const one of EXPORTED.slice(start)) {
    const rows = await rowsAfter(db, one, familyId, one.name === name ? key : [], room);
    tables[one.name] = rows;
    room -= rows.length;
    if (room === 0) {
      const last = one.order.map((column) => rows.at(-1)?.[column.name]);
      return { tables, next: [one.name, ...last].join(SEPARATOR) };
    }
  }
  return { tables, next: null };
}
