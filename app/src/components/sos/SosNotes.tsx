import type { SosEvent } from '@chores/core';
import { Platform, View } from 'react-native';
import { Banner, Icon, Text } from '@/components/common';
import type { IconName } from '@/constants/types';
import { useFamily, useLocked } from '@/hooks/useFamily';
import { useIsPolling } from '@/hooks/useSync';
import { useAge } from '@/hooks/useTime';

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

/** Says when an SOS would not be heard on this device. No sender reaches a closed browser tab. */
export function DeliveryNote() {
  const locked = useLocked();
  const reachesClosedApps = useFamily(({ capabilities }) => capabilities.reachesClosedApps);
  const polling = useIsPolling();
  if (locked) return <Banner tone="points" text="SOS is off without a subscription." />;
  if (polling) {
    const text =
      'No live connection. While this app is open, changes and SOS alarms arrive within 5 seconds, but notifications may not.';
    return <Banner tone="points" icon="pulse" text={text} />;
  }
  if (reachesClosedApps && Platform.OS !== 'web') return null;
  return <Banner icon="volume-medium" text="SOS alarms sound only while this app is open." />;
}
