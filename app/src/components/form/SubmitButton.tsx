import { useStore } from '@tanstack/react-form';
import { Button, type ButtonProps } from '@/components/common';
import { useFormContext } from './context';

/** Stays enabled on an invalid form, so that pressing it can show what is wrong. */
export function SubmitButton(props: Omit<ButtonProps, 'onPress'>) {
  const form = useFormContext();
  const submitting = useStore(form.store, (state) => state.isSubmitting);
  return <Button loading={submitting} onPress={() => form.handleSubmit()} {...props} />;
}
