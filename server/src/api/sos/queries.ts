import { alertId, sosEvent, type SosEvent } from '@chores/core';
import { and, eq, sql } from 'drizzle-orm';
import { prepared } from '../../db/prepared';
import { columnsOf } from '../../db/records';
import { alerts, pushes, sosEvents } from '../../db/schema';
import type { Change, Write } from '../../write/change';

const { placeholder } = sql;

const sosInFamily = prepared('find sos', (db) =>
  db
    .select(columnsOf(sosEvents, sosEvent))
    .from(sosEvents)
    .where(
      and(eq(sosEvents.id, placeholder('id')), eq(sosEvents.familyId, placeholder('familyId'))),
    ),
);

export async function findSos({ db, family }: Change, id: string): Promise<SosEvent | undefined> {
  const [sos] = await sosInFamily(db, { id, familyId: family.id });
  return sos;
}

/** Drops the repeats that are still to come. The alert stays in the list, as answered. */
export async function stopAlarm({ db, actor }: Write, sosId: string): Promise<void> {
  const id = alertId('sos', sosId);
  await db.delete(pushes).where(eq(pushes.alertId, id));
  await db
    .update(alerts)
    .set({
      undecided: false,
      readBy: sql`array_append(array_remove(${alerts.readBy}, ${actor.id}), ${actor.id})`,
    })
    .where(eq(alerts.id, id));
}
