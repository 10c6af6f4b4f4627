import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/tokens';
import type { Action } from '@/constants/types';
import { useShades } from '@/hooks/useColors';
import { Icon } from './Icon';
import { Text } from './Text';

export const SWIPE_DISTANCE = 96;

export type SwipeActionProps = Required<Omit<Action, 'edits'>> & { tone?: Tone };

export interface SwipeRowProps {
  /** Uncovered on the left, by a swipe to the right. */
  left?: SwipeActionProps;
  right?: SwipeActionProps;
  children: ReactNode;
}

/** What a swipe uncovers. */
export function SwipeAction({ label, icon, tone = 'brand' }: SwipeActionProps) {
  const { fill, on } = useShades(tone);
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ width: SWIPE_DISTANCE, backgroundColor: fill }}
    >
      <Icon name={icon} color={on} />
      <Text variant="tiny" color={on} center>
        {label}
      </Text>
    </View>
  );
}
