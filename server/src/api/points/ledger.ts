import { addEntry, entryFor, type PointEntry, type PointMove } from '@chores/core';
import { pointEntries } from '../../db/schema';
import type { Change } from '../../write/change';
import { saveChild } from '../children/service';
import { tallyOf } from './days';

/** The only way a balance changes: with its ledger entry and its day's sums. */
export function movePoints(change: Change, move: PointMove): PointEntry {
  const child = change.child(move.childId);
  const entry = entryFor(child, move, change);
  change.batch.insert(pointEntries, entry);
  saveChild(change, child, { points: entry.balance });
  addEntry(tallyOf(change, child.id, entry.date), entry);
  return entry;
}
