import { useEffect, useState } from 'react';
import { DOUBLE_TAP } from '@/constants/tokens';

/** False while a component is so new that a tap on it was aimed at what was there before. */
export function useSettled(): boolean {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP.ms);
    return () => clearTimeout(timer);
  }, []);
  return settled;
}
