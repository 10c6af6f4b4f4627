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

/** The times that a new lesson opens with: straight after the last of its day. */
export function nextSlot(dayLessons: readonly Lesson[]): Pick<Lesson, 'start' | 'end'> {
  const start = dayLessons.at(-1)?.end ?? '08:00';
  const end = plusMinutes(start, USUAL_MINUTES);
  return { start, end: end > start ? end : '23:59' };
}
