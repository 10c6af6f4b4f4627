import { type AnyFormApi, createFormHookContexts, useStore } from '@tanstack/react-form';
import { useContext, useEffect, useRef } from 'react';
import type { TextInput, View } from 'react-native';
import { create } from 'zustand';
import { toast } from '@/stores/toastStore';
import { haptic } from '@/utils/haptics';
import { RevealContext } from './useLayout';

export const { fieldContext, formContext, useFieldContext, useFormContext } =
  createFormHookContexts();

type Form = Pick<AnyFormApi, 'store'>;
export type FieldMessages = Record<string, string>;

/** The fields on screen, each with a way to bring it to the user's attention. */
const shownFields = new Set<{ store: unknown; name: string; attend: () => void }>();

/**
 * The last refusal by the server. It is kept outside the form's own errors, which would stop the
 * same values from being sent again.
 */
const useRefusal = create<{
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

/**
 * Puts messages under their fields until the form is sent again or changes, since any value may be
 * the cause. Mending one field's message leaves those of the others.
 */
export function showFieldErrors(form: Form, messages: FieldMessages): void {
  const { values, submissionAttempts: attempt } = form.store.state;
  useRefusal.setState({ store: form.store, attempt, values, messages });
  attendToFirst(form, messages);
}

/** A validator's error is a string, or an issue with a message. */
function messageOf(errors: unknown[] = []): string | undefined {
  const [error] = errors.flat();
  if (typeof error === 'string') return error;
  return (error as { message?: string } | undefined)?.message;
}

/** What every bound field needs: its value, its message, and refs through which it is found. */
export function useField<T>() {
  const field = useFieldContext<T>();
  const { name } = field;
  const { store } = field.form;
  const value = useStore(field.store, (state) => state.value);
  const ownError = useStore(field.store, (state) => messageOf(state.meta.errors));
  const last = useRefusal();
  const refusal = useStore(store, ({ values, submissionAttempts }) => {
    if (last.store !== store || last.attempt !== submissionAttempts) return undefined;
    const changed = Object.keys(values).filter((key) => values[key] !== last.values?.[key]);
    const stands = changed.every((key) => key !== name && last.messages?.[key]);
    return stands ? last.messages?.[name] : undefined;
  });

  const reveal = useContext(RevealContext);
  const frameRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  useEffect(() => {
    const attend = () => {
      inputRef.current?.focus();
      // After the messages are drawn, since they move the fields.
      requestAnimationFrame(() => reveal(frameRef.current));
    };
    const shown = { store, name, attend };
    shownFields.add(shown);
    return () => void shownFields.delete(shown);
  }, [store, name, reveal]);

  return {
    value,
    error: ownError ?? refusal,
    change: field.handleChange,
    submit: () => void field.form.handleSubmit(),
    frameRef,
    inputRef,
    onFocus: () => reveal(frameRef.current),
    onBlur: () => {
      reveal(null);
      field.handleBlur();
    },
  };
}
