import { noFamily } from '@chores/core';
import type { Db } from '../db/database';
import type { Services } from '../services';
import { catchUp } from './catchUp';
import { Change } from './change';
import { loadMembers, lockFamily, type StoredAnswer } from './queries';
import { collect } from './settle';

export interface Sender {
  sessionId: string;
  changeId: string;
  /** Runs under the lock, before anything else. It throws to stop the change. */
  admit(change: Change, found: { signedIn: boolean; answer: StoredAnswer | null }): void;
}

/**
 * The only way in which a family changes: locked, brought up to date and changed in one
 * transaction, with its devices told after the commit.
 */
export async function changeFamily<Result>(
  services: Services,
  familyId: string,
  apply: (change: Change) => Promise<Result> | Result,
  sender?: Sender,
): Promise<Result> {
  async function work(db: Db) {
    const { sessionId = null, changeId = null } = sender ?? {};
    const [[locked], [members]] = await Promise.all([
      lockFamily(db, { familyId }),
      loadMembers(db, { familyId, sessionId, changeId }),
    ]);
    if (!locked?.family || !members) throw noFamily();

    const now = services.clock.now();
    const change = new Change(db, now, locked.family, members.children, members.caregivers);
    sender?.admit(change, members);
    await catchUp(change);
    const result = await apply(change);
    // A new zone or subscription status moves the family's next duty.
    await catchUp(change);
    await collect(change);
    return { change, result };
  }
  const { change, result } = await services.database.transaction(work, ({ change }) =>
    change.batch.flush(change.db),
  );

  if (change.revokesAccess) services.bus.publish({ type: 'revoked', familyId });
  services.bus.publish({ type: 'changed', familyId, version: change.family.version });
  if (change.hasPushes) services.wakePushes();
  return result;
}

/** Brings a family up to date and returns its row. */
export const updatedFamily = (services: Services, familyId: string) =>
  changeFamily(services, familyId, (change) => change.family);
