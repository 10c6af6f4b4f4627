import { useStore } from '@tanstack/react-form';
import { useContext, useEffect, useRef } from 'react';
import type { TextInput, View } from 'react-native';
import { RevealContext } from '@/components/common/Scroller';
import { useFieldContext } from './context';
import { messageOf, shownFields, useRefusal } from './errors';

/** What every bound field needs: its value, its message, and refs through which it is found. */
export function useField<T>() {
  const field = useFieldContext<T>();
  const { name } = field;
  const { store } = field.form;
  const value = useStore(field.store, (state) => state.value);
  const ownError = useStore(field.store, (state) => messageOf(state.meta.errors));
  const attempt = useStore(store, (state) => state.submissionAttempts);
  const refusal = useRefusal((last) =>
    last.store === store && last.attempt === attempt && last.values?.[name] === value
      ? last.messages?.[name]
      : undefined,
  );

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
