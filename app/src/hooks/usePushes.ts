import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { onWithdraw, pushGateway } from '../gateways/push';
import { notifications } from '../gateways/pushNotifications';
import type { Delivery, NotificationPermission } from '../gateways/pushTypes';
import { bestEffort } from '../offline/storage/rows';

/** For a toast: each push once, and each repeat of an alarm. */
export function usePushReceived(handler: (push: Delivery) => void): void {
  const handle = useEffectEvent(handler);
  useEffect(() => pushGateway.onReceive((push) => handle(push)), []);
}

export function usePushWithdrawn(handler: (pushId: string) => void): void {
  const handle = useEffectEvent(handler);
  useEffect(() => onWithdraw((pushId) => handle(pushId)), []);
}

/** For navigation: a tap on a notification, including the one that launched the app. */
export function usePushOpened(handler: (push: Delivery) => void): void {
  const handle = useEffectEvent(handler);
  useEffect(() => notifications.onOpen((push) => handle(push)), []);
}

/** Shared, so that an answer given on one screen reaches the others. */
const usePermission = create<{ permission: NotificationPermission | null }>(() => ({
  permission: null,
}));
const setPermission = (permission: NotificationPermission) =>
  usePermission.setState({ permission });

/** `permission` is null until it is known, and is read again on return from the system's settings. */
export function useNotificationPermission() {
  const { permission } = usePermission();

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
