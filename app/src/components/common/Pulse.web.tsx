import type { ReactNode } from 'react';
import { View } from 'react-native';

/** In CSS, because on the web each frame of Animated is a render. */
export function Pulse({ children }: { children: ReactNode }) {
  return <View className="motion-safe:animate-pulse">{children}</View>;
}
