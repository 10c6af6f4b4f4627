import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Changes, Push } from '@chores/core';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { Coalesced } from '../coalesced';
import type { Database } from '../db/database';

export type FamilyEvent = { familyId: string } & (
  | { type: 'changed'; version: number; changes?: Changes }
  | { type: 'push'; recipientIds: string[]; push: Push; alarm: boolean }
  | { type: 'revoked' }
);

const CHANNEL = 'family_events';
const GATHER_MS = 10;
const RECONNECT_MS = 1000;

/**
 * Carries events to every server process: to this one at once, and to others on the same
 * PostgreSQL through NOTIFY. `gap` says that some may have been missed.
 */
export class Bus extends EventEmitter<{ event: [FamilyEvent]; gap: [] }> {
  private readonly origin = randomUUID();
  private unsent: string[] = [];
  private listener: pg.Client | undefined;
  private retry: NodeJS.Timeout | undefined;
  private closed = false;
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

  async listen(): Promise<void> {
    if (this.database.kind === 'embedded' || this.closed) return;
    const client = (this.listener = new pg.Client(this.database.pool.options));
    client.on('error', () => {});
    client.once('end', () => {
      if (!this.closed) this.retry = setTimeout(() => void this.listen(), RECONNECT_MS);
    });
    client.on('notification', ({ payload = '' }) => {
      const { origin, event } = JSON.parse(payload) as { origin: string; event: FamilyEvent };
      if (origin !== this.origin) this.emit('event', event);
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      this.emit('gap');
    } catch {
      await client.end();
    }
  }

  async close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.retry);
    if (this.unsent.length > 0) await this.sender.wake();
    await this.sender.stop();
    await this.listener?.end();
  }
}
