import { useEffect, useState, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useShades } from '@/hooks/useColors';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { progressRole, shareOf, type ProgressProps } from './progress';

export const RING_OPACITY = { track: 0.16, pending: 0.42 };

interface ProgressRingProps extends ProgressProps {
  size?: number;
  /** A further amount that does not count yet, drawn paler after the value. */
  pending?: number;
  /** Shown in the middle. */
  children?: ReactNode;
}

function useGlide(target: number): number {
  const reduced = useReducedMotion();
  const [shown, setShown] = useState(target);
  const [value] = useState(() => new Animated.Value(target));
  useEffect(() => {
    const listener = value.addListener((frame) => setShown(frame.value));
    Animated.timing(value, { toValue: target, duration: 450, useNativeDriver: false }).start();
    return () => {
      value.stopAnimation();
      value.removeListener(listener);
    };
  }, [value, target]);
  return reduced ? target : shown;
}

/** A ring that fills clockwise from the top. */
export function ProgressRing({ size = 88, pending = 0, children, ...props }: ProgressRingProps) {
  const { bright } = useShades(props.tone ?? 'brand', props.color);
  const share = useGlide(shareOf(props.value, props.max));
  const reach = useGlide(shareOf(props.value + pending, props.max));
  const strokeWidth = size / 9;
  const radius = (size - strokeWidth) / 2;
  const length = 2 * Math.PI * radius;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    stroke: bright,
    strokeWidth,
  };
  const arc = (part: number) => ({
    ...circle,
    strokeLinecap: 'round' as const,
    strokeDasharray: [length * part, length],
  });
  return (
    <View
      {...progressRole(props)}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <View className="absolute" style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={size} height={size}>
          <Circle {...circle} strokeOpacity={RING_OPACITY.track} />
          {reach > share && <Circle {...arc(reach)} strokeOpacity={RING_OPACITY.pending} />}
          {share > 0 && <Circle {...arc(share)} />}
        </Svg>
      </View>
      {children}
    </View>
  );
}
