import { comparable, type Lesson } from '@chores/core';
import { CHILD_COLORS } from '@/constants/tokens';
import { formatTime } from '@/utils/dates';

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
