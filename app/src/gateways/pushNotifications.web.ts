import type { Delivery, NotificationPermission, Notifications } from './pushTypes';

const PERMISSIONS = { default: 'undecided', granted: 'granted', denied: 'denied' } as const;

/** Browsers allow notifications only on https and localhost. */
const permission = (): NotificationPermission =>
  window.isSecureContext && 'Notification' in window
    ? PERMISSIONS[Notification.permission]
    : 'unsupported';

const shown = new Map<string, Notification>();
const openHandlers = new Set<(push: Delivery) => void>();
let arrive: ((push: Delivery) => void) | null = null;
let timers: ReturnType<typeof setTimeout>[] = [];

export const notifications: Notifications = {
  start(_app, onArrive) {
    arrive = onArrive;
    return () => {
      arrive = null;
    };
  },

  permission: async () => permission(),

  async requestPermission() {
    if (permission() === 'undecided') await Notification.requestPermission();
    return permission();
  },

  deviceToken: async () => null,

  async show(push) {
    if (permission() !== 'granted' || !(document.hidden || push.alarm)) return;
    const { id, title, body, alarm } = push;
    // The tag also keeps two tabs from showing one push twice.
    const notification = new Notification(title, { body, tag: id, requireInteraction: alarm });
    notification.onclose = () => shown.get(id) === notification && shown.delete(id);
    notification.onclick = () => {
      window.focus();
      notification.close();
      for (const handler of openHandlers) handler(push);
    };
    shown.set(id, notification);
  },

  dismiss: async (pushId) => shown.get(pushId)?.close(),

  /** A page can only remind while it is open. */
  async schedule(reminders) {
    timers.forEach(clearTimeout);
    timers = reminders.map(({ push, inMs }) =>
      setTimeout(() => arrive?.({ ...push, alarm: false }), inMs),
    );
  },

  onOpen(handler) {
    openHandlers.add(handler);
    return () => void openHandlers.delete(handler);
  },
};
