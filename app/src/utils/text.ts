import { grouped } from '@chores/core';
import { formatNumber } from './text';

export { grouped as formatNumber, plural } from '@chores/core';

/** Facts on one line, without those that are absent. */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

/** "+5" or "−5", with a real minus sign. */
export const formatSigned = (value: number): string =>
  `${value < 0 ? '−' : '+'}${grouped(Math.abs(value))}`;

/** "250 m" or "1.2 km". */
export const formatDistance = (metres: number): string =>
  metres < 1000 ? `${Math.round(metres)} m` : `${formatNumber(Math.round(metres / 100) / 10)} km`;
