import type { Offset } from '../time/wallClock';

export interface Actor {
  id: string;
  role: 'owner' | 'caregiver' | 'child';
}

/** When a change happens and who makes it: all that a rule needs besides its records. */
export interface Moment {
  /**
   * Names this change, and a record that it creates without an id of its own. The sender can work
   * it out offline, with `changeId`.
   */
  id: string;
  now: string;
  today: string;
  offsets: readonly Offset[];
  /** Null when time alone causes the change. */
  actor: Actor | null;
  nameOf(memberId: string | null): string;
}

export interface ActorMoment extends Moment {
  actor: Actor;
}
