import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { LOGOS, SHAPE_STROKE, SPARK, TICK_STROKE, TILE_RADIUS } from '@/assets/logo';

interface LogoProps {
  variant?: keyof typeof LOGOS;
  size?: number;
}

export function Logo({ variant = 'parent', size = 36 }: LogoProps) {
  const { ground, shape, shapeColor, tick, tickColor, sparkColor } = LOGOS[variant];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={TILE_RADIUS} fill={ground} />
        <G strokeLinejoin="round" strokeLinecap="round">
          <Path d={shape} fill={shapeColor} stroke={shapeColor} strokeWidth={SHAPE_STROKE} />
          <Path d={tick} fill="none" stroke={tickColor} strokeWidth={TICK_STROKE} />
        </G>
        <Path d={SPARK} fill={sparkColor} />
      </Svg>
    </View>
  );
}
