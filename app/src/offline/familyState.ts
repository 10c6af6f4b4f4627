import { createReplayer, type Snapshot } from '@chores/core';
import type { Trouble } from '../api/errors';
import type { Journal } from './journal';
import { type EditRow, isReplayed, isUnsent, type QueuedEdit, type RefusedEdit } from './outbox';
import { isHeld } from './sender';
import { shareRecords } from './share';

/** `paused` means that edits are waiting for the subscription to be renewed. */
export type Connection = 'online' | 'paused' | Trouble;

export interface FamilyState {
  /** The snapshot with this device's edits and the passing of time on top. */
  view: Snapshot | null;
  queued: QueuedEdit[];
  refused: RefusedEdit[];
  pendingIds: ReadonlySet<string>;
  connection: Connection;
  /** The server has said that the subscription is over. The view may merely expect it. */
  lockedByServer: boolean;
  /** The live connection does not work, so the server is asked every few seconds. */
  polling: boolean;
  /** Nothing can be stored, so nothing is sent or received either. */
  storageFull: boolean;
  /** Why the latest fetch of the snapshot failed. */
  loadError: string | null;
}

export const NO_FAMILY_STATE: FamilyState = {
  view: null,
  queued: [],
  refused: [],
  pendingIds: new Set(),
  connection: 'online',
  lockedByServer: false,
  polling: false,
  storageFull: false,
  loadError: null,
};

/** Rows keep their objects for as long as they are unchanged. */
const keptIfSame = <Row>(old: Row[], next: Row[]) =>
  old.length === next.length && next.every((row, index) => row === old[index]) ? old : next;

/** Works out what the screens see from what is stored. */
export function createPresenter(journal: Journal) {
  const replay = createReplayer();
  /** An earlier snapshot, and the edits of this device that have since made it the one at hand. */
  const origins = new WeakMap<Snapshot, { from: Snapshot; edits: EditRow[] }>();

  function viewOf(snapshot: Snapshot, edits: EditRow[], now: string): Snapshot {
    const origin = edits.length > 0 ? origins.get(snapshot) : undefined;
    if (!origin) return replay(snapshot, edits, now);
    return { ...replay(origin.from, [...origin.edits, ...edits], now), version: snapshot.version };
  }

  return {
    /**
     * A part of a backlog has landed as predicted, so the rest need not be replayed on top of it.
     * That is left until half has gone, which keeps the whole backlog's cost linear.
     */
    onOwnEdits(old: Snapshot, next: Snapshot, landed: EditRow[], left: number): void {
      const { from, edits } = origins.get(old) ?? { from: old, edits: [] };
      if (edits.length + landed.length >= left) return;
      origins.set(next, { from, edits: [...edits, ...landed] });
    },

    present(old: FamilyState, now: string, trouble: Trouble | null): FamilyState {
      const { cache, rows } = journal.state();
      const snapshot = cache?.snapshot;
      const ours = rows.filter(({ familyId }) => familyId === snapshot?.family.id);
      const queued = keptIfSame(old.queued, ours.filter(isUnsent) as QueuedEdit[]);
      const refused = rows.filter(({ state }) => state === 'refused') as RefusedEdit[];
      const paused = snapshot && ours.some((row) => isUnsent(row) && isHeld(row, snapshot));
      return {
        ...old,
        view: snapshot
          ? shareRecords(old.view, viewOf(snapshot, ours.filter(isReplayed), now))
          : null,
        queued,
        refused: keptIfSame(old.refused, refused),
        pendingIds:
          queued === old.queued
            ? old.pendingIds
            : new Set(queued.flatMap(({ subjects }) => subjects)),
        connection: trouble ?? (paused ? 'paused' : 'online'),
        lockedByServer: snapshot?.family.subStatus === 'expired',
        storageFull: journal.isFull(),
      };
    },
  };
}
