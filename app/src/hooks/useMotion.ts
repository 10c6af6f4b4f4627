import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';
import { create } from 'zustand';

/** Whether the system asks for less motion. */
export const useReducedMotion = create(() => false);

const update = (reduced: boolean) => useReducedMotion.setState(reduced, true);
void AccessibilityInfo.isReduceMotionEnabled().then(update);
AccessibilityInfo.addEventListener('reduceMotionChanged', update);

export const useNativeDriver = Platform.OS !== 'web';

/** A value that runs from 0 to 1 on mount, or starts at 1 where motion is reduced. */
export function useEntrance(duration = 220, easing = Easing.out(Easing.cubic)): Animated.Value {
  const reduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(reduced ? 1 : 0));
  const [animation] = useState(() =>
    Animated.timing(value, { toValue: 1, duration, easing, useNativeDriver }),
  );
  useEffect(() => {
    animation.start();
    return () => animation.stop();
  }, [animation]);
  return value;
}
