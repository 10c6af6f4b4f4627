import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { confirm } from '@/stores/sheetStore';

/**
 * Asks before a screen with unsaved changes is left. Returns `leave`, which does not ask:
 * `leave()` goes back, and `leave(() => navigation.navigate(…))` goes elsewhere.
 */
export function useLeaveGuard(isDirty: boolean): (go?: () => void) => void {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const discard =
      released.current ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'What you entered has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        danger: true,
      }));
    if (discard) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!isDirty || Platform.OS !== 'web') return;
    const ask = (event: Event) => {
      if (!released.current) event.preventDefault();
    };
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [isDirty]);

  return (go = () => navigation.goBack()) => {
    released.current = true;
    go();
  };
}
