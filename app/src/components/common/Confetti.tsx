import { useEffect } from 'react';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useToastStore } from '@/stores/toastStore';
import { Burst } from './Burst';
import { BURST_MS } from './burstPieces';

/** Draws what `celebrate()` asks for, unless motion is reduced. */
export function Confetti() {
  const celebration = useAfterPaint(useToastStore((state) => state.celebration));
  const reduced = useReducedMotion();
  useEffect(() => {
    if (celebration === null) return;
    const timer = setTimeout(() => useToastStore.setState({ celebration: null }), BURST_MS);
    return () => clearTimeout(timer);
  }, [celebration]);
  return celebration === null || reduced ? null : <Burst key={celebration} />;
}
