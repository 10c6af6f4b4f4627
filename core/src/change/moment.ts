import { derivedId } from '../common/ids';
import type { Actor } from '../common/rights';
import type { FamilyState } from '../family/schemas';
import { earlierOf, earliestChangeableDay, laterOf } from '../time/dates';
import { instantAt, type Offset, wallClock } from '../time/wallClock';

/** When a change was made, and by whom. It may arrive days later, and still counts from then. */
export interface Moment {
  /**
   * Names this change, and a record that it creates without an id of its own. The sender can work
   * it out offline, with `changeId`.
   */
  id: string;
  /** Null when time alone causes the change. */
  actor: Actor | null;
  /** When it was made: at most 7 days back, and never in the future. */
  now: string;
  /** The family's day at `now`. */
  day: string;
  arrivedAt: string;
  /** When the sender's clock said that it was made, however wrong. */
  claimedAt: string;
}

export interface ActorMoment extends Moment {
  actor: Actor;
}

/** The `Moment.id` of the change that a sender makes under an idempotency key. */
export const changeId = (senderId: string, key: string): string =>
  derivedId('change', senderId, key);

type Today = Pick<FamilyState, 'today' | 'zoneChangedOn'>;

/**
 * A clock that is behind the family's day reads as the start of that day. Only a move to a zone
 * further west puts a right clock behind it.
 */
export const familyTime = (family: Today, offsets: readonly Offset[], clock: string): string =>
  family.zoneChangedOn === family.today ? clock : laterOf(clock, instantAt(offsets, family.today));

export function momentOf<Who extends Actor | null>(
  family: Today,
  offsets: readonly Offset[],
  { id, actor, clock, madeAt }: { id: string; actor: Who; clock: string; madeAt?: string },
): Moment & { actor: Who } {
  const arrivedAt = familyTime(family, offsets, clock);
  const claimedAt = madeAt ?? arrivedAt;
  const made = { id, actor, arrivedAt, claimedAt };
  if (claimedAt >= arrivedAt) return { ...made, now: arrivedAt, day: family.today };
  const now = laterOf(claimedAt, instantAt(offsets, earliestChangeableDay(family.today)));
  const { day } = wallClock(offsets, now);
  const sameDay = day === wallClock(offsets, arrivedAt).day;
  return { ...made, now, day: sameDay ? family.today : earlierOf(day, family.today) };
}

/** Whether something happened while this change was on its way. */
export const cameAfter = (at: string | null, { now, arrivedAt }: Moment): boolean =>
  at !== null && now < at && at <= arrivedAt;
