import { type AnyFormApi, createFormHook, revalidateLogic, useStore } from '@tanstack/react-form';
import { useRef } from 'react';
import type { ZodType } from 'zod';
import { fieldErrorsOf } from '@/api/errors';
import { Button, type ButtonProps, Card, IconCircle, SwitchRow } from '@/components/common';
import type { IconName } from '@/constants/types';
import {
  attendToFirst,
  fieldContext,
  type FieldMessages,
  formContext,
  showFieldErrors,
  useField,
  useFormContext,
} from '@/hooks/useField';
import { toast } from '@/stores/toastStore';
import { ChoiceField, MultiChoiceField, WeekdaysField } from './ChoiceField';
import { ColorField } from './ColorField';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { NumberField } from './NumberField';
import { DateField, TimeField } from './PickerField';
import { TextField } from './TextField';

function SwitchField({ label, hint, icon }: FieldProps & { icon?: IconName }) {
  const { value, error, change, frameRef } = useField<boolean>();
  return (
    <FieldFrame ref={frameRef} error={error}>
      <Card padded={false}>
        <SwitchRow
          title={label}
          subtitle={hint}
          leading={icon && <IconCircle icon={icon} size={36} />}
          value={value}
          onChange={(on) => change(on)}
        />
      </Card>
    </FieldFrame>
  );
}

/** Stays enabled on an invalid form, so that pressing it can show what is wrong. */
function SubmitButton(props: Omit<ButtonProps, 'onPress'>) {
  const form = useFormContext();
  const submitting = useStore(form.store, (state) => state.isSubmitting);
  return <Button loading={submitting} onPress={() => form.handleSubmit()} {...props} />;
}

const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: {
    ChoiceField,
    ColorField,
    DateField,
    MultiChoiceField,
    NumberField,
    SwitchField,
    TextField,
    TimeField,
    WeekdaysField,
  },
  formComponents: { SubmitButton },
});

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
export const useFormValues = <Values,>(form: SchemaForm<Values>): Values =>
  useStore(form.store, (state) => state.values);
