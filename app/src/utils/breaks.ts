import { type DayRange, earliestChangeableDay, plusDays, type Snapshot } from '@chores/core';
import { formatDate, formatDateRange } from './dates';

/** Consecutive days off, and the children who have exactly those. */
export interface Break extends DayRange {
  children: { id: string; name: string }[];
}

export const formatBreak = ({ from, to }: DayRange): string =>
  from === to ? formatDate(from) : formatDateRange(from, to);

function rangesOf({ daysOff, today }: Snapshot, childId: string): DayRange[] {
  const dates = daysOff
    .filter((day) => day.childId === childId && day.date >= earliestChangeableDay(today))
    .map(({ date }) => date);
  const ranges: DayRange[] = [];
  for (const date of dates.sort()) {
    const last = ranges.at(-1);
    if (last && plusDays(last.to, 1) === date) last.to = date;
    else ranges.push({ from: date, to: date });
  }
  return ranges;
}

/** A child's days off that can still be changed, with any siblings who share them. */
export function breaksOf(family: Snapshot, childId: string): Break[] {
  const everyones = family.children.map(({ id, name }) => ({
    child: { id, name },
    ranges: rangesOf(family, id),
  }));
  return rangesOf(family, childId).map(({ from, to }) => ({
    from,
    to,
    children: everyones
      .filter(({ ranges }) => ranges.some((range) => range.from === from && range.to === to))
      .map(({ child }) => child),
  }));
}

export const namesOf = (children: Break['children']): string =>
  children.map(({ name }) => name).join(', ');
