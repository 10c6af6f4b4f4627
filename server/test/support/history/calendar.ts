// The model's own calendar, on Intl, so that it shares no date code with the product.

export const HOUR = 3_600_000;

export const dayAfter = (date: string, days: number) =>
  new Date(Date.parse(date) + days * 24 * HOUR).toISOString().slice(0, 10);

export const weekday = (date: string) => new Date(date).getUTCDay() || 7;

const shown = (at: number, timeZone: string) => new Date(at).toLocaleString('sv', { timeZone });

export const dateIn = (timeZone: string, at: number) => shown(at, timeZone).slice(0, 10);

export const isAhead = (zone: string, other: string, at: number) =>
  shown(at, zone) > shown(at, other);

/** An instant up to `now` at which a date had not yet ended. */
export function lastSeen(date: string, timeZone: string, now: number) {
  let at = now;
  while (dateIn(timeZone, at) > date) at -= 12 * HOUR;
  return at;
}

/** The instant at which a date begins. */
export function firstSeen(date: string, timeZone: string) {
  let at = Date.parse(date) - 15 * HOUR;
  while (dateIn(timeZone, at) < date) at += HOUR / 4;
  return at;
}
