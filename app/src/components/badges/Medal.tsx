import type { BadgeType } from '@chores/core';
import { View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';
import { Icon } from '@/components/common';
import { MEDALS } from '@/constants/looks';
import { THEMES } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';

const CORNERS = 24;
const ROSETTE = Array.from({ length: CORNERS }, (_, index) => {
  const angle = (2 * Math.PI * index) / CORNERS;
  const radius = index % 2 ? 39 : 46;
  return `${50 + radius * Math.sin(angle)},${50 - radius * Math.cos(angle)}`;
}).join(' ');

interface MedalProps {
  type: BadgeType;
  size: number;
  locked?: boolean;
}

/** A badge as a rosette. It is decoration: its name goes beside it. */
export function Medal({ type, size, locked }: MedalProps) {
  const theme = useColors();
  const { icon, tone } = MEDALS[type];
  // A medal is an object, so it keeps its colours in the dark.
  const { bright, tint, text } = THEMES.light[tone];
  const [rim, face, ink] = locked ? [theme.line, theme.well, theme.muted] : [bright, tint, text];
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <View className="absolute">
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Polygon
            points={ROSETTE}
            fill={rim}
            stroke={rim}
            strokeWidth={7}
            strokeLinejoin="round"
          />
          <Circle cx={50} cy={50} r={32} fill={face} />
        </Svg>
      </View>
      <View>
        <Icon name={locked ? 'lock-closed' : icon} size={Math.round(size * 0.36)} color={ink} />
      </View>
    </View>
  );
}
