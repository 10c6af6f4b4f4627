import { type DBSchema, type IDBPDatabase, openDB } from 'idb';
import { type AppName, type DeviceStorage, KEY_END, type Rows, type Vault } from './rows';

interface Entry {
  key: string;
  value: string;
}

interface Schema extends DBSchema {
  entries: { key: string; value: Entry };
}

const under = (prefix: string) => IDBKeyRange.bound(prefix, prefix + KEY_END);
const rowsOf = (entries: Entry[]): Rows => new Map(entries.map(({ key, value }) => [key, value]));

export function openStorage(app: AppName): DeviceStorage {
  const name = `chores-${app}`;
  let tabs: BroadcastChannel | undefined;
  let opened: IDBPDatabase<Schema> | undefined;
  const database = async () =>
    (opened ??= await openDB<Schema>(name, 1, {
      upgrade: (db) => void db.createObjectStore('entries', { keyPath: 'key' }),
      terminated: () => (opened = undefined),
    }));

  return {
    read: async (prefix) => rowsOf(await (await database()).getAll('entries', under(prefix))),

    async update(prefix, decide) {
      const tx = (await database()).transaction('entries', 'readwrite', { durability: 'strict' });
      const write = async () => {
        const writes = Object.entries(decide(rowsOf(await tx.store.getAll(under(prefix)))));
        await Promise.all(
          writes.map(async ([key, value]) =>
            value === null ? tx.store.delete(key) : tx.store.put({ key, value }),
          ),
        );
        return writes.length;
      };
      // A request that fails aborts the transaction, but one that cannot even be made does not.
      const abort = (error: unknown) => {
        if (!tx.error) tx.abort();
        throw error;
      };
      const [written] = await Promise.all([write().catch(abort), tx.done]);
      if (written > 0) tabs?.postMessage(null);
    },

    watch(listener) {
      const channel = new BroadcastChannel(name);
      channel.onmessage = listener;
      tabs = channel;
      return () => {
        if (tabs === channel) tabs = undefined;
        channel.close();
      };
    },
  };
}

/** Asks the browser not to erase unsent edits to make room. Plain-http origins cannot ask. */
function keepStorage(key: string): void {
  if (localStorage.getItem(key)) void navigator.storage?.persist();
}

export function openVault(app: AppName): Vault {
  const key = `chores-${app}-session`;
  return {
    async read() {
      keepStorage(key);
      return localStorage.getItem(key);
    },
    async write(text) {
      if (text === null) localStorage.removeItem(key);
      else localStorage.setItem(key, text);
      keepStorage(key);
    },
  };
}
