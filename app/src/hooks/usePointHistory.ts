import { changeId, type PointEntry, type Snapshot, wallClock } from '@chores/core';
import { useState } from 'react';
import type { QueuedEdit } from '@/offline/outbox';
import { usePagedQuery } from './useApi';
import { useFamily } from './useFamily';
import { useQueuedEdits, useRefusedEdits } from './useSync';

/** An entry that the server has yet to list has no running balance. */
export type HistoryEntry = Omit<PointEntry, 'balance'> & { balance: number | null };

const adjustmentsIn = (queued: QueuedEdit[], childId: string, { me, offsets }: Snapshot) =>
  queued.flatMap((edit): HistoryEntry[] => {
    if (edit.name !== 'adjustPoints' || edit.input.id !== childId) return [];
    const { id = changeId(me.id, edit.key), delta, note } = edit.input.body;
    const made = { authorId: me.id, at: edit.at, date: wallClock(offsets, edit.at).day };
    return [
      {
        id,
        refId: id,
        childId,
        delta,
        note,
        reason: 'adjust',
        label: null,
        balance: null,
        ...made,
      },
    ];
  });

const idsOf = (entries: HistoryEntry[]) => entries.map(({ id }) => id).join();

/**
 * This device's adjustments that `listed` lacks, oldest first. One is held on to after it leaves
 * the outbox, or it would vanish until the list has been fetched again.
 */
function useUnlisted(childId: string, listed: PointEntry[]): HistoryEntry[] {
  const edits = useQueuedEdits();
  const queued = useFamily((family) => adjustmentsIn(edits, childId, family));
  const refused = useRefusedEdits().flatMap(({ subjects }) => subjects);
  const [held, setHeld] = useState(queued);

  const settled = new Set([...refused, ...listed.map(({ id }) => id)]);
  const known = new Map([...held, ...queued].map((entry) => [entry.id, entry]));
  const unlisted = [...known.values()].filter(({ id }) => !settled.has(id));
  if (idsOf(unlisted) !== idsOf(held)) setHeld(unlisted);
  return unlisted;
}

/** A child's ledger, newest first, with this device's unsent adjustments on top. */
export function usePointHistory(childId: string, balance: number) {
  const { items, error, ...paging } = usePagedQuery('listPoints', { id: childId });
  const unlisted = useUnlisted(childId, items ?? []);
  const explained = unlisted.reduce((sum, { delta }) => sum + delta, items?.[0]?.balance ?? 0);
  return {
    entries: [...[...unlisted].reverse(), ...(items ?? [])],
    /** The part of the balance that the entries do not account for yet. */
    unexplained: items ? balance - explained : 0,
    loading: paging.isPending || paging.isLoadingMore,
    loadMore: paging.loadMore,
    retry: error && (!items || paging.hasMore) ? paging.refetch : undefined,
  };
}
