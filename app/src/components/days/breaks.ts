import {
  type DayRange,
  earliestChangeableDay,
  memberName,
  plusDays,
  type Snapshot,
} from '@chores/core';
import { currentFamily, edit } from '@/api';
import { decide } from '@/components/approval/decisions';
import { choose, confirm, toast } from '@/components/common';
import { formatDate, formatDateRange } from '@/utils/dates';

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

const PAST_DAYS_WARNING = 'Tasks on past days count as missed again, which can end a streak.';

/** A break that has begun is usually ended early, which leaves its past days excused. */
async function askWhichDays({ from, to }: DayRange, today: string): Promise<DayRange | null> {
  const title = `Cancel ${formatBreak({ from, to })}?`;
  if (from < today && today <= to) {
    return choose({
      title,
      options: [
        {
          value: { from: today, to },
          label: 'From today on',
          hint: 'Past days stay excused.',
          icon: 'play',
        },
        {
          value: { from, to },
          label: 'All the days',
          hint: PAST_DAYS_WARNING,
          icon: 'trash',
          danger: true,
        },
      ],
    });
  }
  const message = from < today ? PAST_DAYS_WARNING : 'Tasks will be due as usual.';
  const sure = await confirm({
    title,
    message,
    confirmLabel: 'Cancel days off',
    cancelLabel: 'Keep them',
    danger: true,
  });
  return sure ? { from, to } : null;
}

const askForWhom = async ({ children }: Break, childId: string, name: string) =>
  children.length === 1
    ? [childId]
    : choose({
        title: 'Cancel for whom?',
        options: [
          { value: [childId], label: `Only ${name}`, icon: 'person' },
          { value: children.map(({ id }) => id), label: namesOf(children), icon: 'people' },
        ],
      });

export async function cancelBreak(days: Break, childId: string): Promise<void> {
  const family = currentFamily();
  const childIds = family && (await askForWhom(days, childId, memberName(family, childId)));
  const range = childIds && (await askWhichDays(days, family.today));
  if (!range) return;
  await decide(async () => {
    for (const id of childIds) await edit('cancelDaysOff', { id, body: range });
    toast({ message: `Days off cancelled: ${formatBreak(range)}`, tone: 'info' });
  });
}
