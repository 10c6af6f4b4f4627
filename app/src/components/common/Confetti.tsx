import { useEffect } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { CHILD_COLORS } from '@/constants/tokens';
import { useEntrance } from '@/hooks/useEntrance';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useToastStore } from '@/stores/toastStore';

const DURATION = 1200;
const GOLDEN_ANGLE = 2.39996;
const MOMENTS = [0, 0.1, 0.2, 0.35, 0.5, 0.75, 1];

/** Pieces thrown out evenly like a sunflower's seeds, then slowed by the air as they fall. */
const PIECES = Array.from({ length: 36 }, (_, index) => {
  const reach = 50 + 24 * Math.sqrt(index);
  const angle = index * GOLDEN_ANGLE;
  const thrown = (time: number) => reach * (1 - (1 - time) ** 4);
  return {
    x: MOMENTS.map((time) => Math.cos(angle) * thrown(time)),
    y: MOMENTS.map((time) => Math.sin(angle) * thrown(time) + 220 * time ** 2),
    spin: `${(index % 2 ? 1 : -1) * (240 + index * 15)}deg`,
    look: {
      backgroundColor: CHILD_COLORS[index % CHILD_COLORS.length]?.value,
      width: 9,
      height: index % 3 ? 14 : 9,
      borderRadius: index % 3 ? 2 : 5,
    },
  };
});

function Burst() {
  const time = useEntrance(DURATION, Easing.linear);
  const opacity = time.interpolate({ inputRange: [0, 0.7, 1], outputRange: [1, 1, 0] });
  return (
    <View aria-hidden style={styles.stage}>
      {PIECES.map(({ x, y, spin, look }, index) => {
        const transform = [
          { translateX: time.interpolate({ inputRange: MOMENTS, outputRange: x }) },
          { translateY: time.interpolate({ inputRange: MOMENTS, outputRange: y }) },
          { rotate: time.interpolate({ inputRange: [0, 1], outputRange: ['0deg', spin] }) },
        ];
        return <Animated.View key={index} style={[styles.piece, look, { opacity, transform }]} />;
      })}
    </View>
  );
}

/** Draws what `celebrate()` asks for, unless motion is reduced. */
export function Confetti() {
  const celebration = useToastStore((state) => state.celebration);
  const reduced = useReducedMotion();
  useEffect(() => {
    if (celebration === null) return;
    const timer = setTimeout(() => useToastStore.setState({ celebration: null }), DURATION);
    return () => clearTimeout(timer);
  }, [celebration]);
  return celebration === null || reduced ? null : <Burst key={celebration} />;
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', left: '50%', top: '38%' },
});
