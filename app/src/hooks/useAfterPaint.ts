import { startTransition, useEffect, useState } from 'react';

/** `value`, from the frame after the one that it changed in: for what need not hold up a tap. */
export function useAfterPaint<Value>(value: Value): Value {
  const [late, setLate] = useState(value);
  useEffect(() => {
    if (late === value) return;
    const frame = requestAnimationFrame(() => startTransition(() => setLate(value)));
    return () => cancelAnimationFrame(frame);
  }, [late, value]);
  return late;
}
