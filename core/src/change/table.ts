import { idTaken } from '../common/refusal';

/** A row before and after a change. `before` is also missing where the row was never read. */
export interface RowChange<Row> {
  before?: Row;
  after?: Row;
  /** Its id came from a client, so storing it must not replace another family's row. */
  isNew?: boolean;
}

/** Rows of one kind, with what has been done to them. The rows given are never modified. */
export class Table<Row extends object> {
  readonly changes = new Map<string, RowChange<Row>>();
  private index: Map<string, Row> | undefined;

  constructor(
    private readonly name: string,
    readonly keyOf: (row: Row) => string,
    private readonly rows: readonly Row[] | undefined,
  ) {}

  get(key: string): Row | undefined {
    this.assertRead();
    const change = this.changes.get(key);
    return change ? change.after : this.original(key);
  }

  /** New rows come last. */
  where(matches: (row: Row) => boolean = () => true): Row[] {
    const rows = this.assertRead();
    if (this.changes.size === 0) return rows.filter(matches);
    const added = [...this.changes.values()].filter(({ before }) => !before);
    return [...rows.map((row) => this.get(this.keyOf(row))), ...added.map(({ after }) => after)]
      .filter((row) => row !== undefined)
      .filter(matches);
  }

  put<Given extends Row>(row: Given): Given {
    this.set(this.keyOf(row), { after: row });
    return row;
  }

  add<Given extends Row>(row: Given): Given {
    const key = this.keyOf(row);
    if (this.original(key)) throw idTaken();
    this.set(key, { after: row, isNew: true });
    return row;
  }

  delete(key: string): void {
    this.set(key, { after: undefined });
  }

  private set(key: string, change: RowChange<Row>): void {
    this.changes.set(key, { before: this.original(key), ...this.changes.get(key), ...change });
  }

  private original(key: string): Row | undefined {
    this.index ??= new Map(this.rows?.map((row) => [this.keyOf(row), row]));
    return this.index.get(key);
  }

  private assertRead(): readonly Row[] {
    if (!this.rows) throw new Error(`A command looked at ${this.name}, which its reads leave out.`);
    return this.rows;
  }
}
