import {
  addTally,
  badgesReached,
  type BadgeType,
  type Child,
  earlierOf,
  emptyTally,
  FIRST_STANDING,
  standingAfter,
  type Tally,
} from '@chores/core';
import { dequal } from 'dequal/lite';
import { badges, type ChildDay, childDays } from '../../db/schema';
import type { Change } from '../../write/change';
import { saveChild } from '../children/service';
import { daysSince } from './queries';

/** Marks a child's streak to be worked out again when the change is settled. */
export function touchDays(change: Change, childId: string): Map<string, Tally> {
  const days = change.tallies.get(childId) ?? new Map<string, Tally>();
  change.tallies.set(childId, days);
  return days;
}

/** What this change adds to one of a child's days, for the caller to add to. */
export function tallyOf(change: Change, childId: string, date: string): Tally {
  const days = touchDays(change, childId);
  const tally = days.get(date) ?? emptyTally();
  days.set(date, tally);
  return tally;
}

export const awardBadge = (change: Change, childId: string, type: BadgeType): void =>
  change.batch.insertIfNew(badges, { childId, type, earnedAt: change.now });

/** `stored` holds the child's days from `from` on, and the last one before. */
function settleChild(change: Change, child: Child, from: string, stored: ChildDay[]): void {
  const added = touchDays(change, child.id);
  const byDate = new Map(stored.map((row) => [row.date, row]));
  const dates = [...new Set([...byDate.keys(), ...added.keys()])].filter((date) => date >= from);

  let standing = stored.find((row) => row.date < from) ?? FIRST_STANDING;
  let current = standing;
  let bestStreak = 0;
  let { approvedCount } = child;
  for (const date of dates.sort()) {
    const row = { childId: child.id, date, ...emptyTally(), ...byDate.get(date) };
    const more = added.get(date) ?? emptyTally();
    addTally(row, more);
    approvedCount += more.done;
    standing = standingAfter(standing, date, row);
    const updated = { ...row, ...standing };
    if (!dequal(updated, byDate.get(date))) change.batch.upsert(childDays, updated);
    if (date > change.today) continue;
    current = standing;
    bestStreak = Math.max(bestStreak, standing.streakDays);
  }

  const earned = badgesReached(child);
  for (const type of badgesReached({ approvedCount, streakDays: bestStreak })) {
    if (!earned.includes(type)) awardBadge(change, child.id, type);
  }
  const fields = {
    approvedCount,
    streakDays: current.streakDays,
    lastFullDay: current.lastFullDay,
  };
  if (!dequal(child, { ...child, ...fields })) saveChild(change, child, fields);
}

/** Works out the day rows again from the first changed date on, and with them streaks and badges. */
export async function settleDays(change: Change): Promise<void> {
  const touched = change.children
    .filter(({ id }) => change.tallies.has(id))
    .map((child) => ({
      child,
      from: [...touchDays(change, child.id).keys()].reduce(earlierOf, change.today),
    }));
  if (touched.length > 0) {
    const stored = await daysSince(
      change.db,
      touched.map(({ child, from }) => ({ childId: child.id, from })),
    );
    for (const { child, from } of touched) {
      settleChild(
        change,
        child,
        from,
        stored.filter((row) => row.childId === child.id),
      );
    }
  }
  change.tallies.clear();
}
