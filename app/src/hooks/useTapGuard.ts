import { useEffect, useRef, useState } from 'react';
import { Dimensions, type GestureResponderEvent, type View } from 'react-native';
import { DOUBLE_TAP } from '@/constants/tokens';
import { closeSpot, isInClosedSpot } from '@/utils/tappedSpot';

/** What changes this soon after a tap is that tap's doing, and no surprise. */
const OWN_DOING_MS = 1000;
/** Parts of a screen follow a change a few frames late. */
const FRAMES_WATCHED = 10;

/** Every control, with the way to make it pass taps by for a moment. */
const controls = new Map<View, () => void>();
let tappedAt = -Infinity;
let framesLeft = 0;

const isOwnDoing = () => performance.now() - tappedAt < OWN_DOING_MS;

/** Null for a control that is hidden, or more than a screen away. */
function topOf(control: View): number | null {
  const { top, height } = control.getBoundingClientRect();
  const screen = Dimensions.get('window').height;
  return height > 0 && top > -screen && top < 2 * screen ? top : null;
}

/**
 * Call just before news is drawn. A finger may be on its way down already, so each control that the
 * news brings or moves takes no tap for a moment. The others are not held up.
 */
export function guardWhatMoves(): void {
  if (isOwnDoing()) return;
  if (framesLeft > 0) return void (framesLeft = FRAMES_WATCHED);
  const tops = new Map([...controls.keys()].map((control) => [control, topOf(control)]));
  if ([...tops.values()].every((top) => top === null)) return;

  function look(): void {
    if (isOwnDoing()) return void (framesLeft = 0);
    for (const [control, holdOff] of controls) {
      const before = tops.get(control);
      if (before === null) continue;
      const top = topOf(control);
      if (top !== null && Math.abs(top - (before ?? Infinity)) < DOUBLE_TAP.reach / 2) continue;
      tops.set(control, top);
      if (top !== null) holdOff();
    }
    if (--framesLeft > 0) requestAnimationFrame(look);
  }
  framesLeft = FRAMES_WATCHED;
  requestAnimationFrame(look);
}

/**
 * The props that keep a Pressable from taps that were meant for something else: the second half of
 * a double tap, and one that comes just as news has moved it. No tap waits to be judged.
 */
export function useTapGuard(press: () => void, repeats = false) {
  const ref = useRef<View>(null);
  const isStray = useRef(false);
  const touchedAt = useRef(-Infinity);
  const [heldOff, setHeldOff] = useState(false);

  useEffect(() => {
    const control = ref.current;
    if (!control) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    controls.set(control, () => {
      if (performance.now() - touchedAt.current < DOUBLE_TAP.ms) return;
      setHeldOff(true);
      clearTimeout(timer);
      timer = setTimeout(() => setHeldOff(false), DOUBLE_TAP.ms);
    });
    return () => {
      clearTimeout(timer);
      controls.delete(control);
    };
  }, []);

  return {
    ref,
    heldOff,
    // A tap that has landed already was aimed right. A browser would lose it if it were held off.
    onPointerDown() {
      touchedAt.current = performance.now();
      setHeldOff(false);
    },
    onPressIn(event: GestureResponderEvent) {
      isStray.current = isInClosedSpot(event);
    },
    onPress(event?: GestureResponderEvent) {
      const stray = isStray.current;
      isStray.current = false;
      if (stray) return;
      tappedAt = performance.now();
      if (event && !repeats) closeSpot(event);
      press();
    },
  };
}
