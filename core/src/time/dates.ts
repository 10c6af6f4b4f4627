import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getISODay } from 'date-fns/getISODay';
import { LIMITS } from '../common/limits';

// Days are `YYYY-MM-DD` strings, so they compare as text and belong to no time zone.

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export const plusDays = (day: string, count: number): string =>
  addDays(new UTCDateMini(day), count).toISOString().slice(0, 10);

export const daysBetween = (from: string, to: string): number =>
  differenceInCalendarDays(new UTCDateMini(to), new UTCDateMini(from));

/** 1 is Monday and 7 is Sunday. */
export const weekdayOf = (day: string): number => getISODay(new UTCDateMini(day));

export const weekStartOf = (day: string): string => plusDays(day, 1 - weekdayOf(day));

export const earliestChangeableDay = (today: string): string => plusDays(today, -LIMITS.daysBack);

/** Every day from `from` to `to`, both included. */
export const daysFrom = (from: string, to: string): string[] =>
  Array.from({ length: Math.max(0, daysBetween(from, to) + 1) }, (_, index) =>
    plusDays(from, index),
  );

export const plusMs = (instant: string, ms: number): string =>
  new Date(Date.parse(instant) + ms).toISOString();

/** For two days, two times or two instants. */
export const laterOf = (a: string, b: string): string => (a > b ? a : b);
export const earlierOf = (a: string, b: string): string => (a < b ? a : b);
