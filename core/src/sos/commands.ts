import { z } from 'zod';
import { pushToChild, raiseAlert, whenIfLate } from '../alerts/raise';
import { alertId } from '../alerts/rules';
import { command } from '../change/command';
import type { Draft } from '../change/draft';
import { id, instantInput } from '../common/fields';
import { derivedId } from '../common/ids';
import { found } from '../common/refusal';
import { record } from '../family/activity';
import type { LocationPoint } from '../location/schemas';
import { positionsOf } from '../location/zones';
import { memberName } from '../sync/snapshot';
import { earlierOf, MINUTE_MS, plusMs } from '../time/dates';
import { isUnanswered, NO_POSITION, type SosEvent, sosEvent } from './schemas';

/** A notification cannot loop, so the alarm is sent again as each playing of its sound ends. */
export const ALARM_REPEAT_MS = 20_000;
export const ALARM_DURATION_MS = 2 * MINUTE_MS;

/**
 * The first push is retried until it gets through. A repeat lapses when the next is due, so a
 * server that was down carries on with the alarm and sends no burst.
 */
const alarmPushes = (now: string) =>
  Array.from({ length: ALARM_DURATION_MS / ALARM_REPEAT_MS }, (_, index) => {
    const sendAt = plusMs(now, index * ALARM_REPEAT_MS);
    return {
      alarm: true,
      sendAt,
      ...(index > 0 && { expiresAt: plusMs(sendAt, ALARM_REPEAT_MS) }),
    };
  });

interface Press {
  id: string;
  childId: string;
  /** By the clock of the child's phone. A wrong one never loses an SOS: the future means now. */
  at: string;
  position?: LocationPoint | null;
}

/**
 * Stores an SOS and starts its alarm. Without a position it takes the last known one. An `id` that
 * the child has used before raises nothing new.
 */
export function raiseSos(family: Draft, { id, childId, at, position }: Press): SosEvent {
  const child = family.child(childId);
  const earlier = family.sosEvents.get(id);
  if (earlier?.childId === childId) return { ...earlier, ...NO_POSITION };

  const now = family.moment.arrivedAt;
  const known = position ?? positionsOf(family, childId)?.last;
  const sos = family.sosEvents.add({
    id,
    childId,
    ...(known
      ? { lat: known.lat, lng: known.lng, positionAt: earlierOf(known.at, now) }
      : NO_POSITION),
    at: earlierOf(at, now),
    ackBy: null,
    ackAt: null,
  });
  raiseAlert(
    family,
    { kind: 'sos', child: child.name, pressed: whenIfLate(family, sos.at) },
    { refId: id, childId, at: now, undecided: true, pushes: alarmPushes(now) },
  );
  return sos;
}

function tellOfAnswer(family: Draft, { id: refId, childId, ackBy }: SosEvent): void {
  const title = `${family.nameOf(ackBy)} is responding`;
  const push = { kind: 'sos_acknowledged', title, childId, refId } as const;
  pushToChild(family, { ...push, body: 'Your SOS has been seen.' });
  const body = `The SOS from ${family.nameOf(childId)} has been acknowledged.`;
  family.deliveries.push({
    audience: 'caregivers',
    push: { ...push, id: derivedId('answered', refId), body },
    actorId: ackBy,
  });
}

export const sosCommands = {
  sendSos: command(
    {
      method: 'POST',
      path: '/sos',
      summary: 'Sound the alarm on the phones of all caregivers',
      needs: 'callForHelp',
      body: z.object({
        id: id.optional(),
        at: instantInput
          .optional()
          .describe('When it was pressed, if it had to wait. Default: now.'),
      }),
      response: sosEvent,
    },
    {
      urgent: true,
      reads: ({ body }) => ({ sosEvents: [body.id], positions: true }),
      apply: (family, { body }, { id, actor, claimedAt }) =>
        raiseSos(family, { id: body.id ?? id, childId: actor.id, at: body.at ?? claimedAt }),
      label: () => 'SOS',
      pin: ({ body }, _view, { now }) => ({ body: { ...body, at: body.at ?? now } }),
    },
  ),

  acknowledgeSos: command(
    {
      method: 'POST',
      path: '/sos/:id/acknowledge',
      summary: 'Stop the alarm for everyone, and tell the child who is responding',
      needs: 'seeLocation',
      whenExpired: true,
      response: sosEvent,
    },
    {
      urgent: true,
      reads: ({ id }) => ({ sosEvents: [id], alerts: [alertId('sos', id)] }),
      /** The first answer stands. A later one is no error, since it must still silence its own phone. */
      apply(family, { id }, { actor, now }) {
        const before = found(family.sosEvents.get(id), 'SOS');
        if (!isUnanswered(before)) return before;
        const sos = family.sosEvents.put({ ...before, ackBy: actor.id, ackAt: now });
        const alert = family.alerts.get(alertId('sos', id));
        const readBy = [...new Set([...(alert?.readBy ?? []), actor.id])];
        if (alert) family.alerts.put({ ...alert, undecided: false, readBy });
        tellOfAnswer(family, sos);
        record(family, { kind: 'sos_acknowledged' }, [sos.childId]);
        return sos;
      },
      label({ id }, view) {
        const childId = view.sosEvents.find((one) => one.id === id)?.childId ?? null;
        return `Acknowledge the SOS from ${memberName(view, childId)}`;
      },
    },
  ),
};
