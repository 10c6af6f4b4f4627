import { MB } from '../db/disk';
import type { Services } from '../services';

/** Vacuuming writes too, and would wear an idle server's memory card for nothing. */
const AFTER_WRITING = 4 * MB;

/** The embedded database has no autovacuum. A table at a time, so that requests get their turn. */
export function vacuumJob() {
  let doneAt = -Infinity;
  return async function vacuum({ database: { kind, pool } }: Services, signal: AbortSignal) {
    if (kind !== 'embedded') return;
    const written = async () => {
      const { rows } = await pool.query<{ bytes: string }>(
        `select pg_current_wal_insert_lsn() - '0/0' as bytes`,
      );
      return Number(rows[0]?.bytes);
    };
    if ((await written()) - doneAt < AFTER_WRITING) return;
    const { rows: tables } = await pool.query<{ name: string }>(
      `select format('%I.%I', schemaname, tablename) as name from pg_tables`,
    );
    for (const { name } of tables) {
      if (signal.aborted) return;
      await pool.query(`vacuum analyze ${name}`);
    }
    doneAt = await written();
  };
}
