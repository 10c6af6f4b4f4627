import { defineEndpoints } from '../common/endpoint';
import { done, pageOf, pageQuery } from '../common/fields';
import { alert, notificationChange, notificationSettings, readMark } from './schemas';

export const alertEndpoints = defineEndpoints({
  listAlerts: {
    method: 'GET',
    path: '/alerts',
    summary: 'The family’s alerts, newest first',
    access: 'caregiver',
    query: pageQuery,
    response: pageOf(alert),
  },
  markAlertsRead: {
    method: 'POST',
    path: '/alerts/read',
    summary: 'Mark one alert, or all, as read by the caller. One that has gone is skipped',
    access: 'caregiver',
    whenExpired: true,
    body: readMark,
    response: done,
  },
  changeNotifications: {
    method: 'PATCH',
    path: '/notifications',
    summary: 'Change which pushes the caller gets, and when',
    access: 'caregiver',
    body: notificationChange,
    response: notificationSettings,
  },
});
