import { LIMITS } from '@chores/core';
import { TextField } from '@/components/form/TextField';

interface PasswordFieldProps {
  label: string;
  /** It is being chosen, not checked. */
  isNew?: boolean;
  submits?: boolean;
}

/** For use inside a `form.AppField`. */
export function PasswordField({ isNew, ...props }: PasswordFieldProps) {
  return (
    <TextField
      kind={isNew ? 'newPassword' : 'password'}
      hint={isNew ? `At least ${LIMITS.passwordMin} characters.` : undefined}
      icon="lock-closed-outline"
      {...props}
    />
  );
}

export function YourNameField() {
  return (
    <TextField
      label="Your name"
      icon="person-outline"
      hint="What the family calls you, such as Mum or Sam."
      autoCapitalize="words"
      submits
    />
  );
}
