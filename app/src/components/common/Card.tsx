import { View, type ViewProps } from 'react-native';
import { SHADOWS, type Tone } from '@/constants/tokens';
import { useColors, useShades } from '@/hooks/useColors';
import { Touchable } from './Touchable';

interface CardProps extends Pick<ViewProps, 'children' | 'className' | 'aria-label' | 'testID'> {
  /** A tone or a child's colour makes a flat, tinted card. */
  tone?: Tone;
  color?: string;
  /** Without padding, children reach the edges and are clipped to the corners. */
  padded?: boolean;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
}

/** The rounded surface that content sits on. */
export function Card({ tone, color, padded = true, onPress, className = '', ...props }: CardProps) {
  const theme = useColors();
  const { tint } = useShades(tone ?? 'neutral', color);
  const look = {
    className: `rounded-2xl border ${padded ? 'p-4' : 'overflow-hidden'} ${className}`,
    style:
      (tone ?? color)
        ? { backgroundColor: tint, borderColor: tint }
        : { backgroundColor: theme.card, borderColor: theme.line, ...SHADOWS.card },
  };
  return onPress ? (
    <Touchable onPress={onPress} {...look} {...props} />
  ) : (
    <View {...look} {...props} />
  );
}
