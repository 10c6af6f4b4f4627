import { createReplayer, type Snapshot } from '@chores/core';
import type { Trouble } from '../api/errors';
import type { Journal } from './journal';
import { isReplayed, isUnsent, type QueuedEdit, type RefusedEdit } from './outbox';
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
  polling: false,
  storageFull: false,
  loadError: null,
};

/** Makes the function that works out what the screens see from what is stored. */
export function createPresenter(journal: Journal) {
  const replay = createReplayer();

  return (old: FamilyState, now: string, trouble: Trouble | null): FamilyState => {
    const { cache, rows } = journal.state();
    const snapshot = cache?.snapshot;
    const ours = rows.filter(({ familyId }) => familyId === snapshot?.family.id);
    const unsent = ours.filter(isUnsent);
    const paused = snapshot && unsent.some((row) => isHeld(row, snapshot));
    const lists = shareRecords(
      { queued: old.queued, refused: old.refused },
      {
        queued: unsent as QueuedEdit[],
        refused: rows.filter(({ state }) => state === 'refused') as RefusedEdit[],
      },
    );
    return {
      ...old,
      ...lists,
      view: snapshot
        ? shareRecords(old.view, replay(snapshot, ours.filter(isReplayed), now))
        : null,
      pendingIds: new Set(unsent.flatMap(({ subjects }) => subjects)),
      connection: trouble ?? (paused ? 'paused' : 'online'),
      storageFull: journal.isFull(),
    };
  };
}
