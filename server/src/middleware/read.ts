import { type Child, found, type Offset } from '@chores/core';
import { findChild } from '../api/children/queries';
import type { Db } from '../db/database';
import { familyOffsets } from '../timeZones';
import type { Call } from './router';
import type { Member } from './session';

/** A member's look at their family. */
export interface Read extends Call, Member {
  db: Db;
  now: string;
  today: string;
  offsets: Offset[];
}

export const startRead = (call: Call, member: Member): Read => ({
  ...call,
  ...member,
  db: call.database.db,
  now: call.clock.now(),
  today: member.family.today,
  offsets: familyOffsets(member.family),
});

/** A child of this family. To a child, its siblings do not exist. */
export async function readChild({ db, family, actor }: Read, childId: string): Promise<Child> {
  const hidden = actor.role === 'child' && actor.id !== childId;
  const [child] = hidden ? [] : await findChild(db, { familyId: family.id, childId });
  return found(child, 'child');
}
