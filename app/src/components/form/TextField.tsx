import { useState } from 'react';
import { IconButton } from '@/components/common';
import { useField } from '@/hooks/useField';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Input, type InputProps } from './Input';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const KINDS = {
  text: {},
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, autoComplete: 'new-password' },
  url: { ...VERBATIM, inputMode: 'url' },
  code: { ...VERBATIM, inputMode: 'numeric', autoComplete: 'one-time-code' },
} as const;

interface TextFieldProps extends FieldProps, Omit<InputProps, 'value' | 'onChangeText' | 'ref'> {
  /** Sets the keyboard and autofill. Passwords also get a button that reveals them. */
  kind?: keyof typeof KINDS;
  /** The keyboard's return key sends the form. */
  submits?: boolean;
}

export function TextField({ label, hint, kind = 'text', submits, ...props }: TextFieldProps) {
  const { value, error, change, submit, frameRef, inputRef, onFocus, onBlur } = useField<string>();
  const [revealed, setRevealed] = useState(false);
  const secret = kind === 'password' || kind === 'newPassword';
  const revealButton = (
    <IconButton
      icon={revealed ? 'eye-off-outline' : 'eye-outline'}
      label={revealed ? 'Hide password' : 'Show password'}
      onPress={() => setRevealed(!revealed)}
    />
  );
  return (
    <FieldFrame ref={frameRef} label={label} hint={hint} error={error}>
      <Input
        ref={inputRef}
        label={label}
        value={value}
        invalid={error !== undefined}
        onChangeText={(text) => change(text)}
        onFocus={onFocus}
        onBlur={onBlur}
        secureTextEntry={secret && !revealed}
        trailing={secret && revealButton}
        {...(submits && { enterKeyHint: 'go', onSubmitEditing: submit })}
        {...KINDS[kind]}
        {...props}
      />
    </FieldFrame>
  );
}
