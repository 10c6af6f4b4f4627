import { memo } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/tokens';
import type { IconName } from '@/constants/types';
import { useShades } from '@/hooks/useColors';
import { type Lockable, useLockable } from '@/hooks/useLockable';
import { formatNumber, formatSigned, plural } from '@/utils/text';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface PillProps extends Lockable {
  tone?: Tone;
  color?: string;
  solid?: boolean;
  icon?: IconName;
  onPress?: () => void;
  disabled?: boolean;
  className?: string;
}

/** A count or a status, or with `onPress` a small action inside a 44 px target. */
export const Pill = memo(function Pill(given: PillProps) {
  const {
    label,
    tone = 'brand',
    color,
    solid,
    icon,
    onPress,
    disabled,
    'aria-label': spoken,
    className = '',
  } = useLockable(given, { solid: false, tone: 'neutral' });
  const shades = useShades(tone, color);
  const ink = solid ? shades.on : shades.text;
  const pill = (
    <View
      className={`shrink flex-row items-center gap-1 rounded-full ${onPress ? 'px-3.5 py-1.5' : 'px-2.5 py-0.5'}`}
      style={{ backgroundColor: solid ? shades.fill : shades.tint }}
    >
      {icon && <Icon name={icon} size={onPress ? 16 : 14} color={ink} />}
      <Text variant="label" weight="heavy" color={ink} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
  // The outer row lets the pill hug its text in a column, and still be centred in a row.
  const frame = `max-w-full flex-row items-center ${className}`;
  if (!onPress) {
    return (
      <View
        className={frame}
        {...(spoken ? { accessible: true, role: 'img', 'aria-label': spoken } : null)}
      >
        {pill}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={spoken ?? label}
      onPress={onPress}
      disabled={disabled}
      className={`min-h-11 min-w-11 ${disabled ? 'opacity-40' : ''} ${frame}`}
    >
      {pill}
    </Touchable>
  );
});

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
