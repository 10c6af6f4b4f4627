import { ActivityIndicator, View } from 'react-native';
import { SHADOWS, type Tone } from '@/constants/tokens';
import type { Action, IconName } from '@/constants/types';
import { useColors, useShades } from '@/hooks/useColors';
import { useIsNarrow } from '@/hooks/useLayout';
import { type Lockable, useLockable } from '@/hooks/useLockable';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'style'>, Lockable {
  variant?: 'primary' | 'secondary' | 'danger' | 'ghost';
  /** Recolours any variant: a `secondary` in `danger` is a quiet Delete. */
  tone?: Tone;
  size?: 'regular' | 'small';
  icon?: IconName;
  loading?: boolean;
}

/** A labelled button. It takes no presses while it is loading. */
export function Button(given: ButtonProps) {
  const {
    label,
    variant = 'primary',
    tone = variant === 'danger' ? 'danger' : 'brand',
    size = 'regular',
    icon,
    loading = false,
    disabled,
    className = '',
    ...props
  } = useLockable(given, { variant: 'secondary', tone: 'neutral' });
  const shades = useShades(disabled ? 'neutral' : tone);
  const solid = !disabled && (variant === 'primary' || variant === 'danger');
  const ground = variant === 'ghost' ? 'transparent' : solid ? shades.fill : shades.tint;
  const ink = disabled ? shades.bright : solid ? shades.on : shades.text;
  const small = size === 'small';
  const shape = small ? 'min-h-11 rounded-full px-4 py-2' : 'min-h-[52px] rounded-2xl px-4 py-3';
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      className={`flex-row items-center justify-center gap-2 ${shape} ${className}`}
      style={{ backgroundColor: ground }}
      {...props}
    >
      {loading ? (
        <View aria-hidden>
          <ActivityIndicator color={ink} />
        </View>
      ) : (
        icon && <Icon name={icon} size={small ? 18 : 20} color={ink} />
      )}
      <Text
        variant={small ? 'label' : 'strong'}
        weight="heavy"
        color={ink}
        center
        className="shrink"
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** A screen's main action as a round button. Pass it to Screen's `fab`. */
export function Fab(action: Action) {
  const { label, icon = 'add', ...press } = useLockable({ ...action, edits: true });
  const { on } = useColors().brand;
  if (useIsNarrow())
    return <IconButton {...{ label, icon }} {...press} tone="brand" variant="fill" />;
  return (
    <Touchable
      aria-label={label}
      {...press}
      className="h-[58px] w-[58px] items-center justify-center rounded-full bg-brand-fill"
      style={SHADOWS.floating}
    >
      <Icon name={icon} size={30} color={on} />
    </Touchable>
  );
}
