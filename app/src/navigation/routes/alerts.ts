import { AlertsScreen } from '@/screens/alerts/AlertsScreen';
import { NotificationSettingsScreen } from '@/screens/alerts/NotificationSettingsScreen';
import type { RouteEntry } from '../types';

export type AlertsParams = { Alerts: undefined; NotificationSettings: undefined };

export const alertsRoutes: RouteEntry<AlertsParams>[] = [
  { name: 'Alerts', path: 'alerts', title: 'Alerts', component: AlertsScreen },
  {
    name: 'NotificationSettings',
    path: 'notifications',
    title: 'Notifications',
    component: NotificationSettingsScreen,
  },
];
