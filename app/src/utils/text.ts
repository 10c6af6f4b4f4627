import { grouped } from '@chores/core';

export { grouped as formatNumber, plural } from '@chores/core';

/** Facts on one line, without those that are absent. */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

/** "+5" or "−5", with a real minus sign. */
export const formatSigned = (value: number): string =>
  `${value < 0 ? '−' : '+'}${grouped(Math.abs(value))}`;
