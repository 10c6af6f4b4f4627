import type { Lesson } from '@chores/core';
import { plusMinutes } from '@/utils/dates';

const USUAL_MINUTES = 45;

/** The times that a new lesson opens with: straight after the last of its day. */
export function nextSlot(dayLessons: readonly Lesson[]): Pick<Lesson, 'start' | 'end'> {
  const start = dayLessons.at(-1)?.end ?? '08:00';
  const end = plusMinutes(start, USUAL_MINUTES);
  return { start, end: end > start ? end : '23:59' };
}
