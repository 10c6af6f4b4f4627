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
