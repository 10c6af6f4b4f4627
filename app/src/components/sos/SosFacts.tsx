import type { SosEvent } from '@chores/core';
import { View } from 'react-native';
import { Icon, type IconName, Text } from '@/components/common';
import { useNow } from '@/hooks/data';
import { timeAgo } from '@/utils/dates';

function Fact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={18} tone="danger" />
      <Text className="flex-1">{text}</Text>
    </View>
  );
}

/** When the button was pressed, and how old the position is, which may be far older. */
export function SosFacts({ sos: { at, positionAt } }: { sos: SosEvent }) {
  const now = Date.parse(useNow('minute'));
  return (
    <View className="gap-1">
      <Fact icon="time" text={`Pressed ${timeAgo(at, now)}`} />
      <Fact
        icon="location"
        text={positionAt ? `Position from ${timeAgo(positionAt, now)}` : 'No position is known'}
      />
    </View>
  );
}
