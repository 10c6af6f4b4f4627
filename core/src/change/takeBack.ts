import { withdrawAlert } from '../alerts/raise';
import { planToday, turnBefore } from '../chores/planning';
import type { TaskInstance } from '../chores/schemas';
import { isClaimed, reopened, wasTickedByChild } from '../chores/work';
import { addToDay } from '../points/ledger';
import { announcedAt } from '../report/announce';
import { trialWarningAt } from '../subscription/rules';
import { refreshSubscription } from '../subscription/status';
import { earlierOf, laterOf, MINUTE_MS, plusDays, plusMs } from '../time/dates';
import { instantAt, wallClock } from '../time/wallClock';
import type { Dated, Draft } from './draft';

// What time alone did while the server's clock was ahead is taken back. What people did stays.

/** Two servers' clocks may differ by this much without undoing each other's midnight. */
const SLACK_MS = MINUTE_MS;
/** A move west leaves the family's day at most this far ahead of its clock. */
const ZONE_DAYS = 2;

/** A clock that reads earlier than this has been ahead, or is behind now. */
export function validFrom({ details, offsets }: Dated): string {
  const { today, zoneChangedOn, trialEndsAt, trialWarned, subStatus, reportAnnouncedOn } = details;
  const reached = [
    instantAt(offsets, zoneChangedOn === today ? plusDays(today, -ZONE_DAYS) : today),
    trialWarned && subStatus === 'trial' ? trialWarningAt(trialEndsAt) : '',
    subStatus === 'expired' ? trialEndsAt : '',
    reportAnnouncedOn && zoneChangedOn !== today ? announcedAt(offsets, reportAnnouncedOn) : '',
  ];
  return plusMs(reached.reduce(laterOf), -SLACK_MS);
}

/** The family's day by a clock that is believed. */
export function trueDay(
  { details: { zoneChangedOn, today }, offsets }: Dated,
  clock: string,
): string {
  const { day } = wallClock(offsets, clock);
  const kept = zoneChangedOn && zoneChangedOn <= plusDays(day, ZONE_DAYS) ? zoneChangedOn : day;
  return earlierOf(laterOf(day, kept), today);
}

function takeBackWork(family: Draft, day: string): void {
  const { instances, tasks, moment } = family;
  const notAhead = (at: string | null) => at && earlierOf(at, moment.now);
  const latestFirst = instances.where().sort((a, b) => b.date.localeCompare(a.date));
  for (const stored of latestFirst) {
    const ticked = isClaimed(stored) || wasTickedByChild(stored);
    if (stored.date > day && !stored.oneTime && !ticked && stored.excusedFor !== 'caregiver') {
      instances.delete(stored.id);
      const task = tasks.get(stored.taskId);
      if (task?.takeTurns && task.childIds.includes(stored.childId)) {
        const passedOver = task.passedOver.filter(({ date }) => date < stored.date);
        tasks.put({ ...task, nextChildId: turnBefore(task, stored), passedOver });
      }
      continue;
    }
    const one: TaskInstance = {
      ...stored,
      openUntil: laterOf(stored.date, earlierOf(stored.openUntil, day)),
      doneAt: notAhead(stored.doneAt),
      excusedAt: notAhead(stored.excusedAt),
      attempts: stored.attempts.map((attempt) => ({
        ...attempt,
        doneAt: earlierOf(attempt.doneAt, moment.now),
        decidedAt: notAhead(attempt.decidedAt),
      })),
    };
    const excusedByTime = ['zone_change', 'not_due', 'outage'].includes(one.excusedFor ?? '');
    const closedTooSoon = one.openUntil >= day && (one.status === 'missed' || excusedByTime);
    instances.put(closedTooSoon ? reopened(one) : one);
  }
}

/** Takes back the days after `moment.day`. The caller dates their ledger entries that day too. */
export function takeBackDays(family: Draft): void {
  const { day, now } = family.moment;
  family.update({ today: day });
  takeBackWork(family, day);
  for (const { childId, date, earned, adjusted, spent, saved } of family.days.where()) {
    if (date <= day) continue;
    addToDay(family, { childId, date: day }, { earned, adjusted, spent, saved });
    const negated = { earned: -earned, adjusted: -adjusted, spent: -spent, saved: -saved };
    addToDay(family, { childId, date }, negated);
  }
  for (const badge of family.badges.where(({ earnedAt }) => earnedAt > now)) {
    family.badges.put({ ...badge, earnedAt: now });
  }
}

/** Once the days are right again: the report's alert, the trial, and whatever today lacks. */
export function takeBackTheRest(family: Draft): void {
  const { id, trialEndsAt, reportAnnouncedOn, cutShortUntil, zoneChangedOn } = family.details;
  const { now } = family.moment;
  if (zoneChangedOn && zoneChangedOn > family.today) {
    family.update({ zoneChangedOn: null, cutShortUntil: cutShortUntil && family.today });
  }
  if (reportAnnouncedOn && announcedAt(family.offsets, reportAnnouncedOn) > now) {
    family.update({ reportAnnouncedOn: null });
    withdrawAlert(family, 'report_ready', `${id}/${plusDays(reportAnnouncedOn, -7)}`);
  }
  if (trialWarningAt(trialEndsAt) > now) {
    family.update({ trialWarned: false });
    withdrawAlert(family, 'trial_ending', id);
  }
  refreshSubscription(family);
  if (family.details.subStatus !== 'expired') planToday(family, family.tasks.where());
}
