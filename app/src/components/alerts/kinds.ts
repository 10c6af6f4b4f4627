import type { AlertType, Push } from '@chores/core';
import type { IconName } from '@/components/common';
import { LOOKS } from '@/constants/looks';
import type { Tone } from '@/constants/tokens';

export const ALERT_LOOKS: Record<AlertType, { label: string; icon: IconName; tone: Tone }> = {
  sos: { label: 'SOS', icon: 'warning', tone: 'danger' },
  care_link_ended: { label: 'Care app disconnected', icon: 'unlink', tone: 'danger' },
  approval: { label: 'Work to approve', icon: 'checkmark-circle', tone: 'brand' },
  redemption: { label: 'Rewards chosen', ...LOOKS.reward },
  proposal: { label: 'Reward ideas', ...LOOKS.proposal },
  zone_enter: { label: 'Arriving at a zone', icon: 'location', tone: 'learning' },
  zone_exit: { label: 'Leaving a zone', icon: 'walk', tone: 'routine' },
  report_ready: { label: 'Weekly report', icon: 'stats-chart', tone: 'brand' },
  caregiver_joined: { label: 'New caregivers', icon: 'person-add', tone: 'info' },
  trial_ending: { label: 'Trial and subscription', icon: 'hourglass', tone: 'points' },
};

export const ALERT_TYPES = Object.keys(ALERT_LOOKS) as AlertType[];

export const isAlertType = (kind: Push['kind']): kind is AlertType => kind in ALERT_LOOKS;
