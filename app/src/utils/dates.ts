import { daysBetween, MINUTE_MS, plusDays, plusMs } from '@chores/core';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { getCalendars } from 'expo-localization';

/** An ISO timestamp or epoch milliseconds. */
type Instant = string | number;

const NEARBY_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export const WEEKDAYS = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
].map((name, index) => ({ value: index + 1, name, short: name.slice(0, 3) }));

export const WEEKDAY_PRESETS = [
  { label: 'Every day', days: [1, 2, 3, 4, 5, 6, 7] },
  { label: 'Weekdays', days: [1, 2, 3, 4, 5] },
  { label: 'Weekends', days: [6, 7] },
];

/** The device's own calendar day and time of day, as plain strings. */
export const toPlainDate = (date: Date): string => format(date, 'yyyy-MM-dd');
export const toPlainTime = (date: Date): string => format(date, 'HH:mm');

/**
 * `HH:mm` as a Date for a phone's picker. It is today's, because JavaScript and the system can
 * disagree on a zone's offset in earlier years, or tomorrow's when a clock change skips an hour.
 */
export function fromPlainTime(time: string): Date {
  const today = toPlainDate(new Date());
  const offsetAt = (clock: string) => parseISO(`${today}T${clock}`).getTimezoneOffset();
  const steady = offsetAt('00:00') === offsetAt('23:59');
  return parseISO(`${steady ? today : plusDays(today, 1)}T${time}`);
}

/** "Mon 4 Jan" for `YYYY-MM-DD`, or any other date-fns pattern. */
export const formatDate = (date: string, pattern = 'EEE d MMM'): string =>
  format(parseISO(date), pattern);

/** "Today", "Yesterday", "Tomorrow" or "Mon 4 Jan", with the year when it is not this one. */
export function formatDay(date: string, today = toPlainDate(new Date())): string {
  const nearby = NEARBY_DAYS[daysBetween(today, date)];
  const thisYear = date.slice(0, 4) === today.slice(0, 4);
  return nearby ?? formatDate(date, thisYear ? undefined : 'EEE d MMM yyyy');
}

/** "4 – 10 Jan" or "28 Dec – 3 Jan". */
export function formatDateRange(from: string, to: string): string {
  const oneMonth = from.slice(0, 7) === to.slice(0, 7);
  return `${formatDate(from, oneMonth ? 'd' : 'd MMM')} – ${formatDate(to, 'd MMM')}`;
}

/** `HH:mm` as the device shows times: "17:30" or "5:30 PM". */
export function formatTime(time: string, use24 = getCalendars()[0].uses24hourClock): string {
  if (use24) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** `HH:mm` some minutes later or earlier, around the clock. */
export const plusMinutes = (time: string, minutes: number): string =>
  plusMs(`2000-01-01T${time}Z`, minutes * MINUTE_MS).slice(11, 16);

/** "just now", "5 min ago", "3 h ago", and the day once 24 hours have passed. It fits mid-sentence. */
export function timeAgo(at: Instant, now = Date.now()): string {
  const minutes = Math.floor((now - new Date(at).getTime()) / MINUTE_MS);
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  if (minutes < 24 * 60) return `${Math.floor(minutes / 60)} h ago`;
  const day = formatDay(toPlainDate(new Date(at)), toPlainDate(new Date(now)));
  return day === NEARBY_DAYS[-1] ? 'yesterday' : day;
}

/** "Every day", "Weekdays", "Weekends" or "Mon, Wed". */
export function formatWeekdays(days: readonly number[]): string {
  const chosen = WEEKDAYS.filter((day) => days.includes(day.value));
  const key = chosen.map((day) => day.value).join();
  const preset = WEEKDAY_PRESETS.find((each) => each.days.join() === key);
  return preset?.label ?? chosen.map((day) => day.short).join(', ');
}
