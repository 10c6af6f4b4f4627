import { z } from 'zod';

export const errorDetails = z.object({
  code: z.string(),
  message: z.string().describe('Fit to show a parent.'),
  fields: z.record(z.string(), z.string()).optional().describe('A message per invalid field.'),
  decidedBy: z.string().nullable().optional().describe('The caregiver who was first.'),
  decidedAt: z.string().nullable().optional(),
  current: z
    .record(z.string(), z.unknown())
    .optional()
    .describe('The record an edit clashed with.'),
});
export const errorBody = z.object({ error: errorDetails });
export type ErrorDetails = z.infer<typeof errorDetails>;

/** A request that the product says no to. Rules throw it alike on the server and in the apps. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly details: ErrorDetails,
  ) {
    super(details.message);
  }
}

type Extras = Omit<ErrorDetails, 'code' | 'message'>;

export const invalid = (fields: Record<string, string>) =>
  new Refusal(400, { code: 'invalid_input', message: Object.values(fields).join(' '), fields });

export const notSignedIn = () =>
  new Refusal(401, { code: 'not_signed_in', message: 'Please sign in again.' });

export const forbidden = (message: string, code = 'forbidden') =>
  new Refusal(403, { code, message });

export const noFamily = () => forbidden('Create a family or join one first.', 'no_family');

export const notFound = (what: string) =>
  new Refusal(404, { code: 'not_found', message: `That ${what} is no longer there.` });

export const conflict = (code: string, message: string, extras?: Extras) =>
  new Refusal(409, { code, message, ...extras });

export const idTaken = () => conflict('id_taken', 'That id is already in use.');

/** The one answer to an unknown, used or expired code. */
export const codeExpired = () =>
  new Refusal(410, { code: 'code_expired', message: 'Code expired' });

/** A refusal by a rule. Naming a `field` puts the message under it in a form. */
export const refused = (code: string, message: string, field?: string) =>
  new Refusal(422, { code, message, ...(field && { fields: { [field]: message } }) });

export function found<T>(record: T | null | undefined, what: string): T {
  if (record === null || record === undefined) throw notFound(what);
  return record;
}

export function assertRoom(count: number, limit: number, what: string): void {
  if (count >= limit) {
    throw refused('limit_reached', `The limit is ${limit} ${what}. Remove one first.`);
  }
}

const MOST_FIELDS_REPORTED = 20;

/** Parses input, or refuses it with the first problem of each field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields = new Map<string, string>();
  for (const issue of result.error.issues.slice(0, MOST_FIELDS_REPORTED)) {
    const field = String(issue.path[0] ?? 'body');
    // Our messages are sentences. zod's own do not say which field they are about.
    const message = issue.message.endsWith('.') ? issue.message : `${field}: ${issue.message}.`;
    if (!fields.has(field)) fields.set(field, message);
  }
  throw invalid(Object.fromEntries(fields));
}
