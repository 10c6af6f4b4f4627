import { Children, Fragment, isValidElement, memo, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { SHADOWS, type Tone } from '@/constants/tokens';
import type { IconName } from '@/constants/types';
import { useColors, useShades } from '@/hooks/useColors';
import { formatNumber } from '@/utils/text';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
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

export function Divider() {
  return <View className="h-px bg-line" />;
}

/** A card of rows, with a hairline between each two. */
export function ListCard({ children, className }: { children: ReactNode; className?: string }) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Card padded={false} className={className}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row's share of a card, for a list that draws only some of its rows. */
export function CardPart(props: { first: boolean; last: boolean; children: ReactNode }) {
  const corners = `${props.first ? 'rounded-t-2xl border-t' : ''} ${props.last ? 'rounded-b-2xl' : ''}`;
  return (
    <View className={`overflow-hidden border-x border-b border-line bg-card ${corners}`}>
      {props.children}
    </View>
  );
}

interface StatTileProps {
  label: string;
  value: number | string;
  icon: IconName;
  tone?: Tone;
  hint?: string;
  onPress?: () => void;
  testID?: string;
}

/** One figure on a card. Tiles share the width of a `flex-row gap-3`. */
export const StatTile = memo(function StatTile(given: StatTileProps) {
  const { label, value, icon, tone, hint, ...props } = given;
  return (
    <Card className="flex-1 gap-1.5" {...props}>
      <IconCircle icon={icon} tone={tone} size={34} />
      <View>
        <Text variant="number">{typeof value === 'number' ? formatNumber(value) : value}</Text>
        <Text variant="label" tone="neutral">
          {label}
        </Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
    </Card>
  );
});
