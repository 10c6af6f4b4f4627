import { clashingFields, patchBetween } from '@chores/core';

export type Values = Record<string, unknown>;

/** Fields that make sense only together, so that a clash on one is a clash on them all. */
const LINKED = [
  ['type', 'dueDate', 'weekdays'],
  ['lat', 'lng'],
  ['start', 'end'],
];

interface Edit {
  name: string | null;
  input: unknown;
}

export const bodyOf = (input: unknown): Values => (Object(input) as { body?: Values }).body ?? {};
const wasOf = (patch: Values) => (patch.was ?? {}) as Values;
const idOf = ({ input }: Edit) => (Object(input) as { id?: string }).id;

export const isAboutSameRecord = (one: Edit, other: Edit): boolean =>
  one.name === other.name && idOf(one) === idOf(other);

const only = (values: Values, keep: (field: string) => boolean): Values =>
  Object.fromEntries(Object.entries(values).filter(([field]) => field !== 'was' && keep(field)));

/** Whether this device's earlier edits explain both the value that was seen and the one that is. */
function isOwnDoing(field: string, patch: Values, current: Values, earlier: Values[]): boolean {
  const own = earlier
    .filter((one) => field in one)
    .flatMap((one) => [one[field], wasOf(one)[field]])
    .map((value) => JSON.stringify(value));
  return [wasOf(patch)[field], current[field]].every((value) =>
    own.includes(JSON.stringify(value)),
  );
}

/**
 * Parts an edit that clashed with `current` into what can be saved as it is, and what somebody else
 * has really changed too. `outbox` holds this device's earlier edits. Null if no field clashes.
 */
export function splitClash(edit: Edit, current: Values, outbox: readonly Edit[]) {
  const patch = bodyOf(edit.input);
  const clashing = clashingFields(current, patch);
  if (clashing.length === 0) return null;
  const earlier = outbox
    .filter((one) => isAboutSameRecord(one, edit))
    .map((one) => bodyOf(one.input));
  const theirs = clashing
    .filter((field) => !isOwnDoing(field, patch, current, earlier))
    .flatMap((field) => LINKED.find((fields) => fields.includes(field)) ?? [field]);
  const isTheirs = (field: string) => theirs.includes(field);
  return {
    agreed: patchBetween(
      current,
      only(patch, (field) => !isTheirs(field)),
    ) as Values | null,
    disputed:
      theirs.length > 0 ? { ...only(patch, isTheirs), was: only(wasOf(patch), isTheirs) } : null,
  };
}

/** Two disputed edits of one record as one, so that each field is asked about once. */
export const mergedPatch = (earlier: Values, later: Values): Values => ({
  ...earlier,
  ...later,
  was: { ...wasOf(later), ...wasOf(earlier) },
});
