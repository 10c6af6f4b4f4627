import { Animated, Easing, StyleSheet, View } from 'react-native';
import { useEntrance } from '@/hooks/useMotion';
import { BURST_MS, FADE_FROM, PIECES } from '@/utils/confetti';

const MOMENTS = [0, 0.1, 0.2, 0.35, 0.5, 0.75, 1];

export function Burst() {
  const time = useEntrance(BURST_MS, Easing.linear);
  const opacity = time.interpolate({ inputRange: [0, FADE_FROM, 1], outputRange: [1, 1, 0] });
  return (
    <View aria-hidden style={styles.stage}>
      {PIECES.map(({ x, y, spin, look }, index) => {
        const transform = [
          { translateX: time.interpolate({ inputRange: MOMENTS, outputRange: MOMENTS.map(x) }) },
          { translateY: time.interpolate({ inputRange: MOMENTS, outputRange: MOMENTS.map(y) }) },
          { rotate: time.interpolate({ inputRange: [0, 1], outputRange: ['0deg', `${spin}deg`] }) },
        ];
        return <Animated.View key={index} style={[styles.piece, look, { opacity, transform }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', left: '50%', top: '38%' },
});
