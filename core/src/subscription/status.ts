import { z } from 'zod';
import { raiseAlert, raiseOwnAlert, withdrawAlert } from '../alerts/raise';
import { alertId } from '../alerts/rules';
import type { Duty } from '../change/command';
import type { Draft } from '../change/draft';
import { planToday } from '../chores/planning';
import { excused, hasDayOff, reopened } from '../chores/work';
import { defineEndpoints } from '../common/endpoint';
import { family as familyRecord } from '../family/schemas';
import { bestStatus, trialWarningAt } from './rules';

export const subscriptionEndpoints = defineEndpoints({
  verifySubscription: {
    method: 'POST',
    path: '/subscription/verify',
    summary: 'Check a store receipt and update the subscription of the family',
    needs: 'manageSelf',
    whenExpired: true,
    body: z.object({ receipt: z.string('The receipt is needed, as text.') }),
    response: familyRecord,
  },
});

function unlock(family: Draft): void {
  const { instances, today, moment } = family;
  for (const one of instances.where((one) => one.excusedFor === 'expired' && one.date >= today)) {
    instances.put(hasDayOff(family, one) ? excused(one, 'day_off', moment) : reopened(one));
  }
  planToday(family, family.tasks.where());
}

/**
 * Call, having read all plans, after the trial ends, a receipt changes, or a caregiver who may hold
 * one leaves. Nothing can be ticked while the family is locked, so a streak must not depend on it.
 */
export function refreshSubscription(family: Draft): void {
  const { instances, moment } = family;
  const { id, subStatus: before, trialEndsAt } = family.details;
  const subStatus = bestStatus(trialEndsAt, family.members(), moment.now);
  if (subStatus === before) return;
  family.update({ subStatus });
  if (before === 'expired') unlock(family);
  const endOfTrial = `${id}/ended`;
  // Only a clock that had been ahead leads from the lock back to the trial.
  if (before === 'expired' && subStatus === 'trial')
    withdrawAlert(family, 'trial_ending', endOfTrial);
  if (subStatus !== 'expired') return;

  for (const one of instances.where(({ status }) => status === 'open')) {
    instances.put(excused(one, 'expired', moment));
  }
  if (before === 'trial') {
    raiseAlert(
      family,
      { kind: 'trial_ended' },
      { id: alertId('trial_ending', endOfTrial), refId: id },
    );
  } else {
    raiseOwnAlert(family, { kind: 'lapsed' }, { refId: id, tellsActor: true });
  }
}

export const warnOfTrialEnd: Duty = {
  dueAt: ({ details: { subStatus, trialWarned, trialEndsAt } }) =>
    subStatus === 'trial' && !trialWarned ? trialWarningAt(trialEndsAt) : null,

  apply(family) {
    family.update({ trialWarned: true });
    raiseAlert(family, { kind: 'trial_ending' }, { refId: family.details.id });
  },
};

export const endTrial: Duty = {
  dueAt: ({ details }) => (details.subStatus === 'trial' ? details.trialEndsAt : null),
  reads: () => ({ plans: 'all' }),
  apply: refreshSubscription,
};
