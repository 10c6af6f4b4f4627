import { ALARM_DURATION_MS } from '@chores/core';
import { useEffect, useState } from 'react';
import { startSiren } from '@/gateways/siren';
import type { SirenTrouble } from '@/gateways/sirenTypes';

/** Sounds for two minutes from each new `cause`, or until it is null. Gives why it cannot be heard. */
export function useSiren(cause: string | null): SirenTrouble | null {
  const [trouble, setTrouble] = useState<SirenTrouble | null>(null);
  const [lapsed, setLapsed] = useState<string | null>(null);
  const sounding = cause !== null && cause !== lapsed;

  useEffect(() => {
    if (!sounding) return;
    const stop = startSiren(setTrouble);
    const timer = setTimeout(() => setLapsed(cause), ALARM_DURATION_MS);
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [cause, sounding]);

  return sounding ? trouble : null;
}
