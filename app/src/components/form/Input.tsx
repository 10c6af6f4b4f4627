import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { Icon } from '@/components/common';
import type { IconName } from '@/constants/types';
import { useColors } from '@/hooks/useColors';

interface OutlineProps {
  focused?: boolean;
  invalid?: boolean;
  children: ReactNode;
}

/** The rounded box of a text or picker field. */
export function Outline({ focused, invalid, children }: OutlineProps) {
  const { edge, brand, danger } = useColors();
  const borderColor = invalid ? danger.text : focused ? brand.text : edge;
  return (
    <View
      className="min-h-[52px] flex-row items-center rounded-xl border bg-card px-1"
      style={{ borderColor, boxShadow: `0 0 0 ${focused ? 1 : 0}px ${borderColor}` }}
    >
      {children}
    </View>
  );
}

export interface InputProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** An outlined text box that belongs to no form, such as a search box. */
export function Input({
  label,
  invalid = false,
  icon,
  leading,
  trailing,
  onFocus,
  onBlur,
  className = '',
  ...props
}: InputProps) {
  const { muted } = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <Outline focused={focused} invalid={invalid}>
      {leading}
      {icon && (
        <View className="pl-3">
          <Icon name={icon} size={20} tone="muted" />
        </View>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={muted}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        maxFontSizeMultiplier={2}
        className={`min-w-0 flex-1 p-3 font-regular text-[16px] text-ink web:placeholder-shown:text-muted ${props.multiline ? 'min-h-[96px]' : 'min-h-[50px]'} ${className}`}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </Outline>
  );
}
