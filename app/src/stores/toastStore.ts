import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';
import { messageOf } from '@/api/errors';
import type { Action } from '@/constants/types';
import { haptic } from '@/utils/haptics';

export interface Toast {
  message: string;
  tone?: 'brand' | 'info' | 'danger';
  action?: Action;
}

interface ToastState {
  current: (Toast & { id: number }) | null;
  /** The height of what the focused screen pins to its bottom edge. */
  clearance: number;
  celebration: number | null;
}

export const useToastStore = create<ToastState>(() => ({
  current: null,
  clearance: 0,
  celebration: null,
}));

let lastId = 0;

/** Shows a short message in place of the last one. */
export function toast(options: Toast): void {
  if (options.tone === 'danger') haptic('error');
  // iOS has no live regions.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(options.message);
  useToastStore.setState({ current: { ...options, id: ++lastId } });
}

export const dismissToast = (): void => useToastStore.setState({ current: null });

/** Success is reported before the server has the edit, so a refusal has to take the report back. */
export function retractSuccess(): void {
  const { tone = 'brand' } = useToastStore.getState().current ?? {};
  if (tone === 'brand') useToastStore.setState({ current: null, celebration: null });
}

/** A short burst of confetti that takes no touches. */
export function celebrate(): void {
  haptic('success');
  useToastStore.setState({ celebration: ++lastId });
}

export const showError = (error: unknown): void =>
  toast({ message: messageOf(error), tone: 'danger' });

/** Makes an edit and says how it went. Resolves to whether it was made. */
export async function announced(change: () => Promise<unknown>, message: string): Promise<boolean> {
  try {
    await change();
    toast({ message });
    return true;
  } catch (error) {
    showError(error);
    return false;
  }
}
