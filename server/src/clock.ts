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
