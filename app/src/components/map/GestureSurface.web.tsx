import { type CSSProperties, type KeyboardEvent, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIDDLE, type Spot } from '@/utils/map';
import type { GestureSurfaceProps } from './GestureSurface';

const STEP = 40;
const KEYS: Record<string, [from: Spot, zoom?: number]> = {
  ArrowLeft: [{ x: -STEP, y: 0 }],
  ArrowRight: [{ x: STEP, y: 0 }],
  ArrowUp: [{ x: 0, y: -STEP }],
  ArrowDown: [{ x: 0, y: STEP }],
  '+': [MIDDLE, 2],
  '=': [MIDDLE, 2],
  '-': [MIDDLE, 0.5],
};
const WHEEL_PIXELS_TO_DOUBLE = 250;

const STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  touchAction: 'none',
  cursor: 'grab',
  outlineOffset: -2,
};

/** In a browser the wheel zooms too, and the keyboard does all that a finger does. */
export function GestureSurface({ label, steering, ...gestures }: GestureSurfaceProps) {
  const surface = useRef<HTMLDivElement>(null);

  const onWheel = useEffectEvent((event: WheelEvent) => {
    event.preventDefault();
    const { clientWidth, clientHeight } = event.currentTarget as HTMLElement;
    const at = { x: event.offsetX - clientWidth / 2, y: event.offsetY - clientHeight / 2 };
    steering.move(at, at, 2 ** (-event.deltaY / WHEEL_PIXELS_TO_DOUBLE));
  });
  useEffect(() => {
    // React's own wheel listener is passive, so it could not keep the page from scrolling.
    const stop = new AbortController();
    surface.current?.addEventListener('wheel', onWheel, { passive: false, signal: stop.signal });
    return () => stop.abort();
  }, []);

  function onKeyDown(event: KeyboardEvent) {
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    const step = KEYS[event.key];
    if (step) steering.move(step[0], MIDDLE, step[1]);
    else if (event.key === 'Enter') steering.pick(MIDDLE);
    else return;
    event.preventDefault();
  }

  return (
    <div
      ref={surface}
      role="application"
      aria-label={`${label} Arrow keys move it. Plus and minus zoom.`}
      tabIndex={0}
      style={STYLE}
      onKeyDown={onKeyDown}
    >
      <View style={StyleSheet.absoluteFill} {...gestures} />
    </div>
  );
}
