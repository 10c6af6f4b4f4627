import type { GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP } from '@/constants/tokens';

const ABOVE_MODALS = 10_000;

/** A cover takes the second tap, so that it reaches no text field or date input either. */
export function closeSpot({ nativeEvent }: GestureResponderEvent): void {
  const { clientX, clientY, detail: clicks } = nativeEvent as unknown as MouseEvent;
  // A key press has no place.
  if (!clicks) return;
  const { ms, reach } = DOUBLE_TAP;
  const cover = document.createElement('div');
  cover.style.cssText = `position: fixed; z-index: ${ABOVE_MODALS}; touch-action: manipulation;
    left: ${clientX - reach}px; top: ${clientY - reach}px; padding: ${reach}px`;
  // A finger's click is aimed when it lifts, and by then the cover may have gone.
  cover.addEventListener('touchend', (event) => event.preventDefault());
  // The focus stays where the first tap put it.
  cover.addEventListener('mousedown', (event) => event.preventDefault());
  document.body.append(cover);
  setTimeout(() => cover.remove(), ms);
}

export const isInClosedSpot = (_: GestureResponderEvent): boolean => false;
