import type { Delivery, Draft } from '../change/draft';
import type { TaskInstance } from '../chores/schemas';
import { derivedId } from '../common/ids';
import { MINUTE_MS, plusMs } from '../time/dates';
import { wallClock } from '../time/wallClock';
import { NEWS, type News, newsInWords, type When } from './news';
import { alertId, isMuted } from './rules';
import type { Alert, AlertType, Push } from './schemas';

/** The `seq` of an alert that the server has yet to store. */
export const UNNUMBERED = 0;

type Raising = Pick<Alert, 'refId'> &
  Partial<Pick<Alert, 'id' | 'childId' | 'undecided' | 'at'>> & {
    /** Set for a side effect, which is news to the one who caused it too. */
    tellsActor?: boolean;
    silent?: boolean;
    /** In place of one plain push, sent now. */
    pushes?: Pick<Delivery, 'alarm' | 'sendAt' | 'expiresAt'>[];
  };

/**
 * Adds an alert and pushes it to the caregivers. It starts out read for the one who caused it, and
 * for those who muted its kind. Without an `id`, a subject has one alert of each type.
 */
export function raiseAlert(family: Draft, what: News, raising: Raising): void {
  const { moment } = family;
  const { type } = NEWS[what.kind];
  const { refId, childId = null, id = alertId(type, refId), pushes = [{}] } = raising;
  const words = newsInWords(what);
  const push: Push = { id, kind: type, refId, childId, ...words, what: { ...what } };
  const actorId = raising.tellsActor ? null : (moment.actor?.id ?? null);
  const readers = family
    .members()
    .filter((one) => one.id === actorId || isMuted(one.notifications, push));
  family.alerts.put({
    id,
    seq: UNNUMBERED,
    familyId: family.details.id,
    type,
    childId,
    refId,
    ...words,
    what: { ...what },
    at: raising.at ?? moment.now,
    undecided: raising.undecided ?? false,
    readBy: readers.map((one) => one.id),
  });
  for (const timing of raising.silent ? [] : pushes) {
    family.deliveries.push({ audience: 'caregivers', push, alertId: id, actorId, ...timing });
  }
}

/** For what can happen to one subject many times: each change has an alert of its own. */
export function raiseOwnAlert(family: Draft, what: News, raising: Omit<Raising, 'id'>): void {
  raiseAlert(family, what, { ...raising, id: alertId(NEWS[what.kind].type, family.moment.id) });
}

/** Work that needs no approval joins no queue, so only an alert brings its note to anybody. */
export function tellOfNote(family: Draft, { id, childId, title, attempts }: TaskInstance): void {
  const note = attempts.at(-1)?.note;
  if (!note) return;
  const child = family.nameOf(childId);
  raiseOwnAlert(family, { kind: 'noted', child, title, note }, { refId: id, childId });
}

/** Takes an alert out of every caregiver's list, with any push of it that is still unsent. */
export const withdrawAlert = (family: Draft, type: AlertType, refId: string): void =>
  family.alerts.delete(alertId(type, refId));

export function pushToChild(family: Draft, push: Omit<Push, 'id'> & { childId: string }): void {
  if (!family.child(push.childId).pairedDeviceId) return;
  const id = derivedId(family.moment.id, 'push', push.refId);
  family.deliveries.push({ audience: 'child', push: { ...push, id } });
}

/** When something happened, if it is old enough on arrival for its alert to say so. */
export function whenIfLate({ offsets, today, moment }: Draft, at: string): When | null {
  if (plusMs(at, MINUTE_MS) > moment.arrivedAt) return null;
  const { day, time } = wallClock(offsets, at);
  return { time, day: day === today ? null : day };
}
