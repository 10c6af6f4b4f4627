import { comparable, type Lesson } from '@chores/core';
import { CHILD_COLORS } from '@/constants/tokens';
import { formatTime } from '@/utils/dates';

/** A subject has the same colour on every day and device. */
export function colorOf({ subject }: Lesson): string | undefined {
  const sum = [...comparable(subject)].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return CHILD_COLORS[sum % CHILD_COLORS.length]?.value;
}

export const hoursOf = ({ start, end }: Lesson): string =>
  `${formatTime(start)} – ${formatTime(end)}`;
