import { dequal } from 'dequal/lite';
import { z } from 'zod';
import { conflict } from './refusal';

/** The body of a PATCH: any of the fields and, optionally, the values that they had. */
export function patchOf<Shape extends Record<string, z.ZodType>>(shape: Shape) {
  return z
    .object(shape)
    .partial()
    .extend({ was: z.record(z.string(), z.unknown()).optional() });
}

export type Patch<Fields> = Partial<Fields> & { was?: Record<string, unknown> };

function changedFields<Fields extends object>(record: Fields, changes: Partial<Fields>) {
  return (Object.keys(changes) as (keyof Fields & string)[]).filter(
    (field) =>
      field !== 'was' && changes[field] !== undefined && !dequal(changes[field], record[field]),
  );
}

const pick = <Fields extends object>(source: Partial<Fields>, fields: (keyof Fields)[]) =>
  Object.fromEntries(fields.map((field) => [field, source[field]])) as Partial<Fields>;

/** The patch that turns `record` into `edited`, or null when they agree. */
export function patchBetween<Fields extends object>(
  record: NoInfer<Fields>,
  edited: Fields,
): Patch<Fields> | null {
  const fields = changedFields<Fields>(record, edited);
  if (fields.length === 0) return null;
  return { ...pick<Fields>(edited, fields), was: pick<Fields>(record, fields) };
}

/** The fields that somebody else has meanwhile given a value other than the patch's. */
export function clashingFields<Fields extends object>(
  record: Fields,
  patch: Patch<NoInfer<Fields>>,
): (keyof Fields & string)[] {
  const { was = {} } = patch;
  return changedFields<Fields>(record, patch).filter(
    (field) => field in was && !dequal(was[field], record[field]),
  );
}

/** A clash returns `record` to the sender, so it must hold no server-only fields. */
export function applyPatch<Fields extends object>(
  record: Fields,
  patch: Patch<NoInfer<Fields>>,
): Fields {
  if (clashingFields(record, patch).length > 0) {
    throw conflict('edit_conflict', 'Somebody else changed this at the same time.', {
      current: Object.fromEntries(Object.entries(record)),
    });
  }
  return { ...record, ...pick<Fields>(patch, changedFields<Fields>(record, patch)) };
}
