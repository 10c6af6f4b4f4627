import { type Category, memberName, plural, type Snapshot } from '@chores/core';
import { CATEGORY_LOOKS } from '@/constants/looks';
import { CHILD_COLORS } from '@/constants/tokens';
import { formatDay, formatTime, formatWeekdays, WEEKDAYS } from './dates';
import { formatSigned } from './text';
import { zoneCity } from './timeZones';

type Values = Record<string, unknown>;

/** One thing that a person sets in an editor, in words. It may be stored as several fields. */
export interface Detail {
  label: string;
  fields: string[];
  show(values: Values, view: Snapshot): string;
  /** All of its fields, worked out from an edit that holds only the changed ones. */
  whole?(changed: Values): Values;
}

/** `show` gets a value that has passed its endpoint's schema. */
const detail = <Value>(
  field: string,
  label: string,
  show: (value: Value, view: Snapshot) => string = String,
  none = 'None',
): Detail => ({
  label,
  fields: [field],
  show: (values, view) => (values[field] === null ? none : show(values[field] as Value, view)),
});

const clock = (time: string) => formatTime(time);
const date = (day: string, { today }: Snapshot) => formatDay(day, today);
const points = (count: number) => plural(count, 'point');
const onOff = (on: boolean) => (on ? 'On' : 'Off');
const colorName = (color: string) =>
  CHILD_COLORS.find(({ value }) => value === color.toUpperCase())?.name ?? color;

const schedule: Detail = {
  label: 'Schedule',
  fields: ['type', 'dueDate', 'weekdays'],
  show: ({ dueDate, weekdays }, { today }) =>
    typeof dueDate === 'string'
      ? `Once: ${formatDay(dueDate, today)}`
      : formatWeekdays((weekdays ?? []) as number[]),
  whole: ({ dueDate, weekdays }) =>
    dueDate
      ? { type: 'once', dueDate, weekdays: [] }
      : { type: 'recurring', dueDate: null, weekdays },
};

const centre: Detail = {
  label: 'Centre',
  fields: ['lat', 'lng'],
  show: ({ lat, lng }) => [lat, lng].map((degrees) => Number(degrees).toFixed(4)).join(', '),
};

const DETAILS: Detail[] = [
  detail('title', 'Title'),
  detail('name', 'Name'),
  detail('displayName', 'Your name'),
  detail('subject', 'Subject'),
  detail('goalName', 'Goal'),
  detail('text', 'Idea'),
  detail('note', 'Note'),
  detail('reason', 'Reason'),
  detail('category', 'Category', (category: Category) => CATEGORY_LOOKS[category].label),
  detail('points', 'Points', points),
  detail('delta', 'Points', (delta: number) => formatSigned(delta)),
  detail('amount', 'Points', points),
  detail('childIds', 'Children', (ids: string[], view) =>
    ids.map((id) => memberName(view, id)).join(', '),
  ),
  schedule,
  detail('from', 'First day', date),
  detail('to', 'Last day', date),
  detail('dueTime', 'Due time', clock),
  detail('reminderTime', 'Reminder', clock),
  detail('needsApproval', 'Needs approval', onOff),
  detail('takeTurns', 'Take turns', onOff),
  detail('active', 'Status', (active: boolean) => (active ? 'Active' : 'Paused')),
  detail('birthYear', 'Birth year'),
  detail('color', 'Colour', colorName),
  detail('timeZone', 'Time zone', zoneCity),
  detail('cost', 'Cost', points),
  detail('stock', 'Stock', String, 'Unlimited'),
  detail('target', 'Target', points),
  detail('weekday', 'Day', (day: number) => WEEKDAYS[day - 1]?.name ?? ''),
  detail('start', 'Start', clock),
  detail('end', 'End', clock),
  centre,
  detail('radiusM', 'Radius', (metres: number) => `${metres} m`),
  detail('notifyEnter', 'Notify on entry', onOff),
  detail('notifyExit', 'Notify on exit', onOff),
];

export const detailsOf = (fields: string[]): Detail[] =>
  DETAILS.filter((one) => one.fields.some((field) => fields.includes(field)));

/** What went into an edit, such as "Title: Feed the cat". An empty field counts only if cleared. */
export function enteredIn(body: Values, view: Snapshot, except: Detail[]): string[] {
  const given = Object.keys(body).filter((field) => body[field] != null || 'was' in body);
  return detailsOf(given)
    .filter((one) => !except.includes(one))
    .map(({ label, show }) => `${label}: ${show(body, view)}`);
}
