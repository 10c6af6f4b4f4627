import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { MIDDLE, type Size, type Steering, TAP_SLOP } from '@/utils/map';

/** Somebody who aims with care holds their finger down. */
const SLOWEST_TAP_MS = 10_000;

export interface GestureSurfaceProps {
  label: string;
  size: Size;
  steering: Steering;
}

/** The empty view over the drawn map that takes its drags, pinches and taps. */
export function GestureSurface({ label, size, steering }: GestureSurfaceProps) {
  const spotAt = (x: number, y: number) => ({ x: x - size.width / 2, y: y - size.height / 2 });
  const drag = Gesture.Pan()
    .withTestId('map-drag')
    .runOnJS(true)
    .minDistance(TAP_SLOP)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => steering.move(MIDDLE, { x: changeX, y: changeY }));
  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .runOnJS(true)
    .onChange(({ focalX, focalY, scaleChange }) => {
      const at = spotAt(focalX, focalY);
      steering.move(at, at, scaleChange);
    });
  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .maxDuration(SLOWEST_TAP_MS)
    .onStart(({ x, y }) => steering.pick(spotAt(x, y)));
  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(drag, pinch), tap)}>
      <View accessible aria-label={label} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
