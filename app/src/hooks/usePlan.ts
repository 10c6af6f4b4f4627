import { plural, TRIAL_WARNING, trialDaysLeft, trialWarningAt } from '@chores/core';
import type { Tone } from '@/constants/tokens';
import type { IconName } from '@/constants/types';
import { payerWarning, whoPays } from '@/utils/payers';
import { useFamily } from './useFamily';
import { useNow } from './useTime';

interface PlanLook {
  title: string;
  text: string;
  icon: IconName;
  tone: Tone;
}

const LOOKS = {
  active: {
    title: 'Subscribed',
    text: 'One subscription covers the whole family.',
    icon: 'checkmark-circle',
    tone: 'brand',
  },
  grace: {
    title: 'Payment problem',
    text: 'The store could not take the last payment. Everything keeps working while it tries again.',
    icon: 'card',
    tone: 'points',
  },
  expired: {
    title: 'Subscription needed',
    text: 'Location and SOS are off. Your tasks and points are kept, but read-only.',
    icon: 'lock-closed',
    tone: 'danger',
  },
} satisfies Record<string, PlanLook>;

const trialLook = (daysLeft: number, endsSoon: boolean): PlanLook => ({
  title: `Free trial: ${plural(Math.max(daysLeft, 1), 'day')} left`,
  text: endsSoon ? TRIAL_WARNING : 'Everything is included until the trial ends.',
  icon: endsSoon ? 'warning' : 'sparkles',
  tone: 'points',
});

/** The family's subscription, in the words that every screen uses for it. */
export function usePlan() {
  const { subStatus: status, trialEndsAt } = useFamily(({ family }) => family);
  const now = useNow('minute');
  const endsSoon = status === 'trial' && now >= trialWarningAt(trialEndsAt);
  const look: PlanLook =
    status === 'trial' ? trialLook(trialDaysLeft(trialEndsAt, now), endsSoon) : LOOKS[status];
  const payers = useFamily(whoPays);
  return { status, endsSoon, ...look, text: `${look.text} ${payers}`.trim() };
}

export function usePayerWarning(leaverId: string): string {
  const now = useNow('minute');
  return useFamily((view) => payerWarning(view, leaverId, now));
}
