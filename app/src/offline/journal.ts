import { snapshot } from '@chores/core';
import { z } from 'zod';
import { NotSaved } from '../api/errors';
import { takingTurns } from './inTurn';
import { inOrderMade, type OutboxRow, readRow } from './outbox';
import { decode, encode } from './storage/rows';
import type { DeviceStorage, Rows, Writes } from './storage/types';
import { shareRecords } from './view/share';

/** Names the stored snapshot, so that a tap can tell whether another tab has replaced it. */
const stampRow = z.object({ id: z.string(), version: z.int() });
const cacheRow = z.object({ snapshot, etag: z.string().nullable(), stamp: stampRow });
export type Stamp = z.infer<typeof stampRow>;
export type Cache = z.infer<typeof cacheRow>;

export interface JournalChange {
  put?: OutboxRow[];
  remove?: string[];
  /** Null clears it. */
  cache?: Cache | null;
}

export type Journal = ReturnType<typeof createJournal>;

/**
 * One account's stored snapshot and outbox. Storage is the truth and `state` follows it, always
 * as a pair from one transaction, so an edit is in the snapshot or the outbox and never in both.
 */
export function createJournal(storage: DeviceStorage, ownerId: string, onChange: () => void) {
  const ALL = `${ownerId}/family/`;
  const CACHE = `${ALL}snapshot`;
  const SMALL = `${ALL}outbox/`;
  const STAMP = `${SMALL}stamp`;
  const EDIT = `${SMALL}edit/`;

  const inTurn = takingTurns();
  let state: { cache: Cache | null; stamp: Stamp | null; rows: OutboxRow[] } = {
    cache: null,
    stamp: null,
    rows: [],
  };
  let full = false;
  let stampText: string | undefined;
  let parsed = new Map<string, OutboxRow>();

  function outboxIn(stored: Rows): OutboxRow[] {
    const known = parsed;
    parsed = new Map();
    for (const [key, text] of stored) {
      if (!key.startsWith(EDIT)) continue;
      parsed.set(key + text, known.get(key + text) ?? readRow(key.slice(EDIT.length), text));
    }
    return [...parsed.values()].sort(inOrderMade);
  }

  async function adopt(small: Rows, written?: Cache | null): Promise<void> {
    let stored = small;
    let cache = written === undefined ? state.cache : written;
    if (written === undefined && small.get(STAMP) !== stampText) {
      stored = await storage.read(ALL);
      cache = decode(cacheRow, stored.get(CACHE));
    }
    if (cache && state.cache && cache !== state.cache) {
      // Unchanged records keep their objects, so that each later comparison of them is instant.
      cache = { ...cache, snapshot: shareRecords(state.cache.snapshot, cache.snapshot) };
    }
    stampText = stored.get(STAMP);
    state = { cache, stamp: decode(stampRow, stampText), rows: outboxIn(stored) };
    onChange();
  }

  function writesFor({ put = [], remove = [], cache }: JournalChange): Writes {
    const writes: Writes = {};
    for (const key of remove) writes[EDIT + key] = null;
    for (const row of put) writes[EDIT + row.key] = encode(row);
    if (cache !== undefined) {
      writes[CACHE] = cache && encode(cache);
      writes[STAMP] = cache && encode(cache.stamp);
    }
    return writes;
  }

  return {
    state: () => state,
    /** Whether the latest attempt to store something failed. */
    isFull: () => full,

    load: () => inTurn(async () => adopt(await storage.read(SMALL))),

    /** `decide` sees the stored outbox, with whatever other tabs have done to it. */
    change: (decide: (rows: OutboxRow[], stamp: Stamp | null) => JournalChange) =>
      inTurn(async () => {
        let after: Rows = new Map();
        let cache: Cache | null | undefined;
        let stores = false;
        await storage
          .update(SMALL, (stored) => {
            const change = decide(outboxIn(stored), decode(stampRow, stored.get(STAMP)));
            const writes = writesFor(change);
            cache = change.cache;
            stores = Object.values(writes).some((text) => text !== null);
            after = new Map(stored);
            for (const [key, text] of Object.entries(writes)) {
              if (text === null) after.delete(key);
              else after.set(key, text);
            }
            return writes;
          })
          .catch((error: unknown) => {
            full = true;
            onChange();
            throw new NotSaved(error);
          });
        if (stores) full = false;
        await adopt(after, cache);
      }),
  };
}
