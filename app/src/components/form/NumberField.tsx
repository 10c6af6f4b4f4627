import { westernDigits } from '@chores/core';
import { useState } from 'react';
import { Chip, ChipRow, IconButton } from '@/components/common';
import type { IconName } from '@/constants/types';
import { useField } from '@/hooks/useField';
import { formatNumber } from '@/utils/text';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Input } from './Input';

interface NumberFieldProps extends FieldProps {
  placeholder?: string;
  icon?: IconName;
  /** Adds − and + buttons, which stop at `min` and `max`. What is typed is for the schema to judge. */
  step?: number;
  min?: number;
  max?: number;
  quickPicks?: readonly number[];
}

/** Null for nothing, and NaN for what is not a number, so that "1.5" never turns into 15. */
export function readNumber(text: string): number | null {
  const plain = westernDigits(text).trim().replace('−', '-');
  if (plain === '') return null;
  const grouped = /^-?\d{1,3}([\s,.'٬]\d{3})+$/.test(plain);
  const digits = grouped ? plain.replace(/[^\d-]/g, '') : plain.replace(',', '.');
  return /^[+-]?\d+\.?\d*$/.test(digits) ? Number(digits) : NaN;
}

/** A whole number, or null when empty. */
export function NumberField({
  label,
  hint,
  step,
  min = 0,
  max = Infinity,
  quickPicks,
  ...props
}: NumberFieldProps) {
  const { value, error, change, frameRef, inputRef, onFocus, onBlur } = useField<number | null>();
  const [typed, setTyped] = useState('');
  const text = Object.is(readNumber(typed), value) ? typed : String(value ?? '');

  const stepper = (icon: IconName, verb: string, by: number) => {
    const next = Math.min(max, Math.max(min, (value || 0) + by));
    return (
      <IconButton
        icon={icon}
        tone="brand"
        label={`${verb} ${label}`}
        feedback="select"
        repeats
        disabled={next === value}
        onPress={() => change(next)}
      />
    );
  };

  return (
    <FieldFrame ref={frameRef} label={label} hint={hint} error={error}>
      <Input
        ref={inputRef}
        label={label}
        value={text}
        invalid={error !== undefined}
        // The iPhone's number pad has no minus sign.
        keyboardType={min < 0 ? 'numbers-and-punctuation' : 'number-pad'}
        selectTextOnFocus
        style={step ? { textAlign: 'center' } : undefined}
        leading={step ? stepper('remove-circle-outline', 'Decrease', -step) : null}
        trailing={step ? stepper('add-circle-outline', 'Increase', step) : null}
        onChangeText={(next) => {
          setTyped(next);
          change(readNumber(next));
        }}
        onFocus={onFocus}
        onBlur={onBlur}
        {...props}
      />
      {quickPicks && (
        <ChipRow label="Quick picks">
          {quickPicks.map((pick) => (
            <Chip
              key={pick}
              label={formatNumber(pick)}
              selected={pick === value}
              onPress={() => change(pick)}
            />
          ))}
        </ChipRow>
      )}
    </FieldFrame>
  );
}
