import type { z } from 'zod';

export type Rows = Map<string, string>;

/** New values by key. Null removes a row. */
export type Writes = Record<string, string | null>;

/** Text rows on this device. Each app has its own. */
export interface DeviceStorage {
  read(prefix: string): Promise<Rows>;
  /**
   * Reads the rows under `prefix` and makes the writes that `decide` returns, to any keys, in one
   * transaction. It resolves once they are stored, and otherwise rejects with none of them made.
   */
  update(prefix: string, decide: (rows: Rows) => Writes): Promise<void>;
  /** Reports that another tab has written. */
  watch?(listener: () => void): () => void;
}

export type AppName = 'parent' | 'child';

/** Sorts after every character that a key uses. */
export const KEY_END = '\uffff';

/** Where the session token is kept. */
export interface Vault {
  read(): Promise<string | null>;
  write(text: string | null): Promise<void>;
}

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
