import type { DeviceStorage, Vault } from '../src/offline/storage/rows';

/** Storage that outlives a client, as a device's does. Each `open()` is one tab's handle on it. */
export function memoryDisk() {
  const rows = new Map<string, string>();
  const tabs = new Map<DeviceStorage, () => void>();
  let secret: string | null = null;

  const vault: Vault = { read: async () => secret, write: async (text) => void (secret = text) };

  function under(prefix: string) {
    const found = new Map<string, string>();
    rows.forEach((text, key) => key.startsWith(prefix) && found.set(key, text));
    disk.rowsRead += found.size;
    return found;
  }

  function open(): DeviceStorage {
    const storage: DeviceStorage = {
      read: async (prefix) => under(prefix),
      async update(prefix, decide) {
        const writes = Object.entries(decide(under(prefix)));
        if (disk.full && writes.some(([, value]) => value !== null)) throw new Error('Disk full');
        for (const [key, value] of writes) {
          if (value === null) rows.delete(key);
          else rows.set(key, value);
          disk.charactersWritten += value?.length ?? 0;
        }
        if (writes.length > 0) for (const [tab, tell] of tabs) if (tab !== storage) tell();
      },
      watch(listener) {
        tabs.set(storage, listener);
        return () => void tabs.delete(storage);
      },
    };
    return storage;
  }

  const disk = { rows, vault, open, full: false, rowsRead: 0, charactersWritten: 0 };
  return disk;
}
