import { command } from '../change/command';
import { defineEndpoints } from '../common/endpoint';
import { done, pageOf, pageQuery } from '../common/fields';
import { found } from '../common/refusal';
import { UNNUMBERED } from './raise';
import { changedNotifications, isMarkedBy } from './rules';
import {
  alert,
  type AlertType,
  notificationChange,
  notificationSettings,
  readMark,
  type StoredAlert,
} from './schemas';

export const alertEndpoints = defineEndpoints({
  listAlerts: {
    method: 'GET',
    path: '/alerts',
    summary: 'The family’s alerts, newest first',
    needs: 'haveAlerts',
    query: pageQuery,
    response: pageOf(alert),
  },
});

/** A device raises these by itself when their time comes, before they have a number. */
const FORESEEN: AlertType[] = ['report_ready', 'trial_ending'];

// What a caregiver has read or muted is their own affair, so neither is recorded as activity.
export const alertCommands = {
  markAlertsRead: command(
    {
      method: 'POST',
      path: '/alerts/read',
      summary: 'Mark one alert, or all, as read by the caller. One that has gone is skipped',
      needs: 'haveAlerts',
      whenExpired: true,
      body: readMark,
      response: done,
    },
    {
      reads: ({ body: { id } }) => ({ alerts: id ? [id] : 'unread' }),
      apply(family, { body }, { actor, now, claimedAt, arrivedAt }) {
        function wasSeen(one: StoredAlert): boolean {
          if (claimedAt === arrivedAt && one.seq !== UNNUMBERED) return isMarkedBy(body, one);
          if (!FORESEEN.includes(one.type)) return isMarkedBy(body, one);
          return isMarkedBy({ id: body.id }, one) && one.at <= now;
        }
        for (const one of family.alerts.where(({ readBy }) => !readBy.includes(actor.id))) {
          if (wasSeen(one)) family.alerts.put({ ...one, readBy: [...one.readBy, actor.id] });
        }
      },
      label: ({ body }) => (body.id ? 'Mark an alert as read' : 'Mark all alerts as read'),
      subjects: () => [],
    },
  ),

  changeNotifications: command(
    {
      method: 'PATCH',
      path: '/notifications',
      summary: 'Change which pushes the caller gets, and when',
      needs: 'haveAlerts',
      body: notificationChange,
      response: notificationSettings,
    },
    {
      apply(family, { body }, { actor }) {
        const me = found(family.caregivers.get(actor.id), 'caregiver');
        const quiet = body.quietHours;
        const zone = quiet && family.data.lookUpZone?.(quiet.timeZone);
        const change = zone ? { ...body, quietHours: { ...quiet, timeZone: zone.name } } : body;
        const notifications = changedNotifications(
          me.notifications,
          change,
          family.children.where(),
        );
        return family.caregivers.put({ ...me, notifications }).notifications;
      },
      label: () => 'Change your notifications',
      subjects: () => ['notifications'],
    },
  ),
};
