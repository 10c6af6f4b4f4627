import type { ActorMoment, EndpointName, ErrorDetails, Snapshot } from '@chores/core';
import type { AnswerOf, ParsedOf } from './types';

/** A part of an accepted edit that the server could not apply. */
export interface LostPart {
  label: string;
  subjects: string[];
  error: ErrorDetails;
}

/** What makes a write to an endpoint possible offline. */
export interface EditRule<Input, Answer> {
  /** Does to the view what the server will do to the family, or throws the same Refusal. */
  replay(draft: Snapshot, input: Input, moment: ActorMoment): void;
  /** A short label, such as "Approve “Make bed”". `view` is the one before the edit. */
  describe(input: Input, view: Snapshot): string;
  /** The ids of the records that show as pending until the server has the edit. */
  subjects(input: Input, moment: ActorMoment): string[];
  /** Fixes, at the tap, whatever could mean something else by the time that it is sent. */
  pin?(input: Input, view: Snapshot, moment: ActorMoment): Input;
  lostParts?(answer: Answer, view: Snapshot): LostPart[];
  /** Sent at once, past any edits that are waiting or paused. */
  urgent?: boolean;
}

export const defineEdits = <Name extends EndpointName = never>(rules: {
  [Each in Name]: EditRule<ParsedOf<Each>, AnswerOf<Each>>;
}) => rules;
