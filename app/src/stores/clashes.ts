import {
  clashingFields,
  type CommandName,
  type ErrorDetails,
  memberName,
  patchBetween,
  Refusal,
  type Snapshot,
} from '@chores/core';
import type { InputOf } from '@/api/types';
import { activeClient } from '@/offline/activeClient';
import { bodyOf, splitClash, type Values } from '@/offline/clashes';
import { type Detail, detailsOf } from '@/utils/editDetails';
import { refusalInWords } from '@/utils/messages';
import { choose } from './sheetStore';
import { toast } from './toastStore';

/** An edit's changed fields, and the record as somebody else has meanwhile left it. */
export interface Clash {
  patch: Values;
  current: Values;
}

function reworded(error: unknown): unknown {
  const { view } = activeClient().family.getState();
  if (!view || !(error instanceof Refusal) || !error.details.decidedAt) return error;
  return new Refusal(error.status, {
    ...error.details,
    message: refusalInWords(error.details, view),
  });
}

export const withBody = (input: unknown, body: Values) =>
  ({ ...Object(input), body }) as InputOf<CommandName>;

export const clashIn = (input: unknown, { current }: ErrorDetails): Clash | undefined =>
  current && { patch: bodyOf(input), current };

/** Both values of each detail that the two edits disagree on. */
export const versionsOf = ({ patch, current }: Clash, view: Snapshot) =>
  detailsOf(clashingFields(current, patch)).map((detail) => ({
    detail,
    mine: detail.show({ ...current, ...patch, ...detail.whole?.(patch) }, view),
    theirs: detail.show(current, view),
  }));

/** The edit against the current record, with each clash settled. Null when nothing is left of it. */
function settledPatch({ patch, current }: Clash, keepMine: Map<Detail, boolean>) {
  const wanted = { ...patch };
  for (const [detail, mine] of keepMine) {
    if (mine) Object.assign(wanted, detail.whole?.(patch));
    else for (const field of detail.fields) delete wanted[field];
  }
  return patchBetween(current, wanted);
}

function theirHint({ editedBy }: Values, view: Snapshot): string {
  if (typeof editedBy !== 'string') return 'Their version';
  if (editedBy === view.me.id) return 'Your earlier version';
  return `${memberName(view, editedBy)}’s version`;
}

/** Asks which value to keep, one clash at a time. Undefined when a question is closed. */
export async function chooseVersions(clash: Clash) {
  const { view } = activeClient().family.getState();
  if (!view) return undefined;
  const versions = versionsOf(clash, view);
  const keepMine = new Map<Detail, boolean>();
  for (const [index, { detail, mine, theirs }] of versions.entries()) {
    const step = versions.length > 1 ? ` (${index + 1} of ${versions.length})` : '';
    const answer = await choose({
      title: `${detail.label}: which one stays?${step}`,
      message: 'You both changed this. Your other changes are saved either way.',
      options: [
        { value: true, label: mine, hint: 'Your version', icon: 'person' },
        { value: false, label: theirs, hint: theirHint(clash.current, view), icon: 'people' },
      ],
    });
    if (answer === null) return undefined;
    keepMine.set(detail, answer);
  }
  return versions.length > 0 ? settledPatch(clash, keepMine) : undefined;
}

/**
 * Saves an edit. Where somebody else changed some of its fields while it was being made, the others
 * are saved first, and then the person is asked. Null when nothing of it was left to save, or
 * they kept a value of the other's, which this then says.
 */
export async function saveSettling(
  name: CommandName,
  input: InputOf<CommandName>,
  replacedKey?: string,
): Promise<string | null> {
  const client = activeClient();
  try {
    return await client.edit(name, input, replacedKey);
  } catch (error) {
    const current = error instanceof Refusal && error.details.current;
    const { queued, refused } = client.family.getState();
    const parts = current && splitClash({ name, input }, current, [...queued, ...refused]);
    if (!parts) throw reworded(error);
    const { agreed, disputed } = parts;
    if (!disputed) return agreed && saveSettling(name, withBody(input, agreed), replacedKey);

    const saved = agreed && (await client.edit(name, withBody(input, agreed)));
    const body = await chooseVersions({ patch: disputed, current });
    if (body === undefined) throw error;
    const settled = body && (await saveSettling(name, withBody(input, body), replacedKey));
    if (clashingFields(current, disputed).every((field) => body && field in body)) return settled;
    const rest = (settled ?? saved) ? 'Your other changes are saved.' : 'Nothing was changed.';
    toast({ message: `Their version stays. ${rest}`, tone: 'info' });
    return null;
  }
}
