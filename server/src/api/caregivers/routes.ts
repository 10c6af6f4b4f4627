import {
  assertRemovable,
  caregiver,
  type Draft,
  EVERY_NOTIFICATION,
  found,
  notFound,
  pays,
  raiseOwnAlert,
  record,
  refused,
} from '@chores/core';
import { and, desc, eq, isNotNull, max, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import { columnsOf } from '../../db/records';
import { activities, caregivers, sessions } from '../../db/schema';
import type { Router } from '../../middleware/router';
import type { Change } from '../../write/store';
import { readChild } from '../children/routes';
import { activityPage } from '../family/activity';
import { endLinksMadeBy } from '../location/careLinks';
import { deleteCodesMadeBy } from '../pairing/queries';
import { applyReceipts } from '../subscription/routes';

const activeCaregivers = prepared('active caregivers', (db) => {
  const lastSeen = db
    .select({ at: max(sessions.lastSeenAt) })
    .from(sessions)
    .where(eq(sessions.accountId, caregivers.accountId));
  const lastChange = db
    .select({ at: activities.at })
    .from(activities)
    .where(eq(activities.actorId, caregivers.id))
    .orderBy(desc(activities.seq))
    .limit(1);
  return db
    .select({
      ...columnsOf(caregivers, caregiver),
      lastActiveAt: sql`greatest(${caregivers.joinedAt}, ${lastSeen}, ${lastChange})`.mapWith(
        caregivers.joinedAt,
      ),
    })
    .from(caregivers)
    .where(
      and(eq(caregivers.familyId, sql.placeholder('familyId')), isNotNull(caregivers.accountId)),
    )
    .orderBy(caregivers.seq);
});

const wasEverCaregiver = async (db: Db, familyId: string, id: string): Promise<boolean> =>
  (await db.$count(caregivers, and(eq(caregivers.id, id), eq(caregivers.familyId, familyId)))) > 0;

const memberIn = (family: Draft, id: string) =>
  found(
    family.members().find((one) => one.id === id),
    'caregiver',
  );

/**
 * Ends a caregiver's access, having read all plans. Their row stays, without its account, so that
 * history keeps their name. In a change without an actor, they leave of their own accord.
 */
export async function removeCaregiver(change: Change, caregiverId: string): Promise<void> {
  const { db, family } = change;
  const leaver = memberIn(family, caregiverId);
  const actor = (family.moment.actor ??= leaver);
  assertRemovable(leaver, actor);
  record(
    family,
    actor.id === leaver.id ? { kind: 'left' } : { kind: 'removed', name: leaver.displayName },
  );
  family.caregivers.put({
    ...leaver,
    accountId: null,
    notifications: EVERY_NOTIFICATION,
    receiptStatus: null,
  });
  const by = actor.id === leaver.id ? null : family.nameOf(actor.id);
  raiseOwnAlert(family, { kind: 'left', name: leaver.displayName, by }, { refId: leaver.id });
  await deleteCodesMadeBy(db, family.details.id, leaver.id);
  await endLinksMadeBy(change, leaver);
  await applyReceipts(change);
  Object.assign(change, { revokes: true, resyncs: true });
}

export function caregiverRoutes(router: Router): void {
  router.read('listCaregivers', async ({ db, family }) => ({
    items: await activeCaregivers(db, { familyId: family.id }),
  }));

  router.write('removeCaregiver', (write, { id }) => removeCaregiver(write, id), { plans: 'all' });

  router.write('handOverOwnership', ({ family, actor }, { id }) => {
    const successor = memberIn(family, id);
    if (id === actor.id) throw refused('already_owner', 'You are already the owner.');
    const former = family.caregivers.put({ ...memberIn(family, actor.id), role: 'caregiver' });
    family.caregivers.put({ ...successor, role: 'owner' });
    family.update({ ownerId: id });
    const what = { kind: 'made_owner', name: successor.displayName } as const;
    record(family, what);
    const from = { by: former.displayName, byPays: pays(former) };
    raiseOwnAlert(family, { ...what, ...from, ownerId: id }, { refId: id });
    return family.details;
  });

  router.read('listActivity', async (read, { query }) => {
    const { db, family } = read;
    if (query.childId) await readChild(read, query.childId);
    if (query.caregiverId && !(await wasEverCaregiver(db, family.id, query.caregiverId))) {
      throw notFound('caregiver');
    }
    return activityPage(db, family.id, query);
  });
}
