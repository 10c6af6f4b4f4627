import { MINUTE_MS } from '@chores/core';
import type { FastifyBaseLogger } from 'fastify';

/** The only source of time on the server, so that tests and the demo can move it. */
export interface Clock {
  now(): string;
}

export const systemClock: Clock = { now: () => new Date().toISOString() };

/** A clock that stands still until it is set. */
export class MovableClock implements Clock {
  constructor(private at: string) {}

  now(): string {
    return this.at;
  }

  set(at: string): void {
    this.at = new Date(at).toISOString();
  }
}

const JUMP_MS = MINUTE_MS;
const STEADY_AFTER_MS = 60 * MINUTE_MS;
/** No working clock shows a time before this program was written. */
const EARLIEST = '2026-01-01T00:00:00.000Z';

/** Holds the clock against the time since start, which nobody can set. */
export class ClockWatch {
  private last: { now: string; uptimeMs: number };
  private steadySinceMs: number;
  /** How often the clock has been seen to jump. */
  jumps = 0;

  constructor(
    private readonly clock: Clock,
    private readonly log: FastifyBaseLogger,
    readonly uptimeMs: () => number = () => performance.now(),
  ) {
    this.last = { now: clock.now(), uptimeMs: uptimeMs() };
    this.steadySinceMs = this.last.uptimeMs;
    if (this.last.now < EARLIEST) log.warn(`The clock is wrong: it says ${this.last.now}.`);
  }

  /** Reads the clock, and logs a jump. Null while it shows a time that cannot be right. */
  look(): string | null {
    const before = this.last;
    const { now, uptimeMs } = (this.last = { now: this.clock.now(), uptimeMs: this.uptimeMs() });
    const jumpMs = Date.parse(now) - Date.parse(before.now) - (uptimeMs - before.uptimeMs);
    if (Math.abs(jumpMs) > JUMP_MS) {
      this.jumps++;
      this.steadySinceMs = uptimeMs;
      this.log.warn(
        `The clock jumped from ${before.now} to ${now}. Nothing is deleted for its age for an hour.`,
      );
    }
    return now < EARLIEST ? null : now;
  }

  /** The time, once the clock has run for an hour without a jump. Delete by no other. */
  steadyNow(): string | null {
    const now = this.look();
    return this.last.uptimeMs - this.steadySinceMs >= STEADY_AFTER_MS ? now : null;
  }
}
