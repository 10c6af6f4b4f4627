import { DAY_MS, plusMs, wallClock } from '@chores/core';
import { useFamily, useNow } from '@/hooks/data';
import { formatDate, formatTime, timeAgo } from '@/utils/dates';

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
