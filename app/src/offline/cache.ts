import { snapshot as snapshotSchema, type Snapshot } from '@chores/core';
import { z } from 'zod';
import { readLeniently } from '../api/lenient';
import { fromFirstRelease } from './firstRelease';
import { decode, encode, type Rows, type Writes } from './storage/rows';

/** A snapshot's lists are stored in pieces of this many records, so that a change rewrites few. */
const PIECE_LENGTH = 32;

export interface Cache {
  snapshot: Snapshot;
  /** It lacks something that the server has: left out as unreadable, or not stored by 0.1.0. */
  hasGaps: boolean;
}

const rootRow = z.object({
  /** Without the lists that `pieces` counts. 0.1.0 kept them all here. */
  snapshot: z.record(z.string(), z.unknown()),
  hasGaps: z.boolean().default(false),
  pieces: z.record(z.string(), z.int()).default({}),
});
const pieceRow = z.array(z.unknown());

/** The pieces by key, as they are stored. Null for a row whose content is not known. */
type Pieces = Map<string, unknown[] | null>;

export interface StoredCache {
  cache: Cache | null;
  /** The text of the root row, which differs after every write. */
  root: string | undefined;
  pieces: Pieces;
}

export const NOTHING_STORED: StoredCache = { cache: null, root: undefined, pieces: new Map() };

function split(key: string, snapshot: Snapshot) {
  const rest: Record<string, unknown> = {};
  const counts: Record<string, number> = {};
  const pieces = new Map<string, unknown[]>();
  for (const [name, value] of Object.entries(snapshot)) {
    if (!Array.isArray(value)) rest[name] = value;
    else {
      counts[name] = Math.ceil(value.length / PIECE_LENGTH);
      for (let from = 0; from < value.length; from += PIECE_LENGTH) {
        pieces.set(`${key}/${name}/${from / PIECE_LENGTH}`, value.slice(from, from + PIECE_LENGTH));
      }
    }
  }
  return { rest, counts, pieces };
}

function joined(key: string, rows: Rows): Cache | null {
  const root = decode(rootRow, rows.get(key));
  if (!root) return null;
  const whole = { ...root.snapshot };
  for (const [name, length] of Object.entries(root.pieces)) {
    const pieces = Array.from({ length }, (_, index) =>
      decode(pieceRow, rows.get(`${key}/${name}/${index}`)),
    );
    if (pieces.includes(null)) return null;
    whole[name] = pieces.flat();
  }
  const isCurrent = 'days' in whole;
  const read = readLeniently(snapshotSchema, isCurrent ? whole : fromFirstRelease(whole));
  return read && { snapshot: read.value, hasGaps: root.hasGaps || read.hasGaps || !isCurrent };
}

/** Reads the cache under `key`. `share` may swap its records for equal ones that are in use. */
export function readCache(key: string, rows: Rows, share: (read: Cache) => Cache): StoredCache {
  const read = joined(key, rows);
  const cache = read && share(read);
  // What was left out has shifted the rest, so that the pieces no longer match their rows.
  const known = cache && !cache.hasGaps ? split(key, cache.snapshot).pieces : undefined;
  const keys = [...rows.keys()].filter((one) => one.startsWith(`${key}/`));
  const pieces: Pieces = new Map(keys.map((one) => [one, known?.get(one) ?? null]));
  return { cache, root: rows.get(key), pieces };
}

const isSame = (piece: unknown[], stored?: unknown[] | null) =>
  piece.length === stored?.length && piece.every((record, index) => record === stored[index]);

/** The writes that replace `old` with `cache`, and what is stored once they are made. */
export function writeCache(key: string, old: StoredCache, cache: Cache | null, id: string) {
  const writes: Writes = { [key]: null };
  for (const one of old.pieces.keys()) writes[one] = null;
  if (!cache) return { writes, stored: NOTHING_STORED };

  const { rest, counts, pieces } = split(key, cache.snapshot);
  for (const [one, piece] of pieces) {
    if (isSame(piece, old.pieces.get(one))) delete writes[one];
    else writes[one] = encode(piece);
  }
  const root = (writes[key] = encode({ ...cache, snapshot: rest, pieces: counts, id }));
  return { writes, stored: { cache, root, pieces } };
}
