import type { RouteEntry } from '../types';

export type AlertsParams = { Alerts: undefined; NotificationSettings: undefined };

export const alertsRoutes: RouteEntry<AlertsParams>[] = [];
