import { useRef, useState, type PointerEvent } from 'react';
import { View } from 'react-native';
import { SWIPE_DISTANCE, SwipeAction, type SwipeRowProps } from './SwipeAction';

const SLOP = 12;

/** Pointer events, which keep the gesture and animation libraries out of the web bundle. */
export function SwipeRow({ left, right, children }: SwipeRowProps) {
  const start = useRef<number | null>(null);
  const [offset, setOffset] = useState(0);

  const move = (event: PointerEvent<HTMLDivElement>) => {
    if (start.current === null || event.buttons === 0) return;
    const moved = event.clientX - start.current;
    if (offset === 0 && Math.abs(moved) < SLOP) return;
    // The capture also keeps the release from clicking the row.
    event.currentTarget.setPointerCapture(event.pointerId);
    setOffset(Math.max(right ? -SWIPE_DISTANCE : 0, Math.min(left ? SWIPE_DISTANCE : 0, moved)));
  };
  const settle = () => {
    start.current = null;
    setOffset(0);
  };
  const release = () => {
    if (Math.abs(offset) >= SWIPE_DISTANCE * 0.8) (offset > 0 ? left : right)?.onPress();
    settle();
  };

  return (
    <View className="overflow-hidden">
      <View className={`absolute inset-0 flex-row ${offset < 0 ? 'justify-end' : ''}`}>
        {offset > 0 && left && <SwipeAction {...left} />}
        {offset < 0 && right && <SwipeAction {...right} />}
      </View>
      <div
        className="touch-pan-y select-none bg-card"
        style={{
          transform: `translateX(${offset}px)`,
          transition: offset === 0 ? 'transform 150ms' : 'none',
        }}
        onPointerDown={(event) => {
          start.current = event.clientX;
        }}
        onPointerMove={move}
        onPointerUp={release}
        onPointerCancel={settle}
      >
        {children}
      </div>
    </View>
  );
}
