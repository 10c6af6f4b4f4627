import type { z } from 'zod';
import type { DeviceStorage } from './types';

/** Each row names its format, so that an app never misreads what another version wrote. */
const FORMAT = 1;

export const encode = (value: unknown): string => JSON.stringify({ format: FORMAT, value });

/** Null for a row that is missing, damaged or in another format. */
export function decode<Schema extends z.ZodType>(
  schema: Schema,
  text: string | null | undefined,
): z.output<Schema> | null {
  try {
    const { format, value } = JSON.parse(text ?? '') as { format: unknown; value: unknown };
    return format === FORMAT ? schema.parse(value) : null;
  } catch {
    return null;
  }
}

export const removeAll = (storage: DeviceStorage, prefix: string): Promise<void> =>
  storage.update(prefix, (rows) => Object.fromEntries([...rows.keys()].map((key) => [key, null])));

/** One small stored value. */
export const setting = <Schema extends z.ZodType>(
  storage: DeviceStorage,
  key: string,
  schema: Schema,
) => ({
  load: async () => decode(schema, (await storage.read(key)).get(key)),
  save: (value: z.output<Schema>) => storage.update(key, () => ({ [key]: encode(value) })),
});

/** For a write that only saves work later, and whose failure loses nothing. */
export const bestEffort = (work: Promise<unknown>): void => void work.catch(() => {});
