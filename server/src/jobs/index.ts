import { MINUTE_MS } from '@chores/core';
import { Coalesced } from '../coalesced';
import type { Services } from '../services';
import { forgetOldPoints } from './forgetOldPoints';
import { sendPushes } from './sendPushes';
import { sendReminders } from './sendReminders';
import { sweepDays } from './sweepDays';
import { tidy } from './tidy';

const SWEEP_MS = 1000;
const TIDY_MS = 10 * MINUTE_MS;
const PUSH_GATHER_MS = 20;

/** Each job runs on its own, so a long sweep at midnight never delays an alarm. */
export function createJobs(services: Services) {
  const stopping = new AbortController();
  const job = (work: (services: Services, signal: AbortSignal) => Promise<void>, gatherMs = 0) =>
    new Coalesced(
      () => work(services, stopping.signal),
      (err) => services.log.error({ err, job: work.name }, 'A background job failed'),
      gatherMs,
    );
  const pushes = job(sendPushes, PUSH_GATHER_MS);
  const frequent = [job(sweepDays), job(sendReminders), pushes];
  const occasional = [job(forgetOldPoints), job(tidy)];
  const timers: NodeJS.Timeout[] = [];

  return {
    wakePushes: () => void pushes.wake(),
    start() {
      timers.push(
        setInterval(() => frequent.forEach((one) => void one.wake()), SWEEP_MS),
        setInterval(() => occasional.forEach((one) => void one.wake()), TIDY_MS),
      );
    },
    /** Does everything that is due, and waits for it. */
    async sweep() {
      for (const one of frequent) await one.wake();
    },
    async stop() {
      timers.forEach(clearInterval);
      stopping.abort();
      await Promise.all([...frequent, ...occasional].map((one) => one.stop()));
    },
  };
}
