import { Platform } from 'react-native';
import { Banner } from '@/components/common';
import { useFamily } from '@/hooks/data';
import { useLocked } from '@/hooks/useLocked';

/** Says when an SOS would not be heard on this device. No sender reaches a closed browser tab. */
export function DeliveryNote() {
  const locked = useLocked();
  const reachesClosedApps = useFamily(({ capabilities }) => capabilities.reachesClosedApps);
  if (locked) return <Banner tone="points" text="SOS is off without a subscription." />;
  if (reachesClosedApps && Platform.OS !== 'web') return null;
  return <Banner icon="volume-medium" text="SOS alarms sound only while this app is open." />;
}
