import { View } from 'react-native';
import { useReducedMotion } from '@/hooks/useMotion';
import type { TransitionProps } from './Transition';

/** The browser's own transitions, which keep Reanimated out of the web bundle. */
export function Transition({ property, duration, style, children }: TransitionProps) {
  const transition: object = {
    transitionProperty: property === 'width' ? 'width' : 'margin-left',
    transitionDuration: `${useReducedMotion() ? 0 : duration}ms`,
  };
  return <View style={[style, transition]}>{children}</View>;
}
