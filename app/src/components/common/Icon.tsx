import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/constants/types';
import { useColors } from '@/hooks/useColors';
import { type TextTone, toneColor } from './Text';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  color?: string;
  /** Without a label the icon is decoration, and screen readers skip it. */
  label?: string;
}

/** An Ionicons glyph, in a box that keeps its size while the font loads. */
export const Icon = memo(function Icon({ name, size = 22, tone = 'ink', color, label }: IconProps) {
  const theme = useColors();
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size }}
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
    >
      <Ionicons name={name} size={size} color={color ?? toneColor(theme, tone)} />
    </View>
  );
});
