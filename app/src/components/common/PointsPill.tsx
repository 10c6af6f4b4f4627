import { memo } from 'react';
import { formatNumber, formatSigned, plural } from '@/utils/text';
import { Pill } from './Pill';

interface PointsPillProps {
  points: number;
  /** Shows the amount as a change: "+5" or "−5". */
  signed?: boolean;
  solid?: boolean;
  className?: string;
}

/** A star and an amount, read aloud as "5 points". */
export const PointsPill = memo(function PointsPill({ points, signed, ...props }: PointsPillProps) {
  return (
    <Pill
      icon="star"
      tone={points < 0 ? 'neutral' : 'points'}
      label={signed ? formatSigned(points) : formatNumber(points)}
      aria-label={plural(points, 'point')}
      {...props}
    />
  );
});
