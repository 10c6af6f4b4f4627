import type { Answer, Endpoint, Parsed, Result } from '../common/endpoint';
import type { ErrorDetails } from '../common/refusal';
import type { Actor } from '../common/rights';
import type { Snapshot } from '../sync/snapshot';
import type { Dated, Draft } from './draft';
import type { ActorMoment } from './moment';

/** What the server loads for a command, besides the family's details and members. */
export interface Reads {
  /** By id, with their children's days. */
  instances?: string[];
  /**
   * Tasks with their current work, and every child's days and days off: these by id, those of
   * `instances`, or all that are current.
   */
  plans?: string[] | 'ofInstances' | 'all';
  /** Where work and days are needed from before the day of the change. */
  since?: string;
  /** Every child's days and badges, which moving points needs. */
  points?: true;
  /** In whole. */
  lists?: ('tasks' | 'rewards' | 'piggyBanks' | 'lessons' | 'zones')[];
  /** By id, and all that wait for a decision. */
  redemptions?: (string | undefined)[];
  proposals?: (string | undefined)[];
  sosEvents?: (string | undefined)[];
  /** By id, or all that the actor has not read. */
  alerts?: string[] | 'unread';
  positions?: true;
}

/** A part of an accepted edit that the server could not apply. */
export interface LostPart {
  label: string;
  subjects: string[];
  error: ErrorDetails;
}

/** A write that the server runs, and that a device runs on its snapshot until the server has. */
export interface Rules<Input, Output, Returned = Output> {
  reads?(input: Input): Reads;
  /** Changes the draft and returns the answer, or throws a Refusal. */
  apply(family: Draft, input: Input, moment: ActorMoment): Returned;
  /** Names it in the outbox, such as "Approve “Make bed”". `view` is the one before it. */
  label(input: Input, view: Snapshot): string;
  /** Fixes, at the tap, whatever could mean something else by the time that it arrives. */
  pin?(input: Input, view: Snapshot, moment: ActorMoment): Input;
  /** The ids that show as pending. By default the one in its path, or the one that it creates. */
  subjects?(input: Input, moment: ActorMoment): string[];
  /** A time in the input that takes the place of `Made-At`. */
  madeAt?(input: Input, actor: Actor): string | undefined;
  /** Its subject may exist though the view lacks it, so the device sends it unjudged. */
  isOutOfView?(input: Input, view: Snapshot): boolean;
  lostParts?(answer: Output, view: Snapshot): LostPart[];
  /** Sent at once, past any edits that are waiting or paused. */
  urgent?: boolean;
}

export type AnyCommand = Endpoint & Rules<unknown, unknown>;

export const command = <const Route extends Endpoint>(
  route: Route,
  rules: NoInfer<Rules<Parsed<Route>, Answer<Route>, Result<Route>>>,
) => ({ ...route, ...rules });

/** Something that happens to a family when its time comes, whether or not anybody asks. */
export interface Duty {
  dueAt(family: Dated): string | null;
  reads?(today: string): Reads;
  /** Runs as of `dueAt`, and must move `dueAt` on. */
  apply(family: Draft): void;
}
