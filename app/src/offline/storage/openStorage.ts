import { Mutex } from 'async-mutex';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { type AppName, type DeviceStorage, KEY_END, type Rows } from './types';

async function open(app: AppName): Promise<SQLiteDatabase> {
  const db = await openDatabaseAsync(`chores-${app}.db`);
  await db.execAsync(`
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
  `);
  return db;
}

async function select(db: SQLiteDatabase, prefix: string): Promise<Rows> {
  const rows = await db.getAllAsync<{ key: string; value: string }>(
    'SELECT key, value FROM entries WHERE key >= ? AND key < ?',
    [prefix, prefix + KEY_END],
  );
  return new Map(rows.map(({ key, value }) => [key, value]));
}

export function openStorage(app: AppName): DeviceStorage {
  // expo-sqlite's transactions take in every other query on the connection, so ours take turns.
  const turns = new Mutex();
  let opened: SQLiteDatabase | undefined;
  const withDatabase = <Result>(job: (db: SQLiteDatabase) => Promise<Result>) =>
    turns.runExclusive(async () => job((opened ??= await open(app))));

  return {
    read: (prefix) => withDatabase((db) => select(db, prefix)),
    update: (prefix, decide) =>
      withDatabase((db) =>
        db.withTransactionAsync(async () => {
          for (const [key, value] of Object.entries(decide(await select(db, prefix)))) {
            await (value === null
              ? db.runAsync('DELETE FROM entries WHERE key = ?', [key])
              : db.runAsync('INSERT OR REPLACE INTO entries VALUES (?, ?)', [key, value]));
          }
        }),
      ),
  };
}
