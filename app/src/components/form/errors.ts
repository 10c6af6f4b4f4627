import type { AnyFormApi } from '@tanstack/react-form';
import { create } from 'zustand';
import { toast } from '@/stores/toastStore';
import { haptic } from '@/utils/haptics';

type Form = Pick<AnyFormApi, 'store'>;
export type FieldMessages = Record<string, string>;

/** The fields on screen, each with a way to bring it to the user's attention. */
export const shownFields = new Set<{ store: unknown; name: string; attend: () => void }>();

/**
 * The last refusal by the server. It is kept outside the form's own errors, which would stop the
 * same values from being sent again.
 */
export const useRefusal = create<{
  store?: unknown;
  attempt?: number;
  values?: Record<string, unknown>;
  messages?: FieldMessages;
}>(() => ({}));

/** Focuses the first field that has a message. Where none is on screen, a toast says it. */
export function attendToFirst({ store }: Form, messages: FieldMessages): void {
  const field = [...shownFields].find((each) => each.store === store && messages[each.name]);
  const [message] = Object.values(messages);
  if (field) {
    haptic('error');
    field.attend();
  } else if (message) {
    toast({ message, tone: 'danger' });
  }
}

/** Puts messages under their fields, each until its field changes or the form is sent again. */
export function showFieldErrors(form: Form, messages: FieldMessages): void {
  const { values, submissionAttempts: attempt } = form.store.state;
  useRefusal.setState({ store: form.store, attempt, values, messages });
  attendToFirst(form, messages);
}

/** A validator's error is a string, or an issue with a message. */
export function messageOf(errors: unknown[] = []): string | undefined {
  const [error] = errors.flat();
  if (typeof error === 'string') return error;
  return (error as { message?: string } | undefined)?.message;
}
