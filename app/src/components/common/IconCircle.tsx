import type { Category } from '@chores/core';
import { memo } from 'react';
import { View } from 'react-native';
import { CATEGORY_LOOKS } from '@/constants/looks';
import type { Tone } from '@/constants/tokens';
import type { IconName } from '@/constants/types';
import { useShades } from '@/hooks/useColors';
import { mix } from '@/utils/color';
import { Icon } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  color?: string;
  size?: number;
  solid?: boolean;
  label?: string;
}

/** An icon in a tinted circle. */
export const IconCircle = memo(function IconCircle({
  icon,
  tone = 'brand',
  color,
  size = 40,
  solid,
  label,
}: IconCircleProps) {
  const shades = useShades(tone, color);
  // Decoration may be bright. An icon that carries meaning keeps the contrast of text.
  const ink = label ? shades.text : mix(shades.bright, shades.text, 0.25);
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: solid ? shades.fill : shades.tint }}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={solid ? shades.on : ink} label={label} />
    </View>
  );
});

interface CategoryIconProps {
  category: Category;
  size?: number;
}

export function CategoryIcon({ category, size }: CategoryIconProps) {
  const { icon, tone } = CATEGORY_LOOKS[category];
  return <IconCircle icon={icon} tone={tone} size={size} />;
}
