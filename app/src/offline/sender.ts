import {
  commandNamed,
  type EditResult,
  type ErrorDetails,
  LIMITS,
  Refusal,
  type Snapshot,
  worksWhenExpired,
} from '@chores/core';
import type { Api } from '../api/client';
import { hasCode, isTemporary, NeedsUpdate } from '../api/errors';
import { readLeniently } from '../api/lenient';
import type { AnyInput } from '../api/types';
import { bodyOf, isAboutSameRecord, mergedPatch, splitClash, type Values } from './clashes';
import type { Journal, JournalChange, JournalState } from './journal';
import { type EditRow, needsSending, noticeOf, type OutboxRow } from './outbox';

/**
 * A snapshot can be asked about only so many edits that may have arrived. A backlog leaves some of
 * that room to an edit that can pass it while it is held, and both leave some to urgent ones.
 */
const MOST_TRIED = {
  backlog: LIMITS.batchItems - 20,
  single: LIMITS.batchItems - 10,
  urgent: LIMITS.batchItems,
};
const MOST_BYTES = LIMITS.requestBytes - 100;

export const isUrgent = ({ name }: EditRow) => commandNamed(name).urgent === true;

export const isHeld = (row: EditRow, { family }: Snapshot): boolean =>
  family.subStatus === 'expired' && !isUrgent(row) && !worksWhenExpired(commandNamed(row.name));

const isAboutSender = (error: Refusal) => error.status === 401 || hasCode(error, 'no_family');

/** An urgent edit is refused rather than paused: an SOS must not go off days later, on renewal. */
const waits = (error: Refusal, row: EditRow) =>
  isTemporary(error) || isAboutSender(error) || (error.status === 402 && !isUrgent(row));

const asSent = ({ key, name, input, at }: EditRow) => ({ key, name, input: input as AnyInput, at });

/** The first edits of a lane, as many as one request can take. */
function nextBatch({ cache, rows }: JournalState, urgent: boolean): EditRow[] {
  const batch: EditRow[] = [];
  if (!cache) return batch;
  const { snapshot } = cache;
  const encoder = new TextEncoder();
  let tried = rows.filter(({ state }) => state === 'tried').length;
  let bytes = 0;
  for (const row of rows) {
    if (!needsSending(row) || row.familyId !== snapshot.family.id) continue;
    if (isUrgent(row) !== urgent || isHeld(row, snapshot)) continue;
    const isFirst = batch.length === 0;
    const room = MOST_TRIED[urgent ? 'urgent' : isFirst ? 'single' : 'backlog'];
    bytes += encoder.encode(JSON.stringify(asSent(row))).length + 1;
    if (row.state === 'queued' && ++tried > room) break;
    if (batch.length === LIMITS.batchItems || (bytes > MOST_BYTES && !isFirst)) break;
    batch.push(row);
  }
  return batch;
}

function accept(row: EditRow, answer: unknown, snapshot: Snapshot): JournalChange {
  const { lostParts, response } = commandNamed(row.name);
  const read = lostParts && readLeniently(response, answer);
  const notices = (read ? lostParts(read.value, snapshot) : []).map(({ error, ...part }, index) =>
    noticeOf({ ...row, ...part, key: `${row.key}.${index}` }, error),
  );
  return row.state === 'included'
    ? { put: notices, remove: [row.key] }
    : { put: [...notices, { ...row, state: 'sent' }] };
}

/**
 * Keeps a refused edit in sight. Of one that clashed, only the fields that somebody else really
 * changed wait for an answer, as one question for the record. The rest keeps its place in the queue.
 */
