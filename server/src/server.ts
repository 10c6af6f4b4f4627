import type { FastifyInstance } from 'fastify';
import { createApp, serveApi } from './app';
import { DailyBackup } from './backup/automatic';
import { ClockWatch, systemClock } from './clock';
import type { Config } from './config';
import { type DatabaseOptions, openDatabase } from './db/open';
import { localPushGateway, type PushGateway } from './gateways/push';
import { createJobs } from './jobs';
import { Bus } from './live/bus';
import type { Services } from './services';
import { StartupError } from './startupError';

export interface ServerOptions extends DatabaseOptions {
  /** The time since start, against which the clock is held. */
  uptimeMs?: () => number;
  /** Wraps or replaces the local gateway. */
  pushGateway?: (local: PushGateway) => PushGateway;
  /** Adds routes before the server listens. */
  extend?: (app: FastifyInstance) => Promise<void> | void;
  /** False leaves timed work to `sweep` and `tidy`. */
  timers?: boolean;
}

export interface RunningServer {
  url: string;
  services: Services;
  sweep(): Promise<void>;
  /** Does the work that no request waits for: repairs, deleting by age and the daily backup. */
  tidy(): Promise<void>;
  close(): Promise<void>;
}

function listenError(cause: unknown, { host, port }: Config): StartupError {
  const { code } = cause as NodeJS.ErrnoException;
  return new StartupError(
    code === 'EADDRINUSE'
      ? `Port ${port} is already in use. Stop what uses it, or set PORT to another.`
      : `Cannot listen on ${host}:${port} (${code}). Check HOST and PORT.`,
    { cause },
  );
}

export async function startServer(
  config: Config,
  options: ServerOptions = {},
): Promise<RunningServer> {
  const app = createApp(config);
  const { log } = app;
  const database = await openDatabase(config, { ...options, log });
  const bus = new Bus(database, log);
  const local = localPushGateway(bus, log);
  const clock = options.clock ?? systemClock;
  const clockWatch = new ClockWatch(clock, log, options.uptimeMs);
  const services: Services = {
    config,
    clock,
    clockWatch,
    database,
    dailyBackup: new DailyBackup({ config, database, clock, clockWatch, log }),
    bus,
    log,
    pushGateway: options.pushGateway?.(local) ?? local,
    wakePushes: () => jobs.wakePushes(),
  };
  const jobs = createJobs(services);
  const close = async () => {
    await app.close();
    await jobs.stop();
    await bus.close();
    await database.close();
  };

  try {
    await bus.listen();
    await serveApi(app, services);
    await options.extend?.(app);
    await app.ready();
    const url = await app
      .listen({ host: config.host, port: config.port })
      .catch((cause: unknown) => {
        throw listenError(cause, config);
      });
    if (options.timers !== false) jobs.start();
    return { url, services, sweep: () => jobs.sweep(), tidy: () => jobs.tidy(), close };
  } catch (error) {
    await close();
    throw error;
  }
}
