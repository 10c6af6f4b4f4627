import { View } from 'react-native';
import type { Option } from '@/constants/types';
import { useColors } from '@/hooks/useColors';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<T> {
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
}

/** Two to four short options side by side, of which one is chosen. */
export function SegmentedControl<T>({ label, options, value, onChange }: SegmentedControlProps<T>) {
  const theme = useColors();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-2xl bg-well p-1">
      {options.map((option) => {
        const selected = option.value === value;
        const ink = selected ? theme.brand.on : theme.neutral.text;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={selected}
            feedback="select"
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 flex-row items-center justify-center gap-1.5 rounded-xl px-1"
            style={{ backgroundColor: selected ? theme.brand.fill : 'transparent' }}
          >
            {option.icon && <Icon name={option.icon} size={17} color={ink} />}
            <Text variant="label" color={ink} center className="shrink">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
