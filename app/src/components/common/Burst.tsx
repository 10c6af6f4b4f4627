import { Animated, Easing, StyleSheet, View } from 'react-native';
import { useEntrance } from '@/hooks/useEntrance';
import { BURST_MS, FADE, MOMENTS, PIECES } from './burstPieces';

export function Burst() {
  const time = useEntrance(BURST_MS, Easing.linear);
  const opacity = time.interpolate(FADE);
  return (
    <View aria-hidden style={styles.stage}>
      {PIECES.map(({ x, y, spin, look }, index) => {
        const transform = [
          { translateX: time.interpolate({ inputRange: MOMENTS, outputRange: x }) },
          { translateY: time.interpolate({ inputRange: MOMENTS, outputRange: y }) },
          { rotate: time.interpolate({ inputRange: [0, 1], outputRange: ['0deg', `${spin}deg`] }) },
        ];
        return <Animated.View key={index} style={[look, { opacity, transform }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
