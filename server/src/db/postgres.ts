import { Socket } from 'node:net';
import pg from 'pg';
import { StartupError } from '../startupError';
import { Database, type Supervision } from './database';
import { Unavailable } from './errors';

const CONNECT_MS = 10_000;
const PULSE_MS = 500;
const SILENT_AFTER_PULSES = 7;

/**
 * A time limit on statements could not tell a long one from a database that has gone silent. So a
 * connection of its own takes the pulse, and while there is none, all the others fail at once.
 */
function watchedSockets(settings: pg.PoolConfig, { log }: Supervision) {
  const sockets = new Set<Socket>();
  const silence = () => new Unavailable('PostgreSQL does not answer');
  let missed = 0;
  let asking = false;

  const pulseSockets = new Set<Socket>();
  const opened = (among: Set<Socket>) => {
    const socket = new Socket();
    among.add(socket.once('close', () => among.delete(socket)));
    return socket;
  };
  const pulse = new pg.Pool({
    ...settings,
    max: 1,
    query_timeout: CONNECT_MS,
    stream: () => opened(pulseSockets),
  }).on('error', () => {});

  async function takePulse() {
    asking = true;
    const answered = await pulse.query('select').then(
      () => true,
      (error) => error instanceof pg.DatabaseError,
    );
    asking = false;
    if (!answered) return;
    if (missed >= SILENT_AFTER_PULSES) log?.warn('PostgreSQL answers again.');
    missed = 0;
  }

  // Counted in ticks, so that a stall of this process is not taken for one of the database.
  const timer = setInterval(() => {
    if (++missed === SILENT_AFTER_PULSES) {
      log?.error('PostgreSQL does not answer. Requests get 503 until it does.');
      for (const socket of sockets) socket.destroy(silence());
    }
    if (!asking) void takePulse();
  }, PULSE_MS).unref();

  return {
    open() {
      const socket = opened(sockets);
      if (missed >= SILENT_AFTER_PULSES) process.nextTick(() => socket.destroy(silence()));
      return socket;
    },
    /** A silent database never hangs up, and its sockets would keep the process alive. */
    close() {
      clearInterval(timer);
      void pulse.end();
      setImmediate(() => [...sockets, ...pulseSockets].forEach((socket) => socket.destroy()));
    },
  };
}

export async function openPostgres(
  connectionString: string,
  supervision: Supervision,
): Promise<Database> {
  const settings = {
    connectionString,
    pipeline: true,
    connectionTimeoutMillis: CONNECT_MS,
    keepAlive: true,
  };
  const sockets = watchedSockets(settings, supervision);
  const pool = new pg.Pool({ ...settings, max: 10, stream: () => sockets.open() });
  const database = new Database('postgres', pool, {
    close: () => pool.end().finally(() => sockets.close()),
  });
  try {
    await pool.query('select 1');
    return database;
  } catch (cause) {
    await database.close();
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new StartupError(`Cannot reach the database in DATABASE_URL: ${message || code}.`);
  }
}
