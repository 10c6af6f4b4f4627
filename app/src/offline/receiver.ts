import {
  applyDifference,
  changeId,
  commandNamed,
  type Difference,
  LIMITS,
  type Snapshot,
} from '@chores/core';
import type { Api } from '../api/client';
import type { Cache } from './cache';
import type { Clock } from './clock';
import type { Journal, JournalChange, JournalState } from './journal';
import { type EditRow, isReplayed, mayBeApplied, type OutboxRow } from './outbox';
import { share, shareRecords } from './share';

/** Takes out of the outbox what a snapshot includes, and whatever was meant for another family. */
function settle(rows: OutboxRow[], cache: Cache, included: ReadonlySet<string>) {
  const put: OutboxRow[] = [];
  const remove: string[] = [];
  for (const row of rows) {
    // An unreadable edit names no family.
    if (row.familyId && row.familyId !== cache.snapshot.family.id) remove.push(row.key);
    else if (row.name !== null && included.has(row.key)) {
      const answerUnread = row.state !== 'sent' && commandNamed(row.name).lostParts;
      if (answerUnread) put.push({ ...row, state: 'included' });
      else remove.push(row.key);
    }
  }
  return { put, remove };
}

const keysIn = (rows: OutboxRow[], state: OutboxRow['state']) =>
  rows.filter((row) => row.state === state).map(({ key }) => key);

export interface ReceiverParts {
  api: Pick<Api, 'snapshot'>;
  journal: Journal;
  clock: Clock;
  isStopped(): boolean;
  /** `next` is `old` with just these edits of this device, and `left` more are to come. */
  onOwnEdits(old: Snapshot, next: Snapshot, edits: EditRow[], left: number): void;
}

/** Brings the cache up to the server's version, by differences where it can. */
export function createReceiver({ api, journal, clock, isStopped, onOwnEdits }: ReceiverParts) {
  /** Differences from the live connection that are still to be stored. */
  const heard: Difference[] = [];
  let hasFetched = false;

  /** Stores what follows on from the cache. `accepted` are edits known to be in it afterwards. */
  function advance(
    { cache, rows }: JournalState & { cache: Cache },
    differences: Difference[],
    { accepted = [] as string[], capabilities = cache.snapshot.capabilities } = {},
  ): JournalChange {
    const old = cache.snapshot;
    const changeIds = new Set<string>();
    let snapshot = old;
    for (const difference of differences) {
      if (difference.from !== snapshot.version || difference.version === difference.from) continue;
      snapshot = applyDifference(snapshot, difference);
      for (const id of difference.changeIds) changeIds.add(id);
    }
    if (share(old.capabilities, capabilities) !== old.capabilities) {
      snapshot = { ...snapshot, capabilities };
    }

    const own = rows
      .filter(mayBeApplied)
      .filter(({ key }) => changeIds.has(changeId(old.me.id, key)));
    if (own.length > 0 && own.length === changeIds.size) {
      onOwnEdits(old, snapshot, own, rows.filter(isReplayed).length - own.length);
    }
    const next = { ...cache, snapshot };
    const included = new Set([...accepted, ...own.map(({ key }) => key)]);
    return { ...settle(rows, next, included), ...(snapshot !== old && { cache: next }) };
  }

  /** Asks once. Resolves to what is to be asked for next, where the answer could not be used. */
  async function ask(wanted: 'changes' | 'whole'): Promise<typeof wanted | null> {
    const { cache: before, rows } = journal.state();
    // Whichever answer comes, it includes what the server had accepted before it was asked.
    const accepted = keysIn(rows, 'sent');
    const asked = [...keysIn(rows, 'tried'), ...keysIn(rows, 'queued')].slice(0, LIMITS.batchItems);
    const known = wanted === 'changes' ? before?.snapshot : undefined;
    const correctClock = clock.timeRequest();
    const answer = await api.snapshot(asked, known?.version);
    if (isStopped()) return null;

    let next: typeof wanted | null = wanted;
    if (answer.kind === 'whole') {
      correctClock(answer.date, answer.snapshot);
      const covered = new Set([...asked, ...accepted]);
      await journal.change(({ cache, rows }) => {
        // An edit that left after the question was put may or may not be in this snapshot.
        const unsure = rows.some((row) => mayBeApplied(row) && !covered.has(row.key));
        // A lower version alone is not stale: a server restored from a backup has one too.
        const overtaken =
          cache !== before && (cache?.snapshot.version ?? 0) > answer.snapshot.version;
        if (unsure || overtaken) return {};
        next = null;
        const fetched = { ...answer.snapshot, appliedKeys: [] };
        const snapshot = shareRecords(cache?.snapshot ?? null, fetched);
        const stored = { snapshot, hasGaps: answer.hasGaps };
        const included = new Set([...answer.snapshot.appliedKeys, ...accepted]);
        return { ...settle(rows, stored, included), cache: stored };
      });
      return next;
    }

    if (answer.kind === 'unreadable' || !known) return 'whole';
    const { difference, capabilities } = answer;
    correctClock(answer.date, { ...known, ...difference.details });
    await journal.change(({ cache, rows }) => {
      if (cache?.snapshot.me.id !== known.me.id) return {};
      // The live connection may have brought all of it meanwhile, or a part.
      const { version } = cache.snapshot;
      if (version !== difference.from && version < difference.version) return {};
      next = null;
      return advance({ cache, rows }, [difference], { accepted, capabilities });
    });
    return next;
  }

  return {
    async fetch(): Promise<void> {
      // This may be the later release that can fill the gaps.
      const whole = !hasFetched && journal.state().cache?.hasGaps;
      let wanted: 'changes' | 'whole' | null = whole ? 'whole' : 'changes';
      while (wanted) wanted = await ask(wanted);
      hasFetched = true;
    },

    hear: (difference: Difference) => void heard.push(difference),

    /** Stores all that was heard in one step. Resolves to false if some of it did not follow on. */
    async storeHeard(): Promise<boolean> {
      let latest = 0;
      if (heard.length === 0) return true;
      await journal.change(({ cache, rows }) => {
        const differences = heard.splice(0);
        latest = differences.at(-1)?.version ?? 0;
        return cache && !isStopped() ? advance({ cache, rows }, differences) : {};
      });
      return (journal.state().cache?.snapshot.version ?? 0) >= latest;
    },
  };
}
