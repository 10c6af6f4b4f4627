import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/tokens';
import type { Action, IconName } from '@/constants/types';
import { useShades } from '@/hooks/useColors';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS: Partial<Record<Tone, IconName>> = {
  brand: 'checkmark-circle',
  points: 'warning',
  danger: 'alert-circle',
};

interface BannerProps {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  className?: string;
  /** Under the text, such as several actions. */
  children?: ReactNode;
}

/** A tinted notice. `points` is the tone for a warning, and `danger` is announced at once. */
export function Banner({
  text,
  title,
  tone = 'info',
  icon,
  action,
  className = '',
  children,
}: BannerProps) {
  const { tint } = useShades(tone);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      className={`min-h-11 flex-row items-center gap-2.5 rounded-2xl px-3.5 ${className}`}
      style={{ backgroundColor: tint }}
    >
      <Icon name={icon ?? ICONS[tone] ?? 'information-circle'} size={20} tone={tone} />
      <View className="flex-1 py-2.5">
        {title ? (
          <Text variant="label" weight="heavy" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="label" weight={title ? 'regular' : 'bold'} tone={tone}>
          {text}
        </Text>
        {children}
      </View>
      {action && (
        <Touchable
          onPress={action.onPress}
          className="min-h-11 min-w-11 max-w-[40%] justify-center"
        >
          <Text variant="label" weight="heavy" tone={tone} className="text-right underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