function refuse(
  row: EditRow,
  error: ErrorDetails,
  rows: OutboxRow[],
  newKey: string,
): JournalChange {
  const refused = rows.filter((one) => one.state === 'refused' && isAboutSameRecord(one, row));
  const parts = error.current && splitClash(row, error.current, refused);
  if (!parts) return { put: [{ ...row, state: 'refused', error }] };

  const withBody = (body: Values) => ({ ...row, input: { ...Object(row.input), body } });
  const put: EditRow[] = [];
  const remove = [row.key];
  if (parts.agreed) put.push({ ...withBody(parts.agreed), key: newKey, state: 'queued' });
  if (parts.disputed) {
    const open = refused.filter((one) => one.error?.current);
    const patches = [...open.map(({ input }) => bodyOf(input)), parts.disputed];
    put.push({ ...withBody(patches.reduce(mergedPatch)), state: 'refused', error });
    remove.push(...open.map(({ key }) => key));
  }
  return { put, remove };
}

const refusalIn = ({ status, error }: EditResult) => (error ? new Refusal(status, error) : null);

export interface SenderParts {
  api: Pick<Api, 'call'>;
  journal: Journal;
  refresh(): Promise<boolean>;
  /** Whether the cached family is known to be the one that the token now belongs to. */
  isFamilyConfirmed(): boolean;
  isStopped(): boolean;
  newId(): string;
  /** Runs the sending of a batch, and sees to it that the cache then gets its edits. */
  deliver(batch: EditRow[], send: () => Promise<void>): Promise<void>;
}

export function createSender(parts: SenderParts) {
  const { api, journal, refresh, isFamilyConfirmed, isStopped, newId, deliver } = parts;

  function record({ cache, rows }: JournalState, results: Map<string, EditResult>): JournalChange {
    const put: OutboxRow[] = [];
    const remove: string[] = [];
    const refused = rows.filter(({ state }) => state === 'refused');
    // Another tab may have settled an edit meanwhile, and then it must not come back.
    for (const row of rows.filter(needsSending)) {
      const result = results.get(row.key);
      const refusal = result && refusalIn(result);
      if (!cache || !result || (refusal && waits(refusal, row))) continue;
      const change = refusal
        ? refuse(row, refusal.details, refused, newId())
        : accept(row, result.answer, cache.snapshot);
      put.push(...(change.put ?? []));
      remove.push(...(change.remove ?? []));
      if (refusal) refused.push({ ...row, state: 'refused' });
    }
    return { put, remove };
  }

  async function send(batch: EditRow[]): Promise<void> {
    const { results } = await api
      .call('sendEdits', { body: { edits: batch.map(asSent) } })
      .catch((error: unknown) => {
        // A refusal of the batch as such says nothing about its edits, so they are kept.
        const misfit = error instanceof Refusal && !isTemporary(error) && !isAboutSender(error);
        throw misfit ? new NeedsUpdate() : error;
      });
    if (results.length === 0) throw new NeedsUpdate();
    const answered = results
      .slice(0, batch.length)
      .map((result, at) => ({ row: batch[at]!, result }));
    const [waiting] = answered.flatMap(({ row, result }) => {
      const refusal = refusalIn(result);
      return refusal && waits(refusal, row) ? [refusal] : [];
    });
    // The winner's change comes first, or the points of an approval would go and then return.
    if (waiting || results.some(({ status }) => status === 409 || status === 402)) await refresh();
    const byKey = new Map(answered.map(({ row, result }) => [row.key, result]));
    await journal.change((state) => record(state, byKey));
    if (waiting) throw waiting;
  }

  /** Sends the urgent edits, or the others, in order. Throws when it has to be tried again. */
  return async function drain(urgent: boolean): Promise<void> {
    while (!isStopped()) {
      const batch = nextBatch(journal.state(), urgent);
      if (batch.length === 0) return;
      if (!urgent && !isFamilyConfirmed()) {
        if (!(await refresh())) throw new Error('The snapshot is needed first.');
      } else if (batch.some(({ state }) => state === 'queued')) {
        await journal.change((state) => ({
          put: nextBatch(state, urgent)
            .filter((row) => row.state === 'queued')
            .map((row) => ({ ...row, state: 'tried' })),
        }));
      } else await deliver(batch, () => send(batch));
    }
  };
}
