import { randomUUID } from 'node:crypto';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  renameSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { ApiClient } from '../../src/client/apiClient';
import { MovableClock } from '../../src/clock';
import { readConfig } from '../../src/config';
import { openDatabase } from '../../src/db/open';
import type { PushGateway, PushOptions } from '../../src/gateways/push';
import { digest } from '../../src/secrets';
import { type ServerOptions, startServer } from '../../src/server';
import { plusMs, type Push } from '@chores/core';

/** A Monday, at 10:00 in Berlin. */
export const START = '2027-01-04T09:00:00.000Z';

/** Copying a migrated database is several times quicker than making one. */
async function template() {
  const root = new URL('../../../', import.meta.url);
  const sources = ['server/migrations/meta/_journal.json', 'server/package.json'];
  const stamp = digest(sources.map((file) => readFileSync(new URL(file, root), 'utf8')).join());
  const folder = join(tmpdir(), `chores-template-${stamp}`);
  if (!existsSync(folder)) {
    const dataDir = mkdtempSync(`${folder}-`);
    await (await openDatabase({ dataDir, databaseUrl: undefined })).close();
    try {
      renameSync(dataDir, folder);
    } catch {
      rmSync(dataDir, { recursive: true }); // Another worker was first.
    }
  }
  return folder;
}

async function asAdmin(url: string, command: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(command);
  await client.end();
}

/** An empty database: on the PostgreSQL in TEST_DATABASE_URL if that is set, else embedded. */
export async function freshDatabase(adminUrl = process.env.TEST_DATABASE_URL) {
  if (adminUrl) {
    const url = new URL(adminUrl);
    const name = `chores_${randomUUID().replaceAll('-', '')}`;
    url.pathname = name;
    await asAdmin(adminUrl, `create database ${name}`);
    const env: Record<string, string> = { DATABASE_URL: url.href };
    return { env, drop: () => asAdmin(adminUrl, `drop database ${name} with (force)`) };
  }
  const folder = join(tmpdir(), `chores-test-${randomUUID()}`);
  mkdirSync(folder);
  cpSync(await template(), folder, { recursive: true });
  const env: Record<string, string> = { DATA_DIR: folder };
  return { env, drop: async () => rmSync(folder, { recursive: true }) };
}

export type SentPush = PushOptions & Push & { familyId: string; at: string };

/**
 * A real server on a fresh database. Its clock stands still at `START` until it is moved, and
 * timed work happens only on a request or on `sweep()`.
 */
export async function startTestServer({
  env,
  ...options
}: ServerOptions & { env?: Record<string, string> } = {}) {
  const database = await freshDatabase();
  const clock = new MovableClock(START);
  let uptimeMs = 0;
  const pushes: SentPush[] = [];
  const recording = (local: PushGateway): PushGateway => {
    const gateway = options.pushGateway?.(local) ?? local;
    return {
      reachesClosedApps: gateway.reachesClosedApps,
      async send(familyId, push, delivery) {
        await gateway.send(familyId, push, delivery);
        pushes.push({ ...push, ...delivery, familyId, at: clock.now() });
      },
    };
  };
  const start = (PORT: string) =>
    startServer(readConfig({ PORT, BILLING: 'local', ...database.env, ...env }), {
      clock,
      uptimeMs: () => uptimeMs,
      timers: false,
      durable: false,
      ...options,
      pushGateway: recording,
    });
  let running = await start('0');

  return {
    url: running.url,
    clock,
    /** Every push that the gateway took. */
    pushes,
    /** A caller without a token. */
    nobody: new ApiClient(running.url),
    /** The settings that name its database, for a second server or a command. */
    databaseEnv: database.env,
    get services() {
      return running.services;
    },
    sweep: () => running.sweep(),
    tidy: () => running.tidy(),
    /** Lets time pass, which `clock.set` alone does not: that is a jump of the clock. */
    run(ms: number) {
      running.services.clockWatch.look();
      uptimeMs += ms;
      clock.set(plusMs(clock.now(), ms));
    },
    /** The rows of a query on the server's own database. */
    sql: async (text: string, values: unknown[] = []) =>
      (await running.services.database.pool.query(text, values)).rows,
    /** Stops the server, runs `meanwhile`, and starts it on the same port and database. */
    async restart(meanwhile?: () => unknown) {
      await running.close();
      await meanwhile?.();
      running = await start(new URL(running.url).port);
    },
    async close() {
      await running.close();
      await database.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
