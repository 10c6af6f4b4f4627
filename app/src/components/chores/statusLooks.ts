import type { WorkCounts } from '@chores/core';
import type { IconName } from '@/components/common';
import type { Tone } from '@/constants/tokens';

export const STATUS_LOOKS = {
  done: { label: 'Approved', tone: 'brand', icon: 'checkmark' },
  waiting: { label: 'Waiting', tone: 'info', icon: 'time' },
  missed: { label: 'Missed', tone: 'danger', icon: 'close' },
  open: { label: 'Open', tone: 'neutral', icon: 'ellipse-outline' },
  excused: { label: 'Excused', tone: 'neutral', icon: 'remove' },
} satisfies Record<keyof WorkCounts, { label: string; tone: Tone; icon: IconName }>;
