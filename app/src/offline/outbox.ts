import {
  type CommandName,
  errorDetails,
  type ErrorDetails,
  instant,
  isCommandName,
} from '@chores/core';
import { z } from 'zod';
import { parseRequest } from '../api/client';
import type { ParsedOf } from '../api/types';
import { decode } from './storage/rows';

const labelled = z.object({ label: z.string() });

const entry = labelled.extend({
  key: z.string(),
  order: z.number(),
  familyId: z.string(),
  subjects: z.array(z.string()),
  at: instant,
});

const editRow = entry
  .extend({
    name: z.custom<CommandName>(isCommandName),
    input: z.unknown(),
    state: z.enum([
      // Has never left the device.
      'queued',
      // May have reached the server, so any snapshot may include it.
      'tried',
      // Accepted, and waiting for the snapshot that includes it.
      'sent',
      // In the snapshot already, but its answer, which may name lost parts, is still to be read.
      'included',
      'refused',
    ]),
    error: errorDetails.optional(),
  })
  .transform((row) => ({ ...row, input: parseRequest(row.name, row.input) as unknown }));

/** Something to tell the user that cannot be sent again. */
const noticeRow = entry.extend({
  name: z.null(),
  input: z.null(),
  state: z.literal('refused'),
  error: errorDetails,
});

export type EditRow = z.output<typeof editRow>;
export type NoticeRow = z.output<typeof noticeRow>;
export type OutboxRow = EditRow | NoticeRow;

type Request = { [Name in CommandName]: { name: Name; input: ParsedOf<Name> } }[CommandName];

/** An edit that the server does not have yet. Checking `name` narrows `input`. */
export type QueuedEdit = z.output<typeof entry> & Request;

/** `name` is null for a lost part of a batch, and for an unreadable edit. */
export type RefusedEdit = z.output<typeof entry> &
  (Request | { name: null; input: null }) & { error: ErrorDetails };

export const noticeOf = (about: z.output<typeof entry>, error: ErrorDetails): NoticeRow => ({
  ...about,
  name: null,
  input: null,
  state: 'refused',
  error,
});

/** An edit that cannot be read is shown as refused, and its row is kept until it is dismissed. */
export function readRow(key: string, text: string): OutboxRow {
  const row = decode(editRow, text) ?? decode(noticeRow, text);
  if (row) return row;
  const label = decode(labelled, text)?.label ?? 'A change';
  return noticeOf(
    { key, label, order: 0, familyId: '', subjects: [], at: new Date(0).toISOString() },
    {
      code: 'unreadable',
      message: 'This could not be read back from this device, so it may not have been sent.',
    },
  );
}

const inState =
  (...states: EditRow['state'][]) =>
  (row: OutboxRow): row is EditRow =>
    row.name !== null && states.includes(row.state);

export const isUnsent = inState('queued', 'tried');
export const isReplayed = inState('queued', 'tried', 'sent');
export const mayBeApplied = inState('tried', 'sent');
export const needsSending = inState('queued', 'tried', 'included');

export const inOrderMade = (a: OutboxRow, b: OutboxRow): number =>
  a.order - b.order || (a.at + a.key < b.at + b.key ? -1 : 1);
