import { useRef } from 'react';
import { openPush } from '@/hooks/useAlerts';
import { usePushOpened, usePushReceived, usePushWithdrawn } from '@/hooks/usePushes';
import { dismissToast, toast, useToastStore } from '@/stores/toastStore';

/** Shows pushes while the app is open, and opens the subject of a tapped notification. */
export function PushListener() {
  const last = useRef<{ pushId: string; toastId?: number }>(null);
  const onShow = () => useToastStore.getState().current;
  const isOurs = () => onShow()?.id === last.current?.toastId;

  usePushReceived((push) => {
    // An Undo or an error cannot be had again, while a push stays in Alerts.
    const mustStay = (onShow()?.action || onShow()?.tone === 'danger') && !isOurs();
    if (push.alarm || mustStay) return;
    const action = { label: 'View', onPress: () => openPush(push) };
    toast({ message: push.title, tone: 'info', action });
    last.current = { pushId: push.id, toastId: onShow()?.id };
  });
  usePushWithdrawn((pushId) => {
    if (last.current?.pushId === pushId && isOurs()) dismissToast();
  });
  usePushOpened(openPush);
  return null;
}
