import type { FastifyBaseLogger } from 'fastify';
import type { DailyBackup } from './backup/automatic';
import type { Clock, ClockWatch } from './clock';
import type { Config } from './config';
import type { Database } from './db/database';
import type { PushGateway } from './gateways/push';
import type { Bus } from './live/bus';

/** What a running server is made of. */
export interface Services {
  config: Config;
  clock: Clock;
  clockWatch: ClockWatch;
  database: Database;
  dailyBackup: DailyBackup;
  bus: Bus;
  pushGateway: PushGateway;
  log: FastifyBaseLogger;
  /** Sends the stored pushes that are due, in a moment. */
  wakePushes(): void;
}
