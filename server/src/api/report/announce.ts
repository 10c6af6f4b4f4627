import { derivedId, instantAt, plusDays } from '@chores/core';
import { familyOffsets } from '../../timeZones';
import type { Duty } from '../../write/duty';
import { raiseAlert } from '../alerts/raise';
import { daysSince } from '../points/queries';

const MONDAY_MORNING = '08:00';

/** A week in which nothing was due has no report worth an alert. */
export const announceReport: Duty = {
  dueAt: (family) => instantAt(familyOffsets(family), family.nextReportOn, MONDAY_MORNING),

  async run(change) {
    const { id: familyId, nextReportOn: monday } = change.family;
    const weekStart = plusDays(monday, -7);
    change.updateFamily({ nextReportOn: plusDays(monday, 7) });
    const days = await daysSince(
      change.db,
      change.children.map(({ id }) => ({ childId: id, from: weekStart })),
    );
    const week = days.filter(({ date }) => date >= weekStart && date < monday);
    if (!week.some((day) => day.done + day.waiting + day.missed + day.open > 0)) return;
    raiseAlert(change, {
      id: derivedId('report', familyId, weekStart),
      type: 'report_ready',
      refId: weekStart,
      title: 'Last week’s report is ready',
      body: 'See what went well, and what to change.',
    });
  },
};
