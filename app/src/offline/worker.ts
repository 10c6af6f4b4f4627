import type { Timers } from './device';

const FIRST_DELAY_MS = 500;
const LONGEST_DELAY_MS = 30_000;

/** Jittered, so that a server that comes back is not met by every device at once. */
export const backOff = (failures: number, timers: Timers, longestMs = LONGEST_DELAY_MS): number =>
  Math.min(longestMs, FIRST_DELAY_MS * 2 ** failures) * (0.5 + timers.random() / 2);

/** Runs `job` on demand, never twice at once, and again with back-off for as long as it throws. */
export function createWorker(
  job: (failures: number) => Promise<void>,
  timers: Timers,
  longestDelayMs?: number,
) {
  let running: Promise<boolean> = Promise.resolve(true);
  let next: Promise<boolean> | null = null;
  let cancelRetry: (() => void) | null = null;
  let failures = 0;
  let nudged = false;
  let stopped = false;

  async function attempt(): Promise<boolean> {
    next = null;
    cancelRetry?.();
    cancelRetry = null;
    if (stopped) return false;
    try {
      await job(failures);
      failures = 0;
      return true;
    } catch {
      if (!stopped)
        cancelRetry = timers.after(backOff(failures++, timers, longestDelayMs), () => void run());
      return false;
    }
  }

  /** Resolves to the success of a run that starts after this call. */
  const run = (): Promise<boolean> => (next ??= running = running.then(attempt));

  return {
    run,
    /** Resolves once the runs that have been asked for are over. */
    idle: () => running,
    /** Runs, unless a failure has set the time of the next run. */
    nudge() {
      if (nudged) return;
      nudged = true;
      void running.then(() => {
        nudged = false;
        if (!cancelRetry) void run();
      });
    },
    stop() {
      stopped = true;
      cancelRetry?.();
    },
  };
}
