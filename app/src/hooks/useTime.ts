import { DAY_MS, MINUTE_MS, offsetAt, plusMs, wallClock } from '@chores/core';
import { useEffect, useState } from 'react';
import { currentTime } from '@/stores/family';
import { formatDate, formatDay, formatTime, timeAgo } from '@/utils/dates';
import { zoneCity } from '@/utils/timeZones';
import { useFamily } from './useFamily';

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

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** The time left until an instant by the server's clock, as "14:59" or "23 h 59 min". */
export function useCountdown(expiresAt: string | number) {
  const now = Date.parse(useNow('second'));
  const secondsLeft = Math.max(0, Math.ceil((new Date(expiresAt).getTime() - now) / 1000));
  const minutes = Math.floor(secondsLeft / 60);
  const text =
    minutes < 60
      ? `${minutes}:${twoDigits(secondsLeft % 60)}`
      : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
  return { secondsLeft, expired: secondsLeft === 0, text };
}

/** "Today, 17:30" on the family's clock, wherever the device is. */
export function useFamilyMoment(at: string): string {
  const { day, time, today } = useFamily((family) => ({
    ...wallClock(family.offsets, at),
    today: family.today,
  }));
  return `${formatDay(day, today)}, ${formatTime(time)}`;
}

/** "Berlin time" when the device's clock differs from the family's at an instant, or else null. */
export const useZoneLabel = (at: string): string | null =>
  useFamily(({ offsets, family }) =>
    offsetAt(offsets, at) === -new Date(at).getTimezoneOffset()
      ? null
      : `${zoneCity(family.timeZone)} time`,
  );

/** "5 min ago", and the family's day and time once a day has passed. */
export function useAge(): (at: string) => string {
  const now = useNow();
  const offsets = useFamily((family) => family.offsets);
  return (at) => {
    if (plusMs(at, DAY_MS) > now) return timeAgo(at, Date.parse(now));
    const { day, time } = wallClock(offsets, at);
    return `${formatDate(day)}, ${formatTime(time)}`;
  };
}
