// A backup is gzipped JSON Lines: a header, then batches of rows, each table after those that it
// refers to. The database itself turns rows into JSON and back, so every column type survives, and
// gzip's checksum shows any damage.
import { z } from 'zod';

export const FORMAT = 'parent-chore-tracker-backup';

export const header = z.object({
  format: z.literal(FORMAT),
  /** The time stamp of the last migration that the rows have been through. */
  migration: z.number(),
  sequences: z.array(z.object({ name: z.string(), value: z.string() })),
});
export type Header = z.infer<typeof header>;

export const batch = z.object({ table: z.string(), rows: z.array(z.unknown()) });

/** Whatever a reader could take for the end of a line is escaped, or is mere spacing in JSON. */
export const batchLine = (table: string, rowsAsJson: string[]) =>
  `{"table":${JSON.stringify(table)},"rows":[${rowsAsJson.join()}]}`
    .replace(/[\r\n]/g, ' ')
    .replaceAll('\u2028', '\\u2028')
    .replaceAll('\u2029', '\\u2029') + '\n';
