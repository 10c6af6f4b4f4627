import { MINUTE_MS, type Moment, plusMs, wallClock } from '@chores/core';

const DAY = new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'long', timeZone: 'UTC' });

/** "at 09:05" or, on another day, "at 09:05 on 3 January". An alert is kept, so never "yesterday". */
export function atClockTime({ offsets, today }: Moment, at: string): string {
  const { day, time } = wallClock(offsets, at);
  return day === today ? `at ${time}` : `at ${time} on ${DAY.format(new Date(day))}`;
}

/** Whether news is old enough for its alert to say when it happened. */
export const arrivedLate = ({ now }: Moment, at: string): boolean => plusMs(at, MINUTE_MS) <= now;
