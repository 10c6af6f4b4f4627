import {
  type CommandName,
  commandNamed,
  endpoints,
  type ErrorDetails,
  LIMITS,
  Refusal,
  type Snapshot,
  worksWhenExpired,
} from '@chores/core';
import type { Api } from '../api/client';
import { hasCode, isTemporary } from '../api/errors';
import type { InputOf } from '../api/types';
import { bodyOf, isAboutSameRecord, mergedPatch, splitClash, type Values } from './clashes';
import type { Journal, JournalChange } from './journal';
import { type EditRow, mayBeApplied, needsSending, noticeOf, type OutboxRow } from './outbox';

/** A snapshot can be asked about only so many edits. The rest of that room is for urgent ones. */
const MOST_UNCONFIRMED = LIMITS.batchItems - 20;

const isUrgent = ({ name }: EditRow) => commandNamed(name).urgent === true;

export const isHeld = (row: EditRow, { family }: Snapshot): boolean =>
  family.subStatus === 'expired' && !isUrgent(row) && !worksWhenExpired(endpoints[row.name]);

/** An urgent edit is refused rather than paused: an SOS must not go off days later, on renewal. */
const pauses = (error: Refusal, row: EditRow) =>
  error.status === 401 || hasCode(error, 'no_family') || (error.status === 402 && !isUrgent(row));

export interface SenderParts {
  api: Api;
  journal: Journal;
  refresh(): Promise<boolean>;
  /** Whether the cached family is known to be the one that the token now belongs to. */
  isFamilyConfirmed(): boolean;
  isStopped(): boolean;
  newId(): string;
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

export function createSender(parts: SenderParts) {
  const { api, journal, refresh, isFamilyConfirmed, isStopped, newId } = parts;

  /** Another tab may have settled the edit meanwhile, and then it must not come back. */
  const changeRow = (key: string, decide: (row: EditRow, rows: OutboxRow[]) => JournalChange) =>
    journal.change(({ rows }) => {
      const row = rows.filter(needsSending).find((one) => one.key === key);
      return row ? decide(row, rows) : {};
    });

  function accepted(row: EditRow, answer: unknown, snapshot: Snapshot): JournalChange {
    const notices = (commandNamed(row.name).lostParts?.(answer, snapshot) ?? []).map(
      ({ error, ...part }, index) =>
        noticeOf({ ...row, ...part, key: `${row.key}.${index}` }, error),
    );
    return row.state === 'included'
      ? { put: notices, remove: [row.key] }
      : { put: [...notices, { ...row, state: 'sent' }] };
  }

  async function send(edit: EditRow, snapshot: Snapshot): Promise<void> {
    if (edit.state === 'queued') {
      return changeRow(edit.key, (row) =>
        row.state === 'queued' ? { put: [{ ...row, state: 'tried' }] } : {},
      );
    }
    try {
      const answer = await api.call(
        edit.name,
        edit.input as InputOf<CommandName>,
        edit.key,
        edit.at,
      );
      await changeRow(edit.key, (row) => accepted(row, answer, snapshot));
    } catch (error) {
      if (!(error instanceof Refusal) || isTemporary(error)) throw error;
      // The winner's change comes first, or the points of an approval would go and then return.
      if (error.status === 409 || pauses(error, edit)) await refresh();
      if (pauses(error, edit)) throw error;
      await changeRow(edit.key, (row, rows) => refuse(row, error.details, rows, newId()));
    }
  }

  /** Sends the urgent edits, or the others, in order. Throws when it has to be tried again. */
  return async function drain(urgent: boolean): Promise<void> {
    let sentAny = false;
    while (!isStopped()) {
      const { cache, rows } = journal.state();
      if (!cache) break;
      const { snapshot } = cache;
      const next = rows
        .filter(needsSending)
        .filter((row) => row.familyId === snapshot.family.id)
        .find((row) => isUrgent(row) === urgent && !isHeld(row, snapshot));
      if (!next) break;

      const room = urgent ? LIMITS.batchItems : MOST_UNCONFIRMED;
      const full = next.state === 'queued' && rows.filter(mayBeApplied).length >= room;
      if (full || !(urgent || isFamilyConfirmed())) {
        if (!(await refresh())) throw new Error('The snapshot is needed first.');
      } else {
        await send(next, snapshot);
        sentAny = true;
      }
    }
    if (sentAny) void refresh();
  };
}
