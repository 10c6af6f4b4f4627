import { changedNotifications, EVERY_NOTIFICATION, isMarkedBy } from '@chores/core';
import { plain } from '../../offline/view/records';
import { defineEdits } from '../edits';

export const alertEdits = defineEdits({
  markAlertsRead: {
    replay(draft, { body }) {
      plain(draft.alerts).forEach((alert, index) => {
        if (!alert.read && isMarkedBy(body, alert)) draft.alerts[index] = { ...alert, read: true };
      });
    },
    describe: ({ body }) => (body.id ? 'Mark an alert as read' : 'Mark all alerts as read'),
    subjects: () => [],
  },
  changeNotifications: {
    replay({ me, children }, { body }) {
      const settings = plain(me.notifications) ?? EVERY_NOTIFICATION;
      me.notifications = changedNotifications(settings, body, plain(children));
    },
    describe: () => 'Change your notifications',
    subjects: () => ['notifications'],
  },
});
