import type { SosEvent } from '@chores/core';
import { View } from 'react-native';
import { Icon, type IconName, Text } from '@/components/common';
import { useAge } from '@/components/map/useAge';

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
  const ageOf = useAge();
  return (
    <View className="gap-1">
      <Fact icon="time" text={`Pressed ${ageOf(at)}`} />
      <Fact
        icon="location"
        text={positionAt ? `Position from ${ageOf(positionAt)}` : 'No position is known'}
      />
    </View>
  );
}
