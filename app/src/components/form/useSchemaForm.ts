import { revalidateLogic, useStore, type AnyFormApi } from '@tanstack/react-form';
import { useRef } from 'react';
import type { ZodType } from 'zod';
import { fieldErrorsOf } from '@/api/errors';
import { toast } from '@/stores/toastStore';
import { attendToFirst, showFieldErrors, type FieldMessages } from './errors';
import { useAppForm } from './useAppForm';

interface SchemaFormOptions<Values, Output> {
  schema: ZodType<Output>;
  defaultValues: Values;
  /** Shapes the fields' values into the schema's input, where the two differ. */
  toInput?: (values: Values) => unknown;
  /** Gets the schema's output. What it throws is shown under its `fields`, or else in a toast. */
  onSubmit: (output: Output, values: Values) => unknown;
}

function showFailure(form: Pick<AnyFormApi, 'store'>, failure: unknown) {
  const { message } = Object(failure) as { message?: string };
  const fields = fieldErrorsOf(failure);
  if (Object.keys(fields).length > 0) showFieldErrors(form, fields);
  else toast({ message: message || 'That could not be saved. Try again.', tone: 'danger' });
}

/** A form checked by one of core's schemas: first when it is sent, and then at every change. */
export function useSchemaForm<Values, Output>({
  schema,
  defaultValues,
  toInput = (values) => values,
  onSubmit,
}: SchemaFormOptions<Values, Output>) {
  const sending = useRef(false);

  const problemsOf = (values: Values): FieldMessages => {
    const problems: FieldMessages = {};
    for (const { path, message } of schema.safeParse(toInput(values)).error?.issues ?? []) {
      problems[String(path[0] ?? 'form')] ??= message;
    }
    return problems;
  };

  return useAppForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic: ({ value }) => {
        const fields = problemsOf(value);
        return Object.keys(fields).length > 0 ? { fields } : undefined;
      },
    },
    onSubmitInvalid: ({ value, formApi }) => attendToFirst(formApi, problemsOf(value)),
    onSubmit: async ({ value, formApi }) => {
      // The return key can send a form again while its button is busy.
      if (sending.current) return;
      sending.current = true;
      try {
        await onSubmit(schema.parse(toInput(value)), value);
      } catch (failure) {
        showFailure(formApi, failure);
      }
      sending.current = false;
    },
  });
}

/** The form that `useSchemaForm` gives, for a component that draws some of its fields. */
export type SchemaForm<Values> = ReturnType<typeof useSchemaForm<Values, unknown>>;

/** The current values, for previews and for fields that depend on others. */
export const useFormValues = <Values>(form: SchemaForm<Values>): Values =>
  useStore(form.store, (state) => state.values);

/** Whether anything differs from what the form opened with. */
export const useFormDirty = (form: Pick<AnyFormApi, 'store'>): boolean =>
  useStore(form.store, (state) => !state.isDefaultValue);
