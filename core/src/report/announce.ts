import { raiseAlert, withdrawAlert } from '../alerts/raise';
import { alertId } from '../alerts/rules';
import type { Duty } from '../change/command';
import { defineEndpoints } from '../common/endpoint';
import type { FamilyState } from '../family/schemas';
import { addTally, emptyTally } from '../points/tally';
import { laterOf, plusDays, weekStartOf } from '../time/dates';
import { instantAt, type Offset } from '../time/wallClock';
import { countsOf } from './history';
import { reportAnswer, reportQuery } from './schemas';

export const reportEndpoints = defineEndpoints({
  getReport: {
    method: 'GET',
    path: '/children/:id/report',
    summary: 'A child’s week, Monday to Sunday',
    needs: 'readReports',
    query: reportQuery,
    response: reportAnswer,
  },
});

export const announcedAt = (offsets: readonly Offset[], monday: string): string =>
  instantAt(offsets, monday, '08:00');

const nextMonday = ({ reportAnnouncedOn, firstDay, today }: FamilyState) =>
  laterOf(plusDays(weekStartOf(reportAnnouncedOn ?? firstDay), 7), weekStartOf(today));

/**
 * Each Monday's alert replaces the one before, with its unsent push, so a server that was down for
 * weeks leaves one. It adds all the children's work together, so it compares nobody. A week in
 * which nothing was due has no alert.
 */
export const announceReport: Duty = {
  dueAt: ({ details, offsets }) => announcedAt(offsets, nextMonday(details)),
  reads: (today) => ({ points: true, since: plusDays(weekStartOf(today), -7) }),

  apply(family) {
    const { id, reportAnnouncedOn } = family.details;
    const monday = nextMonday(family.details);
    const weekStart = plusDays(monday, -7);
    family.update({ reportAnnouncedOn: monday });
    if (reportAnnouncedOn) {
      withdrawAlert(family, 'report_ready', `${id}/${plusDays(reportAnnouncedOn, -7)}`);
    }

    const total = emptyTally();
    for (const day of family.days.where(({ date }) => date >= weekStart && date < monday)) {
      addTally(total, day);
    }
    const { assigned, done, waiting } = countsOf(total);
    if (assigned === 0) return;
    const alert = { id: alertId('report_ready', `${id}/${weekStart}`), refId: weekStart };
    raiseAlert(family, { kind: 'report_ready', assigned, done, waiting }, alert);
  },
};
