import { LIMITS } from '@chores/core';
import type { Api } from '../api/client';
import { ruleFor } from '../api/modules';
import type { Cache, Journal, JournalChange } from './journal';
import { mayBeApplied, noticeOf, type OutboxRow } from './outbox';

const OTHER_FAMILY = {
  code: 'other_family',
  message: 'This was meant for a family that you are no longer in, so it was not sent.',
};

/** Takes the edits that a snapshot includes out of the outbox, along with storing it. */
function settle(rows: OutboxRow[], cache: Cache, included: Set<string>): JournalChange {
  const put: OutboxRow[] = [];
  const remove: string[] = [];
  for (const row of rows) {
    if (row.name === null) continue;
    if (row.familyId !== cache.snapshot.family.id) {
      if (row.state === 'sent' || row.state === 'included') remove.push(row.key);
      else put.push(noticeOf(row, OTHER_FAMILY));
    } else if (included.has(row.key)) {
      const answerUnread = row.state !== 'sent' && ruleFor(row.name).lostParts;
      if (answerUnread) put.push({ ...row, state: 'included' });
      else remove.push(row.key);
    }
  }
  return { put, remove, cache };
}

/** Fetches and stores the snapshot. False when it could not be trusted and must be asked again. */
export async function fetchSnapshot(api: Api, journal: Journal, newId: () => string) {
  const { cache: before, stamp: stampBefore, rows } = journal.state();
  const asked = [...rows.filter(mayBeApplied), ...rows.filter(({ state }) => state === 'queued')]
    .slice(0, LIMITS.batchItems)
    .map(({ key }) => key);
  const accepted = rows.filter(({ state }) => state === 'sent').map(({ key }) => key);

  const { snapshot: fetched, etag } = await api.snapshot(asked, before?.etag ?? null);
  if (!fetched) return true;

  const { appliedKeys, version } = fetched;
  let stored = false;
  await journal.change((current, stamp) => {
    // An edit that left after the question was put may or may not be in this snapshot.
    const unsure = current.some((row) => mayBeApplied(row) && !asked.includes(row.key));
    // A lower version alone is not stale: a server restored from a backup has one too.
    const overtaken = stamp && stamp.id !== stampBefore?.id && stamp.version > version;
    if (unsure || overtaken) return {};
    stored = true;
    const snapshot = { ...fetched, appliedKeys: [] };
    const cache = { snapshot, etag, stamp: { id: newId(), version } };
    return settle(current, cache, new Set([...appliedKeys, ...accepted]));
  });
  return stored;
}
