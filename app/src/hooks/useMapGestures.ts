import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import type { Size, Spot } from '@/utils/map';

/** What fingers, a mouse and a keyboard can do to the drawn map. Spots are pixels from its middle. */
export interface Steering {
  move(from: Spot, to: Spot, zoom?: number): void;
  pick(at: Spot): void;
}

const TAP_SLOP = 6;

function gripOf({ nativeEvent }: GestureResponderEvent, middle: Spot) {
  const [a = nativeEvent, b = a] = nativeEvent.touches;
  return {
    x: (a.pageX + b.pageX) / 2 - middle.x,
    y: (a.pageY + b.pageY) / 2 - middle.y,
    spread: Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY),
    fingers: nativeEvent.touches.length,
  };
}

/** Drag, pinch and tap, as the props of an empty view that covers the map. */
export function useGestures({ width, height }: Size, steering: Steering): ViewProps {
  const gesture = useRef<{ middle: Spot; grip: ReturnType<typeof gripOf>; isTap: boolean }>(null);
  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant(event) {
      const { pageX, pageY, locationX, locationY } = event.nativeEvent;
      const middle = { x: pageX - locationX + width / 2, y: pageY - locationY + height / 2 };
      gesture.current = { middle, grip: gripOf(event, middle), isTap: true };
      // Keeps Android's scroll view from taking the gesture.
      return true;
    },
    onResponderMove(event) {
      if (!gesture.current) return;
      const { middle, grip: from, isTap } = gesture.current;
      const to = gripOf(event, middle);
      const sameFingers = to.fingers === from.fingers;
      if (isTap && sameFingers && Math.hypot(to.x - from.x, to.y - from.y) < TAP_SLOP) return;
      if (sameFingers) steering.move(from, to, to.spread / from.spread || 1);
      gesture.current = { middle, grip: to, isTap: false };
    },
    onResponderRelease() {
      if (gesture.current?.isTap) steering.pick(gesture.current.grip);
    },
  };
}
