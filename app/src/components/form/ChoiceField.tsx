import { View } from 'react-native';
import {
  Chip,
  type ChipProps,
  ChipRow,
  Pill,
  SegmentedControl,
  Text,
  Touchable,
} from '@/components/common';
import type { Option } from '@/constants/types';
import { useField } from '@/hooks/useField';
import { formatWeekdays, WEEKDAY_PRESETS, WEEKDAYS } from '@/utils/dates';
import { FieldFrame, type FieldProps } from './FieldFrame';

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

/** Days of the week in order, from 1 for Monday to 7 for Sunday. */
export function WeekdaysField({ label, hint }: FieldProps) {
  const { value: days, error, change, frameRef } = useField<number[]>();
  return (
    <FieldFrame ref={frameRef} label={label} hint={hint} error={error}>
      {/* Seven 44 px targets need part of the gutters on the narrowest phones. */}
      <View
        role="group"
        aria-label={label}
        className="min-w-[308px] flex-row justify-between self-center w-full"
      >
        {WEEKDAYS.map(({ value, name, short }) => {
          const on = days.includes(value);
          return (
            <Touchable
              key={value}
              role="checkbox"
              aria-label={name}
              aria-checked={on}
              feedback="select"
              onPress={() => change(toggled(days, value).sort())}
              className="h-11 w-11 p-px"
            >
              <View
                className={`flex-1 items-center justify-center rounded-full border-2 ${on ? 'border-brand-fill bg-brand-fill' : 'border-line bg-card'}`}
              >
                <Text
                  variant="tiny"
                  weight="heavy"
                  className={on ? 'text-brand-on' : 'text-neutral-text'}
                >
                  {short}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
      <View className="flex-row flex-wrap gap-x-2">
        {WEEKDAY_PRESETS.map((preset) => (
          <Pill
            key={preset.label}
            label={preset.label}
            tone={formatWeekdays(days) === preset.label ? 'brand' : 'neutral'}
            onPress={() => change([...preset.days])}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
