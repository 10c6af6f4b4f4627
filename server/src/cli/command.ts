import type { Config } from '../config';

export interface Command {
  /** The names of its arguments, all required. */
  args: string[];
  summary: string;
  /** A `StartupError` that it throws is printed as one line. */
  run(config: Config, ...args: string[]): Promise<void>;
}
