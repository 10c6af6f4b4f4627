import {
  addTally,
  alertId,
  countsOf,
  emptyTally,
  instantAt,
  laterOf,
  plural,
  plusDays,
  weekStartOf,
} from '@chores/core';
import type { FamilyRow } from '../../db/schema';
import { familyOffsets } from '../../timeZones';
import type { Change } from '../../write/change';
import type { Duty } from '../../write/duty';
import { raiseAlert, withdrawAlert } from '../alerts/raise';
import { daysSince } from '../points/queries';

const MORNING = '08:00';

const nextMonday = (family: Pick<FamilyRow, 'reportAnnouncedOn' | 'firstDay' | 'today'>) =>
  laterOf(
    plusDays(weekStartOf(family.reportAnnouncedOn ?? family.firstDay), 7),
    weekStartOf(family.today),
  );

/** All the children's work together, so that the alert compares nobody. */
async function workBetween({ db, children }: Change, from: string, until: string) {
  const ranges = children.map(({ id }) => ({ childId: id, from }));
  const total = emptyTally();
  for (const day of await daysSince(db, ranges)) {
    if (day.date >= from && day.date < until) addTally(total, day);
  }
  return countsOf(total);
}

/**
 * Each Monday's alert replaces the one before, with its unsent push, so a server that was down for
 * weeks leaves one. A week in which nothing was due has no alert.
 */
export const announceReport: Duty = {
  dueAt: (family) => instantAt(familyOffsets(family), nextMonday(family), MORNING),

  async run(change) {
    const monday = nextMonday(change.family);
    const weekStart = plusDays(monday, -7);
    const subject = (week: string) => `${change.family.id}/${week}`;
    change.updateFamily({ reportAnnouncedOn: monday });
    withdrawAlert(change, 'report_ready', subject(plusDays(weekStart, -7)));

    const { assigned, done, waiting } = await workBetween(change, weekStart, monday);
    if (assigned === 0) return;
    const rest = waiting > 0 ? `, and ${waiting} waiting for approval` : '';
    raiseAlert(change, {
      id: alertId('report_ready', subject(weekStart)),
      type: 'report_ready',
      refId: weekStart,
      title: 'Last week’s report is ready',
      body: `${done} of ${plural(assigned, 'task')} done${rest}.`,
    });
  },
};
