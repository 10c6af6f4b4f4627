import { Mutex } from 'async-mutex';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { type AppName, type DeviceStorage, KEY_END, type Rows, type Vault } from './rows';

async function open(app: AppName): Promise<SQLiteDatabase> {
  const db = await openDatabaseAsync(`chores-${app}.db`);
  // The iPhone's Keychain outlives the app, so a new install would open as whoever had the last.
  const tables = await db.getAllAsync("SELECT name FROM sqlite_master WHERE name = 'entries'");
  if (tables.length === 0) await openVault(app).write(null);
  await db.execAsync(`
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA secure_delete = ON;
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

export function openVault(app: AppName): Vault {
  const key = `chores-${app}-session`;
  // Readable while the phone is locked, which is when an SOS wakes the app.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    read: () => SecureStore.getItemAsync(key, options),
    write: (text) =>
      text === null
        ? SecureStore.deleteItemAsync(key, options)
        : SecureStore.setItemAsync(key, text, options),
  };
}
