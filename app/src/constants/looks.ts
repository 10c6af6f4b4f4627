import type { AlertType, BadgeType, WorkCounts } from '@chores/core';
import type { Tone } from './tokens';
import type { IconName } from './types';

/** The icon and tone by which each subject is known, on whichever screen it appears. */
export const LOOKS = {
  reward: { icon: 'gift', tone: 'chore' },
  proposal: { icon: 'bulb', tone: 'routine' },
  piggyBank: { icon: 'wallet', tone: 'learning' },
  badge: { icon: 'ribbon', tone: 'points' },
  lesson: { icon: 'school', tone: 'info' },
} as const;

/** How each category looks. Ready to be a ChoiceField's options through `Object.values`. */
export const CATEGORY_LOOKS = {
  chore: { value: 'chore', label: 'Chore', icon: 'home', tone: 'chore' },
  learning: { value: 'learning', label: 'Learning', icon: 'book', tone: 'learning' },
  routine: { value: 'routine', label: 'Routine', icon: 'sunny', tone: 'routine' },
} as const;

export const STATUS_LOOKS = {
  done: { label: 'Approved', tone: 'brand', icon: 'checkmark' },
  waiting: { label: 'Waiting', tone: 'info', icon: 'time' },
  missed: { label: 'Missed', tone: 'danger', icon: 'close' },
  open: { label: 'Open', tone: 'neutral', icon: 'ellipse-outline' },
  excused: { label: 'Excused', tone: 'neutral', icon: 'remove' },
} satisfies Record<keyof WorkCounts, { label: string; tone: Tone; icon: IconName }>;

export const MEDALS: Record<BadgeType, { icon: IconName; tone: Tone }> = {
  first_task: { icon: 'checkmark-done', tone: 'brand' },
  streak_3: { icon: 'flame', tone: 'routine' },
  streak_7: { icon: 'flash', tone: 'danger' },
  streak_30: { icon: 'rocket', tone: 'chore' },
  tasks_50: { icon: 'trophy', tone: 'points' },
  first_goal: LOOKS.piggyBank,
};

export const ALERT_LOOKS: Record<AlertType, { label: string; icon: IconName; tone: Tone }> = {
  sos: { label: 'SOS', icon: 'warning', tone: 'danger' },
  care_link_ended: { label: 'Care app disconnected', icon: 'unlink', tone: 'danger' },
  approval: { label: 'Work to approve, and notes', icon: 'checkmark-circle', tone: 'brand' },
  redemption: { label: 'Rewards and savings goals', ...LOOKS.reward },
  proposal: { label: 'Reward ideas', ...LOOKS.proposal },
  zone_enter: { label: 'Arriving at a zone', icon: 'location', tone: 'learning' },
  zone_exit: { label: 'Leaving a zone', icon: 'walk', tone: 'routine' },
  report_ready: { label: 'Weekly report', icon: 'stats-chart', tone: 'brand' },
  caregiver_joined: { label: 'Changes of caregiver', icon: 'people', tone: 'info' },
  trial_ending: { label: 'Trial and subscription', icon: 'hourglass', tone: 'points' },
};

/** By `what.kind`, for news that the icon of its type would misrepresent. */
export const NEWS_LOOKS: Partial<Record<string, { icon: IconName; tone: Tone }>> = {
  noted: { icon: 'chatbubble', tone: 'info' },
  goal_reached: LOOKS.piggyBank,
  goal_bought: LOOKS.piggyBank,
  goal_cleared: LOOKS.piggyBank,
  trial_ended: { icon: 'lock-closed', tone: 'danger' },
  lapsed: { icon: 'lock-closed', tone: 'danger' },
};
