import { changedNotifications } from '@chores/core';
import type { Router } from '../../middleware/router';
import { realTimeZone } from '../../timeZones';
import { caregiverIn, saveCaregiver } from '../caregivers/rows';
import { alertPage, markRead } from './queries';

export function alertRoutes(router: Router): void {
  router.read('listAlerts', ({ db, family, actor }, { query }) =>
    alertPage(db, family.id, actor.id, query.cursor),
  );
  // What a caregiver has read or muted is their own affair, so neither is recorded as activity.
  router.write('markAlertsRead', ({ db, family, actor }, { body }) =>
    markRead(db, family.id, actor.id, body),
  );
  router.write('changeNotifications', (write, { body }) => {
    const me = caregiverIn(write, write.actor.id);
    if (body.quietHours) body.quietHours.timeZone = realTimeZone(body.quietHours.timeZone);
    const notifications = changedNotifications(me.notifications, body, write.children);
    saveCaregiver(write, me, { notifications });
    return notifications;
  });
}
