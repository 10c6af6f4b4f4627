import 'fake-indexeddb/auto';
import { IDBFactory } from 'fake-indexeddb';
import initSqlJs from 'sql.js';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { openStorage as onPhones } from '../../app/src/offline/storage/openStorage';
import { openStorage as onTheWeb } from '../../app/src/offline/storage/openStorage.web';

const { Database } = await initSqlJs();
const files = new Map();

vi.mock('expo-secure-store', () => ({}));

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
