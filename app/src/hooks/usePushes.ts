import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { pushGateway } from '../gateways/push';
import { notifications } from '../gateways/pushNotifications';
import type { Delivery, NotificationPermission } from '../gateways/pushTypes';
import { bestEffort } from '../offline/storage/rows';

/** For a toast: each push once, and each repeat of an alarm. */
export function usePushReceived(handler: (push: Delivery) => void): void {
  const handle = useEffectEvent(handler);
  useEffect(() => pushGateway.onReceive((push) => handle(push)), []);
}

/** For navigation: a tap on a notification, including the one that launched the app. */
export function usePushOpened(handler: (push: Delivery) => void): void {
  const handle = useEffectEvent(handler);
  useEffect(() => notifications.onOpen((push) => handle(push)), []);
}

/** `permission` is null until it is known, and is read again on return from the system's settings. */
export function useNotificationPermission() {
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  useEffect(() => {
    const read = () => bestEffort(notifications.permission().then(setPermission));
    read();
    const watching = AppState.addEventListener('change', read);
    return () => watching.remove();
  }, []);

  return {
    permission,
    request: () => bestEffort(notifications.requestPermission().then(setPermission)),
  };
}
