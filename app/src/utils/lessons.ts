import { comparable, type Lesson } from '@chores/core';
import { CHILD_COLORS } from '@/constants/tokens';
import { formatTime, plusMinutes } from './dates';

/** A subject has the same colour on every day and device. */
export function colorOf({ subject }: Lesson): string | undefined {
  const sum = [...comparable(subject)].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return CHILD_COLORS[sum % CHILD_COLORS.length]?.value;
}

/** "8:00 – 8:45 AM": a half of the day that both times share is named once. */
export function hoursOf({ start, end }: Lesson): string {
  const [from, to] = [formatTime(start), formatTime(end)];
  const [clock, half] = from.split(' ');
  return `${half && to.endsWith(half) ? clock : from} – ${to}`;
}

const USUAL_MINUTES = 45;

const minutesOf = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** In minutes. Undefined while a time is missing, or the end is not after the start. */
export const lengthOf = (start: string | null, end: string | null): number | undefined =>
  start && end && start < end ? minutesOf(end) - minutesOf(start) : undefined;

/** A lesson never runs past midnight. */
export function endAfter(start: string, minutes = USUAL_MINUTES): string {
  const end = plusMinutes(start, minutes);
  return end > start ? end : '23:59';
}

/** The times that a new lesson opens with: straight after the last of its day. */
export function nextSlot(dayLessons: readonly Lesson[]): Pick<Lesson, 'start' | 'end'> {
  const start = dayLessons.at(-1)?.end ?? '08:00';
  return { start, end: endAfter(start) };
}
