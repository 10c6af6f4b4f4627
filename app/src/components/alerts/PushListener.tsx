import { openPush } from '@/hooks/useAlerts';
import { usePushOpened, usePushReceived, usePushWithdrawn } from '@/hooks/usePushes';
import { retract, showNews } from '@/stores/toastStore';

/** Shows pushes while the app is open, and opens the subject of a tapped notification. */
export function PushListener() {
  usePushReceived((push) => {
    if (push.alarm) return;
    const action = { label: 'View', onPress: () => openPush(push) };
    showNews({ message: push.title, action, about: [push.id] });
  });
  usePushWithdrawn((pushId) => retract([pushId]));
  usePushOpened(openPush);
  return null;
}
