import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Pool, PoolClient } from 'pg';

/** The whole pool, or the one connection of a transaction. */
export type Db = NodePgDatabase & { $client: Pool | PoolClient };

export class Database {
  /** Never use this inside a transaction: the embedded database has one connection. */
  readonly db: Db;
  /** Kept per connection, because prepared queries are cached on them. */
  private readonly connections = new WeakMap<PoolClient, Db>();

  constructor(
    readonly kind: 'embedded' | 'postgres',
    readonly pool: Pool,
    private readonly release: () => Promise<void> = async () => {},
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

  transaction<Result>(work: (db: Db) => Promise<Result>): Promise<Result> {
    return this.withConnection(async (db) => {
      await db.$client.query('begin');
      try {
        const result = await work(db);
        await db.$client.query('commit');
        return result;
      } catch (error) {
        await db.$client.query('rollback');
        throw error;
      }
    });
  }

  async close(): Promise<void> {
    await this.pool.end();
    await this.release();
  }
}
