import { and, eq, gt, isNotNull, lte, sql } from 'drizzle-orm';
import { anyOf, prepared } from '../../db/prepared';
import { caregivers, pushes } from '../../db/schema';

const { placeholder } = sql;

/**
 * Takes pushes that are due by moving them to their next try: 5 seconds on, doubling up to about
 * 10 minutes. So no other process takes them, and a crash or a failure loses none.
 */
export const claimDuePushes = prepared('claim pushes', (db) => {
  const due = db
    .select({ id: pushes.id })
    .from(pushes)
    .where(and(lte(pushes.sendAt, placeholder('now')), gt(pushes.expiresAt, placeholder('now'))))
    .orderBy(pushes.sendAt)
    .limit(placeholder('limit'))
    .for('update', { skipLocked: true });
  return db
    .update(pushes)
    .set({
      tries: sql`${pushes.tries} + 1`,
      sendAt: sql`${placeholder('now')}::timestamptz + interval '5 seconds' * 2 ^ least(${pushes.tries}, 7)`,
    })
    .where(eq(pushes.id, sql`any(array(${due}))`))
    .returning();
});

/**
 * A push that is locked is being withdrawn by a change to its family. Waiting for it while holding
 * others of that family would be a deadlock.
 */
export const deletePushes = prepared('delete pushes', (db) => {
  const free = db
    .select({ id: pushes.id })
    .from(pushes)
    .where(eq(pushes.id, anyOf('ids')))
    .for('update', { skipLocked: true });
  return db.delete(pushes).where(eq(pushes.id, sql`any(array(${free}))`));
});

export const pushRecipients = prepared('push recipients', (db) =>
  db
    .select({
      id: caregivers.id,
      familyId: caregivers.familyId,
      notifications: caregivers.notifications,
    })
    .from(caregivers)
    .where(and(eq(caregivers.familyId, anyOf('familyIds')), isNotNull(caregivers.accountId))),
);
