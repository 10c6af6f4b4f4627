import type { TaskInstance } from '../chores/schemas';
import { derivedId } from '../common/ids';
import { notFound } from '../common/refusal';
import { plural } from '../common/text';
import { instantAt, type Offset } from '../time/wallClock';
import type {
  Alert,
  AlertType,
  NotificationChange,
  NotificationSettings,
  Push,
  ReadMark,
} from './schemas';

export const EVERY_NOTIFICATION: NotificationSettings = {
  mutedTypes: [],
  mutedChildIds: [],
  quietHours: null,
};

/** The id of the one alert about a subject, so that deciding the subject can withdraw it. */
export const alertId = (type: AlertType, refId: string): string => derivedId('alert', type, refId);

export const isMarkedBy = ({ id, upTo }: ReadMark, alert: Pick<Alert, 'id' | 'seq'>): boolean =>
  (id === undefined || alert.id === id) && (upTo === undefined || alert.seq <= upTo);

const toggled = <Item>(items: Item[], added: Item[] = [], removed: Item[] = []) =>
  [...new Set([...items, ...added])].filter((item) => !removed.includes(item));

export function changedNotifications(
  settings: NotificationSettings,
  { mute, unmute, quietHours = settings.quietHours }: NotificationChange,
  children: readonly { id: string }[],
): NotificationSettings {
  const isChild = (childId: string) => children.some(({ id }) => id === childId);
  if (![mute, unmute].flatMap((topics) => topics?.childIds ?? []).every(isChild)) {
    throw notFound('child');
  }
  return {
    mutedTypes: toggled(settings.mutedTypes, mute?.types, unmute?.types),
    mutedChildIds: toggled(
      settings.mutedChildIds.filter(isChild),
      mute?.childIds,
      unmute?.childIds,
    ),
    quietHours,
  };
}

/** No setting holds back an SOS, the news of who answers it, or that a care app cannot send one. */
export const isAlwaysSent = (kind: Push['kind']): boolean =>
  kind === 'sos' || kind === 'sos_acknowledged' || kind === 'care_link_ended';

export const isMuted = (
  settings: NotificationSettings,
  { kind, childId }: Pick<Push, 'kind' | 'childId'>,
): boolean =>
  !isAlwaysSent(kind) &&
  (settings.mutedTypes.some((type) => type === kind) ||
    settings.mutedChildIds.some((id) => id === childId));

/** `time` is the caregiver's own wall clock. Quiet hours may run past midnight. */
export const isQuietAt = ({ from, to }: { from: string; to: string }, time: string): boolean =>
  from <= to ? time >= from && time < to : time >= from || time < to;

/** When the child is reminded of an instance, if at all. */
export const reminderAt = (instance: TaskInstance, offsets: readonly Offset[]): string | null =>
  instance.status === 'open' && instance.reminderTime !== null
    ? instantAt(offsets, instance.date, instance.reminderTime)
    : null;

/** The phone's own reminder and the server's push share an id, so only one of them shows. */
export const reminderFor = (
  instance: Pick<TaskInstance, 'id' | 'childId' | 'title' | 'points'>,
): Push => ({
  id: derivedId('reminder', instance.id),
  kind: 'reminder',
  title: instance.title,
  body: `Still to do, for ${plural(instance.points, 'point')}.`,
  childId: instance.childId,
  refId: instance.id,
});
