import { Chip, ChipRow, SegmentedControl, type ChipProps, type Option } from '@/components/common';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useField } from './useField';

interface ChoiceProps<T> extends FieldProps {
  options: readonly (Option<T> & Pick<ChipProps, 'tone' | 'color' | 'leading' | 'disabled'>)[];
}

export const toggled = <T,>(values: readonly T[], value: T): T[] =>
  values.includes(value) ? values.filter((each) => each !== value) : [...values, value];

/** One of a few options, as chips or as a segmented control. */
export function ChoiceField<T extends string | number | null>({
  label,
  hint,
  options,
  segmented,
}: ChoiceProps<T> & { segmented?: boolean }) {
  const { value: chosen, error, change, frameRef } = useField<T>();
  const pick = (value: T) => change(() => value);
  return (
    <FieldFrame ref={frameRef} label={label} hint={hint} error={error}>
      {segmented ? (
        <SegmentedControl label={label} options={options} value={chosen} onChange={pick} />
      ) : (
        <ChipRow label={label}>
          {options.map(({ value, ...look }) => (
            <Chip key={value} selected={value === chosen} onPress={() => pick(value)} {...look} />
          ))}
        </ChipRow>
      )}
    </FieldFrame>
  );
}

/** Any number of a few options. */
export function MultiChoiceField<T extends string | number>({
  label,
  hint,
  options,
}: ChoiceProps<T>) {
  const { value: chosen, error, change, frameRef } = useField<T[]>();
  return (
    <FieldFrame ref={frameRef} label={label} hint={hint} error={error}>
      <ChipRow label={label} role="group">
        {options.map(({ value, ...look }) => (
          <Chip
            key={value}
            role="checkbox"
            selected={chosen.includes(value)}
            onPress={() => change(toggled(chosen, value))}
            {...look}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
