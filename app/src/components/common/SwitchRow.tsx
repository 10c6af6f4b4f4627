import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';

export interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A row of a ListCard that is one big switch. */
export function SwitchRow({ title, subtitle, leading, value, onChange, disabled }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      disabled={disabled}
      feedback="select"
      onPress={() => onChange(!value)}
      className={`min-h-[56px] flex-row items-center gap-3 px-4 py-3 ${disabled ? 'opacity-50' : ''}`}
    >
      {leading}
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      <Toggle on={value} />
    </Touchable>
  );
}
