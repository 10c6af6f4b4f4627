import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Steering } from '@/hooks/useMapGestures';

export type GestureSurfaceProps = ViewProps & { label: string; steering: Steering };

/** The empty view over the drawn map that takes its gestures. */
export function GestureSurface({ label, steering: _, ...gestures }: GestureSurfaceProps) {
  return <View accessible aria-label={label} style={StyleSheet.absoluteFill} {...gestures} />;
}
