/** The icon and tone by which each subject is known, on whichever screen it appears. */
export const LOOKS = {
  reward: { icon: 'gift', tone: 'chore' },
  proposal: { icon: 'bulb', tone: 'routine' },
  piggyBank: { icon: 'wallet', tone: 'learning' },
  badge: { icon: 'ribbon', tone: 'points' },
  lesson: { icon: 'school', tone: 'info' },
} as const;
