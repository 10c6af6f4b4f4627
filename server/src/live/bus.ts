import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { ConnectionOptions } from 'node:tls';
import type { Changes, Push } from '@chores/core';
import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import postgres from 'postgres';
import { Coalesced } from '../coalesced';
import type { Database } from '../db/database';

export type FamilyEvent = { familyId: string } & (
  | { type: 'changed'; version: number; changes?: Changes }
  | { type: 'push'; recipientIds: string[]; push: Push; alarm: boolean }
  | { type: 'revoked' }
);

const CHANNEL = 'family_events';
const GATHER_MS = 10;
const RECONNECT_SECONDS = 1;

/**
 * Carries events to every server process: to this one at once, and to others on the same
 * PostgreSQL through NOTIFY. `gap` says that some may have been missed.
 */
export class Bus extends EventEmitter<{ event: [FamilyEvent]; gap: [] }> {
  private readonly origin = randomUUID();
  private unsent: string[] = [];
  private listener: postgres.Sql | undefined;
  private readonly sender: Coalesced;

  constructor(
    private readonly database: Database,
    log: FastifyBaseLogger,
  ) {
    super();
    const notify = async () => {
      const payloads = this.unsent;
      this.unsent = [];
      await database.pool.query('select pg_notify($1, p) from unnest($2::text[]) p', [
        CHANNEL,
        payloads,
      ]);
    };
    this.sender = new Coalesced(notify, (err) => log.warn({ err }, 'NOTIFY failed'), GATHER_MS);
  }

  publish(event: FamilyEvent): void {
    this.emit('event', event);
    if (this.database.kind === 'embedded') return;
    // Changes may not fit in a NOTIFY, so devices on other servers fetch them.
    this.unsent.push(
      JSON.stringify({ origin: this.origin, event: { ...event, changes: undefined } }),
    );
    void this.sender.wake();
  }

  /** Postgres.js listens again by itself after a lost connection, which `pg` does not. */
  async listen(): Promise<void> {
    if (this.database.kind === 'embedded') return;
    // Taken from a connection that works, since the two read an address differently.
    const { host, port, user, password, database, ssl } = await this.database.withConnection(
      async ({ $client }) => $client as pg.Client,
    );
    const tls = ssl as unknown as ConnectionOptions | false;
    this.listener = postgres({
      host,
      port,
      user,
      password,
      database,
      // `pg` hides a client certificate's key from copying.
      ssl: tls && { ...tls, key: tls.key },
      backoff: () => RECONNECT_SECONDS,
    });
    const receive = (payload: string) => {
      const { origin, event } = JSON.parse(payload) as { origin: string; event: FamilyEvent };
      if (origin !== this.origin) this.emit('event', event);
    };
    await this.listener.listen(CHANNEL, receive, () => this.emit('gap'));
  }

  async close(): Promise<void> {
    if (this.unsent.length > 0) await this.sender.wake();
    await this.sender.stop();
    await this.listener?.end({ timeout: 0 });
  }
}
