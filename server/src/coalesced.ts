import { setTimeout as sleep } from 'node:timers/promises';

/** Work that never overlaps itself. Any number of wake-ups while it runs cause one more run. */
export class Coalesced {
  private running: Promise<void> | null = null;
  private wanted = false;
  private stopped = false;

  constructor(
    private readonly work: () => Promise<void>,
    private readonly onError: (error: unknown) => void,
    /** A pause before each run, in which more work can gather. */
    private readonly gatherMs = 0,
  ) {}

  /** Resolves once a run that began after this call has ended. */
  wake(): Promise<void> {
    this.wanted = true;
    return (this.running ??= this.run());
  }

  async stop(): Promise<void> {
    this.stopped = true;
    await this.running;
  }

  private async run(): Promise<void> {
    do {
      await sleep(this.gatherMs);
      this.wanted = false;
      if (!this.stopped) await this.work().catch(this.onError);
    } while (this.wanted && !this.stopped);
    this.running = null;
  }
}
