import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';
import { messageOf } from '@/api/errors';
import type { Action } from '@/constants/types';
import { haptic } from '@/utils/haptics';

export interface Toast {
  message: string;
  tone?: 'brand' | 'info' | 'danger';
  action?: Action;
  /** The ids of the edits or the push that it reports, by which `retract` finds it. */
  about?: string[];
}

export type ShownToast = Toast & { id: number };

/** From the top down. Each has a place of its own, so that none swallows another. */
export const PLACES = ['news', 'spared', 'current'] as const;

interface ToastState {
  /** What somebody else did. */
  news: ShownToast | null;
  /** An Undo, which cannot be had again, and so outlasts a refusal of something else. */
  spared: ShownToast | null;
  /** How the person's last action went. */
  current: ShownToast | null;
  /** The height of what the focused screen pins to its bottom edge. */
  clearance: number;
  celebration: number | null;
}

const NO_TOASTS = { news: null, spared: null, current: null, celebration: null };

export const useToastStore = create<ToastState>(() => ({ ...NO_TOASTS, clearance: 0 }));

let lastId = 0;

function shown(options: Toast): ShownToast {
  if (options.tone === 'danger') haptic('error');
  // iOS has no live regions.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(options.message);
  return { ...options, id: ++lastId };
}

/** Says how an action went, in place of the last one's message. */
export function toast(options: Toast, isRefusal = options.tone === 'danger'): void {
  const { current, spared } = useToastStore.getState();
  const undo = current?.action ? current : spared;
  useToastStore.setState({ current: shown(options), spared: isRefusal ? undo : null });
}

/** Tells of something that has happened elsewhere. */
export const showNews = (options: Omit<Toast, 'tone'>): void =>
  useToastStore.setState({ news: shown({ ...options, tone: 'info' }) });

function dismiss(matches: (toast: ShownToast) => boolean | undefined): void {
  const state = useToastStore.getState();
  for (const place of PLACES) {
    const one = state[place];
    if (one && matches(one)) useToastStore.setState({ [place]: null });
  }
}

export const dismissToast = (id: number): void => dismiss((one) => one.id === id);

export const dismissAllToasts = (): void => useToastStore.setState(NO_TOASTS);

/** Takes back what was said about these, which have been refused or withdrawn since. */
export function retract(ids: string[]): void {
  const isAbout = (one: Toast | null) => one?.about?.some((id) => ids.includes(id));
  if (isAbout(useToastStore.getState().current)) useToastStore.setState({ celebration: null });
  dismiss(isAbout);
}

/** A short burst of confetti that takes no touches. */
export function celebrate(): void {
  haptic('success');
  useToastStore.setState({ celebration: ++lastId });
}

export const showError = (error: unknown): void =>
  toast({ message: messageOf(error), tone: 'danger' });

/** Reports what a change resolved to. Null is an edit that gave way in a clash, which has said so. */
export function reportDone(result: unknown, message: string): void {
  if (result !== null) toast({ message, about: typeof result === 'string' ? [result] : [] });
}

/** Makes an edit and says how it went. Resolves to whether it was made. */
export async function announced(change: () => Promise<unknown>, message: string): Promise<boolean> {
  try {
    reportDone(await change(), message);
    return true;
  } catch (error) {
    showError(error);
    return false;
  }
}
