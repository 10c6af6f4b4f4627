import { View } from 'react-native';
import type { Tone } from '@/constants/tokens';
import type { IconName } from '@/constants/types';
import { useShades } from '@/hooks/useColors';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Count {
  count?: number;
  /** There may be more than were counted. */
  orMore?: boolean;
}

/** A red count for the corner of an icon. Its owner's label must say the number. */
export function CountBadge({ count = 0, orMore, className = '' }: Count & { className?: string }) {
  if (count <= 0) return null;
  return (
    <View
      aria-hidden
      className={`absolute min-w-[22px] items-center rounded-full border-2 border-card bg-danger-fill px-1 py-px ${className}`}
    >
      <Text variant="tiny" weight="heavy" className="text-danger-on">
        {count > 99 || orMore ? `${Math.min(count, 99)}+` : count}
      </Text>
    </View>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'style'>, Count {
  icon: IconName;
  label: string;
  tone?: Tone;
  variant?: 'plain' | 'tint' | 'fill';
}

/** A round 44 px button that shows only an icon, and a badge when it has a count. */
export function IconButton({
  icon,
  label,
  tone = 'neutral',
  variant = 'plain',
  count = 0,
  orMore,
  className = '',
  ...props
}: IconButtonProps) {
  const shades = useShades(tone);
  return (
    <Touchable
      aria-label={count > 0 ? `${label}, ${count}${orMore ? ' or more' : ''} new` : label}
      className={`h-11 w-11 items-center justify-center rounded-full ${props.disabled ? 'opacity-40' : ''} ${className}`}
      style={{ backgroundColor: variant === 'plain' ? 'transparent' : shades[variant] }}
      {...props}
    >
      <Icon name={icon} size={24} color={variant === 'fill' ? shades.on : shades.text} />
      <CountBadge count={count} orMore={orMore} className="-right-0.5 top-0" />
    </Touchable>
  );
}
