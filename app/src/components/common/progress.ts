import type { Tone } from '@/constants/tokens';

export interface ProgressProps {
  value: number;
  max: number;
  /** What is measured, for screen readers. */
  label: string;
  tone?: Tone;
  color?: string;
}

export const shareOf = (value: number, max: number): number =>
  max > 0 ? Math.min(1, Math.max(0, value / max)) : 0;

export const progressRole = ({ value, max, label }: ProgressProps) =>
  ({
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(shareOf(value, max) * 100),
    'aria-valuetext': `${value} of ${max}`,
  }) as const;
