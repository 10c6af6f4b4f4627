import { select } from 'd3-selection';
import { type D3ZoomEvent, zoom, zoomIdentity, type ZoomTransform } from 'd3-zoom';
import {
  type CSSProperties,
  type KeyboardEvent,
  type MouseEvent,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import { MIDDLE, type Spot, TAP_SLOP } from '@/utils/map';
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

/**
 * In a browser the wheel zooms too, and the keyboard does all that a finger does. The phones'
 * gesture library would bring its animation library into the web bundle.
 */
export function GestureSurface({ label, size, steering }: GestureSurfaceProps) {
  const surface = useRef<HTMLDivElement>(null);
  const spotAt = ([x, y]: [number, number]) => ({ x: x - size.width / 2, y: y - size.height / 2 });

  const follow = useEffectEvent((before: ZoomTransform, now: ZoomTransform) => {
    const middle = before.invert([size.width / 2, size.height / 2]);
    steering.move(MIDDLE, spotAt(now.apply(middle)), now.k / before.k);
  });

  useEffect(() => {
    let last = zoomIdentity;
    const gestures = zoom<HTMLDivElement, unknown>()
      .clickDistance(TAP_SLOP)
      .wheelDelta(({ deltaY }: WheelEvent) => -deltaY / WHEEL_PIXELS_TO_DOUBLE)
      .on('zoom', ({ transform }: D3ZoomEvent<HTMLDivElement, unknown>) => {
        follow(last, transform);
        last = transform;
      });
    const element = select(surface.current!).call(gestures).on('dblclick.zoom', null);
    return () => void element.on('.zoom', null);
  }, []);

  const onClick = ({ nativeEvent: { offsetX, offsetY } }: MouseEvent) =>
    steering.pick(spotAt([offsetX, offsetY]));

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
      onClick={onClick}
      onKeyDown={onKeyDown}
    />
  );
}
