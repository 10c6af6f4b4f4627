import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { useReducedMotion } from '@/hooks/useMotion';

export interface TransitionProps {
  property: 'width' | 'marginLeft';
  duration: number;
  style: ViewStyle;
  children?: ReactNode;
}

/** A view whose `property` glides to each new value. */
export function Transition({ property, duration, style, children }: TransitionProps) {
  const transitionDuration = useReducedMotion() ? 0 : duration;
  return (
    <Animated.View style={[style, { transitionProperty: property, transitionDuration }]}>
      {children}
    </Animated.View>
  );
}
