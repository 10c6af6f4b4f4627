import type { GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP } from '@/constants/tokens';

let spot = { x: NaN, y: NaN, until: 0 };

/** For a moment, the place of this tap takes no other, whatever comes to lie there. */
export function closeSpot({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
  spot = { x: pageX, y: pageY, until: performance.now() + DOUBLE_TAP.ms };
}

export const isInClosedSpot = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean =>
  performance.now() < spot.until &&
  Math.max(Math.abs(pageX - spot.x), Math.abs(pageY - spot.y)) <= DOUBLE_TAP.reach;
