import { randomUUID } from 'node:crypto';
import {
  type Alert,
  alertId,
  type AlertType,
  DAY_MS,
  isMuted,
  plusMs,
  type Push,
} from '@chores/core';
import { alerts, pushes, type PushRow } from '../../db/schema';
import type { Change } from '../../write/change';

/** A push must fit in a NOTIFY, and in what phones' push services take. */
const PUSH_TEXT_LENGTH = 300;
const clipped = (text: string) => [...text].slice(0, PUSH_TEXT_LENGTH).join('');

export const pushRow = (
  familyId: string,
  audience: PushRow['audience'],
  push: Push,
  sendAt: string,
): Omit<PushRow, 'seq'> => ({
  id: randomUUID(),
  familyId,
  childId: push.childId,
  alertId: null,
  audience,
  actorId: null,
  push: { ...push, title: clipped(push.title), body: clipped(push.body) },
  alarm: false,
  sendAt,
  expiresAt: plusMs(sendAt, DAY_MS),
  tries: 0,
});

type NewAlert = Pick<Alert, 'type' | 'refId' | 'title' | 'body'> &
  Partial<Pick<Alert, 'id' | 'childId' | 'undecided' | 'at'>> & {
    /** Set for a side effect, which is news to the one who caused it too. */
    tellsActor?: true;
  };

/** What differs from one plain push, sent now, for each push of an alert. */
type Delivery = Partial<Pick<PushRow, 'alarm' | 'sendAt' | 'expiresAt'>>;

/**
 * Adds an alert and pushes it to the caregivers. It starts out read for the one who caused it, and
 * for those who muted its kind. Without an `id`, a subject has one alert of each type.
 */
export function raiseAlert(
  change: Change,
  { tellsActor, ...fields }: NewAlert,
  deliveries: Delivery[] = [{}],
): void {
  const { type, refId, title, body, childId = null, id = alertId(type, refId) } = fields;
  const push: Push = { id, kind: type, refId, title, body, childId };
  const actorId = tellsActor ? null : (change.actor?.id ?? null);
  const familyId = change.family.id;
  const readBy = change.caregivers
    .filter((one) => one.id === actorId || isMuted(one.notifications, push))
    .map((one) => one.id);
  change.batch.upsert(alerts, {
    at: change.now,
    undecided: false,
    ...fields,
    id,
    familyId,
    childId,
    readBy,
  });
  for (const delivery of deliveries) {
    const row = pushRow(familyId, 'caregivers', push, change.now);
    change.batch.insert(pushes, { ...row, alertId: id, actorId, ...delivery });
    change.hasPushes = true;
  }
}

/** Takes an alert out of every caregiver's list, with any push of it that is still unsent. */
export const withdrawAlert = (change: Change, type: AlertType, refId: string): void =>
  change.batch.delete(alerts, alertId(type, refId));

export function pushToChild(change: Change, push: Omit<Push, 'id'> & { childId: string }): void {
  if (!change.child(push.childId).pairedDeviceId) return;
  change.batch.insert(
    pushes,
    pushRow(change.family.id, 'child', { ...push, id: randomUUID() }, change.now),
  );
  change.hasPushes = true;
}
