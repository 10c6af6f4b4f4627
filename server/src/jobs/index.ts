import { MINUTE_MS } from '@chores/core';
import { Coalesced } from '../coalesced';
import { rootCause } from '../db/errors';
import type { Services } from '../services';
import { forgetOldPoints } from './forgetOldPoints';
import { mendStamps } from './mendStamps';
import { sendPushes } from './sendPushes';
import { sendReminders } from './sendReminders';
import { sweepDays } from './sweepDays';
import { tidy } from './tidy';
import { vacuumJob } from './vacuum';

const SWEEP_MS = 1000;
const BACKUP_CHECK_MS = 10_000;
const TIDY_MS = 10 * MINUTE_MS;
const PUSH_GATHER_MS = 20;

type Job = (services: Services, signal: AbortSignal) => Promise<void>;

/** Each job runs on its own, so a long sweep at midnight never delays an alarm. */
export function createJobs(services: Services) {
  const stopping = new AbortController();
  function job(work: Job, gatherMs = 0) {
    // A full disk fails a job every second, and the log may lie on that disk.
    let lastFailure: string | undefined;
    return new Coalesced(
      async () => {
        await work(services, stopping.signal);
        lastFailure = undefined;
      },
      (err) => {
        const failure = String(rootCause(err));
        if (failure === lastFailure) return;
        lastFailure = failure;
        services.log.error({ err, job: work.name }, 'A background job failed');
      },
      gatherMs,
    );
  }

  // The clock may also have been put right while the server was stopped.
  let mendedAfterJump = -1;
  async function watchClock({ clockWatch }: Services) {
    clockWatch.look();
    const { jumps } = clockWatch;
    if (jumps !== mendedAfterJump) await mendStamps(services);
    mendedAfterJump = jumps;
  }

  const pushes = job(sendPushes, PUSH_GATHER_MS);
  const clock = job(watchClock);
  const backup = job(function backUp(_, signal) {
    return services.dailyBackup.makeIfDue(signal);
  });
  const frequent = [job(sweepDays), job(sendReminders), pushes];
  const occasional = [job(forgetOldPoints), job(tidy), job(vacuumJob())];
  const timers: NodeJS.Timeout[] = [];
  const every = (ms: number, jobs: Coalesced[]) =>
    timers.push(setInterval(() => jobs.forEach((one) => void one.wake()), ms));

  return {
    wakePushes: () => void pushes.wake(),
    start() {
      every(SWEEP_MS, [clock, ...frequent]);
      every(BACKUP_CHECK_MS, [backup]);
      every(TIDY_MS, occasional);
    },
    /** Does everything that is due, and waits for it. */
    async sweep() {
      for (const one of frequent) await one.wake();
    },
    async tidy() {
      for (const one of [clock, backup, ...occasional]) await one.wake();
    },
    async stop() {
      timers.forEach(clearInterval);
      stopping.abort();
      await Promise.all([clock, backup, ...frequent, ...occasional].map((one) => one.stop()));
    },
  };
}
