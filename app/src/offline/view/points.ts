import {
  badgesReached,
  type BadgeType,
  COUNTED_AS,
  emptyTally,
  entryFor,
  FIRST_STANDING,
  found,
  type Moment,
  type PointEntry,
  type PointMove,
  type Snapshot,
  standingAfter,
  type Tally,
} from '@chores/core';
import { plain } from './records';

export const draftChild = (draft: Snapshot, childId: string) =>
  found(
    draft.children.find(({ id }) => id === childId),
    'child',
  );

/** Changes a balance, or refuses to take it below zero. */
export function movePoints(draft: Snapshot, move: PointMove, moment: Moment): PointEntry {
  const child = draftChild(draft, move.childId);
  const entry = entryFor(child, move, moment);
  child.points = entry.balance;
  return entry;
}

export function awardBadge(draft: Snapshot, childId: string, type: BadgeType, moment: Moment) {
  const earned = plain(draft.badges).some((one) => one.childId === childId && one.type === type);
  if (!earned) draft.badges.push({ childId, type, earnedAt: moment.now });
}

/** Works a child's streak out again from its seed, and awards the badges reached on the way. */
export function updateProgress(draft: Snapshot, childId: string, moment: Moment): void {
  const seed = plain(draft.streakSeeds).find((one) => one.childId === childId);
  const tallies = new Map<string, Tally>();
  for (const { childId: owner, date, status } of plain(draft.instances)) {
    if (owner !== childId || date > moment.today || (seed && date <= seed.until)) continue;
    const tally = tallies.get(date) ?? emptyTally();
    tally[COUNTED_AS[status]] += 1;
    tallies.set(date, tally);
  }

  let standing = { ...FIRST_STANDING, ...seed };
  let longest = 0;
  for (const [date, tally] of [...tallies].sort(([a], [b]) => (a < b ? -1 : 1))) {
    standing = standingAfter(standing, date, tally);
    longest = Math.max(longest, standing.streakDays);
  }

  const child = draftChild(draft, childId);
  child.streakDays = standing.streakDays;
  child.lastFullDay = standing.lastFullDay;
  for (const type of badgesReached({ approvedCount: child.approvedCount, streakDays: longest })) {
    awardBadge(draft, childId, type, moment);
  }
}
