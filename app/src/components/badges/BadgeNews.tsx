import { type Badge, BADGES } from '@chores/core';
import type { ReactNode } from 'react';
import { Animated, Easing, View } from 'react-native';
import { Card, Text } from '@/components/common';
import { useEntrance } from '@/hooks/useMotion';
import { Medal } from './Medal';

interface BadgeNewsProps {
  badge: Badge;
  headline: string;
  action?: ReactNode;
}

/** A medal that springs into view, with who earned it. */
export function BadgeNews({ badge: { type }, headline, action }: BadgeNewsProps) {
  const scale = useEntrance(500, Easing.out(Easing.back(2.5)));
  return (
    <Card
      tone="points"
      testID="new-badge"
      padded={false}
      className="flex-row items-center gap-3 px-3 py-2"
    >
      <Animated.View style={{ transform: [{ scale }] }}>
        <Medal type={type} size={48} />
      </Animated.View>
      <View role="status" className="flex-1">
        <Text variant="label" tone="points">
          {headline}
        </Text>
        <Text variant="strong" weight="heavy">
          {BADGES[type].name}
        </Text>
      </View>
      {action}
    </Card>
  );
}
