import { capabilities, category, subStatus } from '@chores/core';
import { z } from 'zod';

const UNREADABLE = Symbol('unreadable');

/** What an unknown value counts as, where leaving out whatever holds it would cost too much. */
const STAND_INS = new Map<z.core.$ZodType, unknown>([
  [category, 'chore'],
  [capabilities.shape.billing, 'none'],
  // Only the server's word locks a family.
  [subStatus, 'active'],
]);

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const isReadable = (value: unknown) => value !== UNREADABLE;

/** `value` less its parts that do not fit. */
function pruned(schema: z.core.$ZodType, value: unknown): unknown {
  if (STAND_INS.has(schema) && typeof value === 'string') return STAND_INS.get(schema);
  if (schema instanceof z.ZodArray && Array.isArray(value)) {
    return value.map((item) => salvaged(schema.element, item)).filter(isReadable);
  }
  if (schema instanceof z.ZodObject && isRecord(value)) {
    const fields = Object.entries(schema.shape as z.ZodRawShape);
    return Object.fromEntries(fields.map(([name, field]) => [name, salvaged(field, value[name])]));
  }
  if (schema instanceof z.ZodUnion) {
    return schema.options.map((option) => salvaged(option, value)).find(isReadable) ?? UNREADABLE;
  }
  if (
    schema instanceof z.ZodNullable ||
    schema instanceof z.ZodOptional ||
    schema instanceof z.ZodDefault
  ) {
    const inner = salvaged(schema.unwrap(), value);
    if (isReadable(inner)) return inner;
    return schema instanceof z.ZodNullable ? null : undefined;
  }
  return UNREADABLE;
}

function salvaged(schema: z.core.$ZodType, value: unknown): unknown {
  const whole = z.safeParse(schema, value);
  if (whole.success) return whole.data;
  const rest = z.safeParse(schema, pruned(schema, value));
  return rest.success ? rest.data : UNREADABLE;
}

/**
 * Reads what another release may have written. Unknown fields are dropped, a field that may be
 * empty is emptied, and a list's item that cannot be understood is left out; `hasGaps` says that
 * either of the last two happened. Null when what remains is not enough.
 */
export function readLeniently<Schema extends z.ZodType>(
  schema: Schema,
  given: unknown,
): { value: z.output<Schema>; hasGaps: boolean } | null {
  const whole = schema.safeParse(given);
  if (whole.success) return { value: whole.data, hasGaps: false };
  const rest = schema.safeParse(pruned(schema, given));
  return rest.success ? { value: rest.data, hasGaps: true } : null;
}
