import { View } from 'react-native';
import { Pill, Text, Touchable } from '@/components/common';
import { formatWeekdays, WEEKDAY_PRESETS, WEEKDAYS } from '@/utils/dates';
import { toggled } from './ChoiceField';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useField } from './useField';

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
