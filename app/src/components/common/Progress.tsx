import { type ReactNode, useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Tone } from '@/constants/tokens';
import { useShades } from '@/hooks/useColors';
import { useReducedMotion } from '@/hooks/useMotion';
import { Transition } from './Transition';

interface ProgressProps {
  value: number;
  max: number;
  /** What is measured, for screen readers. */
  label: string;
  tone?: Tone;
  color?: string;
}

const shareOf = (value: number, max: number): number =>
  max > 0 ? Math.min(1, Math.max(0, value / max)) : 0;

const progressRole = ({ value, max, label }: ProgressProps) =>
  ({
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(shareOf(value, max) * 100),
    'aria-valuetext': `${value} of ${max}`,
  }) as const;

/** A bar that glides to each new value. */
export function ProgressBar({ height = 10, ...props }: ProgressProps & { height?: number }) {
  const { bright } = useShades(props.tone ?? 'brand', props.color);
  const width = `${shareOf(props.value, props.max) * 100}%` as const;
  return (
    <View
      {...progressRole(props)}
      className="overflow-hidden rounded-full"
      style={{ backgroundColor: `${bright}33` }}
    >
      <Transition
        property="width"
        duration={450}
        style={{ width, height, borderRadius: height, backgroundColor: bright }}
      />
    </View>
  );
}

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

/** Words that large text has made too big for the hole of a ring are scaled to fit it. */
function Hole({ diameter, children }: { diameter: number; children: ReactNode }) {
  const [diagonal, setDiagonal] = useState(0);
  return (
    <View className="absolute items-center" style={{ width: 3 * diameter }}>
      <View
        testID="ring-words"
        className="items-center"
        style={{ transform: [{ scale: diameter / Math.max(diameter, diagonal) }] }}
        onLayout={({ nativeEvent: { layout } }) =>
          setDiagonal(Math.hypot(layout.width, layout.height))
        }
      >
        {children}
      </View>
    </View>
  );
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
      className="items-center justify-center overflow-hidden"
      style={{ width: size, height: size }}
    >
      <View className="absolute" style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={size} height={size}>
          <Circle {...circle} strokeOpacity={RING_OPACITY.track} />
          {reach > share && <Circle {...arc(reach)} strokeOpacity={RING_OPACITY.pending} />}
          {share > 0 && <Circle {...arc(share)} />}
        </Svg>
      </View>
      <Hole diameter={size - 2 * strokeWidth}>{children}</Hole>
    </View>
  );
}
