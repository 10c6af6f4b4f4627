import { MINUTE_MS } from '@chores/core';
import { useEffect, useState } from 'react';
import { currentTime } from '../api';

const STEP_MS = { second: 1000, minute: MINUTE_MS };
const LOOK_EVERY_MS = { second: 250, minute: 1000 };

/** The corrected time, renewed as each second or minute begins. */
export function useNow(granularity: keyof typeof STEP_MS = 'minute'): string {
  const [now, setNow] = useState(currentTime);

  useEffect(() => {
    const stepOf = (at: string) => Math.floor(Date.parse(at) / STEP_MS[granularity]);
    const timer = setInterval(() => {
      const next = currentTime();
      if (stepOf(next) !== stepOf(now)) setNow(next);
    }, LOOK_EVERY_MS[granularity]);
    return () => clearInterval(timer);
  }, [granularity, now]);

  return now;
}
