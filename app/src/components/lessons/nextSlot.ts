import { type Lesson, MINUTE_MS, plusMs } from '@chores/core';

const USUAL_MINUTES = 45;

/** The times that a new lesson opens with: straight after the last of its day. */
export function nextSlot(dayLessons: readonly Lesson[]): Pick<Lesson, 'start' | 'end'> {
  const start = dayLessons.at(-1)?.end ?? '08:00';
  const end = plusMs(`2000-01-01T${start}Z`, USUAL_MINUTES * MINUTE_MS).slice(11, 16);
  return { start, end: end > start ? end : '23:59' };
}
