import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type AnyFormApi, useStore } from '@tanstack/react-form';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { confirm } from '@/stores/sheetStore';

/** A record as it first appeared, so that an editor sends only its own user's changes. */
export function useOpened<Item>(current: Item | undefined): Item | undefined {
  const [opened, setOpened] = useState(current);
  // After a link is opened, the record may arrive only with the next snapshot.
  if (current && !opened) setOpened(current);
  return opened;
}

/** Whether anything differs from what the form opened with. */
export const useFormDirty = (form: Pick<AnyFormApi, 'store'>): boolean =>
  useStore(form.store, (state) => !state.isDefaultValue);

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

/** The `onClose` of a sheet with a form, which asks before it drops what was typed. */
export function useSheetGuard(form: Pick<AnyFormApi, 'store'>, onClose: () => void): () => void {
  const dirty = useFormDirty(form);
  const close = async () => {
    const question = { title: 'Discard what you entered?', confirmLabel: 'Discard', danger: true };
    if (!dirty || (await confirm(question))) onClose();
  };
  return () => void close();
}
