import { TRIAL_WARNING, trialWarningAt } from '@chores/core';
import type { Duty } from '../../write/duty';
import { raiseAlert } from '../alerts/raise';
import { refreshSubscription } from './status';

export const warnOfTrialEnd: Duty = {
  dueAt: ({ subStatus, trialWarned, trialEndsAt }) =>
    subStatus === 'trial' && !trialWarned ? trialWarningAt(trialEndsAt) : null,

  run(change) {
    change.updateFamily({ trialWarned: true });
    raiseAlert(change, {
      type: 'trial_ending',
      refId: change.family.id,
      title: 'The free trial ends soon',
      body: TRIAL_WARNING,
    });
  },
};

export const endTrial: Duty = {
  dueAt: ({ subStatus, trialEndsAt }) => (subStatus === 'trial' ? trialEndsAt : null),
  run: refreshSubscription,
};
