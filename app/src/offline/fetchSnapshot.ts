import { commandNamed, LIMITS } from '@chores/core';
import type { Api } from '../api/client';
import type { Cache } from './cache';
import type { Journal, JournalChange } from './journal';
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
      const answerUnread = row.state !== 'sent' && commandNamed(row.name).lostParts;
      if (answerUnread) put.push({ ...row, state: 'included' });
      else remove.push(row.key);
    }
  }
  return { put, remove, cache };
}

/** Fetches and stores the snapshot. False when it could not be trusted and must be asked again. */
export async function fetchSnapshot(api: Api, journal: Journal, whole: boolean) {
  const { cache: before, rows } = journal.state();
  const asked = [...rows.filter(mayBeApplied), ...rows.filter(({ state }) => state === 'queued')]
    .slice(0, LIMITS.batchItems)
    .map(({ key }) => key);
  const accepted = rows.filter(({ state }) => state === 'sent').map(({ key }) => key);

  const { answer, etag } = await api.snapshot(asked, whole ? null : (before?.etag ?? null));
  if (!answer) return true;

  const { appliedKeys, version } = answer.value;
  let stored = false;
  await journal.change((current) => {
    // An edit that left after the question was put may or may not be in this snapshot.
    const unsure = current.rows.some((row) => mayBeApplied(row) && !asked.includes(row.key));
    // A lower version alone is not stale: a server restored from a backup has one too.
    const overtaken = current.cache !== before && (current.cache?.snapshot.version ?? 0) > version;
    if (unsure || overtaken) return {};
    stored = true;
    const snapshot = { ...answer.value, appliedKeys: [] };
    const cache = journal.shared({ snapshot, etag, hasGaps: answer.hasGaps });
    return settle(current.rows, cache, new Set([...appliedKeys, ...accepted]));
  });
  return stored;
}
