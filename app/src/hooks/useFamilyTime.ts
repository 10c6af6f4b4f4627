import { offsetAt, wallClock } from '@chores/core';
import { formatDay, formatTime } from '@/utils/dates';
import { zoneCity } from '@/utils/timeZones';
import { useFamily } from './useFamily';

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
