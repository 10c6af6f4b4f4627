import type { ReactNode } from 'react';
import { View } from 'react-native';

/**
 * In CSS, because on the web each frame of Animated is a render. Those would keep interrupting
 * the first render of a lazy screen, which React gives its lowest priority.
 */
export function Pulse({ children }: { children: ReactNode }) {
  return <View className="motion-safe:animate-pulse">{children}</View>;
}
