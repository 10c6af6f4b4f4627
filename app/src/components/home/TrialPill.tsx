import { plural, trialDaysLeft } from '@chores/core';
import { Pill } from '@/components/common';
import { useFamily, useNow } from '@/hooks/data';

export function TrialPill() {
  const { subStatus, trialEndsAt } = useFamily(({ family }) => family);
  const days = trialDaysLeft(trialEndsAt, useNow('minute'));
  if (subStatus !== 'trial' || days === 0) return null;
  return <Pill tone="points" icon="sparkles" label={`Free trial: ${plural(days, 'day')} left`} />;
}
