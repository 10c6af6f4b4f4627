import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { FastifyBaseLogger } from 'fastify';
import type { Client, Pool, PoolClient } from 'pg';

/** The whole pool, or the one connection of a transaction. */
export type Db = NodePgDatabase & { $client: Pool | PoolClient };

/** Needs the right to write, and then room: so many rows in so little memory go to a file. */
const TRIAL_WRITE = `delete from guesses where false;
  set local work_mem = '64kB'; select count(*) from generate_series(1, 5000)`;

/** Who hears of a database's troubles. */
export interface Supervision {
  log?: FastifyBaseLogger;
  /** The database has stopped, and this process cannot open it again. */
  onLost?: (error: Error) => void;
}

/** What differs between the two kinds of database. */
interface Driver {
  /** Takes note of a disk that has filled up or been cleared. */
  checkDisk?(): Promise<void>;
  close(): Promise<void>;
}

/** Sends the statements that `start` begins as one packet, and waits until all of it has ended. */
async function together<const Started extends unknown[]>(db: Db, start: () => Started) {
  const { stream } = (db.$client as Client).connection;
  stream.cork();
  let started: Started;
  try {
    started = start();
  } finally {
    stream.uncork();
  }
  await Promise.allSettled(started);
  return Promise.all(started);
}

export class Database {
  /** Never use this inside a transaction: the embedded database has one connection. */
  readonly db: Db;
  /** Kept per connection, because prepared queries are cached on them. */
  private readonly connections = new WeakMap<PoolClient, Db>();

  constructor(
    readonly kind: 'embedded' | 'postgres',
    readonly pool: Pool,
    private readonly driver: Driver,
  ) {
    this.db = drizzle(pool);
    // A lost connection fails its own queries. Unheard, it would also end the process.
    pool.on('error', () => {});
    pool.on('connect', (client) => client.on('error', () => {}));
  }

  async withConnection<Result>(work: (db: Db) => Promise<Result>): Promise<Result> {
    const client = await this.pool.connect();
    const db = this.connections.get(client) ?? drizzle(client);
    this.connections.set(client, db);
    try {
      return await work(db);
    } finally {
      client.release();
    }
  }

  /**
   * `begin` travels with the first statement of `work`, and `commit` with the one statement that
   * `finish` may send, so a transaction costs no round trip of its own.
   */
  transaction<Result>(
    work: (db: Db) => Promise<Result>,
    finish?: (result: Result) => Promise<unknown>,
  ): Promise<Result> {
    return this.withConnection(async (db) => {
      const send = (command: string) => db.$client.query(command);
      try {
        const [, result] = await together(db, () => [send('begin'), work(db)]);
        await together(db, () => [finish?.(result), send('commit')]);
        return result;
      } catch (error) {
        // Only a lost connection cannot roll back, and the first error says why it was lost.
        await send('rollback').catch(() => {});
        throw error;
      }
    });
  }

  /** Fails whenever a write would, and changes nothing. */
  async assertWritable(): Promise<void> {
    await this.driver.checkDisk?.();
    await this.pool.query(TRIAL_WRITE);
  }

  close(): Promise<void> {
    return this.driver.close();
  }
}
