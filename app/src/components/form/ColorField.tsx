import { View } from 'react-native';
import { Icon, Touchable } from '@/components/common';
import { CHILD_COLORS } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';
import { useField } from '@/hooks/useField';
import { shadesOf } from '@/utils/color';
import { FieldFrame, type FieldProps } from './FieldFrame';

/** A child's #RRGGBB, picked from the palette. */
export function ColorField({ label, hint }: FieldProps) {
  const { value: chosen, error, change, frameRef } = useField<string>();
  const theme = useColors();
  return (
    <FieldFrame ref={frameRef} label={label} hint={hint} error={error}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-y-1">
        {CHILD_COLORS.map(({ name, value }) => {
          const selected = value === chosen.toUpperCase();
          const { text, on } = shadesOf(value, theme);
          return (
            <Touchable
              key={value}
              role="radio"
              aria-label={name}
              aria-checked={selected}
              feedback="select"
              onPress={() => change(value)}
              className="w-1/5 items-center"
            >
              <View
                className="rounded-full border-2 p-[3px]"
                style={{ borderColor: selected ? text : 'transparent' }}
              >
                <View
                  className="h-11 w-11 items-center justify-center rounded-full"
                  style={{ backgroundColor: value }}
                >
                  {selected && <Icon name="checkmark-sharp" size={24} color={on} />}
                </View>
              </View>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}
