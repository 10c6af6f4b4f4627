import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/tokens';
import type { Action } from '@/constants/types';
import { Icon } from './Icon';
import { Pill } from './Pill';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionProps {
  title: string;
  /** Shown in a pill, unless it is 0. */
  count?: number | string;
  countTone?: Tone;
  action?: Action;
  children?: ReactNode;
}

/** A green heading with an optional count and link, above its content. */
export function Section({ title, count, countTone, action, children }: SectionProps) {
  return (
    <View className="gap-2.5 pt-1">
      <View className="flex-row items-center gap-2">
        <Text variant="heading" tone="brand" className="shrink">
          {title}
        </Text>
        {count ? <Pill label={String(count)} tone={countTone} /> : null}
        {action && (
          <Touchable
            aria-label={`${action.label}: ${title}`}
            onPress={action.onPress}
            className="-my-2.5 ml-auto min-h-11 min-w-11 flex-row items-center justify-end gap-0.5"
          >
            {action.icon && <Icon name={action.icon} size={18} tone="brand" />}
            <Text variant="label" tone="brand">
              {action.label}
            </Text>
            {!action.icon && <Icon name="chevron-forward" size={16} tone="brand" />}
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}
