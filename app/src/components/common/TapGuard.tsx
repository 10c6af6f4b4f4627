import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 350;

interface TapGuardProps {
  /** Changes when something else takes the place of what was on show. */
  showing: string | number;
  className?: string;
  children: ReactNode;
}

/**
 * Keeps the second half of a double tap from hitting whatever has just moved under the thumb. It
 * lays a cover over the content, as changing `pointerEvents` makes a browser restyle all of it.
 */
export function TapGuard({ showing, className, children }: TapGuardProps) {
  const [seen, setSeen] = useState(showing);
  useEffect(() => {
    const timer = setTimeout(() => setSeen(showing), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [showing]);
  return (
    <View className={className}>
      {children}
      {seen !== showing && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
