import { dequal } from 'dequal/lite';
import { dayKey, type Draft, KEYS } from '../change/draft';
import { derivedId } from '../common/ids';
import { refused } from '../common/refusal';
import { grouped, plural } from '../common/text';
import type { Child } from '../family/schemas';
import { earlierOf, laterOf } from '../time/dates';
import { badgesReached } from './badges';
import type { BadgeType, PointEntry, PointMove } from './schemas';
import {
  addEntry,
  addTally,
  emptyTally,
  FIRST_STANDING,
  isEmpty,
  netPoints,
  standingAfter,
  type Tally,
} from './tally';

const seedOf = (family: Draft, childId: string) =>
  family.data.streakSeeds?.find((one) => one.childId === childId);

/** Oldest first. */
const daysOf = (family: Draft, childId: string) =>
  family.days.where((day) => day.childId === childId).sort((a, b) => (a.date < b.date ? -1 : 1));

export function addToDay(
  family: Draft,
  { childId, date }: { childId: string; date: string },
  more: Partial<Tally>,
): void {
  if (date <= (seedOf(family, childId)?.until ?? '')) {
    // A device shows the rest of such a change, and leaves the streak to the server.
    if (family.data.isSnapshot) return;
    throw new Error('A command changed a day from before those that it reads.');
  }
  const day = {
    childId,
    date,
    removed: 0,
    ...emptyTally(),
    ...family.days.get(dayKey({ childId, date })),
  };
  addTally(day, { ...emptyTally(), ...more });
  family.days.put(day);
}

/** Notes that an edit has taken work off a day, or with -1 that work has come back. */
export function countRemoval(family: Draft, work: { childId: string; date: string }, by: number) {
  const day = family.days.get(dayKey(work));
  if (day) family.days.put({ ...day, removed: Math.max(0, day.removed + by) });
}

/** The lowest balance at the end of any day from `date` on. */
function lowestSince(family: Draft, child: Child, date: string): number {
  let [closing, lowest] = [child.points, child.points];
  for (const day of daysOf(family, child.id).reverse()) {
    if (day.date > date) lowest = Math.min(lowest, (closing -= netPoints(day)));
  }
  return lowest;
}

/**
 * The only way a balance changes: with its ledger entry and its day's sums. An entry is never dated
 * ahead, nor so far back that a day would close below zero.
 */
export function movePoints(family: Draft, move: PointMove): PointEntry {
  const { moment, today } = family;
  const child = family.child(move.childId);
  const balance = child.points + move.delta;
  if (balance < 0) {
    throw refused(
      'not_enough_points',
      `${child.name} has ${plural(child.points, 'point')}, which is ${grouped(-balance)} too few for this.`,
    );
  }
  const fits = (date: string) => move.delta > 0 || lowestSince(family, child, date) >= -move.delta;
  const wanted = earlierOf(move.date ?? moment.day, today);
  const entry = family.entries.add({
    ...move,
    id: move.id ?? derivedId(moment.id, move.reason, move.refId),
    balance,
    label: move.label ?? null,
    note: move.note ?? null,
    authorId: moment.actor?.id ?? null,
    date: [wanted, laterOf(wanted, moment.day)].find(fits) ?? today,
    at: moment.now,
  });
  const sums = emptyTally();
  addEntry(sums, entry);
  addToDay(family, entry, sums);
  family.children.put({ ...child, points: balance });
  return entry;
}

export function awardBadge(family: Draft, childId: string, type: BadgeType): void {
  if (family.badges.get(KEYS.badges({ childId, type }))) return;
  family.badges.put({ childId, type, earnedAt: family.moment.now });
}

function settleStreak(family: Draft, child: Child, added: number): void {
  const days = daysOf(family, child.id);
  const { streakDays, lastFullDay } = seedOf(family, child.id) ?? FIRST_STANDING;
  const closing = days.reduce((balance, day) => balance - netPoints(day), child.points);
  let standing = { streakDays, lastFullDay, closing };
  let current = standing;
  let longest = 0;
  for (const day of days) {
    standing = standingAfter(standing, day.date, day);
    const updated = { ...day, ...standing };
    if (isEmpty(day)) family.days.delete(dayKey(day));
    else if (!dequal(updated, day)) family.days.put(updated);
    if (day.date > family.today) continue;
    current = standing;
    // A day that is full because a task was paused may not stay full.
    if (day.date < family.today || day.removed === 0)
      longest = Math.max(longest, standing.streakDays);
  }

  const approvedCount = child.approvedCount + added;
  for (const type of badgesReached({ approvedCount, streakDays: longest })) {
    awardBadge(family, child.id, type);
  }
  const after = {
    ...child,
    approvedCount,
    streakDays: current.streakDays,
    lastFullDay: current.lastFullDay,
  };
  if (!dequal(after, child)) family.children.put(after);
}

/** Works streaks out again from the days, and awards the badges reached. */
export function settleStreaks(family: Draft): void {
  const approvals = new Map<string, number>();
  // Work that was approved early joins the streak when its date comes.
  const isNewDay = family.today !== family.data.details.today;
  if (isNewDay) for (const { id } of family.children.where()) approvals.set(id, 0);
  for (const { before, after } of family.days.changes.values()) {
    if (!after) continue;
    const added = after.done - (before?.done ?? 0);
    approvals.set(after.childId, (approvals.get(after.childId) ?? 0) + added);
  }
  for (const [id, added] of approvals) {
    settleStreak(family, family.child(id), added);
  }
}
