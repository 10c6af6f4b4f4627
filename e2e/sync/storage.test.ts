import 'fake-indexeddb/auto';
import { IDBFactory } from 'fake-indexeddb';
import initSqlJs from 'sql.js';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { openStorage as onPhones, openVault } from '../../app/src/offline/storage/openStorage';
import {
  openStorage as onTheWeb,
  openVault as webVault,
} from '../../app/src/offline/storage/openStorage.web';

const { Database } = await initSqlJs();
const files = new Map();

const keychain = new Map();
vi.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 0,
  getItemAsync: async (key) => keychain.get(key) ?? null,
  setItemAsync: async (key, text) => keychain.set(key, text),
  deleteItemAsync: async (key) => keychain.delete(key),
}));

// expo-sqlite's calls, on real SQLite.
vi.mock('expo-sqlite', () => ({
  async openDatabaseAsync(name) {
    if (!files.has(name)) files.set(name, new Database());
    const db = files.get(name);
    return {
      execAsync: async (sql) => db.exec(sql),
      runAsync: async (sql, values) => db.run(sql, values),
      getAllAsync: async (sql, values) =>
        (db.exec(sql, values)[0]?.values ?? []).map(([key, value]) => ({ key, value })),
      async withTransactionAsync(job) {
        db.exec('BEGIN');
        try {
          await job();
          db.exec('COMMIT');
        } catch (error) {
          db.exec('ROLLBACK');
          throw error;
        }
      },
    };
  },
}));

beforeEach(() => {
  files.clear();
  globalThis.indexedDB = new IDBFactory();
});

describe.each([
  ['SQLite', onPhones],
  ['IndexedDB', onTheWeb],
])('storage on %s', (_name, open) => {
  const read = async (app, prefix) => Object.fromEntries(await open(app).read(prefix));

  test('rows are there on reopening, under their prefix and for their app alone', async () => {
    const storage = open('parent');
    await storage.update('', () => ({ 'a/1': 'old', 'a/2': 'gone', 'ab/1': 'other', 'a%': 'x' }));
    await storage.update('a/', () => ({ 'a/1': `Zoë's “🧹” --`, 'a/2': null }));
    expect(await read('parent', 'a/')).toEqual({ 'a/1': `Zoë's “🧹” --` });
    expect(await read('parent', 'a%')).toEqual({ 'a%': 'x' });
    expect(await read('child', '')).toEqual({});
  });

  test("simultaneous updates each see the last one's result", async () => {
    const storage = open('parent');
    const count = () => storage.update('n', (rows) => ({ n: `${Number(rows.get('n') ?? 0) + 1}` }));
    await Promise.all(Array.from({ length: 20 }, count));
    expect(await read('parent', 'n')).toEqual({ n: '20' });
  });

  test('an update that fails half way writes nothing, and the next one works', async () => {
    const storage = open('parent');
    await expect(
      storage.update('', () => ({ a: '1', b: Symbol('unstorable') })),
    ).rejects.toBeDefined();
    await storage.update('', () => ({ c: '3' }));
    expect(await read('parent', '')).toEqual({ c: '3' });
  });
});

test('a browser tab hears when another one writes', async () => {
  const [first, second] = [onTheWeb('parent'), onTheWeb('parent')];
  const heard = vi.fn();
  const stops = [first.watch(() => {}), second.watch(heard)];
  await first.update('', () => ({ a: '1' }));
  await vi.waitFor(() => expect(heard).toHaveBeenCalledOnce());
  stops.forEach((stop) => stop());
});

test('a token in the Keychain outlives an update of the app, but not a reinstall', async () => {
  const launch = async () => {
    await onPhones('parent').read('');
    return openVault('parent').read();
  };
  // As 0.1.0 left it.
  files.set('chores-parent.db', new Database());
  files.get('chores-parent.db').exec('CREATE TABLE entries (key TEXT PRIMARY KEY, value TEXT)');
  keychain.set('chores-parent-session', 'token');
  expect(await launch()).toBe('token');

  files.clear();
  expect(await launch()).toBeNull();
  await openVault('parent').write('next');
  expect(await launch()).toBe('next');
});

test('SQLite leaves no deleted text in its file', async () => {
  const storage = onPhones('parent');
  await storage.update('', () => ({ a: 'A private note. '.repeat(2000), b: 'kept' }));
  await storage.update('', () => ({ a: null }));
  const file = Buffer.from(files.get('chores-parent.db').export());
  expect([file.includes('private'), file.includes('kept')]).toEqual([false, true]);
});

test('a browser is asked to keep its storage, once somebody is signed in', async () => {
  const [persist, items] = [vi.fn(), new Map()];
  vi.stubGlobal('navigator', { storage: { persist } });
  vi.stubGlobal('localStorage', {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, text) => items.set(key, text),
  });
  onTestFinished(() => void vi.unstubAllGlobals());
  await webVault('child').read();
  expect(persist).not.toHaveBeenCalled();
  await webVault('child').write('token');
  expect(persist).toHaveBeenCalledTimes(1);
  await webVault('child').read();
  expect(persist).toHaveBeenCalledTimes(2);
});
