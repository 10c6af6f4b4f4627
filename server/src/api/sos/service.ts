import { randomUUID } from 'node:crypto';
import {
  acknowledged,
  ALARM_DURATION_MS,
  ALARM_REPEAT_MS,
  found,
  isUnanswered,
  newSos,
  NO_POSITION,
  plusMs,
  type SosEvent,
  type SosReport,
} from '@chores/core';
import { pushes, sosEvents } from '../../db/schema';
import type { Change, Write } from '../../write/change';
import { pushRow, pushToChild, raiseAlert } from '../alerts/raise';
import { arrivedLate, atClockTime } from '../alerts/wording';
import { recordActivity } from '../family/activity';
import { lastPosition } from '../location/queries';
import { findSos, stopAlarm } from './queries';

/**
 * The first push is retried until it gets through. A repeat lapses when the next is due, so a
 * server that was down carries on with the alarm and sends no burst.
 */
const alarmDeliveries = (now: string) =>
  Array.from({ length: ALARM_DURATION_MS / ALARM_REPEAT_MS }, (_, index) => {
    const sendAt = plusMs(now, index * ALARM_REPEAT_MS);
    return {
      alarm: true,
      sendAt,
      ...(index > 0 && { expiresAt: plusMs(sendAt, ALARM_REPEAT_MS) }),
    };
  });

const alertBody = (change: Change, { at }: SosEvent): string =>
  arrivedLate(change, at)
    ? `The SOS button was pressed ${atClockTime(change, at)}. It arrived late.`
    : 'The SOS button was pressed.';

/**
 * Stores an SOS and starts its alarm. Without a position it takes the last known one. An `id` that
 * the child has used before raises nothing new.
 */
export async function raiseSos(
  change: Change,
  { id, childId, at, position }: SosReport,
): Promise<SosEvent> {
  const child = change.child(childId);
  await change.batch.flush(change.db);
  const earlier = await findSos(change, id);
  if (earlier?.childId === childId) return { ...earlier, ...NO_POSITION };

  const known = position ?? (await lastPosition(change.db, childId));
  const sos = newSos({ id, childId, at, position: known }, change.now);
  change.batch.insert(sosEvents, { ...sos, familyId: change.family.id });
  raiseAlert(
    change,
    {
      type: 'sos',
      refId: id,
      childId,
      title: `SOS from ${child.name}`,
      body: alertBody(change, sos),
      undecided: true,
    },
    alarmDeliveries(change.now),
  );
  return sos;
}

function tellOfAnswer(write: Write, { id: refId, childId }: SosEvent): void {
  const title = `${write.nameOf(write.actor.id)} is responding`;
  const push = { kind: 'sos_acknowledged', title, childId, refId } as const;
  pushToChild(write, { ...push, body: 'Your SOS has been seen.' });

  const body = `The SOS from ${write.nameOf(childId)} has been acknowledged.`;
  const toOthers = { ...push, id: randomUUID(), body };
  write.batch.insert(pushes, {
    ...pushRow(write.family.id, 'caregivers', toOthers, write.now),
    actorId: write.actor.id,
  });
  write.hasPushes = true;
}

export async function acknowledgeSos(write: Write, id: string): Promise<SosEvent> {
  const before = found(await findSos(write, id), 'SOS');
  if (!isUnanswered(before)) return before;

  const sos = acknowledged(before, write.actor.id, write.now);
  write.batch.upsert(sosEvents, { ...sos, familyId: write.family.id });
  await stopAlarm(write, id);
  tellOfAnswer(write, sos);
  recordActivity(write, 'sos', 'acknowledged an SOS', [sos.childId]);
  return sos;
}
