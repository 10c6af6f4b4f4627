import type { NotificationSettings, Push, StoredAlert } from '../alerts/schemas';
import type { DayOff, StoredTask, TaskInstance } from '../chores/schemas';
import { found } from '../common/refusal';
import type { Activity, Caregiver, Child, FamilyState } from '../family/schemas';
import type { Lesson } from '../lessons/schemas';
import type { LocationPoint, Zone } from '../location/schemas';
import type { Badge, ChildDay, PointEntry, StreakSeed } from '../points/schemas';
import type { Standing } from '../points/tally';
import type { PiggyBank, Proposal, Redemption, Reward } from '../rewards/schemas';
import type { SosEvent } from '../sos/schemas';
import { memberName, type Names } from '../sync/snapshot';
import type { Offset } from '../time/wallClock';
import type { Moment } from './moment';
import { Table } from './table';

/** The kinds of row that a command can change. The optional fields are the server's alone. */
export interface Rows {
  caregivers: Caregiver & {
    notifications: NotificationSettings;
    /** Null once they have left. */
    accountId?: string | null;
  };
  children: Child;
  tasks: StoredTask;
  instances: TaskInstance;
  daysOff: DayOff;
  days: ChildDay & Partial<Standing>;
  entries: PointEntry;
  badges: Badge;
  rewards: Reward;
  redemptions: Redemption;
  proposals: Proposal;
  piggyBanks: PiggyBank;
  lessons: Lesson;
  zones: Zone;
  sosEvents: SosEvent;
  alerts: StoredAlert;
}
export type List = keyof Rows;

const byId = ({ id }: { id: string }) => id;
export const dayKey = ({ childId, date }: DayOff): string => `${childId}/${date}`;

export const KEYS = {
  caregivers: byId,
  children: byId,
  tasks: byId,
  instances: byId,
  daysOff: dayKey,
  days: dayKey,
  entries: byId,
  badges: ({ childId, type }: Omit<Badge, 'earnedAt'>) => `${childId}/${type}`,
  rewards: byId,
  redemptions: byId,
  proposals: byId,
  piggyBanks: ({ childId }: PiggyBank) => childId,
  lessons: byId,
  zones: byId,
  sosEvents: byId,
  alerts: byId,
} satisfies { [Name in List]: (row: Rows[Name]) => string };

export const LISTS = Object.keys(KEYS) as List[];

/** As much of a family as one command needs: what its `reads` names, or a device's snapshot. */
export type FamilyData = { [Name in List]?: readonly Rows[Name][] } & {
  details: FamilyState;
  offsets: readonly Offset[];
  formerCaregivers: Names['formerCaregivers'];
  isSnapshot?: true;
  streakSeeds?: readonly StreakSeed[];
  /** A device has no positions, and no time zone data. */
  positions?: { childId: string; last: LocationPoint | null; lastGood: LocationPoint | null }[];
  lookUpZone?(timeZone: string): { name: string; offsets: readonly Offset[] };
};

/** Enough of a family to tell its time. */
export type Dated = Pick<FamilyData, 'details' | 'offsets'>;

export interface Delivery {
  audience: 'caregivers' | 'child';
  push: Push;
  alertId?: string;
  /** Nobody is notified of their own action. */
  actorId?: string | null;
  alarm?: boolean;
  sendAt?: string;
  expiresAt?: string;
}

type Tables = { [Name in List]: Table<Rows[Name]> };

/** A family while one command changes it. Nothing comes of it unless the command runs to its end. */
export type Draft = ReturnType<typeof openDraft>;

export function openDraft(data: FamilyData, moment: Moment) {
  const tables = Object.fromEntries(
    LISTS.map((name) => [name, new Table<never>(name, KEYS[name], data[name] as never[])]),
  ) as unknown as Tables;

  return {
    ...tables,
    data,
    moment,
    details: data.details,
    offsets: data.offsets,
    activity: [] as Omit<Activity, 'id' | 'at'>[],
    deliveries: [] as Delivery[],

    /** The family's day on arrival. A late change was made on an earlier one, `moment.day`. */
    // Not a getter: the apps' compiler turns this spread into `Object.assign`, which reads one once.
    today: data.details.today,

    update(fields: Partial<FamilyState>): void {
      this.details = { ...this.details, ...fields };
      this.today = this.details.today;
    },

    /** A child of this family. To a child, its siblings do not exist. */
    child(id: string): Child {
      const { actor } = this.moment;
      const hidden = actor?.role === 'child' && actor.id !== id;
      return found(hidden ? null : tables.children.get(id), 'child');
    },

    members: () => tables.caregivers.where(({ accountId }) => accountId !== null),

    nameOf: (memberId: string | null): string =>
      memberName(
        { ...data, caregivers: tables.caregivers.where(), children: tables.children.where() },
        memberId,
      ),
  };
}
