import { Mutex } from 'async-mutex';
import { NotSaved } from '../api/errors';
import { type Cache, NOTHING_STORED, readCache, type StoredCache, writeCache } from './cache';
import type { Device } from './device';
import { inOrderMade, type OutboxRow, readRow } from './outbox';
import { encode, type Rows, type Writes } from './storage/rows';
import { shareRecords } from './share';

export interface JournalState {
  cache: Cache | null;
  /** In the order made. */
  rows: OutboxRow[];
}

export interface JournalChange {
  put?: OutboxRow[];
  remove?: string[];
  /** Null clears it. */
  cache?: Cache | null;
}

/** What storage held while its head row was `head`. Without one, it has to be read again. */
interface Known extends StoredCache, JournalState {
  head: string | undefined;
}

export type Journal = ReturnType<typeof createJournal>;

/**
 * One account's stored snapshot and outbox. Storage is the truth and `state` follows it, always
 * as a pair from one transaction, so an edit is in the snapshot or the outbox and never in both.
 * Every write replaces one small head row, so the rest is read only after another tab has written.
 */
export function createJournal(
  { storage, newId }: Pick<Device, 'storage' | 'newId'>,
  ownerId: string,
  onChange: () => void,
) {
  const ALL = `${ownerId}/family/`;
  const CACHE = `${ALL}snapshot`;
  const HEAD = `${ALL}outbox/stamp`;
  const EDIT = `${ALL}outbox/edit/`;

  const turns = new Mutex();
  const texts = new WeakMap<OutboxRow, string>();
  let known: Known = { ...NOTHING_STORED, rows: [], head: undefined };
  let full = false;

  const isCurrent = (stored: Rows) => known.head !== undefined && stored.get(HEAD) === known.head;

  /** Unchanged records keep their objects, so that each later comparison of them is instant. */
  const shared = (cache: Cache): Cache => ({
    ...cache,
    snapshot: shareRecords(known.cache?.snapshot ?? null, cache.snapshot),
  });

  function read(stored: Rows): Known {
    const byKey = new Map(known.rows.map((row) => [EDIT + row.key, row]));
    const rows = [...stored]
      .filter(([key]) => key.startsWith(EDIT))
      .map(([key, text]) => {
        const old = byKey.get(key);
        const row = old && texts.get(old) === text ? old : readRow(key.slice(EDIT.length), text);
        texts.set(row, text);
        return row;
      });
    const sameCache = known.root !== undefined && stored.get(CACHE) === known.root;
    return {
      ...(sameCache ? known : readCache(CACHE, stored, shared)),
      rows: rows.sort(inOrderMade),
      head: stored.get(HEAD),
    };
  }

  function plan(from: Known, { put = [], remove = [], cache }: JournalChange) {
    if (put.length + remove.length === 0 && cache === undefined) return { writes: {}, after: from };
    const id = newId();
    const { writes, stored } =
      cache === undefined
        ? { writes: {} as Writes, stored: from }
        : writeCache(CACHE, from, cache, id);
    for (const key of remove) writes[EDIT + key] = null;
    for (const row of put) texts.set(row, (writes[EDIT + row.key] = encode(row)));
    // A change that only removes must work on a full disk too.
    const head = put.length > 0 || cache ? id : undefined;
    writes[HEAD] = head ?? null;

    const replaced = new Set([...remove, ...put.map(({ key }) => key)]);
    const rows =
      replaced.size === 0
        ? from.rows
        : [...from.rows.filter(({ key }) => !replaced.has(key)), ...put].sort(inOrderMade);
    return { writes, after: { ...stored, rows, head } };
  }

  async function change(decide: (state: JournalState) => JournalChange): Promise<void> {
    let planned: ReturnType<typeof plan> | undefined;
    const writesFrom = (from: Known) => (planned = plan(from, decide(from))).writes;
    try {
      await storage.update(HEAD, (stored) => (isCurrent(stored) ? writesFrom(known) : {}));
      if (!planned) await storage.update(ALL, (stored) => writesFrom(read(stored)));
    } catch (error) {
      full = true;
      onChange();
      throw new NotSaved(error);
    }
    const { writes, after } = planned!;
    if (after === known) return;
    if (Object.values(writes).some((text) => text !== null)) full = false;
    known = after;
    onChange();
  }

  return {
    state: (): JournalState => known,
    /** Whether the latest attempt to store something failed. */
    isFull: () => full,

    load: () =>
      turns.runExclusive(async () => {
        if (known.head !== undefined && isCurrent(await storage.read(HEAD))) return;
        known = read(await storage.read(ALL));
        onChange();
      }),

    /** `decide` sees what is stored, with whatever other tabs have done to it. */
    change: (decide: (state: JournalState) => JournalChange) =>
      turns.runExclusive(() => change(decide)),
  };
}
