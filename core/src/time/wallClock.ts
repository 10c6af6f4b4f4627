import { z } from 'zod';
import { instant } from '../common/fields';
import { daysBetween, laterOf, MINUTE_MS, plusMs } from './dates';

/**
 * A zone is a list of these, oldest first. The server looks them up and the snapshot carries
 * them, so phones need no time zone support and always agree with the server.
 */
export const offset = z.object({ from: instant, minutes: z.number() });
export type Offset = z.infer<typeof offset>;

export function offsetAt(offsets: readonly Offset[], at: string): number {
  let minutes = offsets[0]?.minutes ?? 0;
  for (const change of offsets) if (change.from <= at) minutes = change.minutes;
  return minutes;
}

/** What the family's calendar and clock show at an instant. */
export function wallClock(offsets: readonly Offset[], at: string): { day: string; time: string } {
  const shown = plusMs(at, offsetAt(offsets, at) * MINUTE_MS);
  return { day: shown.slice(0, 10), time: shown.slice(11, 16) };
}

/**
 * The first instant at which the clock has reached a day and time: a time that a clock change
 * skips gives the next valid minute, and one that it repeats gives the first of the two.
 */
export function instantAt(offsets: readonly Offset[], day: string, time = '00:00'): string {
  const shown = `${day}T${time}:00.000Z`;
  for (const [index, { from, minutes }] of offsets.entries()) {
    const at = plusMs(shown, -minutes * MINUTE_MS);
    const until = offsets[index + 1]?.from;
    if (until === undefined || at < until) return index === 0 ? at : laterOf(at, from);
  }
  return shown;
}

/** The family's day, which never goes back, not even after a move to a zone further west. */
export const todayAt = (offsets: readonly Offset[], now: string, lastKnown: string): string =>
  laterOf(wallClock(offsets, now).day, lastKnown);

/** "today at 18:04", for messages. */
export function whenInWords(
  offsets: readonly Offset[],
  at: string,
  today: string,
  formatTime = (time: string) => time,
): string {
  const { day, time } = wallClock(offsets, at);
  const age = daysBetween(day, today);
  if (age > 1) return `${age} days ago`;
  return `${age === 1 ? 'yesterday' : 'today'} at ${formatTime(time)}`;
}
