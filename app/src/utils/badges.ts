import {
  BADGES,
  type BadgeType,
  badgeType,
  type Child,
  type Snapshot,
  wallClock,
} from '@chores/core';

export interface ShelfBadge {
  type: BadgeType;
  /** The family's day, or null while the badge is locked. */
  earnedOn: string | null;
  /** Null while there is nothing to count towards. */
  progress: { value: number; max: number } | null;
}

/** All the badges, as one child stands with each. */
export function shelfOf({ badges, piggyBanks, offsets }: Snapshot, child: Child): ShelfBadge[] {
  const bank = piggyBanks.find(({ childId }) => childId === child.id);
  const saving = bank?.target ? { value: bank.saved, max: bank.target } : null;
  return badgeType.options.map((type) => {
    const earned = badges.find((one) => one.childId === child.id && one.type === type);
    const { goal } = BADGES[type];
    return {
      type,
      earnedOn: earned ? wallClock(offsets, earned.earnedAt).day : null,
      progress: goal ? { value: child[goal.of], max: goal.count } : saving,
    };
  });
}

export const earnedOf = (shelf: ShelfBadge[]): string =>
  `${shelf.filter(({ earnedOn }) => earnedOn).length} of ${shelf.length}`;
