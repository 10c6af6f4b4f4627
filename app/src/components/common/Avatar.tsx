import { firstCharacter } from '@chores/core';
import { memo } from 'react';
import { View } from 'react-native';
import { useShades } from '@/hooks/useColors';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  /** A child's colour. Caregivers have none, and are blue. */
  color?: string;
  size?: number;
}

/** A person's initial in a circle. Screen readers skip it, so show the name beside it. */
export const Avatar = memo(function Avatar({ name, color, size = 40 }: AvatarProps) {
  const shades = useShades('info', color);
  const initial = firstCharacter(name.trim());
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: shades.fill }}
    >
      <Text
        weight="heavy"
        color={shades.on}
        allowFontScaling={false}
        style={{ fontSize: size * 0.46, lineHeight: size * 0.66 }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
});
