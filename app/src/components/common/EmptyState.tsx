import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { SPARK } from '@/assets/logo';
import type { Tone } from '@/constants/tokens';
import type { Action, IconName } from '@/constants/types';
import { useColors } from '@/hooks/useColors';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
  /** Smaller, for one section of a screen. */
  compact?: boolean;
}

function Art({ icon, tone }: { icon: IconName; tone: Tone }) {
  const theme = useColors();
  const { tint, bright, text } = theme[tone];
  return (
    <View aria-hidden className="h-32 w-40 items-center justify-center">
      <View className="absolute">
        <Svg width={160} height={128}>
          <Circle cx={80} cy={64} r={58} fill={tint} />
          <Circle cx={80} cy={64} r={41} fill={bright} fillOpacity={0.22} />
          <Circle cx={16} cy={92} r={6} fill={bright} fillOpacity={0.6} />
          <Circle cx={22} cy={24} r={3.5} fill={theme.learning.bright} />
          <Circle cx={146} cy={98} r={4} fill={theme.chore.bright} />
          <G transform="translate(32 -8) scale(1.3)">
            <Path d={SPARK} fill={theme.points.bright} />
          </G>
        </Svg>
      </View>
      <Icon name={icon} size={42} color={text} />
    </View>
  );
}

/** Says why there is nothing here, and offers the next step. */
export function EmptyState({
  icon,
  title,
  text,
  tone = 'brand',
  action,
  secondaryAction,
  compact,
}: EmptyStateProps) {
  const size = compact ? 'small' : 'regular';
  return (
    <View className={`items-center px-2 ${compact ? 'gap-3 py-3' : 'gap-4 py-8'}`}>
      {compact ? <IconCircle icon={icon} tone={tone} size={52} /> : <Art icon={icon} tone={tone} />}
      <View className="max-w-[320px] gap-1">
        <Text variant={compact ? 'strong' : 'heading'} center>
          {title}
        </Text>
        {text ? (
          <Text variant={compact ? 'caption' : 'body'} tone="muted" center>
            {text}
          </Text>
        ) : null}
      </View>
      {action && (
        <View className={`max-w-full gap-1 ${compact ? '' : 'min-w-[220px]'}`}>
          <Button {...action} size={size} variant={compact ? 'secondary' : 'primary'} />
          {secondaryAction && <Button {...secondaryAction} size={size} variant="ghost" />}
        </View>
      )}
    </View>
  );
}

interface ErrorStateProps {
  title?: string;
  text?: string;
  onRetry: () => void;
  compact?: boolean;
}

/** Shown in place of something that could not be loaded. */
export function ErrorState({
  title = 'This did not load',
  text = 'Check your connection, then try again.',
  onRetry,
  compact,
}: ErrorStateProps) {
  return (
    <View role="alert">
      <EmptyState
        icon="cloud-offline"
        tone="routine"
        title={title}
        text={text}
        compact={compact}
        action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
      />
    </View>
  );
}
