import { randomUUID } from 'node:crypto';
import {
  type Actor,
  type Child,
  found,
  memberName,
  type Moment,
  type Offset,
  type Tally,
} from '@chores/core';
import { Batch } from '../db/batch';
import type { Db } from '../db/database';
import type { CaregiverRow, FamilyRow } from '../db/schema';
import { familyOffsets } from '../timeZones';

/**
 * A change to one family, inside the transaction that holds its lock. It is the `Moment` that
 * core's rules ask for. `family`, `children` and `caregivers` are current: a service that changes
 * their rows keeps them so.
 */
export class Change implements Moment {
  id: string = randomUUID();
  actor: Actor | null = null;

  readonly batch = new Batch();
  /** What this change adds to each child's days, by child and date, until it is settled. */
  readonly tallies = new Map<string, Map<string, Tally>>();
  /** Set by `updateFamily`. */
  familyChanged = false;
  hasPushes = false;
  /** Set when somebody lost access, so that their live connections are closed. */
  revokesAccess = false;

  constructor(
    readonly db: Db,
    public now: string,
    readonly family: FamilyRow,
    public children: Child[],
    /** Former ones too. They have no `accountId`. */
    public everyCaregiver: CaregiverRow[],
  ) {}

  get today(): string {
    return this.family.today;
  }

  get offsets(): Offset[] {
    return familyOffsets(this.family);
  }

  get caregivers(): CaregiverRow[] {
    return this.everyCaregiver.filter(({ accountId }) => accountId !== null);
  }

  /** A child of this family. To a child, its siblings do not exist. */
  child(id: string): Child {
    const hidden = this.actor?.role === 'child' && this.actor.id !== id;
    return found(hidden ? null : this.children.find((child) => child.id === id), 'child');
  }

  nameOf(memberId: string | null): string {
    const { everyCaregiver: caregivers, children } = this;
    return memberName({ caregivers, formerCaregivers: [], children }, memberId);
  }

  updateFamily(fields: Partial<FamilyRow>): void {
    Object.assign(this.family, fields);
    this.familyChanged = true;
  }
}

/** A change that somebody asked for. */
export type Write = Change & { actor: Actor };
