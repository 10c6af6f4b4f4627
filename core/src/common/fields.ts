import { z } from 'zod';
import { LIMITS } from './limits';
import { fitsIn } from './text';

export const id = z.guid('An id must be a UUID.').toLowerCase();

const inThisEra = (value: string) => value >= '2000' && value < '2200';

export const day = z.iso
  .date('Choose a real date, written as YYYY-MM-DD.')
  .refine(inThisEra, 'Choose a date between 2000 and 2199.');

export const time = z.iso.time({ precision: -1, error: 'Choose a time, written as HH:mm.' });

export const instant = z.iso.datetime();

/** A timestamp from outside, in any offset, rewritten in UTC so that instants compare as text. */
export const instantInput = z.iso
  .datetime({ offset: true, abort: true, error: 'A timestamp must be in ISO 8601 form.' })
  .refine(inThisEra, { abort: true, error: 'A timestamp must be between 2000 and 2199.' })
  .overwrite((value) => new Date(value).toISOString());

export const wholeNumber = (label: string, min: number, max: number) => {
  const error = `${label} must be a whole number from ${min} to ${max}.`;
  return z.int(error).min(min, error).max(max, error);
};

export const weekday = wholeNumber('A weekday', 1, 7);

/** Control characters other than white space, and halves of a surrogate pair. */
const UNSTORABLE = /[^\P{Cc}\t\n\r]|\p{Cs}/u;
const VISIBLE = /[^\s\p{Cf}]/u;

export const storable = (text: string): boolean => !UNSTORABLE.test(text);

/** Text that may be empty and may span lines. */
export const freeText = (label: string, max: number) =>
  z
    .string(`${label} is needed, as text.`)
    .trim()
    .refine(storable, `${label} has a character that cannot be stored.`)
    .refine((text) => fitsIn(text, max), `${label} can have at most ${max} characters.`)
    .describe(`At most ${max} characters.`);

export const requiredText = (label: string, max: number) =>
  freeText(label, max).refine((text) => VISIBLE.test(text), `${label} cannot be empty.`);

/** A name or title: pasted line breaks become spaces. */
export const line = (label: string, max: number) =>
  requiredText(label, max).overwrite((text) => text.replace(/[\t\n\r]+/g, ' '));

export const optionalNote = freeText('The note', LIMITS.note).nullish();

/** What an alert or a line of activity is about: a kind, and the values that its words need. */
export const happening = z
  .looseObject({ kind: z.string() })
  .nullable()
  .default(null)
  .describe('For wording it anew. Null where only the words were kept.');

/** The answer of a request that has nothing to return. */
export const done = z.object({});

export const pageQuery = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/, 'The cursor must be the `next` of an earlier page.')
    .optional(),
});

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  next: string | null;
}
